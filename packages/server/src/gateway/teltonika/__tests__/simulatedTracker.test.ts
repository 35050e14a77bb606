// A simulated tracker and the server, joined by real TCP.
import { createFleetTable } from '@fobless/dev/src/simulator/fleetQueries';
import { SimulatedFleet } from '@fobless/dev/src/simulator/SimulatedFleet';
import { MINUTE_MS } from '@fobless/shared';
import { describe, expect, it, onTestFinished } from 'vitest';
import {
  createTestCommand,
  getTestStatus,
  pairTestCar,
  server,
  waitForCommandState,
} from '../../../__tests__/support';
import { listCarItems, setUpTrackerServer } from './testTracker';

setUpTrackerServer();

async function pairSimulatedTracker(initialStatus) {
  const fleet = new SimulatedFleet(server);
  await createFleetTable(server.context.pool);
  onTestFinished(() => fleet.stop());
  const unit = await fleet.createTracker(
    { tier: 'exclusive', addOns: ['climate', 'siren'] },
    initialStatus,
    { ackDelayMs: 0, resultDelayMs: 0 }
  );
  return pairTestCar({ unit });
}

describe('simulated tracker', () => {
  it.each([
    ['lock', 'locked', true],
    ['unlock', 'locked', false],
    ['hazards', 'hazardsOn', true],
    ['immobilize', 'immobilized', true],
    ['release', 'immobilized', false],
    ['heater', 'climateOn', true],
  ])('runs %s, which sets %s to %s', async (commandType, field, expected) => {
    const { owner, car } = await pairSimulatedTracker({ [field]: !expected });

    const command = await createTestCommand(owner, car, commandType);
    await waitForCommandState(owner, command, 'done');

    await expect
      .poll(() => getTestStatus(owner, car))
      .toMatchObject({ [field]: expected });
  });

  it('sounds the siren', async () => {
    const { owner, unit, car } = await pairSimulatedTracker();

    const command = await createTestCommand(owner, car, 'siren');
    await waitForCommandState(owner, command, 'done');

    expect(unit.vehicle.isActive('siren')).toBe(true);
  });

  it('drives a trip', async () => {
    const { owner, unit, car } = await pairSimulatedTracker();

    unit.vehicle.startEngine();
    unit.vehicle.reportStatus({ speedKmh: 120 });
    server.clock.advanceBy(10 * MINUTE_MS);
    unit.vehicle.stopEngine();

    await expect
      .poll(() => listCarItems('/trips', owner, car))
      .toMatchObject([{ startKm: 48_213, endKm: 48_233, fuelLitres: 1.3 }]);
  });

  it.each(['crash', 'tow', 'breakIn'])('raises a %s alert', async eventType => {
    const { owner, unit, car } = await pairSimulatedTracker();

    unit.vehicle.reportStatus({}, { eventType });

    await expect
      .poll(() => listCarItems('/alerts', owner, car))
      .toMatchObject([{ type: eventType, lat: 50.0835, lon: 14.4341 }]);
  });
});
