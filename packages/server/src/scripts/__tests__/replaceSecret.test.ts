import { describe, expect, it } from 'vitest';
import {
  connectTestUnit,
  createTestUnit,
  createTestUser,
  pairTestCar,
  requestPairing,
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
});
