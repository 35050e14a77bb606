import { DAY_MS } from '@fobless/shared';
import { describe, expect, it } from 'vitest';
import {
  createApiClient,
  createTestUser,
  getError,
  pairTestCar,
  server,
  setUpTestServer,
  TEST_PASSWORD,
} from '../../__tests__/support';
import { sendDuringTransaction } from '../../__tests__/support/races';
import { replacePassword } from '../../services/accounts/passwords';

setUpTestServer();

function requestLogin(user, fields = {}) {
  return createApiClient()
    .post('/auth/login')
    .send({ email: user.email, password: TEST_PASSWORD, ...fields });
}

async function signInSecondDevice(user) {
  server.clock.advanceBy(1);
  const { body } = await requestLogin(user, { deviceName: 'iPad' }).expect(200);
  return createApiClient(body.token);
}

function sendDuringPasswordReset(user, request) {
  return sendDuringTransaction(request, db =>
    replacePassword(db, user, 'new password hash')
  );
}

describe('sign-in', () => {
  it.each([
    ['password', { password: 'wrong password' }],
    ['email', { email: 'nobody@example.com' }],
  ])('returns the same 401 for a wrong %s', async (_field, fields) => {
    const response = await requestLogin(await createTestUser(), fields);

    expect(getError(response)).toEqual({
      status: 401,
      code: 'credentialsInvalid',
    });
  });

  it('returns 429 after 10 failures, also for the right password', async () => {
    const user = await createTestUser();
    for (let count = 0; count < 10; count += 1) {
      await requestLogin(user, { password: 'wrong password' }).expect(401);
    }

    expect((await requestLogin(user)).status).toBe(429);
  });

  it('accepts more simultaneous successes than the limit of failures', async () => {
    const user = await createTestUser();

    const responses = await Promise.all(
      Array.from({ length: 12 }, () => requestLogin(user))
    );

    expect(responses.map(({ status }) => status)).toEqual(Array(12).fill(200));
  });

  it('refuses a password that a concurrent reset replaces', async () => {
    const user = await createTestUser();

    const response = await sendDuringPasswordReset(user, requestLogin(user));

    expect(getError(response).code).toBe('credentialsInvalid');
  });
});

describe('session', () => {
  it('ends at sign-out', async () => {
    const user = await createTestUser();
    await user.api.post('/auth/logout').expect(204);

    expect(getError(await user.api.get('/me'))).toEqual({
      status: 401,
      code: 'unauthenticated',
    });
  });

  it('ends after 90 days without use', async () => {
    const user = await createTestUser();
    server.clock.advanceBy(90 * DAY_MS);

    expect((await user.api.get('/me')).status).toBe(401);
  });

  it('is extended by use', async () => {
    const user = await createTestUser();
    server.clock.advanceBy(89 * DAY_MS);
    await user.api.get('/me').expect(200);
    server.clock.advanceBy(89 * DAY_MS);

    expect((await user.api.get('/me')).status).toBe(200);
  });
});

describe('signed-in devices', () => {
  it('lists them newest first and marks the current one', async () => {
    const user = await createTestUser({ deviceName: 'iPhone' });
    await signInSecondDevice(user);

    const { body } = await user.api.get('/me/sessions');

    expect(body.items).toMatchObject([
      { deviceName: 'iPad', isCurrent: false },
      { deviceName: 'iPhone', isCurrent: true },
    ]);
  });

  it('signs another device out', async () => {
    const user = await createTestUser();
    const secondApi = await signInSecondDevice(user);
    const { body } = await user.api.get('/me/sessions');

    await user.api.delete(`/me/sessions/${body.items[0].id}`).expect(204);

    expect((await secondApi.get('/me')).status).toBe(401);
  });

  it("returns 404 for another user's session", async () => {
    const [user, otherUser] = [await createTestUser(), await createTestUser()];
    const { body } = await user.api.get('/me/sessions');

    const response = await otherUser.api.delete(
      `/me/sessions/${body.items[0].id}`
    );

    expect(response.status).toBe(404);
  });
});

describe('password change', () => {
  function requestPasswordChange(user, currentPassword) {
    return user.api
      .post('/me/password')
      .send({ currentPassword, newPassword: 'a brand new password' });
  }

  it('needs the current password', async () => {
    const response = await requestPasswordChange(
      await createTestUser(),
      'wrong password'
    );

    expect(getError(response).fields).toEqual({
      currentPassword: 'passwordIncorrect',
    });
  });

  it('does not overwrite a concurrent reset', async () => {
    const user = await createTestUser();

    const response = await sendDuringPasswordReset(
      user,
      requestPasswordChange(user, TEST_PASSWORD)
    );

    expect(getError(response).fields).toEqual({
      currentPassword: 'passwordIncorrect',
    });
  });

  it('ends every session but the current one', async () => {
    const user = await createTestUser();
    const secondApi = await signInSecondDevice(user);

    await requestPasswordChange(user, TEST_PASSWORD).expect(204);

    expect((await secondApi.get('/me')).status).toBe(401);
    expect((await user.api.get('/me')).status).toBe(200);
  });
});

describe('account deletion', () => {
  it('removes the account', async () => {
    const user = await createTestUser();
    await user.api.delete('/me').expect(204);

    expect((await requestLogin(user)).status).toBe(401);
  });

  it('returns 409 while the user owns a car', async () => {
    const { owner } = await pairTestCar();

    expect(getError(await owner.api.delete('/me'))).toEqual({
      status: 409,
      code: 'ownsCars',
    });
  });
});
