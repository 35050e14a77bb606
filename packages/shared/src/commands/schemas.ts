import { z } from 'zod';
import { idSchema, timestampSchema } from '../common';

export const COMMAND_TYPES = [
  'lock',
  'unlock',
  'hazards',
  'startPermit',
  'immobilize',
  'release',
  'remoteStart',
  'heater',
  'siren',
] as const;
export const commandTypeSchema = z.enum(COMMAND_TYPES);
export type CommandType = z.infer<typeof commandTypeSchema>;

export const commandStateSchema = z.enum([
  'queued',
  'sent',
  'acked',
  'done',
  'failed',
  'timeout',
]);
export type CommandState = z.infer<typeof commandStateSchema>;

export const commandSchema = z.object({
  id: idSchema,
  carId: idSchema,
  /** Null after the user has deleted their account. */
  userId: idSchema.nullable(),
  type: commandTypeSchema,
  state: commandStateSchema,
  /**
   * Why the command failed: `noResult`, a `CommandRefusal` found when it was
   * about to be sent, or the unit's own `errorCode`.
   */
  error: z.string().nullable(),
  /** True if the command was sent and ended without a result from the unit. */
  mayHaveRun: z.boolean(),
  createdAt: timestampSchema,
  sentAt: timestampSchema.nullable(),
  ackedAt: timestampSchema.nullable(),
  updatedAt: timestampSchema,
  expiresAt: timestampSchema,
});
export type Command = z.infer<typeof commandSchema>;

export const createCommandRequestSchema = z.object({
  type: commandTypeSchema,
  /** An idempotency key: a repeated `id` returns the first command. */
  id: idSchema.optional(),
});
export type CreateCommandRequest = z.infer<typeof createCommandRequestSchema>;
