import { markAlertAcknowledged } from '@fobless/server/services/alerts/queries';
import type { NewAlert } from '@fobless/server/services/alerts/queries';
import { addAlertToFeed } from '@fobless/server/services/alerts/raiseAlert';
import { createContact } from '@fobless/server/services/emergencyContacts/contacts';
import type { AlertType, Car, Position } from '@fobless/shared';
import { subDays } from 'date-fns/subDays';
import type { SeedContext } from './SeedContext';

const CONTACTS = [
  { label: 'Mum', phone: '+420 601 123 456', email: 'jana@example.com' },
  { label: 'Petr (brother)', email: 'petr@example.com' },
];

function createSeedAlert(
  car: Car,
  type: AlertType,
  time: Date,
  position: Position
): NewAlert {
  const recordedAt = time.toISOString();
  return {
    carId: car.id,
    type,
    recordedAt,
    createdAt: recordedAt,
    position: { ...position, updatedAt: recordedAt, isLastKnown: false },
    batteryV: type === 'lowBattery' ? 11.7 : null,
    emergencyRecipients: [],
  };
}

/** Seeds no crash, because the app shows an unacknowledged one over every screen. */
export async function seedAlerts({
  server: { context },
  users,
  cars,
}: SeedContext): Promise<void> {
  const { pool, clock } = context;
  const now = clock.now();
  const scope = { userId: users.owner.id, carId: cars.exclusive.id, now };
  for (const contact of CONTACTS) {
    await createContact(context, scope, contact);
  }

  const acknowledgedAlerts = [
    {
      type: 'tow',
      time: subDays(now, 11),
      user: users.driver,
      position: { lat: 50.0875, lon: 14.4213 },
    },
    {
      type: 'lowBattery',
      time: subDays(now, 3),
      user: users.owner,
      position: { lat: 50.0835, lon: 14.4341 },
    },
  ] as const;
  for (const { type, time, user, position } of acknowledgedAlerts) {
    const alert = createSeedAlert(cars.exclusive, type, time, position);
    const { id } = await addAlertToFeed(pool, alert, time);
    await markAlertAcknowledged(pool, id, user.id, time);
  }

  // This car's simulated unit starts unlocked.
  const openAlert = createSeedAlert(cars.basic, 'unlockedParked', now, {
    lat: 50.0998,
    lon: 14.3902,
  });
  await addAlertToFeed(pool, openAlert, now);
}
