import type { Car } from '@fobless/shared';

/** All that the phone keeps of a shared car after it has left the list. */
export interface EndedAccess {
  accessId: string;
  carId: string;
  carName: string;
  owner: Car['owner'];
  reason: 'accessEnded' | 'rentalEnded' | 'rentalCancelled';
}

function getEndReason({ role, denial }: Car['access']): EndedAccess['reason'] {
  if (role !== 'renter') {
    return 'accessEnded';
  }
  return denial === 'accessNotStarted' ? 'rentalCancelled' : 'rentalEnded';
}

export function createEndedAccess({
  id,
  name,
  owner,
  access,
}: Car): EndedAccess {
  return {
    accessId: access.id,
    carId: id,
    carName: name,
    owner,
    reason: getEndReason(access),
  };
}
