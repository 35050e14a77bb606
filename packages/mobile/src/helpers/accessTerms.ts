import {
  COMMAND_REQUIREMENTS,
  commandTypeSchema,
  getAccessState,
  getUnitRefusal,
  PERMISSIONS,
} from '@fobless/shared';
import type { Access, AccessDetails, Permission, Unit } from '@fobless/shared';

export type AccessTerms = Pick<
  Access,
  'role' | 'permissions' | 'validFrom' | 'validTo' | 'requiresBooking'
>;

/** An access's state, with `upcoming` for an accepted one whose window has not started. */
export type AccessPhase = Access['state'] | 'upcoming';

export interface DriverAccess extends AccessDetails {
  userId: string;
  displayName: string;
}

function isPermissionUsable(unit: Unit, permission: Permission): boolean {
  const commandTypes = commandTypeSchema.options.filter(
    type => COMMAND_REQUIREMENTS[type].permission === permission
  );
  return (
    commandTypes.length === 0 ||
    commandTypes.some(type => getUnitRefusal(unit, type) === null)
  );
}

/** Leaves out each permission for which `unit` has no command, unless it is granted already. */
export function listOfferedPermissions(
  unit: Unit,
  grantedPermissions: Permission[] = []
): Permission[] {
  return PERMISSIONS.filter(
    permission =>
      grantedPermissions.includes(permission) ||
      isPermissionUsable(unit, permission)
  );
}

export function getAccessPhase(access: Access, now: Date): AccessPhase {
  const state = getAccessState(access, now);
  const hasStarted =
    access.validFrom === null || new Date(access.validFrom) <= now;
  return state === 'active' && !hasStarted ? 'upcoming' : state;
}

/** Returns the drivers who have accepted, by name. */
export function listActiveDrivers(accesses: AccessDetails[]): DriverAccess[] {
  return accesses
    .filter(
      (access): access is DriverAccess =>
        access.role === 'driver' && access.state === 'active'
    )
    .sort((access, other) =>
      access.displayName.localeCompare(other.displayName)
    );
}

/** Returns the current and upcoming rentals, earliest first. */
export function listAcceptedRentals(
  accesses: AccessDetails[]
): AccessDetails[] {
  return accesses
    .filter(access => access.role === 'renter' && access.state === 'active')
    .sort((access, other) =>
      (access.validFrom ?? '').localeCompare(other.validFrom ?? '')
    );
}

export function isAccessCurrent(access: Access, now: Date): boolean {
  const state = getAccessState(access, now);
  return state === 'invited' || state === 'active';
}
