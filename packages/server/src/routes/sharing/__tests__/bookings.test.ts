import { describe, expect, it } from 'vitest';
import {
  createTestDriver,
  createTestUser,
  getError,
  getTestTime,
  pairTestCar,
  queryTestDatabase,
  server,
  setUpTestServer,
} from '../../../__tests__/support';
import {
  createTestBooking,
  getTestSlot,
  listItems,
  requestBooking,
  requestBookingUpdate,
} from '../../../__tests__/support/sharing';

setUpTestServer();

describe('POST /bookings', () => {
  it('names the overlapping booking and the next free slot', async () => {
    server.clock.setTime(getTestTime('09:00'));
    const { owner, car } = await pairTestCar();
    const driver = await createTestDriver(car, { displayName: 'Tomáš' });
    await createTestBooking(driver, car, '10:00', '12:00');

    const response = await requestBooking(owner, car, '11:00', '13:00');

    expect(getError(response)).toMatchObject({
      status: 409,
      code: 'bookingOverlap',
      fields: { startAt: 'bookingOverlap' },
      details: {
        booking: { displayName: 'Tomáš', ...getTestSlot('10:00', '12:00') },
        nextFreeSlot: getTestSlot('12:00', '14:00'),
      },
    });
  });

  it('saves nothing on an overlap', async () => {
    server.clock.setTime(getTestTime('09:00'));
    const { owner, car } = await pairTestCar();
    const booking = await createTestBooking(owner, car, '10:00', '12:00');

    await requestBooking(owner, car, '11:00', '13:00').expect(409);

    expect(await listItems(owner, '/bookings', { carId: car.id })).toEqual([
      booking,
    ]);
  });

  it('accepts one of 20 simultaneous requests for a slot', async () => {
    const { owner, car } = await pairTestCar();

    const responses = await Promise.all(
      Array.from({ length: 20 }, () =>
        requestBooking(owner, car, '14:00', '15:00')
      )
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([
      201,
      ...Array(19).fill(409),
    ]);
  });

  it('is backed by a constraint that refuses an overlap', async () => {
    const { owner, car } = await pairTestCar();
    await createTestBooking(owner, car, '14:00', '15:00');
    const { id } = await createTestBooking(owner, car, '15:00', '16:00');

    const update = queryTestDatabase(
      'UPDATE bookings SET start_at = $2 WHERE id = $1',
      [id, getTestTime('14:59')]
    );

    await expect(update).rejects.toMatchObject({
      constraint: 'bookings_no_overlap',
    });
  });

  it('makes 01:30 to 03:30 in Prague on 2027-03-28 one hour long', async () => {
    const { owner, car } = await pairTestCar({ timeZone: 'Europe/Prague' });

    const { body } = await owner.api.post('/bookings').send({
      carId: car.id,
      startAt: '2027-03-28T01:30:00+01:00',
      endAt: '2027-03-28T03:30:00+02:00',
    });

    expect(body).toMatchObject({
      startAt: '2027-03-28T00:30:00.000Z',
      endAt: '2027-03-28T01:30:00.000Z',
    });
  });

  it.each([
    ['15:00', '14:00', { endAt: 'endBeforeStart' }],
    ['15:00', '15:00', { endAt: 'endBeforeStart' }],
    ['10:00', '12:00', { endAt: 'inPast' }],
    ['12:30', '14:00', { startAt: 'outsideAccess' }],
    ['17:00', '18:01', { endAt: 'outsideAccess' }],
  ])('rejects %s to %s with %j', async (start, end, fields) => {
    const { car } = await pairTestCar();
    const driver = await createTestDriver(car, {
      validFrom: getTestTime('13:00'),
      validTo: getTestTime('18:00'),
    });

    const response = await requestBooking(driver, car, start, end);

    expect(getError(response)).toEqual({
      status: 400,
      code: 'invalidInput',
      fields,
    });
  });

  it('reports an overlap before an end in the past', async () => {
    const { owner, car } = await pairTestCar();
    await createTestBooking(owner, car, '13:00', '15:00');
    server.clock.setTime(getTestTime('18:00'));

    const response = await requestBooking(owner, car, '14:00', '16:00');

    expect(getError(response).code).toBe('bookingOverlap');
  });

  it('confirms at once what the owner books for a booking-only driver', async () => {
    const { owner, car } = await pairTestCar();
    const driver = await createTestDriver(car, { requiresBooking: true });

    const booking = await createTestBooking(owner, car, '14:00', '15:00', {
      userId: driver.id,
    });

    expect(booking).toMatchObject({ userId: driver.id, state: 'confirmed' });
  });

  it('rejects a booking for a user without access', async () => {
    const { owner, car } = await pairTestCar();
    const stranger = await createTestUser();

    const response = await requestBooking(owner, car, '14:00', '15:00', {
      userId: stranger.id,
    });

    expect(getError(response).fields).toEqual({ userId: 'invalid' });
  });
});

describe('GET /bookings', () => {
  it('returns the bookings of which a part lies between from and to', async () => {
    const { owner, car } = await pairTestCar();
    await createTestBooking(owner, car, '13:00', '14:00');
    const booking = await createTestBooking(owner, car, '14:30', '17:00');
    await createTestBooking(owner, car, '17:00', '18:00');

    const bookings = await listItems(owner, '/bookings', {
      carId: car.id,
      from: getTestTime('14:00'),
      to: getTestTime('15:00'),
    });

    expect(bookings).toEqual([booking]);
  });

  it('continues at the cursor', async () => {
    const { owner, car } = await pairTestCar();
    const laterBooking = await createTestBooking(owner, car, '15:00', '16:00');
    await createTestBooking(owner, car, '13:00', '14:00');
    const { body } = await owner.api.get(`/bookings?carId=${car.id}&limit=1`);

    const bookings = await listItems(owner, '/bookings', {
      carId: car.id,
      cursor: body.nextCursor,
    });

    expect(bookings).toEqual([laterBooking]);
  });

  it('rejects a range that ends before it starts', async () => {
    const { owner, car } = await pairTestCar();

    const response = await owner.api.get('/bookings').query({
      carId: car.id,
      from: getTestTime('15:00'),
      to: getTestTime('14:00'),
    });

    expect(getError(response).fields).toEqual({ to: 'endBeforeStart' });
  });
});

describe('PATCH /bookings/:id', () => {
  /** Returns a car that an any-time driver has booked from 14:00 to 16:00. */
  async function setUpBooking() {
    const { owner, car } = await pairTestCar();
    const driver = await createTestDriver(car);
    const { id } = await createTestBooking(driver, car, '14:00', '16:00');
    return { owner, car, driver, bookingId: id };
  }

  it('moves a booking over its own slot', async () => {
    const { driver, bookingId } = await setUpBooking();
    const slot = getTestSlot('15:00', '17:00');

    const { body } = await requestBookingUpdate(driver, bookingId, slot);

    expect(body).toMatchObject(slot);
  });

  it('returns 409 for a move onto another booking', async () => {
    const { owner, car, driver, bookingId } = await setUpBooking();
    await createTestBooking(owner, car, '16:00', '17:00');

    const response = await requestBookingUpdate(driver, bookingId, {
      endAt: getTestTime('16:30'),
    });

    expect(getError(response).code).toBe('bookingOverlap');
  });

  it('rejects an end before the stored start', async () => {
    const { driver, bookingId } = await setUpBooking();

    const response = await requestBookingUpdate(driver, bookingId, {
      endAt: getTestTime('13:00'),
    });

    expect(getError(response).fields).toEqual({ endAt: 'endBeforeStart' });
  });

  it('frees the slot on cancelling', async () => {
    const { owner, car, driver, bookingId } = await setUpBooking();

    await requestBookingUpdate(driver, bookingId, { state: 'cancelled' });

    await requestBooking(owner, car, '14:00', '16:00').expect(201);
  });

  it.each([
    ['15:00', { state: 'finished', endAt: '2027-01-08T15:00:00.000Z' }],
    ['14:00', { state: 'cancelled' }],
    ['13:00', { error: { code: 'stateConflict' } }],
  ])('answers an early end at %s with %j', async (timeOfDay, expectedBody) => {
    const { driver, bookingId } = await setUpBooking();
    server.clock.setTime(getTestTime(timeOfDay));

    const { body } = await requestBookingUpdate(driver, bookingId, {
      state: 'finished',
    });

    expect(body).toMatchObject(expectedBody);
  });
});
