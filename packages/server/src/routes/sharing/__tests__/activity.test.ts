import { SECOND_MS } from '@fobless/shared';
import { describe, expect, it } from 'vitest';
import {
  createTestCommand,
  createTestDriver,
  createTestUser,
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
  listItems,
  requestBookingUpdate,
  runSharingJobsAt,
} from '../../../__tests__/support/sharing';

setUpTestServer();

/** Awaits each request a second after the one before, and returns the logged types, oldest first. */
async function listTypesAfterRequests(owner, car, requests) {
  for (const request of requests) {
    server.clock.advanceBy(SECOND_MS);
    await request;
  }
  const entries = await listItems(owner, `/cars/${car.id}/activity`);
  return entries.map(({ type }) => type).reverse();
}

describe('GET /cars/:id/activity', () => {
  it('lists commands, refusals and access changes, newest first', async () => {
    const { owner, car } = await pairTestCar();
    const driver = await createTestDriver(car, { displayName: 'Tomáš' });
    await createTestCommand(driver, car, 'lock');
    server.clock.setTime(getTestTime('12:00:01'));
    await requestCommand(driver, car, 'release').expect(403);
    server.clock.setTime(getTestTime('12:00:02'));
    await owner.api.delete(`/access/${driver.accessId}`).expect(204);

    expect(await listItems(owner, `/cars/${car.id}/activity`)).toMatchObject([
      { type: 'accessRevoked', actor: { id: owner.id }, subjectName: 'Tomáš' },
      {
        type: 'commandRefused',
        commandType: 'release',
        refusal: 'ownerRequired',
      },
      { type: 'command', commandType: 'lock', actor: { displayName: 'Tomáš' } },
    ]);
  });

  it('logs each step of a declined invite', async () => {
    const { owner, car } = await pairTestCar();
    const user = await createTestUser();
    const { id } = await createTestInvite(owner, car, {
      inviteEmail: user.email,
    });

    const types = await listTypesAfterRequests(owner, car, [
      owner.api.post(`/access/${id}/resend`),
      user.api.post(`/access/${id}/decline`),
    ]);

    expect(types).toEqual(['inviteSent', 'inviteResent', 'inviteDeclined']);
  });

  it("logs a rental's changes through its access and through its booking", async () => {
    const { owner, car } = await pairTestCar();
    const { accessId, bookingId } = await createTestRenter(
      owner,
      car,
      '12:00',
      '14:00'
    );

    const types = await listTypesAfterRequests(owner, car, [
      owner.api.patch(`/access/${accessId}`).send({ permissions: [] }),
      requestBookingUpdate(owner, bookingId, { endAt: getTestTime('15:00') }),
      requestBookingUpdate(owner, bookingId, { state: 'finished' }),
    ]);

    expect(types.slice(-3)).toEqual([
      'accessUpdated',
      'accessUpdated',
      'rentalEnded',
    ]);
  });

  it('logs the stored terms, in which a renter never requires a booking', async () => {
    const { owner, car } = await pairTestCar();
    const { accessId } = await createTestRenter(owner, car, '14:00', '16:00');
    server.clock.advanceBy(SECOND_MS);

    await owner.api
      .patch(`/access/${accessId}`)
      .send({ requiresBooking: true });

    const [entry] = await listItems(owner, `/cars/${car.id}/activity`);
    expect(entry).toMatchObject({
      type: 'accessUpdated',
      terms: { requiresBooking: false },
    });
  });

  it('logs each change of a transfer offer, and no repeat of one', async () => {
    const { owner, car } = await pairTestCar();
    const driver = await createTestDriver(car);
    const path = `/cars/${car.id}/transfer`;

    const types = await listTypesAfterRequests(owner, car, [
      owner.api.post(path).send({ userId: driver.id }),
      driver.api.post(`${path}/decline`),
      owner.api.post(path).send({ userId: driver.id }),
      owner.api.post(path).send({ userId: driver.id }),
      owner.api.delete(path),
    ]);

    expect(types).toEqual([
      'transferOffered',
      'transferDeclined',
      'transferOffered',
      'transferCancelled',
    ]);
  });

  it('logs an expiry once, at validTo', async () => {
    const { owner, car } = await pairTestCar();
    await createTestDriver(car, { validTo: getTestTime('13:00') });

    await runSharingJobsAt('14:00');
    await runSharingJobsAt('15:00');

    expect(await listItems(owner, `/cars/${car.id}/activity`)).toMatchObject([
      {
        type: 'accessExpired',
        actor: null,
        createdAt: '2027-01-08T13:00:00.000Z',
      },
    ]);
  });

  it('logs an attempt with an expired access', async () => {
    const { owner, car } = await pairTestCar();
    const driver = await createTestDriver(car, {
      validTo: getTestTime('11:00'),
    });

    await requestCommand(driver, car, 'unlock').expect(403);

    const [entry] = await listItems(owner, `/cars/${car.id}/activity`);
    expect(entry).toMatchObject({
      commandType: 'unlock',
      refusal: 'accessExpired',
    });
  });

  it('keeps no name of a deleted account', async () => {
    const { owner, car } = await pairTestCar();
    const driver = await createTestDriver(car);

    await driver.api.delete('/me').expect(204);

    expect(await listItems(owner, `/cars/${car.id}/activity`)).toMatchObject([
      { type: 'accessLeft', actor: null, subjectName: null },
    ]);
  });

  it('pages through entries of the same millisecond without a gap', async () => {
    const { owner, car } = await pairTestCar();
    const path = `/cars/${car.id}/activity`;
    for (let index = 0; index < 3; index++) {
      await createTestCommand(owner, car, 'lock');
      await createTestInvite(owner, car);
    }

    const { body: firstPage } = await owner.api.get(path).query({ limit: 3 });
    const laterEntries = await listItems(owner, path, {
      cursor: firstPage.nextCursor,
    });

    const ids = [...firstPage.items, ...laterEntries].map(({ id }) => id);
    expect([ids.length, new Set(ids).size]).toEqual([6, 6]);
  });
});

describe('GET /cars/:id/sharing', () => {
  it('says who has the car now and who is next', async () => {
    const { owner, car } = await pairTestCar();
    const driver = await createTestDriver(car, { displayName: 'Tomáš' });
    await createTestBooking(driver, car, '12:00', '13:00');
    await createTestRenter(owner, car, '14:00', '16:00');

    const { body } = await driver.api.get(`/cars/${car.id}/sharing`);

    expect(body).toMatchObject({
      currentBooking: { displayName: 'Tomáš' },
      nextBooking: { displayName: 'Marek' },
    });
  });

  it('counts drivers, renters and invites for the owner', async () => {
    const { owner, car } = await pairTestCar();
    await createTestDriver(car);
    await createTestDriver(car);
    await createTestRenter(owner, car, '14:00', '16:00');
    await createTestInvite(owner, car);

    const { body } = await owner.api.get(`/cars/${car.id}/sharing`);

    expect(body.ownerSummary).toMatchObject({
      driverCount: 2,
      renterCount: 1,
      inviteCount: 1,
    });
  });
});
