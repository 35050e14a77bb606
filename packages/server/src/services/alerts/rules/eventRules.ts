// The rules that decide whether a unit's event is an alert.
import type { UnitEventType, UnitStatus } from '@fobless/shared';

type EventRule = (
  status: UnitStatus,
  previousStatus: UnitStatus | null
) => boolean;

function isSecured(status: UnitStatus | null): boolean {
  return status?.locked === true && status.engineOn === false;
}

/** The previous record counts too, because the break-in itself may unlock the car. */
function wasCarSecured(
  status: UnitStatus,
  previousStatus: UnitStatus | null
): boolean {
  return isSecured(status) || isSecured(previousStatus);
}

export const EVENT_RULES: Record<UnitEventType, EventRule> = {
  crash: () => true,
  breakIn: wasCarSecured,
  tow: wasCarSecured,
};
