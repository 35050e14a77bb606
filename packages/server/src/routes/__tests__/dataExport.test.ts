import { MINUTE_MS } from '@fobless/shared';
import { describe, expect, it } from 'vitest';
import {
  createApiClient,
  createTestCommand,
  createTestUser,
  getError,
  queryTestDatabase,
  server,
  setUpTestServer,
} from '../../__tests__/support';
import {
  createTestInvite,
  createTestRenter,
  runSharingJobsAt,
} from '../../__tests__/support/sharing';
import {
  createEarlierDriver,
  driveTestTrip,
  editTestTrip,
  pairPricedCar,
} from '../../__tests__/support/trips';

setUpTestServer();

const SECTIONS_BY_TABLE = {
  accesses: 'accesses',
  activity_entries: 'activity',
  add_on_purchases: 'addOnPurchases',
  alerts: 'alerts',
  bookings: 'bookings',
  cars: 'cars',
  commands: 'commands',
  deliveries: 'notifications',
  driver_connections: 'driverConnections',
  driver_devices: 'driverDevices',
  emergency_contacts: 'emergencyContacts',
  push_registrations: 'sessions',
  sessions: 'sessions',
  trip_edits: 'tripEdits',
  trips: 'trips',
  units: 'cars',
  users: 'user',
};

const UNEXPORTED_TABLES = [
  // Hashes of short-lived secrets.
  'data_export_links',
  'mailed_codes',
  'rate_limits',
  // Raw telemetry. It holds the routes of other drivers, which no user may see.
  'records',
  'unit_statuses',
  // Derived values and the state of the server.
  'booking_timers',
  'changed_record_ranges',
  'condition_changes',
  'daily_trip_sums',
  'migrations',
  'server_processes',
  'teltonika_trackers',
  'trip_derivations',
];

async function downloadData(user) {
  return (await user.api.get('/me/export').expect(200)).body;
}

/** Returns the path and query of a new export link. */
async function createLinkPath(user) {
  const { body } = await user.api.post('/me/export-links').expect(201);
  return body.url.replace(server.context.config.PUBLIC_URL, '');
}

describe('GET /me/export', () => {
  it("holds the owner's account, cars and commands", async () => {
    const { owner, car } = await pairPricedCar();
    await createTestCommand(owner, car, 'lock');

    expect(await downloadData(owner)).toMatchObject({
      user: { email: owner.email },
      cars: [{ plate: '4AX 2291' }],
      commands: [{ type: 'lock' }],
    });
  });

  it('has a section for each table that is not left out on purpose', async () => {
    const data = await downloadData(await createTestUser());

    const tables = await queryTestDatabase(
      `SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public' AND tablename <> ALL($1)`,
      [UNEXPORTED_TABLES]
    );

    expect(tables.filter(({ name }) => !data[SECTIONS_BY_TABLE[name]])).toEqual(
      []
    );
  });

  it("holds the Unknown trips of the owner's car", async () => {
    const { owner, car } = await pairPricedCar();
    await driveTestTrip(car);

    expect((await downloadData(owner)).trips).toMatchObject([
      { driverUserId: null, cost: 10.73 },
    ]);
  });

  it('holds a past rental with its present states and its readings', async () => {
    const { owner, car } = await pairPricedCar();
    await driveTestTrip(car);
    const renter = await createTestRenter(owner, car, '14:00', '16:00');
    await runSharingJobsAt('17:00');

    expect(await downloadData(renter)).toMatchObject({
      accesses: [{ state: 'expired' }],
      bookings: [{ state: 'finished', endReading: { odometerKm: 1100 } }],
    });
  });

  it.each([
    [true, 1],
    [false, 0],
  ])(
    'with isEmailConfirmed %s holds %i open invites and their activity',
    async (isEmailConfirmed, expectedCount) => {
      const { owner, car } = await pairPricedCar();
      const user = await createTestUser({ isEmailConfirmed });
      await createTestInvite(owner, car, { inviteEmail: user.email });

      const { accesses, activity } = await downloadData(user);

      expect([accesses.length, activity.length]).toEqual([
        expectedCount,
        expectedCount,
      ]);
    }
  );

  it("holds nothing of the car's other users", async () => {
    const { owner, car } = await pairPricedCar();
    await createTestCommand(owner, car, 'lock');
    await editTestTrip(owner, await driveTestTrip(car), {
      driverUserId: owner.id,
    });

    expect(await downloadData(await createEarlierDriver(car))).toMatchObject({
      cars: [],
      commands: [],
      trips: [],
      tripEdits: [],
    });
  });

  it.each([
    [['viewLocation'], { lat: 50.08, lon: 14.42 }],
    [[], null],
  ])(
    "with the permissions %o gives a driver's trip the position %o",
    async (permissions, expected) => {
      const { owner, car } = await pairPricedCar();
      const driver = await createEarlierDriver(car, { permissions });
      const tripId = await driveTestTrip(car, {
        startPosition: { lat: 50.08, lon: 14.42 },
      });
      await editTestTrip(owner, tripId, { driverUserId: driver.id });

      expect((await downloadData(driver)).trips).toMatchObject([
        { startPosition: expected },
      ]);
    }
  );
});

describe('an export link', () => {
  it('downloads the data without a session', async () => {
    const user = await createTestUser();

    const response = await createApiClient().get(await createLinkPath(user));

    expect(response.body.user.id).toBe(user.id);
  });

  it.each([
    ['two minutes', () => server.clock.advanceBy(2 * MINUTE_MS)],
    ['signing out', user => user.api.post('/auth/logout')],
  ])('is refused after %s', async (_description, invalidateLink) => {
    const user = await createTestUser();
    const path = await createLinkPath(user);

    await invalidateLink(user);

    expect(getError(await createApiClient().get(path))).toEqual({
      status: 400,
      code: 'codeInvalid',
    });
  });
});
