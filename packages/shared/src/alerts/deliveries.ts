import { z } from 'zod';
import { idSchema, timestampSchema } from '../common';

export const DELIVERY_CHANNELS = ['push', 'mail', 'sms'] as const;
export type DeliveryChannel = (typeof DELIVERY_CHANNELS)[number];

/** `sent` means that the mail server, SMS gateway or push service accepted the message. */
export const deliveryStateSchema = z.enum(['pending', 'sent', 'failed']);
export type DeliveryState = z.infer<typeof deliveryStateSchema>;

/** Why an attempt failed. Only `unavailable` and `timeout` are retried. */
export const deliveryFailureSchema = z.enum([
  'unavailable',
  'timeout',
  'recipientRejected',
  'unregistered',
  'notConfigured',
  'accessEnded',
]);
export type DeliveryFailure = z.infer<typeof deliveryFailureSchema>;

/** One message about an alert, to one recipient on one channel. */
export const deliverySchema = z.object({
  id: idSchema,
  channel: z.enum(DELIVERY_CHANNELS),
  recipientType: z.enum(['user', 'contact', 'assistanceDesk']),
  /** The user's name or the contact's label. Null for the assistance desk. */
  recipientName: z.string().nullable(),
  /** The email address or phone number. Null for a push. */
  address: z.string().nullable(),
  state: deliveryStateSchema,
  /** Why the latest attempt failed, also while a retry is pending. */
  failure: deliveryFailureSchema.nullable(),
  attemptCount: z.int(),
  sentAt: timestampSchema.nullable(),
});
export type Delivery = z.infer<typeof deliverySchema>;
