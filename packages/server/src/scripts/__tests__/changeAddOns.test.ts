import { describe, expect, it } from 'vitest';
import {
  createTestUnit,
  getError,
  pairTestCar,
  requestCommand,
  setUpTestServer,
} from '../../__tests__/support';
import { changeAddOnsScript } from '../changeAddOns';
import { runNpmScript, runScript } from './support';

setUpTestServer();

function changeAddOns(serial, ...options) {
  return runScript(changeAddOnsScript, '--serial', serial, ...options);
}

describe('npm run unit:add-ons', () => {
  it('activates add-ons for a serial in any letter case', async () => {
    const { serial } = await createTestUnit({ addOns: [] });

    const lines = await runNpmScript(
      'unit:add-ons',
      '--serial',
      serial.toLowerCase(),
      '--activate',
      'Siren, climate'
    );

    expect(lines).toEqual([
      { serial, tier: 'exclusive', addOns: ['climate', 'siren'] },
    ]);
  });

  it('deactivates an add-on, whose command is then refused', async () => {
    const { owner, unit, car } = await pairTestCar();

    await changeAddOns(unit.serial, '--deactivate', 'siren');

    const response = await requestCommand(owner, car, 'siren');
    expect(getError(response)).toEqual({ status: 403, code: 'addOnMissing' });
  });

  it('deactivates a purchased add-on, which its receipt cannot restore', async () => {
    const unit = await createTestUnit({ addOns: [] });
    const { owner, car } = await pairTestCar({ unit });
    const redeemReceipt = () =>
      owner.api
        .post(`/cars/${car.id}/add-ons`)
        .send({ receipt: 'fake:siren:1' });
    await redeemReceipt().expect(200);

    await changeAddOns(unit.serial, '--deactivate', 'siren');

    expect(getError(await redeemReceipt()).code).toBe('receiptUsed');
  });

  it('refuses an add-on that the tier rules out', async () => {
    const { serial } = await createTestUnit({ tier: 'standard', addOns: [] });

    await expect(changeAddOns(serial, '--activate', 'climate')).rejects.toThrow(
      `Unit ${serial} (tier standard) supports no command of add-on climate`
    );
  });

  it('names an unknown serial', async () => {
    await expect(changeAddOns('FB-0000-0000')).rejects.toThrow(
      'Unit FB-0000-0000 was not found'
    );
  });

  it('refuses to activate and deactivate the same add-on', async () => {
    await expect(
      changeAddOns('FB-0000-0000', '--activate=siren', '--deactivate=siren')
    ).rejects.toThrow('--deactivate: must not repeat an add-on of --activate');
  });
});
