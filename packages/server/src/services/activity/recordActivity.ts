import type {
  Access,
  AccessChangeType,
  Car,
  CommandRefusal,
  CommandType,
} from '@fobless/shared';
import type { Database } from '../../db/query';
import { publishSignals } from '../../db/signals';
import type { CarScope } from '../access/accessControl';
import { publishAccessChange } from '../access/sharingSignals';
import { insertActivityEntry } from './queries';

/**
 * Logs a change by the user `userId`, or by the clock if that is null, and
 * makes everyone concerned refetch. `access` has the terms after the change.
 */
export async function recordAccessChange(
  db: Database,
  type: AccessChangeType,
  access: Access,
  { userId, now }: { userId: string | null; now: Date }
): Promise<void> {
  const { role, permissions, validFrom, validTo, requiresBooking } = access;
  const terms = { role, permissions, validFrom, validTo, requiresBooking };
  await insertActivityEntry(
    db,
    {
      type,
      carId: access.carId,
      actorId: userId,
      accessId: access.id,
      details: { terms },
    },
    now
  );
  await publishAccessChange(db, access);
}

export async function recordRefusedCommand(
  db: Database,
  { ownerId }: Pick<Car, 'ownerId'>,
  details: { commandType: CommandType; refusal: CommandRefusal },
  { userId, carId, now }: CarScope
): Promise<void> {
  await insertActivityEntry(
    db,
    { type: 'commandRefused', carId, actorId: userId, details },
    now
  );
  await publishSignals(db, [
    { type: 'userResourceChanged', userId: ownerId, resourceType: 'activity' },
  ]);
}
