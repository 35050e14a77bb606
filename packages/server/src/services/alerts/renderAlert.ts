// Renders an alert as a push, a mail and an SMS.
import type { Car, Locale } from '@fobless/shared';
import { ALERT_TEXTS } from '../../i18n/alerts';
import { formatZonedTime } from '../../i18n/timeSlots';
import type { CarRow } from '../cars/queries';
import type { Message } from '../mail/renderMessage';
import type { NotificationText } from '../notifications/queue';
import type { AlertPosition, NewAlert } from './queries';

// About one metre.
const COORDINATE_DECIMAL_COUNT = 5;

/** Names a car for people who do not know what its owner calls it. */
export function describeCar({
  make,
  model,
  plate,
}: Pick<Car, 'make' | 'model' | 'plate'>): string {
  return `${make} ${model} (${plate})`;
}

function formatCoordinate(degrees: number): string {
  return degrees.toFixed(COORDINATE_DECIMAL_COUNT);
}

function getMapUrl({ lat, lon }: AlertPosition): string {
  return `https://www.openstreetmap.org/?mlat=${formatCoordinate(lat)}&mlon=${formatCoordinate(lon)}&zoom=17`;
}

function describePosition(
  { position }: NewAlert,
  car: CarRow,
  locale: Locale
): string {
  const texts = ALERT_TEXTS[locale];
  if (!position) {
    return texts.positionUnknown;
  }
  const coordinates = [position.lat, position.lon]
    .map(formatCoordinate)
    .join(', ');
  return position.isLastKnown
    ? `${texts.lastKnownPosition}: ${coordinates} (${formatZonedTime(position.updatedAt, locale, car.timeZone)})`
    : `${texts.position}: ${coordinates}`;
}

function describeTime(alert: NewAlert, car: CarRow, locale: Locale): string {
  return `${ALERT_TEXTS[locale].time}: ${formatZonedTime(alert.createdAt, locale, car.timeZone)}`;
}

/** Leaves the position out if `alert.position` is null. */
export function renderAlertPush(
  alert: NewAlert,
  car: CarRow,
  locale: Locale
): NotificationText {
  const { title, advice } = ALERT_TEXTS[locale].types[alert.type];
  const details = [formatZonedTime(alert.createdAt, locale, car.timeZone)];
  if (alert.position) {
    details.push(describePosition(alert, car, locale));
  }
  return {
    title: `${car.name}: ${title}`,
    body: `${advice}\n${details.join(' · ')}`,
  };
}

export function renderAlertMessage(
  alert: NewAlert,
  car: CarRow,
  locale: Locale
): Message {
  const texts = ALERT_TEXTS[locale];
  const { title, advice } = texts.types[alert.type];
  return {
    locale,
    title: `${car.name}: ${title}`,
    paragraphs: [
      advice,
      describePosition(alert, car, locale),
      describeTime(alert, car, locale),
      `${texts.car}: ${describeCar(car)}`,
      `${texts.owner}: ${car.owner.displayName} (${car.owner.email})`,
    ],
    action: alert.position
      ? { label: texts.openMap, url: getMapUrl(alert.position) }
      : undefined,
  };
}

/**
 * For an unconfirmed address, which may be mistyped. It has no position, and no
 * plate, with which the address's holder could sign in to the owner's account.
 */
export function renderRedactedAlertMessage(
  alert: NewAlert,
  car: CarRow,
  locale: Locale
): Message {
  const { title, advice } = ALERT_TEXTS[locale].types[alert.type];
  return {
    locale,
    title: `${car.name}: ${title}`,
    paragraphs: [advice, describeTime(alert, car, locale)],
  };
}

/** The event and the coordinates come first, because a gateway may cut the text at 70 characters. */
export function renderAlertSms(
  alert: NewAlert,
  car: CarRow,
  locale: Locale
): string {
  const { title, advice } = ALERT_TEXTS[locale].types[alert.type];
  return [
    `${title}. ${describePosition(alert, car, locale)}`,
    `${describeCar(car)}, ${car.owner.displayName}`,
    formatZonedTime(alert.createdAt, locale, car.timeZone),
    advice,
    ...(alert.position ? [getMapUrl(alert.position)] : []),
  ].join('\n');
}
