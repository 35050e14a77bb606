import { findAlertPosition } from '@fobless/server/services/alerts/alertPosition';
import { raiseAlert } from '@fobless/server/services/alerts/raiseAlert';
import type { TimedAlertType } from '@fobless/server/services/alerts/rules/timedRules';
import type { UnitEventType, UnitStatus } from '@fobless/shared';
import type { SimulatorAction } from './SimulatorAction';

const GROUP = 'Alerts';
const STOPPED = { engineOn: false, speedKmh: 0, climateOn: false };
const SECURED = { ...STOPPED, locked: true };

function createEventAction(
  eventType: UnitEventType,
  label: string,
  changes: UnitStatus
): SimulatorAction {
  return {
    name: eventType,
    group: GROUP,
    label,
    run: ({ unit }) => unit.vehicle.reportStatus(changes, { eventType }),
  };
}

/**
 * Reports the rule's condition and raises its alert without the wait. The
 * rule's own timer then finds that the episode has an alert.
 */
function createTimedAction(
  type: TimedAlertType,
  label: string,
  changes: UnitStatus
): SimulatorAction {
  return {
    name: type,
    group: GROUP,
    label,
    async run({ server, fleet, unit: { serial, vehicle } }) {
      const { pool, clock } = server.context;
      const carId = await fleet.getCarId(serial);
      const now = clock.now();
      vehicle.reportStatus(changes, { recordedAt: now });
      const { status } = vehicle;
      const recordedAt = now.toISOString();
      const alert = {
        carId,
        type,
        recordedAt,
        createdAt: recordedAt,
        position: await findAlertPosition(pool, carId, { status, recordedAt }),
        batteryV: status.batteryV,
        emergencyRecipients: [],
      };
      await raiseAlert(pool, alert, now);
    },
  };
}

export const alertActions: SimulatorAction[] = [
  createEventAction('crash', 'Crash', STOPPED),
  createEventAction('breakIn', 'Break in', SECURED),
  createEventAction('tow', 'Tow', SECURED),
  createTimedAction('lowBattery', 'Drain the battery', {
    ...STOPPED,
    batteryV: 11.6,
  }),
  createTimedAction('unlockedParked', 'Leave unlocked', {
    ...STOPPED,
    locked: false,
  }),
  createTimedAction('engineLeftOn', 'Leave the engine on', {
    ...STOPPED,
    engineOn: true,
  }),
];
