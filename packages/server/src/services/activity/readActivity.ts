import type { ActivityEntry, Page, PageQuery } from '@fobless/shared';
import type { Context } from '../../context';
import { createPage, getPageBounds } from '../../db/pagination';
import { requireOwnerAccess } from '../access/accessControl';
import type { CarScope } from '../access/accessControl';
import { selectActivityEntries } from './queries';

export async function listActivity(
  { pool }: Context,
  scope: CarScope,
  query: PageQuery
): Promise<Page<ActivityEntry>> {
  await requireOwnerAccess(pool, scope);
  const bounds = getPageBounds(query);
  const entries = await selectActivityEntries(pool, scope.carId, bounds);
  return createPage(entries, bounds, entry => entry.createdAt);
}
