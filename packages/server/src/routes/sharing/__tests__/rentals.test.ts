import { describe, expect, it } from 'vitest';
import {
  connectTestUnit,
  createTestDriver,
  createTestUser,
  getError,
  getTestTime,
  pairTestCar,
  requestCommand,
  server,
  setUpTestServer,
} from '../../../__tests__/support';
import {
  createTestBooking,
  createTestInvite,
  createTestRenter,
  getRentalFields,
  listItems,
  requestBooking,
  requestBookingUpdate,
  requestInvite,
  runSharingJobsAt,
} from '../../../__tests__/support/sharing';

setUpTestServer();

/** Returns a car with an accepted rental from 14:00 to 16:00. */
async function setUpRental() {
  const { owner, unit, car } = await pairTestCar();
  const renter = await createTestRenter(owner, car, '14:00', '16:00');
  return { owner, unit, car, renter };
}

describe('inviting a renter', () => {
  it('stores no access when the slot is taken', async () => {
    const { owner, car } = await pairTestCar();
    await createTestBooking(owner, car, '15:00', '17:00');

    const response = await requestInvite(
      owner,
      car,
      getRentalFields('14:00', '16:00')
    );

    expect(getError(response).fields).toEqual({ validFrom: 'bookingOverlap' });
    expect(await listItems(owner, '/access', { carId: car.id })).toMatchObject([
      { role: 'owner' },
    ]);
  });

  it('holds the slot until the renter declines', async () => {
    const { owner, car } = await pairTestCar();
    const renter = await createTestUser();
    const invite = await createTestInvite(owner, car, {
      inviteEmail: renter.email,
      ...getRentalFields('14:00', '16:00'),
    });
    await requestBooking(owner, car, '14:00', '16:00').expect(409);

    await renter.api.post(`/access/${invite.id}/decline`).expect(204);

    await requestBooking(owner, car, '14:00', '16:00').expect(201);
  });

  it('allows the same person a second rental at another time', async () => {
    const { owner, car, renter } = await setUpRental();

    await requestInvite(owner, car, {
      inviteEmail: renter.email,
      ...getRentalFields('18:00', '20:00'),
    }).expect(201);
  });

  it('hides the invited address from drivers', async () => {
    const { owner, car } = await pairTestCar();
    const driver = await createTestDriver(car);

    await createTestInvite(owner, car, getRentalFields('14:00', '16:00'));

    expect(
      await listItems(driver, '/bookings', { carId: car.id })
    ).toMatchObject([{ isRental: true, displayName: null }]);
  });
});

describe('a renter', () => {
  it.each([
    ['13:59:59', { status: 403, code: 'accessNotStarted' }],
    ['14:00:00', { status: 202 }],
    ['16:00:00', { status: 403, code: 'accessExpired' }],
  ])('who unlocks at %s gets %j', async (timeOfDay, expectedResult) => {
    const { car, renter } = await setUpRental();
    server.clock.setTime(getTestTime(timeOfDay));

    const response = await requestCommand(renter, car, 'unlock');

    expect(getError(response)).toEqual(expectedResult);
  });

  it('no longer has the car in the list at validTo', async () => {
    const { renter } = await setUpRental();

    server.clock.setTime(getTestTime('16:00'));

    expect(await listItems(renter, '/cars')).toEqual([]);
  });

  it("can read the owner's address after the end", async () => {
    const { owner, renter } = await setUpRental();
    server.clock.setTime(getTestTime('16:00'));

    const { body } = await renter.api.get(`/access/${renter.accessId}`);

    expect(body).toMatchObject({
      state: 'expired',
      owner: { email: owner.email },
    });
  });

  it('is refused a booking before any overlap is revealed', async () => {
    const { owner, car, renter } = await setUpRental();
    await createTestBooking(owner, car, '17:00', '18:00');

    const response = await requestBooking(renter, car, '17:00', '18:00');

    expect(getError(response)).toEqual({ status: 403, code: 'roleForbidden' });
  });

  it('cannot extend the rental', async () => {
    const { renter } = await setUpRental();

    const response = await requestBookingUpdate(renter, renter.bookingId, {
      endAt: getTestTime('18:00'),
    });

    expect(getError(response)).toEqual({ status: 403, code: 'ownerRequired' });
  });

  it("sees no other person's booking", async () => {
    const { owner, car, renter } = await setUpRental();

    const booking = await createTestBooking(owner, car, '12:00', '13:00');

    await renter.api.get(`/bookings/${booking.id}`).expect(404);
    expect(
      await listItems(renter, '/bookings', { carId: car.id })
    ).toMatchObject([{ id: renter.bookingId }]);
    expect(
      (await renter.api.get(`/cars/${car.id}/sharing`)).body
    ).toMatchObject({ currentBooking: null, ownerSummary: null });
  });

  it('suspends the access of drivers', async () => {
    const { car } = await setUpRental();
    const driver = await createTestDriver(car);
    server.clock.setTime(getTestTime('14:00'));

    const response = await driver.api.get(`/cars/${car.id}/status`);

    expect(getError(response)).toEqual({ status: 403, code: 'carRented' });
  });

  it.each([
    ['cancelled', 'accessRevoked'],
    ['finished', 'accessExpired'],
  ])(
    'who sets the booking to %s is then refused with %s',
    async (state, code) => {
      const { car, renter } = await setUpRental();
      server.clock.setTime(getTestTime('15:00'));

      await requestBookingUpdate(renter, renter.bookingId, { state }).expect(
        200
      );

      expect(getError(await requestCommand(renter, car, 'unlock')).code).toBe(
        code
      );
    }
  );
});

describe('extending a rental', () => {
  it('moves the booking with the access', async () => {
    const { owner, renter } = await setUpRental();
    await runSharingJobsAt('16:10');

    const { body } = await owner.api
      .patch(`/access/${renter.accessId}`)
      .send({ validTo: getTestTime('17:00') });

    expect(body.rental).toMatchObject({
      state: 'active',
      endAt: '2027-01-08T17:00:00.000Z',
    });
  });

  it('gives control back just after the end', async () => {
    const { owner, car, renter } = await setUpRental();
    await runSharingJobsAt('16:10');

    await requestBookingUpdate(owner, renter.bookingId, {
      endAt: getTestTime('17:00'),
    });

    await requestCommand(renter, car, 'lock').expect(202);
  });

  it('returns 409 when the next booking is in the way', async () => {
    const { owner, car, renter } = await setUpRental();
    await createTestBooking(owner, car, '16:30', '18:00');

    const response = await owner.api
      .patch(`/access/${renter.accessId}`)
      .send({ validTo: getTestTime('17:00') });

    expect(getError(response).code).toBe('bookingOverlap');
  });

  it('is refused a day after the end', async () => {
    const { owner, renter } = await setUpRental();
    server.clock.setTime('2027-01-09T16:00:00Z');

    const response = await owner.api
      .patch(`/access/${renter.accessId}`)
      .send({ validTo: '2027-01-09T18:00:00Z' });

    expect(getError(response)).toEqual({ status: 409, code: 'stateConflict' });
  });
});

describe('a finished rental', () => {
  it('has the odometer and fuel of both ends, also if its timers fire late', async () => {
    const { owner, unit, renter } = await setUpRental();
    const connection = await connectTestUnit(unit);
    for (const [timeOfDay, odometerKm, fuelPct] of [
      ['13:55', 48_213, 68],
      ['15:50', 48_300, 57],
      ['15:55', 0, 57],
      ['16:30', 48_320, 54],
    ]) {
      server.clock.setTime(getTestTime(timeOfDay));
      await connection.storeRecord({ odometerKm, fuelPct });
    }

    await runSharingJobsAt('17:00');

    const { body } = await owner.api.get(`/access/${renter.accessId}`);
    expect(body.rental).toMatchObject({
      startReading: { odometerKm: 48_213, fuelPct: 68 },
      endReading: { odometerKm: 48_300, fuelPct: 57 },
    });
  });

  it("shows in the owner's summary that the car was unlocked", async () => {
    const { owner, unit, car } = await setUpRental();
    await (await connectTestUnit(unit)).storeRecord({ locked: false });

    await runSharingJobsAt('16:00');

    const { body } = await owner.api.get(`/cars/${car.id}/sharing`);
    expect(body.ownerSummary.endedRental.endReading.locked).toBe(false);
  });
});
