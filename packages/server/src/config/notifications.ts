import { DEFAULT_LOCALE, emailSchema, localeSchema } from '@fobless/shared';
import { z } from 'zod';
import { normalizePhoneNumber } from '../helpers/phoneNumbers';
import { createListSchema } from './environment';

/** Each group is set completely or not at all. */
const VARIABLE_GROUPS = [
  ['APNS_KEY_PATH', 'APNS_KEY_ID', 'APNS_TEAM_ID', 'APNS_BUNDLE_ID'],
  ['VAPID_PUBLIC_KEY', 'VAPID_PRIVATE_KEY', 'VAPID_SUBJECT'],
] as const;

export const notificationsConfigSchema = z
  .object({
    SMS_GATEWAY_URL: z.url({ protocol: /^https?$/ }).optional(),
    APNS_KEY_PATH: z.string().optional(),
    APNS_KEY_ID: z.string().optional(),
    APNS_TEAM_ID: z.string().optional(),
    APNS_BUNDLE_ID: z.string().optional(),
    APNS_ENVIRONMENT: z
      .enum(['production', 'development'])
      .default('production'),
    APNS_CRITICAL_ALERTS: z.stringbool().default(false),
    VAPID_PUBLIC_KEY: z.base64url().length(87).optional(),
    VAPID_PRIVATE_KEY: z.base64url().length(43).optional(),
    VAPID_SUBJECT: z.url({ protocol: /^(https|mailto)$/ }).optional(),
    PUSH_ALLOWED_HOSTS: createListSchema(z.string().toLowerCase()),
    ASSISTANCE_EMAIL: emailSchema.optional(),
    ASSISTANCE_PHONE: z
      .string()
      .transform(text => normalizePhoneNumber(text))
      .pipe(z.string('expected a phone number with its country code'))
      .optional(),
    ASSISTANCE_LOCALE: localeSchema.default(DEFAULT_LOCALE),
  })
  .superRefine((config, context) => {
    for (const names of VARIABLE_GROUPS) {
      const setName = names.find(name => config[name] !== undefined);
      const missingNames = names.filter(name => config[name] === undefined);
      if (setName && missingNames.length > 0) {
        context.addIssue({
          code: 'custom',
          path: [setName],
          message: `it also needs ${missingNames.join(', ')}`,
        });
      }
    }
  });

export type NotificationsConfig = z.infer<typeof notificationsConfigSchema>;
