// What a phone registers for push, and what it then receives.
import { z } from 'zod';
import { idSchema } from '../common';

const MAX_ENDPOINT_LENGTH = 1000;

/** The screen that a tap on the notification opens. */
export const notificationTargetSchema = z.discriminatedUnion('screen', [
  z.object({ screen: z.literal('cars') }),
  z.object({ screen: z.literal('car'), carId: idSchema }),
  z.object({
    screen: z.literal('booking'),
    carId: idSchema,
    bookingId: idSchema,
  }),
  z.object({
    screen: z.literal('access'),
    carId: idSchema,
    accessId: idSchema,
  }),
  z.object({ screen: z.literal('alert'), carId: idSchema, alertId: idSchema }),
]);
export type NotificationTarget = z.infer<typeof notificationTargetSchema>;

/** Android's notification channels, most urgent first. On iOS they select the interruption level. */
export const notificationChannelSchema = z.enum([
  'crash',
  'alarms',
  'warnings',
  'updates',
]);
export type NotificationChannel = z.infer<typeof notificationChannelSchema>;

/**
 * Web Push carries this as its JSON body. APNs has `title` and `body` in
 * `aps.alert`, and the whole object as a JSON string under the key `message`.
 */
export const pushPayloadSchema = z.object({
  /** The same in each retry, so that a repeat replaces the first. For an alert, the alert's id. */
  id: z.string(),
  title: z.string(),
  body: z.string(),
  channel: notificationChannelSchema,
  target: notificationTargetSchema,
});
export type PushPayload = z.infer<typeof pushPayloadSchema>;

export const pushRegistrationSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('apns'),
    /** The device token in hexadecimal. Apple does not fix its length. */
    token: z
      .string()
      .toLowerCase()
      .regex(/^[\da-f]{32,400}$/),
  }),
  z.object({
    type: z.literal('unifiedPush'),
    endpoint: z
      .url({ protocol: /^https$/, normalize: true })
      .max(MAX_ENDPOINT_LENGTH),
    /** The keys of RFC 8291 in base64url: a 65-byte public key and a 16-byte secret. */
    keys: z.object({
      p256dh: z.string().regex(/^[\w-]{87}=?$/),
      auth: z.string().regex(/^[\w-]{22}(==)?$/),
    }),
  }),
]);
export type PushRegistration = z.infer<typeof pushRegistrationSchema>;
