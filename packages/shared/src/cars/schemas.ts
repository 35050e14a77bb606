import { z } from 'zod';
import { evaluatedAccessSchema } from '../access';
import { idSchema, timestampSchema } from '../common';
import { unitSchema } from '../units/schemas';
import { carStatusSchema } from './status';

export const FUEL_TYPES = ['petrol', 'diesel', 'hybrid', 'lpg'] as const;
export const fuelTypeSchema = z.enum(FUEL_TYPES);

export const CAR_COLORS = [
  'white',
  'silver',
  'grey',
  'black',
  'blue',
  'red',
  'green',
  'yellow',
] as const;
export const carColorSchema = z.enum(CAR_COLORS);
export type CarColor = z.infer<typeof carColorSchema>;

/** A car as one user sees it. */
export const carSchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  owner: z.object({ displayName: z.string(), email: z.string() }),
  name: z.string(),
  plate: z.string(),
  make: z.string(),
  model: z.string(),
  year: z.int(),
  color: carColorSchema,
  fuelType: fuelTypeSchema,
  tankLitres: z.number().nullable(),
  fuelPricePerLitre: z.number().nullable(),
  fuelEconomyRefId: z.int().nullable(),
  currency: z.string(),
  timeZone: z.string(),
  isStartPermitRequired: z.boolean(),
  /** True from an `immobilize` that did not succeed until one does, or a cancel or release. */
  isImmobilizePending: z.boolean(),
  unitId: idSchema,
  unit: unitSchema,
  access: evaluatedAccessSchema,
  /** Null while `access` is not effective. */
  status: carStatusSchema.nullable(),
  createdAt: timestampSchema,
});
export type Car = z.infer<typeof carSchema>;
