import type { Context } from '@fobless/server/context';
import { queryRows } from '@fobless/server/db/query';
import { acceptInvite } from '@fobless/server/services/access/answerInvite';
import { createInvite } from '@fobless/server/services/access/sendInvite';
import { createBooking } from '@fobless/server/services/bookings/createBooking';
import { PERMISSIONS } from '@fobless/shared';
import type { Car, CreateAccessRequest, TimeSlot, User } from '@fobless/shared';
import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { seedCar } from './cars';
import type { SeedCar } from './cars';
import type { SeedContext } from './SeedContext';
import { getSeedDay, SEED_TIME_ZONE } from './seedDay';

interface SeedInvite extends Partial<CreateAccessRequest> {
  car: Car;
  sentAt: string;
}

// Before the oldest seeded trip, because a driver sees no trip from before accepting.
const DRIVER_INVITE_DAY_OFFSET = -80;
const ACCEPTANCE_DELAY_MINUTES = 12;

const RENTER_TERMS: Partial<CreateAccessRequest> = {
  role: 'renter',
  permissions: ['lock', 'start', 'viewLocation', 'hazards'],
};

const RENTER_OWN_CAR: SeedCar = {
  unit: { tier: 'standard', addOns: [] },
  details: {
    name: 'Golf',
    plate: '5AM 7714',
    make: 'Volkswagen',
    model: 'Golf',
    year: 2021,
    fuelType: 'petrol',
    color: 'grey',
  },
  status: { lat: 50.0703, lon: 14.4049, fuelPct: 57, odometerKm: 61_340 },
};

/** Returns a local time on the day that is `dayOffset` days from today. */
function getSeedTime(dayOffset: number, hours: number): string {
  return addHours(
    getSeedDay(new Date(), dayOffset).startAt,
    hours
  ).toISOString();
}

function getSeedSlot(
  dayOffset: number,
  startHours: number,
  endHours: number
): TimeSlot {
  return {
    startAt: getSeedTime(dayOffset, startHours),
    endAt: getSeedTime(dayOffset, endHours),
  };
}

/** Returns the id of the access. */
async function seedInvite(
  context: Context,
  inviteEmail: string,
  { car, sentAt, ...terms }: SeedInvite
): Promise<string> {
  const scope = { userId: car.ownerId, carId: car.id, now: new Date(sentAt) };
  const invite = await createInvite(context, scope, {
    carId: car.id,
    inviteEmail,
    role: 'driver',
    permissions: ['lock', 'start'],
    validFrom: null,
    validTo: null,
    requiresBooking: false,
    ...terms,
  });
  return invite.id;
}

async function seedAccess(
  context: Context,
  user: User,
  invite: SeedInvite
): Promise<void> {
  const accessId = await seedInvite(context, user.email, invite);
  const clock = {
    now: () => addMinutes(invite.sentAt, ACCEPTANCE_DELAY_MINUTES),
  };
  await acceptInvite({ ...context, clock }, user.id, accessId);
}

export async function seedDrivers({
  server: { context },
  users,
  cars,
}: SeedContext): Promise<void> {
  for (const car of Object.values(cars)) {
    await seedAccess(context, users.driver, {
      car,
      sentAt: getSeedTime(DRIVER_INVITE_DAY_OFFSET, 18),
      permissions: [...PERMISSIONS],
    });
  }
  await seedAccess(context, users.bookingOnlyDriver, {
    car: cars.exclusive,
    sentAt: getSeedTime(DRIVER_INVITE_DAY_OFFSET, 19),
    requiresBooking: true,
  });
}

async function seedRentals({
  server: { context },
  users,
  cars,
}: SeedContext): Promise<void> {
  const upcomingDayOffset = new Date() < new Date(getSeedTime(0, 14)) ? 0 : 1;
  const rentals = [
    { sentAt: getSeedTime(-15, 20), ...getSeedSlot(-13, 6, 22) },
    { sentAt: getSeedTime(-1, 9), ...getSeedSlot(upcomingDayOffset, 14, 16.5) },
  ];
  for (const { sentAt, startAt, endAt } of rentals) {
    await seedAccess(context, users.renter, {
      ...RENTER_TERMS,
      car: cars.exclusive,
      sentAt,
      validFrom: startAt,
      validTo: endAt,
    });
  }
}

async function seedBookings({
  server: { context },
  users,
  cars,
}: SeedContext): Promise<void> {
  const carId = cars.exclusive.id;
  const now = new Date(getSeedTime(-4, 12));
  const bookings = [
    { userId: users.bookingOnlyDriver.id, ...getSeedSlot(1, 17.5, 21) },
    { userId: users.driver.id, ...getSeedSlot(-3, 8, 13) },
    { userId: users.driver.id, ...getSeedSlot(0, 10, 12) },
    {
      userId: users.owner.id,
      startAt: getSeedTime(5, 16),
      endAt: getSeedTime(7, 18),
    },
  ];
  for (const { userId, ...slot } of bookings) {
    await createBooking(context, { userId, carId, now }, { carId, ...slot });
  }
}

/** Books each past outing of the driver who may use the car only when booked. */
async function seedOutingBookings({
  server: { context },
  users,
  cars,
}: SeedContext): Promise<void> {
  const carId = cars.exclusive.id;
  const userId = users.bookingOnlyDriver.id;
  const slots = await queryRows<TimeSlot>(
    context.pool,
    `SELECT date_trunc('hour', min(start_at)) AS "startAt",
            date_trunc('hour', max(end_at)) + interval '1 hour' AS "endAt"
     FROM trips WHERE car_id = $1 AND driver_user_id = $2
     GROUP BY date_trunc('day', start_at, $3)`,
    [carId, userId, SEED_TIME_ZONE]
  );
  for (const slot of slots) {
    const scope = {
      userId: users.owner.id,
      carId,
      now: new Date(slot.startAt),
    };
    await createBooking(context, scope, { carId, userId, ...slot });
  }
}

async function seedOpenInvites({
  server,
  fleet,
  users,
  cars,
}: SeedContext): Promise<void> {
  await seedInvite(server.context, 'petra@example.com', {
    car: cars.exclusive,
    sentAt: addDays(new Date(), -2).toISOString(),
  });
  await seedInvite(server.context, users.owner.email, {
    car: await seedCar(server, fleet, users.renter, RENTER_OWN_CAR),
    sentAt: getSeedTime(-1, 19),
    validTo: getSeedTime(23, 20),
  });
}

/** Runs after the trips are seeded, because a finished rental takes its readings from their records. */
export async function seedSharing(seedContext: SeedContext): Promise<void> {
  await seedRentals(seedContext);
  await seedBookings(seedContext);
  await seedOutingBookings(seedContext);
  await seedOpenInvites(seedContext);
}
