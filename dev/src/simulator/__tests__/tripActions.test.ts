import {
  getTestStatus,
  server,
  setUpTestServer,
} from '@fobless/server/__tests__/support/index';
import { createTestRenter } from '@fobless/server/__tests__/support/sharing';
import {
  listTestTrips,
  pairPricedCar,
} from '@fobless/server/__tests__/support/trips';
import { MINUTE_MS } from '@fobless/shared';
import { describe, expect, it, onTestFinished } from 'vitest';
import { tripActions } from '../actions/trips';
import { SimulatedFleet } from '../SimulatedFleet';

setUpTestServer();

/** Returns a car that sent a parked record two minutes ago. */
async function createSimulatedCar() {
  const fleet = new SimulatedFleet(server);
  await fleet.start();
  onTestFinished(() => fleet.stop());
  const unit = await fleet.createUnit({ tier: 'basic', addOns: [] });
  const { owner, car } = await pairPricedCar({ unit });
  unit.vehicle.reportStatus({ lightsOn: true });
  await expect
    .poll(() => getTestStatus(owner, car))
    .toMatchObject({ lightsOn: true });
  server.clock.advanceBy(2 * MINUTE_MS);

  function runAction(name, parameters) {
    return tripActions
      .find(action => action.name === name)
      .run({ server, fleet, unit, parameters });
  }
  return { owner, car, runAction };
}

describe('the drive action', () => {
  it('stores one finished trip each time', async () => {
    const { owner, car, runAction } = await createSimulatedCar();

    await runAction('driveTrip', { distanceKm: '100', fuelLitres: '6,5' });
    await runAction('driveTrip', { distanceKm: '20', fuelLitres: '2' });

    expect(await listTestTrips(owner, car)).toMatchObject([
      { distanceKm: 20, litresPer100Km: 10, odometerGapKm: null },
      { distanceKm: 100, litresPer100Km: 6.5 },
    ]);
  });

  it('advances the odometer of the status', async () => {
    const { owner, car, runAction } = await createSimulatedCar();

    await runAction('driveTrip', { distanceKm: '100', fuelLitres: '6.5' });

    expect((await getTestStatus(owner, car)).odometerKm).toBe(48_313);
  });

  it('lies inside a rental that has just started', async () => {
    const { owner, car, runAction } = await createSimulatedCar();
    const renter = await createTestRenter(owner, car, '12:02', '14:00');

    await runAction('driveTrip', { distanceKm: '100', fuelLitres: '6.5' });

    expect(await listTestTrips(renter, car)).toHaveLength(1);
  });

  it('names the driver whose phone was connected before it', async () => {
    const { owner, car, runAction } = await createSimulatedCar();
    await runAction('connectPhone', { email: owner.email });

    await runAction('driveTrip', { distanceKm: '100', fuelLitres: '6.5' });

    expect(await listTestTrips(owner, car)).toMatchObject([
      { driverUserId: owner.id },
    ]);
  });
});
