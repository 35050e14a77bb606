import { describe, expect, it } from 'vitest';
import {
  createApiClient,
  createTestUser,
  getError,
  setUpTestServer,
  TEST_PASSWORD,
} from './support';
import { createLogger } from '../config/logger';

const logLines = [];

setUpTestServer(() => ({
  dependencies: {
    logger: createLogger('trace', { write: line => logLines.push(line) }),
    mailSender: { sendMail: () => Promise.resolve() },
  },
}));

describe('HTTP application', () => {
  it('reports its health', async () => {
    expect((await createApiClient().get('/health').expect(200)).body).toEqual({
      status: 'ok',
    });
  });

  it('redirects / to /portal', async () => {
    const response = await createApiClient().get('/');

    expect(response.get('Location')).toBe('/portal');
  });

  it('sets security headers', async () => {
    const { headers } = await createApiClient().get('/health');

    expect(headers).toMatchObject({
      'x-content-type-options': 'nosniff',
      'cache-control': 'no-store',
    });
  });

  it('returns 404 in the error format for an unknown path', async () => {
    expect(getError(await createApiClient().get('/unknown'))).toEqual({
      status: 404,
      code: 'notFound',
    });
  });

  it.each([
    ['malformed JSON', '{"email":'],
    ['an array', '[]'],
    ['deep nesting', `{"email":${'['.repeat(40_000)}${']'.repeat(40_000)}}`],
  ])('returns 400 for %s', async (_description, body) => {
    const response = await createApiClient()
      .post('/auth/login')
      .type('json')
      .send(body);

    expect(getError(response)).toMatchObject({
      status: 400,
      code: 'invalidInput',
    });
  });

  it('returns 400 for a body that is not declared as JSON', async () => {
    const user = await createTestUser({ isEmailConfirmed: false });

    const response = await user.api
      .patch('/me')
      .type('form')
      .send('{"locale":"cs"}');

    expect(getError(response)).toEqual({ status: 400, code: 'invalidInput' });
  });

  it('accepts an empty body of any type', async () => {
    const user = await createTestUser({ isEmailConfirmed: false });

    await user.api.post('/auth/logout').type('form').send('').expect(204);
  });

  it('returns 413 for a body over 100 kB', async () => {
    const response = await createApiClient()
      .post('/auth/login')
      .send({ email: 'x'.repeat(103_000) });

    expect(getError(response)).toEqual({ status: 413, code: 'bodyTooLarge' });
  });

  it.each(['not-a-uuid', '%E0%A4%A'])(
    'returns 400 for the car id %s',
    async carId => {
      const user = await createTestUser({ isEmailConfirmed: false });

      expect((await user.api.get(`/cars/${carId}`)).status).toBe(400);
    }
  );

  it('logs requests without passwords, tokens, codes or addresses', async () => {
    const user = await createTestUser({ isEmailConfirmed: false });
    await user.api.get('/link/sign-in?code=SECRET-CODE');

    await expect
      .poll(() => logLines.join(''))
      .toContain('"path":"/link/sign-in"');
    const secrets = [TEST_PASSWORD, user.token, user.email, 'SECRET-CODE'];
    expect(
      secrets.filter(secret => logLines.join('').includes(secret))
    ).toEqual([]);
  });
});
