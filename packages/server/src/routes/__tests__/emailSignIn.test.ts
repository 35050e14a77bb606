import { MINUTE_MS } from '@fobless/shared';
import { describe, expect, it } from 'vitest';
import {
  createApiClient,
  createTestUser,
  generateTestEmail,
  getError,
  pairTestCar,
  server,
  setUpTestServer,
  TEST_PASSWORD,
} from '../../__tests__/support';

setUpTestServer();

async function requestCode(path, email, locale) {
  await createApiClient().post(path).send({ email, locale }).expect(202);
  return server.outbox.getMailedCode(email);
}

function requestMagicCode(email, locale) {
  return requestCode('/auth/magic-link', email, locale);
}

function verifyMagicCode(code, plate) {
  return createApiClient()
    .post('/auth/magic-link/verify')
    .send({ code, plate });
}

async function resetPassword(email, password) {
  const code = await requestCode('/auth/password-reset', email);
  return createApiClient()
    .post('/auth/password-reset/verify')
    .send({ code, password });
}

function requestLogin(email, password) {
  return createApiClient().post('/auth/login').send({ email, password });
}

describe('magic link', () => {
  it('creates a confirmed account in the requested language', async () => {
    const email = generateTestEmail();

    const { body } = await verifyMagicCode(await requestMagicCode(email, 'pl'));

    expect(body.user).toMatchObject({
      email,
      locale: 'pl',
      isEmailConfirmed: true,
      hasPassword: false,
    });
  });

  it('accepts one of several simultaneous uses of a code', async () => {
    const code = await requestMagicCode(generateTestEmail());

    const responses = await Promise.all(
      [1, 2, 3].map(() => verifyMagicCode(code))
    );

    expect(responses.map(response => response.status).sort()).toEqual([
      200, 400, 400,
    ]);
  });

  it('refuses the second use of a code', async () => {
    const code = await requestMagicCode(generateTestEmail());
    await verifyMagicCode(code).expect(200);

    expect(getError(await verifyMagicCode(code)).code).toBe('codeInvalid');
  });

  it('refuses a code after 15 minutes', async () => {
    const code = await requestMagicCode(generateTestEmail());
    server.clock.advanceBy(15 * MINUTE_MS);

    expect(getError(await verifyMagicCode(code)).code).toBe('codeInvalid');
  });

  it('keeps the code valid when the link is opened with GET', async () => {
    const code = await requestMagicCode(generateTestEmail());
    await createApiClient().get(`/link/sign-in?code=${code}`).expect(200);

    expect((await verifyMagicCode(code)).status).toBe(200);
  });

  it('links to the app from the page of the link', async () => {
    const response = await createApiClient().get(
      '/link/sign-in?code=ABCD-2345'
    );

    expect(response.text).toContain(
      'href="fobless://link/sign-in?code=ABCD-2345"'
    );
  });

  it('keeps the password of a confirmed account', async () => {
    const user = await createTestUser();
    await verifyMagicCode(await requestMagicCode(user.email)).expect(200);

    expect((await requestLogin(user.email, TEST_PASSWORD)).status).toBe(200);
  });

  it('returns 429 with Retry-After for the sixth code in an hour', async () => {
    const email = generateTestEmail();
    for (let count = 0; count < 5; count += 1) {
      await requestMagicCode(email);
    }

    const response = await createApiClient()
      .post('/auth/magic-link')
      .send({ email });

    expect(response.status).toBe(429);
    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
  });
});

describe('password reset', () => {
  it('sets the new password', async () => {
    const user = await createTestUser();
    await resetPassword(user.email, 'a brand new password');

    expect(
      (await requestLogin(user.email, 'a brand new password')).status
    ).toBe(200);
  });

  it('ends the earlier sessions', async () => {
    const user = await createTestUser();
    await resetPassword(user.email, 'a brand new password');

    expect((await user.api.get('/me')).status).toBe(401);
  });

  it('returns 202 and mails nothing for an unknown address', async () => {
    const email = generateTestEmail();

    await createApiClient()
      .post('/auth/password-reset')
      .send({ email })
      .expect(202);

    expect(server.outbox.listMessages('mail', email)).toEqual([]);
  });
});

describe('first proof of an address', () => {
  async function createUnconfirmedOwner() {
    const owner = await createTestUser({ isEmailConfirmed: false });
    await pairTestCar({ owner, plate: '4AX 2291' });
    return owner;
  }

  it('removes the earlier password', async () => {
    const user = await createTestUser({ isEmailConfirmed: false });
    await verifyMagicCode(await requestMagicCode(user.email)).expect(200);

    expect((await requestLogin(user.email, TEST_PASSWORD)).status).toBe(401);
  });

  it('ends the earlier sessions', async () => {
    const user = await createTestUser({ isEmailConfirmed: false });
    await verifyMagicCode(await requestMagicCode(user.email)).expect(200);

    expect((await user.api.get('/me')).status).toBe(401);
  });

  it('needs the plate for a reset if the account owns a car', async () => {
    const owner = await createUnconfirmedOwner();

    const response = await resetPassword(owner.email, 'a brand new password');

    expect(getError(response)).toEqual({
      status: 400,
      code: 'plateRequired',
      fields: { plate: 'required' },
    });
  });

  it('refuses a wrong plate', async () => {
    const owner = await createUnconfirmedOwner();

    const response = await verifyMagicCode(
      await requestMagicCode(owner.email),
      '1AA 0000'
    );

    expect(getError(response).fields).toEqual({ plate: 'plateMismatch' });
  });

  it('accepts the same code with the plate as typed', async () => {
    const owner = await createUnconfirmedOwner();
    const code = await requestMagicCode(owner.email);
    await verifyMagicCode(code).expect(400);

    expect((await verifyMagicCode(code, '4ax-2291')).status).toBe(200);
  });
});
