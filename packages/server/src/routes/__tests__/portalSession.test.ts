import { describe, expect, it } from 'vitest';
import {
  createApiClient,
  createTestUser,
  getError,
  setUpTestServer,
  server,
  TEST_PASSWORD,
} from '../../__tests__/support';

/** Returns a client that keeps cookies, as the portal's page in a browser does. */
function createBrowserClient() {
  return createApiClient().set('Sec-Fetch-Site', 'same-origin');
}

async function signInToPortal(fields = {}) {
  const user = await createTestUser();
  const browser = createBrowserClient();
  const response = await browser
    .post('/auth/portal/login')
    .send({ email: user.email, password: TEST_PASSWORD, ...fields });
  const [cookie, ...attributes] =
    response.get('Set-Cookie')?.[0].split('; ') ?? [];
  return { user, browser, response, cookie, attributes };
}

async function requestPortalCode(email) {
  await createApiClient()
    .post('/auth/magic-link')
    .send({ email, client: 'portal' })
    .expect(202);
  return server.outbox.getMailedCode(email);
}

describe('portal session on loopback', () => {
  setUpTestServer();

  it('sets an HttpOnly, SameSite cookie without Secure', async () => {
    const { attributes } = await signInToPortal();

    expect(attributes).toEqual([
      'Max-Age=34560000',
      'Path=/',
      expect.stringMatching(/^Expires=/),
      'HttpOnly',
      'SameSite=Strict',
    ]);
  });

  it('keeps the token out of the response body', async () => {
    const { response, cookie } = await signInToPortal();

    expect(response.text).not.toContain(cookie.split('=')[1]);
  });

  it('authenticates a request by the cookie', async () => {
    const { user, browser } = await signInToPortal();

    expect((await browser.get('/me')).body.id).toBe(user.id);
  });

  it('sets no cookie for a wrong password', async () => {
    const { cookie } = await signInToPortal({ password: 'wrong password' });

    expect(cookie).toBeUndefined();
  });

  it('starts a session with a mailed code', async () => {
    const user = await createTestUser();
    const browser = createBrowserClient();
    const code = await requestPortalCode(user.email);

    await browser.post('/auth/portal/magic-link/verify').send({ code });

    expect((await browser.get('/me')).body.id).toBe(user.id);
  });

  it.each([
    ['a sibling subdomain', { 'Sec-Fetch-Site': 'same-site' }],
    ['another site', { 'Sec-Fetch-Site': 'cross-site' }],
    ['the address bar', { 'Sec-Fetch-Site': 'none' }],
    ['an unknown origin', {}],
  ])('returns 401 for the cookie from %s', async (_description, headers) => {
    const { cookie } = await signInToPortal();

    const response = await createApiClient()
      .post('/auth/portal/logout')
      .set({ Cookie: cookie, ...headers });

    expect(getError(response)).toEqual({
      status: 401,
      code: 'unauthenticated',
    });
  });

  it.each(['/auth/portal/login', '/auth/portal/magic-link/verify'])(
    'returns 401 for %s from a sibling subdomain',
    async path => {
      const { email } = await createTestUser();
      const code = await requestPortalCode(email);

      const response = await createApiClient()
        .post(path)
        .set('Sec-Fetch-Site', 'same-site')
        .send({ email, password: TEST_PASSWORD, code });

      expect(response.status).toBe(401);
    }
  );

  it('does not exchange the cookie for a token that scripts can read', async () => {
    const { browser } = await signInToPortal();

    const response = await browser
      .post('/auth/limited-token')
      .send({ deviceName: 'Watch' });

    expect(getError(response)).toEqual({ status: 403, code: 'sessionLimited' });
  });

  it('ends when the app revokes the device', async () => {
    const { user, browser } = await signInToPortal({ deviceName: 'Firefox' });
    const { body } = await user.api.get('/me/sessions');
    const session = body.items.find(item => item.deviceName === 'Firefox');

    await user.api.delete(`/me/sessions/${session.id}`).expect(204);

    expect((await browser.get('/me')).status).toBe(401);
  });

  it('removes the cookie on sign-out', async () => {
    const { browser } = await signInToPortal();

    const response = await browser.post('/auth/portal/logout');

    expect(response.get('Set-Cookie')[0]).toMatch(/^fobless_session=;.* 1970 /);
  });

  it('refuses a copy of the cookie after sign-out', async () => {
    const { browser, cookie } = await signInToPortal();
    await browser.post('/auth/portal/logout').expect(204);

    const response = await createBrowserClient()
      .get('/me')
      .set('Cookie', cookie);

    expect(response.status).toBe(401);
  });

  it('does not upgrade requests to HTTPS', async () => {
    const response = await createApiClient().get('/health');

    expect(response.get('Content-Security-Policy')).not.toContain(
      'upgrade-insecure-requests'
    );
  });
});

describe('portal session over HTTPS', () => {
  setUpTestServer(() => ({
    environment: { PUBLIC_URL: 'https://cars.example.com' },
  }));

  it('sets a Secure cookie', async () => {
    expect((await signInToPortal()).attributes).toContain('Secure');
  });

  it.each([
    ['__Host-fobless_session', 200],
    ['fobless_session', 401],
  ])(
    'answers the token in the cookie %s with %i',
    async (name, expectedStatus) => {
      const { cookie } = await signInToPortal();

      const response = await createBrowserClient()
        .get('/me')
        .set('Cookie', `${name}=${cookie.split('=')[1]}`);

      expect(response.status).toBe(expectedStatus);
    }
  );
});
