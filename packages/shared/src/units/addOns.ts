// Decides which add-ons a unit can get. The app uses it to offer a purchase,
// and the server to accept one.
import { z } from 'zod';
import { COMMAND_REQUIREMENTS, getUnitRefusal } from '../commands/rules';
import { commandTypeSchema } from '../commands/schemas';
import type { CommandType } from '../commands/schemas';
import { TIERS } from './schemas';
import type { AddOn, Tier, UnitCapabilities } from './schemas';

/** The last two rule the add-on out, and are also API error codes. */
export type AddOnState =
  'active' | 'available' | 'tierUnsupported' | 'commandUnsupported';

export const redeemReceiptRequestSchema = z.object({
  receipt: z.string().min(1),
});

function listAddOnCommands(addOn: AddOn): CommandType[] {
  return commandTypeSchema.options.filter(
    type => COMMAND_REQUIREMENTS[type].addOn === addOn
  );
}

/** An add-on is of use if the unit can run at least one of its commands. */
export function getAddOnState(
  unit: UnitCapabilities,
  addOn: AddOn
): AddOnState {
  const refusals = listAddOnCommands(addOn).map(type =>
    getUnitRefusal(unit, type)
  );
  if (refusals.includes(null)) {
    return 'active';
  }
  if (refusals.includes('addOnMissing')) {
    return 'available';
  }
  return refusals.includes('tierUnsupported')
    ? 'tierUnsupported'
    : 'commandUnsupported';
}

export function getLowestAddOnTier(addOn: AddOn): Tier {
  return listAddOnCommands(addOn)
    .map(type => COMMAND_REQUIREMENTS[type].lowestTier)
    .reduce((lowestTier, tier) =>
      TIERS.indexOf(tier) < TIERS.indexOf(lowestTier) ? tier : lowestTier
    );
}
