import { DAY_MS } from '@fobless/shared';
import { describe, expect, it } from 'vitest';
import {
  connectTestEvents,
  connectTestUnit,
  createTestCommand,
  createTestDriver,
  createTestUser,
  getTestTime,
  openTestSocket,
  pairTestCar,
  server,
  setUpTestServer,
} from '../../__tests__/support';
import { purgeExpiredSessions } from '../../services/accounts/sessions';

setUpTestServer();

/** Returns once the socket has received every event caused before the call. */
async function flushEvents(user, events) {
  await user.api.patch('/me').send({}).expect(200);
  await expect
    .poll(() => events.messages)
    .toContainEqual({ type: 'invalidate', resourceType: 'user' });
}

describe('/events', () => {
  it('closes for an invalid token', async () => {
    const socket = await openTestSocket(`${server.url}/events`);

    socket.sendMessage({ type: 'auth', token: 'wrong' });

    expect(await socket.waitForClose()).toBe(4401);
  });

  it('closes when the session ends', async () => {
    const user = await createTestUser();
    const events = await connectTestEvents(user);

    await user.api.post('/auth/logout');

    expect(await events.waitForClose()).toBe(4401);
  });

  it('closes when the session is purged after 90 days without use', async () => {
    const events = await connectTestEvents(await createTestUser());
    server.clock.advanceBy(90 * DAY_MS);

    await purgeExpiredSessions(server.context);

    expect(await events.waitForClose()).toBe(4401);
  });

  it('sends each state of a command, and the new status before done', async () => {
    const { owner, unit, car } = await pairTestCar();
    const connection = await connectTestUnit(unit);
    const events = await connectTestEvents(owner);

    await createTestCommand(owner, car, 'lock');
    await connection.completeNextCommand({ status: { locked: true } });

    await expect
      .poll(() =>
        events.messages.filter(event => event.command ?? event.status)
      )
      .toMatchObject([
        { command: { state: 'queued' } },
        { command: { state: 'sent' } },
        { command: { state: 'acked' } },
        { status: { carId: car.id, locked: true } },
        { command: { state: 'done' } },
      ]);
  });

  it('sends a command in the form that the API returns', async () => {
    const { owner, car } = await pairTestCar();
    const events = await connectTestEvents(owner);

    const command = await createTestCommand(owner, car, 'lock');

    expect((await events.waitForMessage('command')).command).toEqual(command);
  });

  it('sends the status of a car that was paired after the socket opened', async () => {
    const owner = await createTestUser();
    const events = await connectTestEvents(owner);
    const { unit } = await pairTestCar({ owner });
    await events.waitForMessage('invalidate');

    await (await connectTestUnit(unit)).storeRecord({ fuelPct: 68 });

    expect((await events.waitForMessage('status')).status.fuelPct).toBe(68);
  });

  it("invalidates the owner's trips when a driver changes their name", async () => {
    const { owner, car } = await pairTestCar();
    const driver = await createTestDriver(car);
    const events = await connectTestEvents(owner);

    await driver.api.patch('/me').send({ displayName: 'Tom' }).expect(200);

    await expect
      .poll(() => events.messages)
      .toContainEqual({ type: 'invalidate', resourceType: 'trips' });
  });

  it('omits the position for a driver without viewLocation', async () => {
    const { unit, car } = await pairTestCar();
    const events = await connectTestEvents(
      await createTestDriver(car, { permissions: ['lock'] })
    );

    await (await connectTestUnit(unit)).storeRecord({ lat: 50.08, lon: 14.42 });

    expect((await events.waitForMessage('status')).status).toMatchObject({
      lat: null,
      lon: null,
    });
  });

  it('sends no status on an open socket after the access has expired', async () => {
    const { unit, car } = await pairTestCar();
    const connection = await connectTestUnit(unit);
    const driver = await createTestDriver(car, {
      validTo: getTestTime('13:00'),
    });
    const events = await connectTestEvents(driver);
    server.clock.setTime(getTestTime('13:00'));

    await connection.storeRecord({ locked: true });
    await flushEvents(driver, events);

    expect(events.listMessages('status')).toEqual([]);
  });

  it("sends a driver none of the owner's commands", async () => {
    const { owner, car } = await pairTestCar();
    const driver = await createTestDriver(car);
    const events = await connectTestEvents(driver);

    await createTestCommand(owner, car, 'immobilize');
    await flushEvents(driver, events);

    expect(events.listMessages('command')).toEqual([]);
  });
});
