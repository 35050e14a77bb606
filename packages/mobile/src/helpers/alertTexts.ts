// How the app describes an alert, and who was told about it.
import { HOUR_MS } from '@fobless/shared';
import type {
  Alert,
  AlertType,
  DeliveryState,
  EmergencySummary,
} from '@fobless/shared';
import type { TFunction } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import LockOpen from 'lucide-react-native/icons/lock-open';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import Power from 'lucide-react-native/icons/power';
import Siren from 'lucide-react-native/icons/siren';
import Truck from 'lucide-react-native/icons/truck';
import type { Formatters } from '../i18n/formatters';
import type { Tone } from '../theme/theme';

export const ALERT_ICONS: Record<AlertType, LucideIcon> = {
  crash: OctagonAlert,
  breakIn: Siren,
  tow: Truck,
  unlockedParked: LockOpen,
  engineLeftOn: Power,
  lowBattery: BatteryLow,
};

export function getAlertTone({ severity, acknowledgedAt }: Alert): Tone {
  if (acknowledgedAt) {
    return 'neutral';
  }
  return severity === 'warning' ? 'warning' : 'danger';
}

export function getAlertTitle(
  t: TFunction,
  format: Formatters,
  { type, batteryV }: Alert
): string {
  const title = t(`alerts.types.${type}.title`);
  return type === 'lowBattery' && batteryV !== null
    ? `${title}: ${format.formatVoltage(batteryV)}`
    : title;
}

/** Returns the age of an alert of the last hour, and the time of an older one. */
export function describeAlertTime(
  format: Formatters,
  { createdAt }: Alert,
  now: Date
): string {
  return now.getTime() - Date.parse(createdAt) < HOUR_MS
    ? format.formatAge(createdAt, now)
    : format.formatDateTime(createdAt);
}

export function describeAcknowledgement(
  t: TFunction,
  { acknowledgedByName: name }: Alert
): string {
  return name ? t('alerts.acknowledgedBy', { name }) : t('alerts.acknowledged');
}

export interface EmergencyStatement {
  text: string;
  /** `notConfigured` means that there was nobody to tell. */
  state: DeliveryState | 'notConfigured';
}

/** Counts as notified only the contacts for whom a message was really sent. */
export function describeContactsReached(
  t: TFunction,
  { contactCount, notifiedContactCount, pendingContactCount }: EmergencySummary
): EmergencyStatement {
  if (contactCount === 0) {
    return { text: t('alerts.emergency.noContacts'), state: 'notConfigured' };
  }
  const text = t('alerts.emergency.contactsNotified', {
    count: contactCount,
    notifiedContactCount,
  });
  if (pendingContactCount > 0) {
    return {
      text: t('alerts.emergency.stillTrying', { text }),
      state: 'pending',
    };
  }
  return {
    text,
    state: notifiedContactCount === contactCount ? 'sent' : 'failed',
  };
}
