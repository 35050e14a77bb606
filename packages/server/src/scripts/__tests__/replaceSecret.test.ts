import { describe, expect, it } from 'vitest';
import {
  connectTestUnit,
  createTestUnit,
  createTestUser,
  openTestSocket,
  pairTestCar,
  requestPairing,
  server,
  setUpTestServer,
} from '../../__tests__/support';
import { replaceSecretScript } from '../replaceSecret';
import { runNpmScript, runScript } from './support';

setUpTestServer();

async function replaceSecret({ serial }, secret) {
  const [result] = await runScript(
    replaceSecretScript,
    `--serial=${serial}`,
    `--secret=${secret}`
  );
  return result;
}

describe('npm run unit:replace-secret', () => {
  it('makes only the new activation code pair the unit', async () => {
    const [user, unit] = [await createTestUser(), await createTestUnit()];

    const [credentials] = await runNpmScript(
      'unit:replace-secret',
      `--serial=${unit.serial}`,
      '--secret=activation-code'
    );

    await requestPairing(user, unit).expect(400);
    await requestPairing(user, credentials).expect(201);
  });

  it('refuses an activation code for a paired unit', async () => {
    const { unit } = await pairTestCar();

    await expect(replaceSecret(unit, 'activation-code')).rejects.toThrow(
      `Unit ${unit.serial} is paired`
    );
  });

  it('lets only the new key hold a connection', async () => {
    const unit = await createTestUnit();
    const connection = await connectTestUnit(unit);

    const credentials = await replaceSecret(unit, 'key');

    await connection.waitForClose();
    await expect(connectTestUnit(unit)).rejects.toThrow('401');
    await connectTestUnit(credentials);
  });

  it("closes the old key's connection even if its hello comes afterwards", async () => {
    const unit = await createTestUnit();
    const socket = await openTestSocket(`${server.url}/units/connect`, {
      auth: `${unit.serial}:${unit.unitKey}`,
    });

    await replaceSecret(unit, 'key');
    socket.sendMessage({ type: 'hello', firmware: '1.0.0' });

    expect(await socket.waitForClose()).toBe(1006);
  });
});
