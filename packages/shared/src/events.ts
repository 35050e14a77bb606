// The messages of the app's WebSocket at /events.
import { z } from 'zod';
import { alertSchema } from './alerts';
import { carStatusSchema } from './cars';
import { commandSchema } from './commands';

/** The close code for a missing, invalid or ended session. */
export const UNAUTHENTICATED_CLOSE_CODE = 4401;

/** The kinds of data that a client caches and the server can invalidate. */
export const RESOURCE_TYPES = [
  'user',
  'sessions',
  'cars',
  'access',
  'bookings',
  'activity',
  'alerts',
  'emergencyContacts',
  'notificationSettings',
  'trips',
  'driverDevices',
] as const;
export const resourceTypeSchema = z.enum(RESOURCE_TYPES);
export type ResourceType = z.infer<typeof resourceTypeSchema>;

export const eventsAuthMessageSchema = z.object({
  type: z.literal('auth'),
  token: z.string(),
});

export const appEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('command'), command: commandSchema }),
  z.object({ type: z.literal('status'), status: carStatusSchema }),
  // Sent for a new alert, and again when it is acknowledged or a delivery changes.
  z.object({ type: z.literal('alert'), alert: alertSchema }),
  z.object({ type: z.literal('invalidate'), resourceType: resourceTypeSchema }),
]);
export type AppEvent = z.infer<typeof appEventSchema>;
