import { z } from 'zod';
import { reportAs } from './fieldErrors';
import { timestampInputSchema } from './inputs';

/** A missing or invalid bound passes, because its own field reports that. */
export function isRangeOrdered(start = '', end = ''): boolean {
  return !(Date.parse(end) < Date.parse(start));
}

/** `from` is inclusive and `to` is exclusive. */
export const timeRangeQuerySchema = z
  .object({
    from: timestampInputSchema.optional(),
    to: timestampInputSchema.optional(),
  })
  .refine(({ from, to }) => isRangeOrdered(from, to), {
    path: ['to'],
    ...reportAs('endBeforeStart'),
  });
