import { z } from 'zod';
import { createTextSchema, createTypedNumberSchema, reportAs } from '../common';
import { pairUnitRequestSchema } from '../units/schemas';
import { carColorSchema, fuelTypeSchema } from './schemas';

export const MAX_CAR_NAME_LENGTH = 60;
export const MAX_PLATE_LENGTH = 16;
export const MIN_TANK_LITRES = 5;
export const MAX_TANK_LITRES = 500;
const MIN_YEAR = 1900;
const MAX_YEAR = 2100;
// High enough for currencies with small units, such as the rupiah.
const MAX_FUEL_PRICE = 1_000_000;
const MAX_TIME_ZONE_LENGTH = 64;

export const plateSchema = createTextSchema(MAX_PLATE_LENGTH)
  .toUpperCase()
  .min(1);

const nameSchema = createTextSchema(MAX_CAR_NAME_LENGTH).min(1);

/** The fields of the car form, for pairing and for editing. */
export const carDetailsSchema = z.object({
  name: nameSchema,
  plate: plateSchema,
  make: nameSchema,
  model: nameSchema,
  year: createTypedNumberSchema(
    z
      .number()
      .int(reportAs('invalidYear'))
      .min(MIN_YEAR, reportAs('invalidYear'))
      .max(MAX_YEAR, reportAs('invalidYear'))
  ),
  fuelType: fuelTypeSchema,
  color: carColorSchema.optional(),
  tankLitres: createTypedNumberSchema(
    z
      .number()
      .min(MIN_TANK_LITRES, reportAs('invalidTankSize'))
      .max(MAX_TANK_LITRES, reportAs('invalidTankSize'))
      .nullable()
  ).optional(),
  fuelPricePerLitre: createTypedNumberSchema(
    z.number().min(0).max(MAX_FUEL_PRICE).nullable()
  ).optional(),
  fuelEconomyRefId: z.int32().nullable().optional(),
  /** An ISO 4217 code. */
  currency: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[A-Z]{3}$/, reportAs('invalidCurrency'))
    .optional(),
  /** An IANA name. The server checks it against its time zone database. */
  timeZone: createTextSchema(MAX_TIME_ZONE_LENGTH).min(1).optional(),
  isStartPermitRequired: z.boolean().optional(),
});
export type CarDetails = z.infer<typeof carDetailsSchema>;

export const createCarRequestSchema = pairUnitRequestSchema.extend(
  carDetailsSchema.shape
);
export type CreateCarRequest = z.infer<typeof createCarRequestSchema>;

export const updateCarRequestSchema = carDetailsSchema.partial();
export type UpdateCarRequest = z.infer<typeof updateCarRequestSchema>;
