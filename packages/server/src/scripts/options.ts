import { addOnSchema } from '@fobless/shared';
import { z } from 'zod';
import { splitList } from '../config/environment';

/** An optional comma-separated list of add-ons, in any letter case. */
export const addOnListOptionSchema = z
  .string()
  .toLowerCase()
  .transform(splitList)
  .pipe(z.array(addOnSchema))
  .default([]);
