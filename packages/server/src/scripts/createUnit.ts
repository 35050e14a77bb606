// `npm run unit:create`: provisions units, with one result for each.
import { tierSchema } from '@fobless/shared';
import { z } from 'zod';
import { provisionTracker } from '../gateway/teltonika/provisioning';
import { imeiSchema, outputNumberSchema } from '../gateway/teltonika/schemas';
import { provisionUnit } from '../services/units/provisioning';
import { defineScript } from './defineScript';
import { addOnListOptionSchema } from './options';

const MAX_UNIT_COUNT = 100_000;

const optionsSchema = z
  .object({
    tier: z.string().trim().toLowerCase().prefault('').pipe(tierSchema),
    'add-ons': addOnListOptionSchema,
    'unit-count': z.coerce.number().int().min(1).max(MAX_UNIT_COUNT).default(1),
    imei: imeiSchema.optional(),
    'siren-output': outputNumberSchema.optional(),
    'heater-output': outputNumberSchema.optional(),
  })
  .refine(options => !options.imei || options['unit-count'] === 1, {
    path: ['unit-count'],
    error: 'must be 1 with --imei, which identifies one tracker',
  })
  .refine(
    options =>
      options.imei !== undefined ||
      !(options['siren-output'] ?? options['heater-output']),
    {
      path: ['imei'],
      error: 'required with --siren-output and --heater-output',
    }
  )
  .refine(
    options =>
      !options['siren-output'] ||
      options['siren-output'] !== options['heater-output'],
    {
      path: ['heater-output'],
      error: 'must differ from --siren-output',
    }
  );

export const createUnitScript = defineScript(
  optionsSchema,
  async function* (pool, options) {
    const unitOptions = { tier: options.tier, addOns: options['add-ons'] };
    const trackerOptions = options.imei && {
      ...unitOptions,
      imei: options.imei,
      sirenOutput: options['siren-output'] ?? null,
      heaterOutput: options['heater-output'] ?? null,
    };
    for (let index = 0; index < options['unit-count']; index += 1) {
      yield await (trackerOptions
        ? provisionTracker(pool, trackerOptions, new Date())
        : provisionUnit(pool, unitOptions, new Date()));
    }
  }
);
