import { generateKeyPairSync, verify } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createSecureServer } from 'node:http2';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { ApnsClient } from 'apns2';
import { Pool } from 'undici';
import { afterAll, describe, expect, it } from 'vitest';
import { notificationsConfigSchema } from '../../../config/notifications';
import { createApnsSender } from '../apnsSender';
import {
  attemptTestSend,
  CRASH_PAYLOAD,
  generateLoopbackCertificate,
  SHORT_TIMEOUT_MS,
  startRecordingServer,
} from './senderSupport';

const REGISTRATION = { type: 'apns', token: 'abc123' };

const certificate = await generateLoopbackCertificate();
const { privateKey, publicKey } = generateKeyPairSync('ec', {
  namedCurve: 'P-256',
});
const keyDirectory = mkdtempSync(path.join(tmpdir(), 'fobless-apns-'));
const keyPath = path.join(keyDirectory, 'AuthKey.p8');
writeFileSync(keyPath, privateKey.export({ type: 'pkcs8', format: 'pem' }));
afterAll(() => rmSync(keyDirectory, { recursive: true }));

async function sendTestPush({
  reply = { status: 200 },
  channel = 'crash',
  environment,
  timeoutMs,
} = {}) {
  const { host, requests } = await startRecordingServer(
    createSecureServer(certificate),
    reply
  );
  const config = notificationsConfigSchema.parse({
    APNS_KEY_PATH: keyPath,
    APNS_KEY_ID: 'KEY1234567',
    APNS_TEAM_ID: 'TEAM123456',
    APNS_BUNDLE_ID: 'com.example.fobless',
    ...environment,
  });
  const pools = [];
  // apns2 fixes the host's port at 443, so the test replaces its connection pool.
  const sender = createApnsSender(config, options => {
    const pool = new Pool(`https://${host}`, {
      allowH2: true,
      connect: { ca: certificate.cert },
    });
    pools.push(pool);
    return Object.assign(new ApnsClient(options), { client: pool });
  });
  const failure = await attemptTestSend(
    signal =>
      sender.sendPush(REGISTRATION, { ...CRASH_PAYLOAD, channel }, signal),
    timeoutMs
  );
  return { failure, pools, request: requests[0] };
}

describe('the APNs sender', () => {
  it('addresses the device and the app over HTTP/2', async () => {
    const { request } = await sendTestPush();

    expect(request.headers).toMatchObject({
      ':path': '/3/device/abc123',
      'apns-topic': 'com.example.fobless',
      'apns-push-type': 'alert',
      'apns-collapse-id': 'alert-1',
    });
  });

  it("signs its token with the operator's key", async () => {
    const { request } = await sendTestPush();

    const [, content, signature] =
      request.headers.authorization.match(/^bearer (.+)\.(.+)$/);
    const key = { key: publicKey, dsaEncoding: 'ieee-p1363' };
    expect(
      verify(
        'sha256',
        Buffer.from(content),
        key,
        Buffer.from(signature, 'base64url')
      )
    ).toBe(true);
  });

  it('sends the text in aps.alert and the whole payload in message', async () => {
    const { request } = await sendTestPush();

    const { aps, message } = JSON.parse(request.body);
    expect(aps.alert).toEqual({
      title: 'Octavia: Zjištěna nehoda',
      body: 'Zkuste se spojit s řidičem.',
    });
    expect(JSON.parse(message)).toEqual(CRASH_PAYLOAD);
  });

  it.each([
    ['crash', 'true', 'critical'],
    ['crash', 'false', 'time-sensitive'],
    ['alarms', 'true', 'time-sensitive'],
    ['warnings', 'true', 'active'],
  ])(
    'sends %s with APNS_CRITICAL_ALERTS=%s as %s',
    async (channel, setting, expectedLevel) => {
      const { request } = await sendTestPush({
        channel,
        environment: { APNS_CRITICAL_ALERTS: setting },
      });

      expect(JSON.parse(request.body).aps['interruption-level']).toBe(
        expectedLevel
      );
    }
  );

  it.each([
    [200, undefined, null],
    [410, 'Unregistered', 'unregistered'],
    [400, 'BadDeviceToken', 'recipientRejected'],
    [403, 'ExpiredProviderToken', 'unavailable'],
    [503, 'ServiceUnavailable', 'unavailable'],
  ])(
    'reports %i %s as the failure %s',
    async (status, reason, expectedFailure) => {
      const reply = { status, body: reason && JSON.stringify({ reason }) };

      expect((await sendTestPush({ reply })).failure).toBe(expectedFailure);
    }
  );

  it('replaces its connection after a timeout', async () => {
    const { failure, pools } = await sendTestPush({
      reply: null,
      timeoutMs: SHORT_TIMEOUT_MS,
    });

    expect(failure).toBe('timeout');
    expect(pools.map(pool => pool.destroyed)).toEqual([true, false]);
  });
});
