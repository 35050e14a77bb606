import { z } from 'zod';
import { idSchema, timestampSchema } from '../common';

export const roleSchema = z.enum(['owner', 'driver', 'renter']);
export type Role = z.infer<typeof roleSchema>;

export const PERMISSIONS = [
  'lock',
  'start',
  'viewLocation',
  'hazards',
  'climate',
  'siren',
  'viewStats',
] as const;
export const permissionSchema = z.enum(PERMISSIONS);
export type Permission = z.infer<typeof permissionSchema>;

export const accessSchema = z.object({
  id: idSchema,
  carId: idSchema,
  /** Null until the invite is accepted. */
  userId: idSchema.nullable(),
  inviteEmail: z.string(),
  role: roleSchema,
  /** The owner has all of them. */
  permissions: z.array(permissionSchema),
  validFrom: timestampSchema.nullable(),
  validTo: timestampSchema.nullable(),
  requiresBooking: z.boolean(),
  state: z.enum(['invited', 'active', 'revoked', 'expired']),
  acceptedAt: timestampSchema.nullable(),
  /** Set while the owner's offer to transfer the car to this driver is open. */
  transferOfferedAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
});
export type Access = z.infer<typeof accessSchema>;

/** Why an access is not effective. Each value is also an API error code. */
export const accessDenialSchema = z.enum([
  'accessNotAccepted',
  'accessRevoked',
  'accessExpired',
  'accessNotStarted',
  'bookingRequired',
  'carRented',
]);
export type AccessDenial = z.infer<typeof accessDenialSchema>;

/** An access, with the result of `evaluateAccess` at the time of the response. */
export const evaluatedAccessSchema = accessSchema.extend({
  denial: accessDenialSchema.nullable(),
  /** Each later time at which the clock alone changes `denial`, earliest first. */
  upcomingChanges: z.array(
    z.object({ at: timestampSchema, denial: accessDenialSchema.nullable() })
  ),
});
export type EvaluatedAccess = z.infer<typeof evaluatedAccessSchema>;
