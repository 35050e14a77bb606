import { describe, expect, it } from 'vitest';
import {
  connectTestEvents,
  createTestDriver,
  getError,
  getTestStatus,
  getTestTime,
  setUpTestServer,
} from '../../__tests__/support';
import { createTestRenter } from '../../__tests__/support/sharing';
import {
  createEarlierDriver,
  createTestRecords,
  driveTestTrip,
  editTestTrip,
  getTestTrip,
  pairPricedCar,
  reportTestConnection,
  requestEnrolment,
  storeTestRecords,
} from '../../__tests__/support/trips';

setUpTestServer();

async function listDevices(user) {
  return (await user.api.get('/driver-devices').expect(200)).body.items;
}

describe('driver devices', () => {
  it("replaces a phone's earlier enrolment for the car", async () => {
    const { owner, car } = await pairPricedCar();
    await requestEnrolment(owner, car, { bluetoothId: 'old-tag' });

    await requestEnrolment(owner, car, { bluetoothId: 'new-tag' });

    expect(await listDevices(owner)).toMatchObject([
      { carId: car.id, bluetoothId: 'new-tag' },
    ]);
  });

  it('removes an enrolment', async () => {
    const { owner, car } = await pairPricedCar();
    const { body: device } = await requestEnrolment(owner, car);

    await owner.api.delete(`/driver-devices/${device.id}`).expect(204);

    expect(await listDevices(owner)).toEqual([]);
  });
});

describe('driver recognition', () => {
  it.each([
    ['09:54:59', false],
    ['09:55:00', true],
    ['11:00:00', true],
    ['11:00:01', false],
  ])(
    'from a connection at %s for a trip from 10:00 to 11:00 is %s',
    async (timeOfDay, isRecognised) => {
      const { owner, car } = await pairPricedCar();
      await reportTestConnection(owner, car, getTestTime(timeOfDay));

      const trip = await getTestTrip(owner, await driveTestTrip(car));

      expect(trip.driverUserId).toBe(isRecognised ? owner.id : null);
    }
  );

  it('names the phone that connected first, though it reports last', async () => {
    const { owner, car } = await pairPricedCar();
    const driver = await createEarlierDriver(car);
    await reportTestConnection(owner, car, getTestTime('10:02'));
    const tripId = await driveTestTrip(car);

    await reportTestConnection(driver, car, getTestTime('09:58'));

    expect((await getTestTrip(owner, tripId)).driverUserId).toBe(driver.id);
  });

  it('keeps the driver that a person chose', async () => {
    const { owner, car } = await pairPricedCar();
    const tripId = await driveTestTrip(car);
    await editTestTrip(owner, tripId, { driverUserId: owner.id });

    await reportTestConnection(
      await createEarlierDriver(car),
      car,
      getTestTime('10:00')
    );

    expect((await getTestTrip(owner, tripId)).driverUserId).toBe(owner.id);
  });

  it('sends connected apps the status with the driver', async () => {
    const { owner, car } = await pairPricedCar();
    await storeTestRecords(car, createTestRecords([['11:58', true, 1000]]));
    const events = await connectTestEvents(owner);

    await reportTestConnection(owner, car, getTestTime('11:59'));

    await expect
      .poll(() => events.listMessages('status').at(-1)?.status.driver?.id)
      .toBe(owner.id);
  });

  it("returns 400 for a connection from before the driver's access", async () => {
    const { car } = await pairPricedCar();

    const response = await reportTestConnection(
      await createTestDriver(car),
      car,
      getTestTime('10:00')
    );

    expect(getError(response)).toMatchObject({
      status: 400,
      fields: { connectedAt: 'outsideAccess' },
    });
  });

  it('returns 400 for a connection of a renter whose rental has not started', async () => {
    const { owner, car } = await pairPricedCar();
    const renter = await createTestRenter(owner, car, '14:00', '16:00');

    const response = await reportTestConnection(
      renter,
      car,
      getTestTime('12:30')
    );

    expect(getError(response)).toMatchObject({
      status: 400,
      fields: { connectedAt: 'outsideAccess' },
    });
  });
});

describe('the driver in the status', () => {
  it.each([
    [['viewStats'], true],
    [[], false],
  ])(
    'for another driver with the permissions %j is named: %s',
    async (permissions, isNamed) => {
      const { owner, car } = await pairPricedCar();
      const driver = await createEarlierDriver(car, { permissions });
      await storeTestRecords(car, createTestRecords([['11:55', true, 1000]]));
      await reportTestConnection(owner, car, getTestTime('11:55'));

      const status = await getTestStatus(driver, car);

      expect(status.driver !== null).toBe(isNamed);
    }
  );
});
