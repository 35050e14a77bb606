import { sharingJobs } from '../../jobs/sharing';
import { createTestUser, generateTestEmail } from './fixtures';
import { getTestTime, server } from './testServer';

/** Returns a slot on the test day, from two times of day. */
export function getTestSlot(start, end) {
  return { startAt: getTestTime(start), endAt: getTestTime(end) };
}

/** Returns the fields that make an invite a rental on the test day. */
export function getRentalFields(start, end) {
  return {
    role: 'renter',
    validFrom: getTestTime(start),
    validTo: getTestTime(end),
  };
}

export function requestInvite(owner, car, fields = {}) {
  return owner.api.post('/access').send({
    carId: car.id,
    inviteEmail: generateTestEmail(),
    role: 'driver',
    permissions: ['lock'],
    ...fields,
  });
}

export async function createTestInvite(owner, car, fields) {
  return (await requestInvite(owner, car, fields).expect(201)).body;
}

/** Returns a new user, Marek, who has accepted a rental, with its `accessId` and `bookingId`. */
export async function createTestRenter(owner, car, start, end) {
  const user = await createTestUser({ displayName: 'Marek' });
  const invite = await createTestInvite(owner, car, {
    inviteEmail: user.email,
    ...getRentalFields(start, end),
  });
  await user.api.post(`/access/${invite.id}/accept`).expect(200);
  return { ...user, accessId: invite.id, bookingId: invite.rental.id };
}

export function requestBooking(user, car, start, end, fields = {}) {
  return user.api
    .post('/bookings')
    .send({ carId: car.id, ...getTestSlot(start, end), ...fields });
}

export async function createTestBooking(user, car, start, end, fields) {
  return (await requestBooking(user, car, start, end, fields).expect(201)).body;
}

export function requestBookingUpdate(user, bookingId, changes) {
  return user.api.patch(`/bookings/${bookingId}`).send(changes);
}

/** Returns the items of the first page at `path`. */
export async function listItems(user, path, query = {}) {
  return (await user.api.get(path).query(query).expect(200)).body.items;
}

/** Sets the clock to `timeOfDay`, and handles the timers and expiries that are due. */
export async function runSharingJobsAt(timeOfDay) {
  server.clock.setTime(getTestTime(timeOfDay));
  for (const job of sharingJobs) {
    await job.run(server.context);
  }
}
