// The database holds only hashes, so a lost or leaked secret is replaced, never recovered.
import type { Database } from '../../db/query';
import { publishSignals } from '../../db/signals';
import { ApiError } from '../../helpers/ApiError';
import { generateToken, hashSecret } from '../../helpers/secrets';
import { generateActivationCode } from './activation';
import { createPresenceSignals } from './presence';
import { updateActivationCode, updateUnitKey } from './queries';
import type { LockedUnit } from './queries';

export async function replaceActivationCode(
  db: Database,
  unit: LockedUnit
): Promise<string> {
  if (unit.carId) {
    throw new ApiError(
      'stateConflict',
      `Unit ${unit.serial} is paired. Deleting its car gives the owner a new activation code`
    );
  }
  const { activationCode, activationCodeHash } = generateActivationCode();
  await updateActivationCode(db, unit.id, activationCodeHash);
  return activationCode;
}

/** Also closes the connection that the old key opened. */
export async function replaceUnitKey(
  db: Database,
  unit: LockedUnit
): Promise<string> {
  const unitKey = generateToken();
  await updateUnitKey(db, unit.id, hashSecret(unitKey));
  await publishSignals(db, [
    { type: 'unitKeyReplaced', unitId: unit.id },
    ...createPresenceSignals([unit]),
  ]);
  return unitKey;
}
