import { describe, expect, it } from 'vitest';
import {
  createApiClient,
  createTestUser,
  generateTestEmail,
  getError,
  queryTestDatabase,
  server,
  setUpTestServer,
  TEST_PASSWORD,
} from '../../__tests__/support';

setUpTestServer();

function requestRegistration(fields) {
  return createApiClient()
    .post('/auth/register')
    .send({ email: generateTestEmail(), password: TEST_PASSWORD, ...fields });
}

function requestConfirmation(user, code) {
  return user.api.post('/me/email-confirmation/verify').send({ code });
}

describe('registration', () => {
  it('signs the user in with an unconfirmed address', async () => {
    const { body } = await requestRegistration({
      displayName: 'Anna',
      locale: 'cs',
    });

    const response = await createApiClient(body.token).get('/me');

    expect(response.body).toMatchObject({
      displayName: 'Anna',
      locale: 'cs',
      isEmailConfirmed: false,
    });
  });

  it('trims the address and ignores its case', async () => {
    const { body } = await requestRegistration({
      email: '  Anna.N@Example.COM ',
    });

    expect(body.user.email).toBe('anna.n@example.com');
  });

  it('returns 409 for an address that is taken', async () => {
    const user = await createTestUser();

    const response = await requestRegistration({
      email: user.email.toUpperCase(),
    });

    expect(getError(response)).toEqual({
      status: 409,
      code: 'emailTaken',
      fields: { email: 'emailTaken' },
    });
  });

  it.each([
    [{ email: 'anna' }, { email: 'invalidEmail' }],
    [{ email: ' ' }, { email: 'required' }],
    [{ password: '123456789' }, { password: 'passwordTooShort' }],
    [{ password: 'x'.repeat(257) }, { password: 'tooLong' }],
    [{ displayName: 'An\0na' }, { displayName: 'invalidCharacters' }],
    [{ locale: 'fr' }, { locale: 'invalid' }],
  ])('names the invalid field of %j', async (input, fields) => {
    const response = await requestRegistration(input);

    expect(getError(response)).toEqual({
      status: 400,
      code: 'invalidInput',
      fields,
    });
  });

  it('stores the password as an argon2id hash', async () => {
    const user = await createTestUser();

    const [row] = await queryTestDatabase(
      'SELECT password_hash FROM users WHERE id = $1',
      [user.id]
    );

    expect(row.password_hash).toMatch(/^\$argon2id\$/);
  });
});

describe('email confirmation', () => {
  it('accepts the code in lower case with spaces', async () => {
    const user = await createTestUser({ isEmailConfirmed: false });
    const code = server.outbox.getMailedCode(user.email);

    const response = await requestConfirmation(
      user,
      code.toLowerCase().replaceAll('-', ' ')
    );

    expect(response.body.isEmailConfirmed).toBe(true);
  });

  it("refuses the code from another account's session", async () => {
    const user = await createTestUser({ isEmailConfirmed: false });
    const otherUser = await createTestUser({ isEmailConfirmed: false });

    const response = await requestConfirmation(
      otherUser,
      server.outbox.getMailedCode(user.email)
    );

    expect(getError(response).code).toBe('codeInvalid');
  });

  it('refuses the code as a magic link', async () => {
    const user = await createTestUser({ isEmailConfirmed: false });
    const code = server.outbox.getMailedCode(user.email);

    const response = await createApiClient()
      .post('/auth/magic-link/verify')
      .send({ code });

    expect(getError(response).code).toBe('codeInvalid');
  });

  it('confirms a corrected address with the code mailed to it', async () => {
    const user = await createTestUser({ isEmailConfirmed: false });
    const email = generateTestEmail();
    await user.api.patch('/me').send({ email }).expect(200);

    const response = await requestConfirmation(
      user,
      server.outbox.getMailedCode(email)
    );

    expect(response.body).toMatchObject({ email, isEmailConfirmed: true });
  });

  it("refuses to confirm a corrected address with the earlier address's code", async () => {
    const user = await createTestUser({ isEmailConfirmed: false });
    await user.api
      .patch('/me')
      .send({ email: generateTestEmail() })
      .expect(200);

    const response = await requestConfirmation(
      user,
      server.outbox.getMailedCode(user.email)
    );

    expect(getError(response).code).toBe('codeInvalid');
  });

  it('refuses to change a confirmed address', async () => {
    const user = await createTestUser();

    const response = await user.api
      .patch('/me')
      .send({ email: generateTestEmail() });

    expect(response.status).toBe(409);
  });
});
