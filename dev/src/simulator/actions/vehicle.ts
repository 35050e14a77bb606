import type { SimulatedUnit } from '../SimulatedFleet';
import type { SimulatorAction } from './SimulatorAction';
import { assertStartAllowed } from './startRefusal';

const DRIVING_SPEED_KMH = 50;

function createDoorSwitch(
  door: 'fl' | 'fr' | 'rl' | 'rr' | 'trunk',
  label: string
): SimulatorAction {
  return {
    name: `door-${door}`,
    group: 'Open',
    label,
    isActive: ({ vehicle }) => vehicle.status.doors[door] === true,
    run: ({ unit: { vehicle } }) => {
      const { doors } = vehicle.status;
      vehicle.reportStatus({ doors: { ...doors, [door]: !doors[door] } });
    },
  };
}

function createFlagSwitch(
  flag: 'locked' | 'lightsOn' | 'windowsClosed',
  label: string
): SimulatorAction {
  return {
    name: flag,
    group: 'Car',
    label,
    isActive: ({ vehicle }) => vehicle.status[flag],
    run: ({ unit: { vehicle } }) =>
      vehicle.reportStatus({ [flag]: !vehicle.status[flag] }),
  };
}

function startEngine({ vehicle }: SimulatedUnit): void {
  if (!vehicle.status.engineOn) {
    assertStartAllowed(vehicle.startEngine());
  }
}

export const vehicleActions: SimulatorAction[] = [
  {
    name: 'offline',
    group: 'Unit',
    label: 'Offline',
    isActive: ({ simulator }) => !simulator.hasSignal,
    run: ({ unit: { simulator } }) =>
      simulator.hasSignal ? simulator.disconnect() : simulator.connect(),
  },
  {
    name: 'neverAck',
    group: 'Unit',
    label: 'Never ack',
    isActive: ({ simulator }) => simulator.isNeverAck,
    run: ({ unit: { simulator } }) => {
      simulator.isNeverAck = !simulator.isNeverAck;
    },
  },
  createFlagSwitch('locked', 'Locked'),
  createFlagSwitch('lightsOn', 'Lights on'),
  createFlagSwitch('windowsClosed', 'Windows closed'),
  {
    name: 'engineOn',
    group: 'Car',
    label: 'Engine on',
    isActive: ({ vehicle }) => vehicle.status.engineOn,
    run: ({ unit }) =>
      unit.vehicle.status.engineOn
        ? unit.vehicle.stopEngine()
        : startEngine(unit),
  },
  {
    name: 'driving',
    group: 'Car',
    label: 'Driving',
    isActive: ({ vehicle }) => vehicle.status.speedKmh > 0,
    run: ({ unit }) => {
      startEngine(unit);
      const { vehicle } = unit;
      vehicle.reportStatus({
        speedKmh: vehicle.status.speedKmh > 0 ? 0 : DRIVING_SPEED_KMH,
      });
    },
  },
  createDoorSwitch('fl', 'Front left'),
  createDoorSwitch('fr', 'Front right'),
  createDoorSwitch('rl', 'Rear left'),
  createDoorSwitch('rr', 'Rear right'),
  createDoorSwitch('trunk', 'Trunk'),
];
