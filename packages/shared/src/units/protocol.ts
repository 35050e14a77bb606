// The messages of the unit WebSocket protocol, and the record that every
// protocol produces.
import { z } from 'zod';
import { COMMAND_TYPES, commandTypeSchema } from '../commands/schemas';
import {
  createTextSchema,
  idSchema,
  timestampInputSchema,
  timestampSchema,
} from '../common';

export const MAX_UNIT_MESSAGE_BYTES = 16 * 1024;

/** No road car is faster, so a reading that implies more is a sensor fault. */
export const MAX_PLAUSIBLE_SPEED_KMH = 400;
const MAX_PLAUSIBLE_ODOMETER_KM = 3_000_000;
const MAX_PLAUSIBLE_BATTERY_V = 60;
const MAX_PLAUSIBLE_FUEL_COUNTER_LITRES = 1_000_000;
const MAX_LABEL_LENGTH = 64;

/** An implausible sensor value counts as missing, and the record is kept. */
function createSensorSchema<Schema extends z.ZodType>(
  valueSchema: Schema
): z.ZodOptional<z.ZodCatch<z.ZodOptional<Schema>>> {
  return valueSchema.optional().catch(undefined).optional();
}

const flagSchema = createSensorSchema(z.boolean());

export const unitStatusSchema = z.object({
  lat: createSensorSchema(z.number().min(-90).max(90)),
  lon: createSensorSchema(z.number().min(-180).max(180)),
  speedKmh: createSensorSchema(z.number().min(0).max(MAX_PLAUSIBLE_SPEED_KMH)),
  locked: flagSchema,
  doors: createSensorSchema(
    z.object({
      fl: flagSchema,
      fr: flagSchema,
      rl: flagSchema,
      rr: flagSchema,
      trunk: flagSchema,
    })
  ),
  windowsClosed: flagSchema,
  lightsOn: flagSchema,
  hazardsOn: flagSchema,
  engineOn: flagSchema,
  climateOn: flagSchema,
  immobilized: flagSchema,
  batteryV: createSensorSchema(
    z.number().positive().max(MAX_PLAUSIBLE_BATTERY_V)
  ),
  fuelPct: createSensorSchema(z.number().min(0).max(100)),
  odometerKm: createSensorSchema(
    z.number().positive().max(MAX_PLAUSIBLE_ODOMETER_KM)
  ),
  /** A lifetime counter. */
  fuelConsumedLitres: createSensorSchema(
    z.number().min(0).max(MAX_PLAUSIBLE_FUEL_COUNTER_LITRES)
  ),
});
export type UnitStatus = z.infer<typeof unitStatusSchema>;

export const unitEventTypeSchema = z.enum(['crash', 'breakIn', 'tow']);
export type UnitEventType = z.infer<typeof unitEventTypeSchema>;

const unitRecordSchema = z.object({
  sequenceNumber: z.int(),
  recordedAt: timestampInputSchema,
  // A unit drops a refused record, so a crash must count even without a status.
  status: unitStatusSchema.catch({}),
  eventType: unitEventTypeSchema.nullish(),
});
export type UnitRecord = z.infer<typeof unitRecordSchema>;

/** Newer firmware may list commands that this server does not know. */
const supportedCommandsSchema = z
  .array(z.string())
  .transform(names => COMMAND_TYPES.filter(type => names.includes(type)));

export const unitMessageSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('hello'),
    firmware: createTextSchema(MAX_LABEL_LENGTH),
    supportedCommands: supportedCommandsSchema.nullish(),
  }),
  unitRecordSchema.extend({ type: z.literal('record') }),
  z.object({ type: z.literal('commandAck'), commandId: idSchema }),
  z.object({
    type: z.literal('commandResult'),
    commandId: idSchema,
    errorCode: createTextSchema(MAX_LABEL_LENGTH).min(1).nullish(),
  }),
]);
export type UnitMessage = z.infer<typeof unitMessageSchema>;

export const gatewayMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('config'), isStartPermitRequired: z.boolean() }),
  z.object({ type: z.literal('recordAck'), sequenceNumber: z.int() }),
  z.object({
    type: z.literal('command'),
    commandId: idSchema,
    commandType: commandTypeSchema,
    expiresAt: timestampSchema,
  }),
  z.object({
    type: z.literal('error'),
    code: z.literal('invalidMessage'),
    message: z.string(),
    sequenceNumber: z.int().optional(),
  }),
]);
export type GatewayMessage = z.infer<typeof gatewayMessageSchema>;
