// Decides who may run which command. The app uses it to offer a button, and
// the server to accept and to send a command.
import type { AccessDenial, EvaluatedAccess, Permission } from '../access';
import type { CarStatus } from '../cars';
import { MINUTE_MS, SECOND_MS } from '../common';
import { TIERS } from '../units/schemas';
import type { AddOn, Tier, UnitCapabilities } from '../units/schemas';
import type { Command, CommandState, CommandType } from './schemas';

/** Without an ack by then, the app says that the command is taking longer. */
export const COMMAND_ACK_EXPECTED_MS = 15 * SECOND_MS;
export const COMMAND_TIMEOUT_MS = 60 * SECOND_MS;

export const START_PERMIT_DURATION_MS = 5 * MINUTE_MS;
export const SIREN_DURATION_MS = 30 * SECOND_MS;
export const CLIMATE_DURATION_MS = 15 * MINUTE_MS;

interface CommandRequirements {
  lowestTier: Tier;
  addOn?: AddOn;
  permission: Permission | 'owner';
}

export const COMMAND_REQUIREMENTS: Record<CommandType, CommandRequirements> = {
  lock: { lowestTier: 'basic', permission: 'lock' },
  unlock: { lowestTier: 'basic', permission: 'lock' },
  hazards: { lowestTier: 'basic', permission: 'hazards' },
  startPermit: { lowestTier: 'standard', permission: 'start' },
  immobilize: { lowestTier: 'standard', permission: 'owner' },
  release: { lowestTier: 'standard', permission: 'owner' },
  siren: { lowestTier: 'standard', addOn: 'siren', permission: 'siren' },
  remoteStart: {
    lowestTier: 'exclusive',
    addOn: 'climate',
    permission: 'climate',
  },
  heater: { lowestTier: 'exclusive', addOn: 'climate', permission: 'climate' },
};

type UnitRefusal = 'tierUnsupported' | 'addOnMissing' | 'commandUnsupported';
type UserRefusal = 'ownerRequired' | 'permissionMissing' | AccessDenial;
type StatusRefusal = 'carImmobilized' | 'carNotLocked';

/** Why a command is refused. Each value is also an API error code. */
export type CommandRefusal = UnitRefusal | UserRefusal | StatusRefusal;

export interface CommandTarget {
  unit: UnitCapabilities;
  access: EvaluatedAccess;
  status: Pick<CarStatus, 'locked' | 'immobilized'> | null;
  isImmobilizePending: boolean;
}

export function getUnitRefusal(
  unit: UnitCapabilities,
  commandType: CommandType
): UnitRefusal | null {
  const { lowestTier, addOn } = COMMAND_REQUIREMENTS[commandType];
  if (TIERS.indexOf(unit.tier) < TIERS.indexOf(lowestTier)) {
    return 'tierUnsupported';
  }
  if (unit.supportedCommands?.includes(commandType) === false) {
    return 'commandUnsupported';
  }
  return addOn && !unit.addOns.includes(addOn) ? 'addOnMissing' : null;
}

function getUserRefusal(
  access: EvaluatedAccess,
  commandType: CommandType
): UserRefusal | null {
  const { permission } = COMMAND_REQUIREMENTS[commandType];
  if (permission === 'owner') {
    return access.role === 'owner' ? null : 'ownerRequired';
  }
  if (access.denial) {
    return access.denial;
  }
  return access.permissions.includes(permission) ? null : 'permissionMissing';
}

function getStatusRefusal(
  { status, isImmobilizePending }: CommandTarget,
  commandType: CommandType
): StatusRefusal | null {
  const allowsStart =
    commandType === 'startPermit' || commandType === 'remoteStart';
  if (allowsStart && (status?.immobilized || isImmobilizePending)) {
    return 'carImmobilized';
  }
  return commandType === 'remoteStart' && !status?.locked
    ? 'carNotLocked'
    : null;
}

/** Returns why `commandType` is refused for `car`, or null if it is allowed. */
export function getCommandRefusal(
  car: CommandTarget,
  commandType: CommandType
): CommandRefusal | null {
  return (
    getUnitRefusal(car.unit, commandType) ??
    getUserRefusal(car.access, commandType) ??
    getStatusRefusal(car, commandType)
  );
}

/**
 * Returns false when the unit or the role rules the command out, so that its
 * button is hidden. Any other refusal disables the button.
 */
export function isCommandOffered(
  car: CommandTarget,
  commandType: CommandType
): boolean {
  return (
    getUnitRefusal(car.unit, commandType) === null &&
    getUserRefusal(car.access, commandType) !== 'ownerRequired'
  );
}

export function isFinalCommandState(state: CommandState): boolean {
  return state === 'done' || state === 'failed' || state === 'timeout';
}

/** Whether an `immobilize` that ended this way stays pending and is sent again. */
export function isImmobilizeRetried({
  state,
  error,
}: Pick<Command, 'state' | 'error'>): boolean {
  return state === 'timeout' || error === 'noResult' || error === 'ignitionOn';
}
