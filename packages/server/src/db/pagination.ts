// Keyset pagination over rows ordered by a time and then by id.
import { idSchema, timestampInputSchema } from '@fobless/shared';
import type { Page, PageQuery } from '@fobless/shared';
import { z } from 'zod';
import { createInvalidInputError } from '../helpers/ApiError';

const CURSOR_SEPARATOR = '|';
const cursorSchema = z.tuple([timestampInputSchema, idSchema]);

/** The parameters of a page's query. The cursor's parts are null for the first page. */
export interface PageBounds {
  cursorTime: string | null;
  cursorId: string | null;
  /** One more than the page holds: the extra row shows that a next page exists. */
  rowLimit: number;
}

export function getPageBounds({ cursor, limit }: PageQuery): PageBounds {
  const rowLimit = limit + 1;
  if (!cursor) {
    return { cursorTime: null, cursorId: null, rowLimit };
  }
  const { data: parts } = cursorSchema.safeParse(
    Buffer.from(cursor, 'base64url').toString().split(CURSOR_SEPARATOR)
  );
  if (!parts) {
    throw createInvalidInputError({ cursor: 'invalid' });
  }
  return { cursorTime: parts[0], cursorId: parts[1], rowLimit };
}

export function createPage<Item extends { id: string }>(
  rows: Item[],
  { rowLimit }: PageBounds,
  getSortTime: (item: Item) => string
): Page<Item> {
  const items = rows.slice(0, rowLimit - 1);
  const lastItem = items.at(-1);
  if (!lastItem || rows.length < rowLimit) {
    return { items, nextCursor: null };
  }
  const cursor = [getSortTime(lastItem), lastItem.id].join(CURSOR_SEPARATOR);
  return { items, nextCursor: Buffer.from(cursor).toString('base64url') };
}
