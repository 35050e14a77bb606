import { z } from 'zod';
import { plateSchema } from '../cars';
import {
  createTextSchema,
  emailSchema,
  idSchema,
  localeSchema,
  reportAs,
  typedCodeSchema,
} from '../common';

export const MIN_PASSWORD_LENGTH = 10;
const MAX_PASSWORD_LENGTH = 256;
export const MAX_DISPLAY_NAME_LENGTH = 80;
export const MAX_DEVICE_NAME_LENGTH = 80;

const existingPasswordSchema = z.string().min(1).max(MAX_PASSWORD_LENGTH);
const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, reportAs('passwordTooShort'))
  .max(MAX_PASSWORD_LENGTH);
const displayNameSchema = createTextSchema(MAX_DISPLAY_NAME_LENGTH);
const deviceNameSchema = createTextSchema(MAX_DEVICE_NAME_LENGTH);

export const registerRequestSchema = z.object({
  email: emailSchema,
  password: newPasswordSchema,
  displayName: displayNameSchema.optional(),
  locale: localeSchema.optional(),
  deviceName: deviceNameSchema.optional(),
});
export type RegisterRequest = z.infer<typeof registerRequestSchema>;

export const loginRequestSchema = z.object({
  email: emailSchema,
  password: existingPasswordSchema,
  deviceName: deviceNameSchema.optional(),
});
export type LoginRequest = z.infer<typeof loginRequestSchema>;

export const magicLinkRequestSchema = z.object({
  email: emailSchema,
  /** The language of the mail and of the account, if the account is new. */
  locale: localeSchema.optional(),
  /** What the mailed link opens. The default is the app. */
  client: z.enum(['app', 'portal']).optional(),
});
export type MagicLinkRequest = z.infer<typeof magicLinkRequestSchema>;

export const verifyMagicLinkRequestSchema = z.object({
  code: typedCodeSchema,
  /** Needed after the error `plateRequired`. */
  plate: plateSchema.optional(),
  deviceName: deviceNameSchema.optional(),
});
export type VerifyMagicLinkRequest = z.infer<
  typeof verifyMagicLinkRequestSchema
>;

export const passwordResetRequestSchema = z.object({ email: emailSchema });
export type PasswordResetRequest = z.infer<typeof passwordResetRequestSchema>;

export const verifyPasswordResetRequestSchema =
  verifyMagicLinkRequestSchema.extend({ password: newPasswordSchema });
export type VerifyPasswordResetRequest = z.infer<
  typeof verifyPasswordResetRequestSchema
>;

export const changePasswordRequestSchema = z.object({
  /** Required when the account has a password. */
  currentPassword: existingPasswordSchema.optional(),
  newPassword: newPasswordSchema,
});
export type ChangePasswordRequest = z.infer<typeof changePasswordRequestSchema>;

export const confirmEmailRequestSchema = z.object({ code: typedCodeSchema });
export type ConfirmEmailRequest = z.infer<typeof confirmEmailRequestSchema>;

export const updateUserRequestSchema = z
  .object({
    displayName: displayNameSchema.min(1),
    locale: localeSchema,
    /** Corrects an address that is not confirmed yet. */
    email: emailSchema,
    defaultCarId: idSchema.nullable(),
  })
  .partial();
export type UpdateUserRequest = z.infer<typeof updateUserRequestSchema>;

export const limitedTokenRequestSchema = z.object({
  deviceName: deviceNameSchema.min(1),
});
export type LimitedTokenRequest = z.infer<typeof limitedTokenRequestSchema>;
