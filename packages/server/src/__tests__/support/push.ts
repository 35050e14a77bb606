import { randomBytes } from 'node:crypto';
import { expect, onTestFinished } from 'vitest';
import { queryTestDatabase, server } from './testServer';

/** Registers a phone for the session of `user`. Pushes to it arrive in the outbox. */
export async function registerTestPhone(
  user,
  token = randomBytes(32).toString('hex')
) {
  await user.api
    .put('/me/push-registration')
    .send({ type: 'apns', token })
    .expect(204);
  let consumedCount = 0;

  function listPushes() {
    return server.outbox
      .listMessages('push', token)
      .map(({ payload }) => payload);
  }

  /** Returns the oldest payload that no earlier call returned. */
  async function waitForPush() {
    const index = consumedCount++;
    await expect.poll(() => listPushes()[index], { interval: 2 }).toBeDefined();
    return listPushes()[index];
  }

  return { token, listPushes, waitForPush };
}

/** Waits until every queued message about `car` is sent or has failed for good. */
export async function waitForDeliveries(car) {
  await expect
    .poll(
      () =>
        queryTestDatabase(
          `SELECT id FROM deliveries WHERE car_id = $1 AND state = 'pending'`,
          [car.id]
        ),
      { interval: 5 }
    )
    .toEqual([]);
}

/** Hands the running server other senders until the test ends. */
export function replaceSenders(senders) {
  const originalContext = { ...server.context };
  Object.assign(server.context, senders);
  onTestFinished(() => {
    Object.assign(server.context, originalContext);
  });
}
