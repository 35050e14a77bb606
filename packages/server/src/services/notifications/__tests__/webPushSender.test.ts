import {
  createDecipheriv,
  createECDH,
  hkdfSync,
  randomBytes,
} from 'node:crypto';
import { Agent, createServer } from 'node:https';
import { describe, expect, it } from 'vitest';
import { generateVAPIDKeys } from 'web-push';
import { notificationsConfigSchema } from '../../../config/notifications';
import { createWebPushSender } from '../webPushSender';
import {
  attemptTestSend,
  CRASH_PAYLOAD,
  generateLoopbackCertificate,
  SHORT_TIMEOUT_MS,
  startRecordingServer,
} from './senderSupport';

const certificate = await generateLoopbackCertificate();
const phoneKey = createECDH('prime256v1');
const phonePublicKey = phoneKey.generateKeys();
const authSecret = randomBytes(16);

/** Decrypts a message of one record as the phone does, by RFC 8291 and RFC 8188. */
function decryptPush(body) {
  const salt = body.subarray(0, 16);
  const serverPublicKey = body.subarray(21, 86);
  const keyInfo = Buffer.concat([
    Buffer.from('WebPush: info\0'),
    phonePublicKey,
    serverPublicKey,
  ]);
  const secret = hkdfSync(
    'sha256',
    phoneKey.computeSecret(serverPublicKey),
    authSecret,
    keyInfo,
    32
  );

  function deriveBytes(name, length) {
    return Buffer.from(
      hkdfSync('sha256', secret, salt, `Content-Encoding: ${name}\0`, length)
    );
  }

  const decipher = createDecipheriv(
    'aes-128-gcm',
    deriveBytes('aes128gcm', 16),
    deriveBytes('nonce', 12)
  );
  decipher.setAuthTag(body.subarray(-16));
  const paddedText = Buffer.concat([
    decipher.update(body.subarray(86, -16)),
    decipher.final(),
  ]);
  return paddedText.subarray(0, paddedText.lastIndexOf(2)).toString();
}

async function sendTestPush({
  reply = { status: 201 },
  environment,
  timeoutMs,
} = {}) {
  const { host, requests } = await startRecordingServer(
    createServer(certificate),
    reply
  );
  const sender = createWebPushSender(
    notificationsConfigSchema.parse({
      PUSH_ALLOWED_HOSTS: host,
      ...environment,
    }),
    new Agent({ ca: certificate.cert })
  );
  const registration = {
    type: 'unifiedPush',
    endpoint: `https://${host}/up1`,
    keys: {
      p256dh: phonePublicKey.toString('base64url'),
      auth: authSecret.toString('base64url'),
    },
  };
  const failure = await attemptTestSend(
    signal => sender.sendPush(registration, CRASH_PAYLOAD, signal),
    timeoutMs
  );
  return { failure, request: requests[0] };
}

describe('the Web Push sender', () => {
  it('encrypts the payload for the phone', async () => {
    const { request } = await sendTestPush();

    expect(JSON.parse(decryptPush(request.body))).toEqual(CRASH_PAYLOAD);
  });

  it('asks for immediate delivery, and for storage of up to a day', async () => {
    const { request } = await sendTestPush();

    expect(request.headers).toMatchObject({ urgency: 'high', ttl: '86400' });
  });

  it('identifies the server by its VAPID key', async () => {
    const { publicKey, privateKey } = generateVAPIDKeys();

    const { request } = await sendTestPush({
      environment: {
        VAPID_PUBLIC_KEY: publicKey,
        VAPID_PRIVATE_KEY: privateKey,
        VAPID_SUBJECT: 'mailto:operator@example.com',
      },
    });

    expect(request.headers.authorization).toMatch(
      new RegExp(`^vapid t=.+, k=${publicKey}$`)
    );
  });

  it.each([
    [201, null],
    [404, 'unregistered'],
    [410, 'unregistered'],
    [429, 'unavailable'],
    [500, 'unavailable'],
  ])('reports status %i as the failure %s', async (status, expectedFailure) => {
    expect((await sendTestPush({ reply: { status } })).failure).toBe(
      expectedFailure
    );
  });

  it('times out if the push service does not answer', async () => {
    const { failure } = await sendTestPush({
      reply: null,
      timeoutMs: SHORT_TIMEOUT_MS,
    });

    expect(failure).toBe('timeout');
  });

  it('sends nothing to a host that is no longer allowed', async () => {
    const result = await sendTestPush({
      environment: { PUSH_ALLOWED_HOSTS: undefined },
    });

    expect(result).toEqual({ failure: 'notConfigured', request: undefined });
  });
});
