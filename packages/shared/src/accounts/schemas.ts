import { z } from 'zod';
import { idSchema, localeSchema, timestampSchema } from '../common';

export const MAILED_CODE_LIFETIME_MINUTES = 15;

export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  displayName: z.string(),
  locale: localeSchema,
  isEmailConfirmed: z.boolean(),
  hasPassword: z.boolean(),
  /** The car that voice, shortcuts and the watch act on. */
  defaultCarId: idSchema.nullable(),
  createdAt: timestampSchema,
});
export type User = z.infer<typeof userSchema>;

export const signInResultSchema = z.object({
  token: z.string(),
  user: userSchema,
});
export type SignInResult = z.infer<typeof signInResultSchema>;

/** A signed-in device. */
export const sessionSchema = z.object({
  id: idSchema,
  deviceName: z.string().nullable(),
  /** True for the token of a watch or of system shortcuts. */
  isLimited: z.boolean(),
  /** The session that created a limited token. */
  parentSessionId: idSchema.nullable(),
  isCurrent: z.boolean(),
  createdAt: timestampSchema,
  lastUsedAt: timestampSchema,
});
export type Session = z.infer<typeof sessionSchema>;

export const limitedTokenSchema = z.object({ token: z.string() });
export type LimitedToken = z.infer<typeof limitedTokenSchema>;

/** What users see of each other. */
export const namedUserSchema = userSchema.pick({ id: true, displayName: true });
