// The owner's log of a car's commands, refused commands and access changes.
import { z } from 'zod';
import { namedUserSchema } from '../accounts/schemas';
import { commandStateSchema, commandTypeSchema } from '../commands/schemas';
import { errorCodeSchema, idSchema, timestampSchema } from '../common';
import { accessSchema } from './schemas';

const entryBaseSchema = z.object({
  id: idSchema,
  carId: idSchema,
  /** Null for an expiry, and after the user has deleted their account. */
  actor: namedUserSchema.nullable(),
  createdAt: timestampSchema,
});

const accessChangeTypeSchema = z.enum([
  'inviteSent',
  'inviteResent',
  'inviteAccepted',
  'inviteDeclined',
  'accessUpdated',
  'accessRevoked',
  'accessLeft',
  'accessExpired',
  'rentalEnded',
  'transferOffered',
  'transferCancelled',
  'transferDeclined',
]);
export type AccessChangeType = z.infer<typeof accessChangeTypeSchema>;

export const activityEntrySchema = z.discriminatedUnion('type', [
  entryBaseSchema.extend({
    type: z.literal('command'),
    commandType: commandTypeSchema,
    state: commandStateSchema,
    error: z.string().nullable(),
  }),
  entryBaseSchema.extend({
    type: z.literal('commandRefused'),
    commandType: commandTypeSchema,
    refusal: errorCodeSchema,
  }),
  entryBaseSchema.extend({
    type: accessChangeTypeSchema,
    /** Whose access changed: a name, an invited address, or null for a deleted account. */
    subjectName: z.string().nullable(),
    /** The access after the change. */
    terms: accessSchema.pick({
      role: true,
      permissions: true,
      validFrom: true,
      validTo: true,
      requiresBooking: true,
    }),
  }),
]);
export type ActivityEntry = z.infer<typeof activityEntrySchema>;
