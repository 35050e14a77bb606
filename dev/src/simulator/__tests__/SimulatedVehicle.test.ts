import { describe, expect, it } from 'vitest';
import { SettableClock } from '../../server/SettableClock';
import { SimulatedVehicle } from '../SimulatedVehicle';

function createVehicle(status = {}) {
  const clock = new SettableClock({ now: () => new Date(0) });
  const vehicle = new SimulatedVehicle(clock, status);
  function advanceSeconds(seconds) {
    clock.advanceBy(seconds * 1000);
    vehicle.applyElapsedTime();
  }
  return { vehicle, advanceSeconds };
}

describe('immobilizer', () => {
  it('keeps the engine running when immobilized at 90 km/h', () => {
    const { vehicle } = createVehicle({ engineOn: true, speedKmh: 90 });

    vehicle.runCommand('immobilize');

    expect(vehicle.status).toMatchObject({
      engineOn: true,
      speedKmh: 90,
      immobilized: true,
    });
  });

  it('blocks the next start', () => {
    const { vehicle } = createVehicle({ engineOn: true, speedKmh: 90 });
    vehicle.runCommand('immobilize');
    vehicle.stopEngine();

    expect(vehicle.startEngine()).toBe('immobilized');
  });

  it('allows a start after release', () => {
    const { vehicle } = createVehicle({ immobilized: true });
    vehicle.runCommand('release');

    expect(vehicle.startEngine()).toBeNull();
  });
});

describe('start permit', () => {
  function createPermittedVehicle() {
    const simulation = createVehicle();
    simulation.vehicle.isStartPermitRequired = true;
    simulation.vehicle.runCommand('startPermit');
    return simulation;
  }

  it('allows one start only', () => {
    const { vehicle } = createPermittedVehicle();

    expect([vehicle.startEngine(), vehicle.startEngine()]).toEqual([
      null,
      'permitMissing',
    ]);
  });

  it('expires after 5 minutes', () => {
    const { vehicle, advanceSeconds } = createPermittedVehicle();
    advanceSeconds(300);

    expect(vehicle.startEngine()).toBe('permitMissing');
  });
});

describe('time limits', () => {
  it.each([
    [29, true],
    [30, false],
  ])('after %i s the siren sounding is %s', (seconds, expected) => {
    const { vehicle, advanceSeconds } = createVehicle();
    vehicle.runCommand('siren');
    advanceSeconds(seconds);

    expect(vehicle.isActive('siren')).toBe(expected);
  });

  it.each([
    [899, true],
    [900, false],
  ])('%i s after a remote start, engineOn is %s', (seconds, expected) => {
    const { vehicle, advanceSeconds } = createVehicle();
    vehicle.runCommand('remoteStart');
    advanceSeconds(seconds);

    expect(vehicle.status.engineOn).toBe(expected);
  });
});
