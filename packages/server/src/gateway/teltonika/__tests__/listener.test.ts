import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createConnection } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { connect as connectTls } from 'node:tls';
import { generate as generateCertificate } from 'selfsigned';
import { describe, expect, it, onTestFinished } from 'vitest';
import {
  connectTestUnit,
  pairTestCar,
  startSecondServer,
} from '../../../__tests__/support';
import {
  connectTestTracker,
  createTestTrackerUnit,
  openTestTracker,
  pairTestTracker,
  setUpTrackerServer,
  TRACKER_ENVIRONMENT,
} from './testTracker';

setUpTrackerServer();

function startTrackerServer(environment) {
  return startSecondServer({ ...TRACKER_ENVIRONMENT, ...environment });
}

async function openTlsTracker() {
  const directory = await mkdtemp(join(tmpdir(), 'fobless-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const pemFile = join(directory, 'server.pem');
  const certificate = await generateCertificate(
    [{ name: 'commonName', value: 'localhost' }],
    { keyType: 'ec', algorithm: 'sha256' }
  );
  await writeFile(pemFile, `${certificate.cert}\n${certificate.private}`);
  const { teltonikaPort } = await startTrackerServer({
    TELTONIKA_TLS_CERT_FILE: pemFile,
    TELTONIKA_TLS_KEY_FILE: pemFile,
  });
  return openTestTracker(
    connectTls(teltonikaPort, '127.0.0.1', {
      ca: certificate.cert,
      servername: 'localhost',
      maxVersion: 'TLSv1.2',
    })
  );
}

describe('listener', () => {
  it('is off without TELTONIKA_PORT', async () => {
    const { teltonikaPort } = await startTrackerServer({ TELTONIKA_PORT: '' });

    expect(teltonikaPort).toBeNull();
  });

  it.each([
    ['TELTONIKA_ALLOWED_CIDRS', ''],
    ['TELTONIKA_ALLOWED_CIDRS', '10.0.0.0/8, 10.0.0.0/33'],
    ['TELTONIKA_TLS_KEY_FILE', 'key.pem'],
  ])('does not start with %s=%s', async (name, value) => {
    await expect(startTrackerServer({ [name]: value })).rejects.toThrow(
      `${name} is invalid`
    );
  });

  it('closes a connection from outside the allowed ranges', async () => {
    const { teltonikaPort } = await startTrackerServer({
      TELTONIKA_ALLOWED_CIDRS: '10.20.0.0/16',
    });

    const tracker = openTestTracker(
      createConnection(teltonikaPort, '127.0.0.1')
    );

    expect(await tracker.waitForClose()).toBe('closed');
  });

  it('acknowledges a record over TLS', async () => {
    const tracker = await openTlsTracker();
    await tracker.sendHandshake((await createTestTrackerUnit()).imei);

    expect(await tracker.storeRecord()).toBe(1);
  });

  it('closes a TLS connection with a reset', async () => {
    const tracker = await openTlsTracker();

    tracker.socket.write('not a handshake');

    expect(await tracker.waitForClose()).toBe('ECONNRESET');
  });
});

describe('handshake', () => {
  it('rejects an IMEI that is not provisioned', async () => {
    expect(await openTestTracker().sendHandshake('352093081452251')).toBe(
      false
    );
  });

  it("refuses a tracker's key on the WebSocket", async () => {
    await expect(
      connectTestUnit(await createTestTrackerUnit())
    ).rejects.toThrow('401');
  });

  it('lists the supported commands before the first connection', async () => {
    const unit = await createTestTrackerUnit({ heaterOutput: null });

    const { car } = await pairTestCar({ unit });

    expect(car.unit).toMatchObject({
      hasCommandExpiry: false,
      supportedCommands: [
        'lock',
        'unlock',
        'hazards',
        'immobilize',
        'release',
        'siren',
      ],
    });
  });

  it('resets the older connection of a tracker', async () => {
    const { unit, tracker } = await pairTestTracker();

    await connectTestTracker(unit);

    expect(await tracker.waitForClose()).toBe('ECONNRESET');
  });

  it('shows the unit as offline after it disconnects', async () => {
    const { owner, car, tracker } = await pairTestTracker();

    tracker.socket.end();

    await expect
      .poll(async () => (await owner.api.get(`/cars/${car.id}`)).body.unit)
      .toMatchObject({ online: false, firmware: 'Teltonika' });
  });
});
