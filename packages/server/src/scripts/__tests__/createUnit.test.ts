import { describe, expect, it } from 'vitest';
import { pairTestCar, server, setUpTestServer } from '../../__tests__/support';
import { createTestTrackerUnit } from '../../gateway/teltonika/__tests__/testTracker';
import { selectTrackers } from '../../gateway/teltonika/queries';
import { createUnitScript } from '../createUnit';
import { runNpmScript, runScript } from './support';

setUpTestServer();

function runUnitCreate(...options) {
  return runNpmScript('unit:create', ...options);
}

describe('npm run unit:create', () => {
  it('prints one line for each unit, which pairs with its tier and add-ons', async () => {
    const units = await runUnitCreate(
      '--tier',
      'Exclusive',
      '--add-ons',
      'climate, siren',
      '--unit-count',
      '2'
    );

    const pairings = await Promise.all(
      units.map(unit => pairTestCar({ unit }))
    );

    const expectedUnit = { tier: 'exclusive', addOns: ['climate', 'siren'] };
    expect(pairings.map(({ car }) => car.unit)).toMatchObject([
      expectedUnit,
      expectedUnit,
    ]);
  });

  it('names an invalid option', async () => {
    await expect(runUnitCreate('--tier', 'gold')).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('--tier'),
    });
  });

  it('refuses a repeated option', async () => {
    const args = ['--tier=exclusive', '--add-ons=climate', '--add-ons=siren'];

    await expect(runScript(createUnitScript, ...args)).rejects.toThrow(
      '--add-ons: must be given once'
    );
  });
});

describe('npm run unit:create --imei', () => {
  function createTracker(imei, ...options) {
    return runScript(
      createUnitScript,
      '--tier',
      'standard',
      '--imei',
      imei,
      ...options
    );
  }

  it('provisions a tracker from a pasted IMEI', async () => {
    const [{ serial }] = await createTracker(
      'IMEI: 35-209308-145225-1 ',
      '--siren-output',
      '2'
    );

    expect(
      await selectTrackers(server.context.pool, ['352093081452251'])
    ).toMatchObject([{ serial, sirenOutput: 2, heaterOutput: null }]);
  });

  it('names the unit that already has the IMEI', async () => {
    const { imei, serial } = await createTestTrackerUnit();

    await expect(createTracker(imei)).rejects.toThrow(
      `IMEI ${imei} is already provisioned as unit ${serial}`
    );
  });

  it('refuses more than one unit', async () => {
    await expect(
      createTracker('352093081452269', '--unit-count', '2')
    ).rejects.toThrow('--unit-count: must be 1 with --imei');
  });
});
