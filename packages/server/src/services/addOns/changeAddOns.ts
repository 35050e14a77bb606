import { ADD_ONS, getAddOnState } from '@fobless/shared';
import type { AddOn } from '@fobless/shared';
import type { Database } from '../../db/query';
import { publishSignals } from '../../db/signals';
import { ApiError } from '../../helpers/ApiError';
import type { LockedUnit } from '../units/queries';
import { updateAddOns } from './queries';

interface AddOnChanges {
  activate: AddOn[];
  deactivate: AddOn[];
}

function assertAddOnSupported(unit: LockedUnit, addOn: AddOn): void {
  const state = getAddOnState(unit, addOn);
  if (state === 'tierUnsupported' || state === 'commandUnsupported') {
    throw new ApiError(
      state,
      `Unit ${unit.serial} (tier ${unit.tier}) supports no command of add-on ${addOn}`
    );
  }
}

/** Returns the unit's add-ons after the change. */
export async function changeAddOns(
  db: Database,
  unit: LockedUnit,
  { activate, deactivate }: AddOnChanges
): Promise<AddOn[]> {
  for (const addOn of activate) {
    assertAddOnSupported(unit, addOn);
  }
  const addOns = ADD_ONS.filter(
    addOn =>
      activate.includes(addOn) ||
      (unit.addOns.includes(addOn) && !deactivate.includes(addOn))
  );
  await updateAddOns(db, unit.id, addOns);
  if (unit.carId) {
    await publishSignals(db, [
      { type: 'carResourceChanged', carId: unit.carId, resourceType: 'cars' },
    ]);
  }
  return addOns;
}
