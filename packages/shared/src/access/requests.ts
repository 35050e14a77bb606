import { z } from 'zod';
import {
  emailSchema,
  idSchema,
  pageQuerySchema,
  timestampInputSchema,
} from '../common';
import type { FieldErrors } from '../common';
import { PERMISSIONS, permissionSchema, roleSchema } from './schemas';
import type { Access } from './schemas';

/** The output has each permission once, in the order of `PERMISSIONS`. */
const permissionListSchema = z
  .array(permissionSchema)
  .overwrite(permissions =>
    PERMISSIONS.filter(permission => permissions.includes(permission))
  );

/** Checks the validity window. A renter's needs both ends, because it is also the booking. */
export function getValidityErrors({
  role,
  validFrom,
  validTo,
}: Pick<Access, 'role' | 'validFrom' | 'validTo'>): FieldErrors | null {
  if (validFrom !== null && validTo !== null) {
    const isReversed = Date.parse(validTo) <= Date.parse(validFrom);
    return isReversed ? { validTo: 'endBeforeStart' } : null;
  }
  if (role !== 'renter') {
    return null;
  }
  return {
    ...(validFrom === null && { validFrom: 'required' }),
    ...(validTo === null && { validTo: 'required' }),
  };
}

export const createAccessRequestSchema = z
  .object({
    carId: idSchema,
    inviteEmail: emailSchema,
    role: roleSchema.exclude(['owner']),
    permissions: permissionListSchema,
    validFrom: timestampInputSchema.nullable().default(null),
    validTo: timestampInputSchema.nullable().default(null),
    /** Has no effect on a renter. */
    requiresBooking: z.boolean().default(false),
  })
  .superRefine((request, context) => {
    const errors = getValidityErrors(request) ?? {};
    for (const [field, message] of Object.entries(errors)) {
      context.addIssue({ code: 'custom', path: [field], message });
    }
  });
export type CreateAccessRequest = z.infer<typeof createAccessRequestSchema>;

export const updateAccessRequestSchema = z
  .object({
    permissions: permissionListSchema,
    validFrom: timestampInputSchema.nullable(),
    validTo: timestampInputSchema.nullable(),
    requiresBooking: z.boolean(),
  })
  .partial();
export type UpdateAccessRequest = z.infer<typeof updateAccessRequestSchema>;

export const accessQuerySchema = pageQuerySchema.extend({
  /** Without it, the list has the user's own open invites. */
  carId: idSchema.optional(),
  /** Narrows a car's list to `invited` and `active`, or to `revoked` and `expired`. */
  period: z.enum(['current', 'ended']).optional(),
});
export type AccessQuery = z.infer<typeof accessQuerySchema>;

export const offerTransferRequestSchema = z.object({ userId: idSchema });
