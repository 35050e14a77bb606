import { z } from 'zod';
import { idSchema, pageQuerySchema, timestampSchema } from '../common';
import { deliveryStateSchema } from './deliveries';

/** Every type but `crash`, in the order of the Settings screen. */
export const OPTIONAL_ALERT_TYPES = [
  'breakIn',
  'tow',
  'unlockedParked',
  'engineLeftOn',
  'lowBattery',
] as const;
export type OptionalAlertType = (typeof OPTIONAL_ALERT_TYPES)[number];

export const ALERT_TYPES = ['crash', ...OPTIONAL_ALERT_TYPES] as const;
const alertTypeSchema = z.enum(ALERT_TYPES);
export type AlertType = z.infer<typeof alertTypeSchema>;

const alertSeveritySchema = z.enum(['critical', 'high', 'warning']);
export type AlertSeverity = z.infer<typeof alertSeveritySchema>;

export const SEVERITY_BY_ALERT_TYPE: Record<AlertType, AlertSeverity> = {
  crash: 'critical',
  breakIn: 'high',
  tow: 'high',
  unlockedParked: 'warning',
  engineLeftOn: 'warning',
  lowBattery: 'warning',
};

/** Who outside the app has really been told about a crash. */
const emergencySummarySchema = z.object({
  /** The car's emergency contacts at the time of the crash. */
  contactCount: z.int(),
  /** Those with at least one message sent. */
  notifiedContactCount: z.int(),
  /** Those with none sent so far, and one still being tried. */
  pendingContactCount: z.int(),
  assistanceDeskState: z.enum([
    ...deliveryStateSchema.options,
    'notConfigured',
  ]),
});
export type EmergencySummary = z.infer<typeof emergencySummarySchema>;

export const alertSchema = z.object({
  id: idSchema,
  carId: idSchema,
  carName: z.string(),
  type: alertTypeSchema,
  severity: alertSeveritySchema,
  /** Null if the car has never had a position, or the user may not see it. */
  lat: z.number().nullable(),
  lon: z.number().nullable(),
  positionUpdatedAt: timestampSchema.nullable(),
  /** True if the unit sent no position with the event. */
  isLastKnownPosition: z.boolean(),
  /** Set for `lowBattery`. */
  batteryV: z.number().nullable(),
  /** Set for `crash`. */
  emergency: emergencySummarySchema.nullable(),
  /** When it happened at the car. */
  createdAt: timestampSchema,
  /** When the server learned of it, which is later if the unit was offline. */
  receivedAt: timestampSchema,
  /** Null while the alert needs attention. */
  acknowledgedAt: timestampSchema.nullable(),
  /** Both are also null after that user has deleted their account. */
  acknowledgedBy: idSchema.nullable(),
  acknowledgedByName: z.string().nullable(),
});
export type Alert = z.infer<typeof alertSchema>;

export const alertQuerySchema = pageQuerySchema.extend({
  /** Without it, the alerts of all of the user's cars. */
  carId: idSchema.optional(),
  isAcknowledged: z.stringbool().optional(),
  type: alertTypeSchema.optional(),
});
export type AlertQuery = z.infer<typeof alertQuerySchema>;

export const alertPageSchema = z.object({
  items: z.array(alertSchema),
  nextCursor: z.string().nullable(),
  /** Counts all pages, for the tab badge. */
  unacknowledgedCount: z.int(),
});
export type AlertPage = z.infer<typeof alertPageSchema>;

export const notificationSettingsSchema = z.object({
  /** A muted alert still appears in the feed. */
  mutedAlertTypes: z
    .array(z.enum(OPTIONAL_ALERT_TYPES))
    .overwrite(types => [...new Set(types)]),
});
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;
