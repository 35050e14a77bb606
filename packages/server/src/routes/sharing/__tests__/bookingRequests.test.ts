import { describe, expect, it } from 'vitest';
import {
  createTestDriver,
  getError,
  getTestTime,
  pairTestCar,
  requestCommand,
  server,
  setUpTestServer,
} from '../../../__tests__/support';
import {
  createTestBooking,
  listItems,
  requestBooking,
  requestBookingUpdate,
  runSharingJobsAt,
} from '../../../__tests__/support/sharing';

setUpTestServer();

/** Returns a car that a booking-only driver has requested from 14:00 to 16:00. */
async function setUpRequest() {
  const { owner, car } = await pairTestCar();
  const driver = await createTestDriver(car, { requiresBooking: true });
  const booking = await createTestBooking(driver, car, '14:00', '16:00');
  return { owner, car, driver, booking };
}

describe("a booking-only driver's request", () => {
  it("waits in the owner's summary", async () => {
    const { owner, car, booking } = await setUpRequest();

    const { body } = await owner.api.get(`/cars/${car.id}/sharing`);

    expect(body.ownerSummary.requestedBookings).toMatchObject([
      { id: booking.id, state: 'requested' },
    ]);
  });

  it('holds the slot', async () => {
    const { owner, car } = await setUpRequest();

    await requestBooking(owner, car, '15:00', '17:00').expect(409);
  });

  it('gives no control before approval', async () => {
    const { car, driver } = await setUpRequest();
    server.clock.setTime(getTestTime('15:00'));

    const response = await requestCommand(driver, car, 'unlock');

    expect(getError(response)).toEqual({
      status: 403,
      code: 'bookingRequired',
    });
  });

  it('cannot be approved by the driver', async () => {
    const { driver, booking } = await setUpRequest();

    const response = await requestBookingUpdate(driver, booking.id, {
      state: 'confirmed',
    });

    expect(getError(response)).toEqual({ status: 403, code: 'ownerRequired' });
  });

  it.each([
    ['13:59:59', 403],
    ['14:00:00', 202],
    ['16:00:00', 403],
  ])(
    'answers unlock at %s with %i after approval',
    async (timeOfDay, status) => {
      const { owner, car, driver, booking } = await setUpRequest();
      await requestBookingUpdate(owner, booking.id, { state: 'confirmed' });

      server.clock.setTime(getTestTime(timeOfDay));

      await requestCommand(driver, car, 'unlock').expect(status);
    }
  );

  it("puts the approved times into the car's access", async () => {
    const { owner, driver, booking } = await setUpRequest();

    await requestBookingUpdate(owner, booking.id, { state: 'confirmed' });

    const [car] = await listItems(driver, '/cars');
    expect(car.access.upcomingChanges).toEqual([
      { at: '2027-01-08T14:00:00.000Z', denial: null },
      { at: '2027-01-08T16:00:00.000Z', denial: 'bookingRequired' },
    ]);
  });

  it('is cancelled if it is unanswered at its end', async () => {
    const { driver, booking } = await setUpRequest();

    await runSharingJobsAt('16:00');

    const { body } = await driver.api.get(`/bookings/${booking.id}`);
    expect(body.state).toBe('cancelled');
  });
});
