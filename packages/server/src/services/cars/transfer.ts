// Handing a car over to one of its drivers, who must accept.
import { randomUUID } from 'node:crypto';
import type { Car } from '@fobless/shared';
import type { Context } from '../../context';
import { runInTransaction } from '../../db/query';
import type { Database } from '../../db/query';
import { publishSignals } from '../../db/signals';
import { ApiError, createInvalidInputError } from '../../helpers/ApiError';
import { SHARING_TEXTS } from '../../i18n/sharing';
import type { TransferChange } from '../../i18n/sharing';
import {
  findAccess,
  requireActiveAccess,
  requireOwnerAccess,
} from '../access/accessControl';
import type { CarScope } from '../access/accessControl';
import {
  selectTransferRecipient,
  updateTransferOffer,
} from '../access/queries';
import type { TransferRecipient } from '../access/queries';
import { updateUserProfile } from '../accounts/userQueries';
import { recordAccessChange } from '../activity/recordActivity';
import { queueNotification } from '../notifications/queue';
import { addCarToUnit, removeCarFromUnit } from './pairing';
import { lockCar } from './queries';
import { getCar, getCarRow, getDefaultCar } from './readCars';

/** Tells the recipient of an offer, and the owner of the answer. */
function notifyTransferChange(
  db: Database,
  recipient: TransferRecipient,
  change: TransferChange,
  now: Date
): Promise<void> {
  const { carId, carName, owner } = recipient;
  const isOffer = change === 'offered';
  const actorName = isOffer ? owner.displayName : recipient.displayName;
  return queueNotification(
    db,
    {
      userId: isOffer ? recipient.userId : owner.id,
      carId,
      key: `transfer ${randomUUID()}`,
      target: { screen: 'cars' },
      renderText: locale => ({
        title: `${carName}: ${SHARING_TEXTS[locale].transferTitle}`,
        body: SHARING_TEXTS[locale].transferChanges[change](actorName),
      }),
    },
    now
  );
}

async function withdrawOpenOffer(db: Database, scope: CarScope): Promise<void> {
  const recipient = await selectTransferRecipient(db, scope.carId);
  if (recipient) {
    await updateTransferOffer(db, recipient.id, null);
    await recordAccessChange(db, 'transferCancelled', recipient, scope);
  }
}

/** Returns the user's access if the open offer is for them. */
async function requireRecipient(
  db: Database,
  scope: CarScope
): Promise<TransferRecipient> {
  const { userId, carId } = scope;
  const access = await requireActiveAccess(db, scope);
  const recipient = await selectTransferRecipient(db, carId);
  if (recipient?.id !== access.id) {
    throw new ApiError(
      'stateConflict',
      `Car ${carId} is not offered to user ${userId}`
    );
  }
  return recipient;
}

/** Replaces an offer to another driver. A repeat changes nothing. */
export function offerTransfer(
  { pool }: Context,
  scope: CarScope,
  userId: string
): Promise<void> {
  const { carId, now } = scope;
  return runInTransaction(pool, async db => {
    await lockCar(db, carId);
    await requireOwnerAccess(db, scope);
    const access = await findAccess(db, { userId, carId, now });
    if (access?.state !== 'active' || access.role !== 'driver') {
      throw createInvalidInputError({ userId: 'invalid' });
    }
    if (access.transferOfferedAt) {
      return;
    }
    await withdrawOpenOffer(db, scope);
    await updateTransferOffer(db, access.id, now);
    await recordAccessChange(db, 'transferOffered', access, scope);
    const recipient = await requireRecipient(db, { userId, carId, now });
    await notifyTransferChange(db, recipient, 'offered', now);
  });
}

export function cancelTransfer(
  { pool }: Context,
  scope: CarScope
): Promise<void> {
  return runInTransaction(pool, async db => {
    await lockCar(db, scope.carId);
    await requireOwnerAccess(db, scope);
    await withdrawOpenOffer(db, scope);
  });
}

export function declineTransfer(
  { pool }: Context,
  scope: CarScope
): Promise<void> {
  return runInTransaction(pool, async db => {
    await lockCar(db, scope.carId);
    const recipient = await requireRecipient(db, scope);
    await updateTransferOffer(db, recipient.id, null);
    await recordAccessChange(db, 'transferDeclined', recipient, scope);
    await notifyTransferChange(db, recipient, 'declined', scope.now);
  });
}

/** Returns a new car on the same unit, with the details and none of the access, contacts or history. */
export async function acceptTransfer(
  context: Context,
  scope: CarScope
): Promise<Car> {
  const { userId, now } = scope;
  const newCarId = await runInTransaction(context.pool, async db => {
    await lockCar(db, scope.carId);
    const recipient = await requireRecipient(db, scope);
    const car = await getCarRow(db, scope.carId);
    const defaultCar = await getDefaultCar(db, userId, now);
    await removeCarFromUnit(db, car, now);
    const carId = await addCarToUnit(
      db,
      { ownerId: userId, unitId: car.unitId },
      car,
      now
    );
    // The car has a new id, so voice and the watch would fall back to another car.
    if (defaultCar.id === car.id) {
      await updateUserProfile(db, userId, { defaultCarId: carId });
      await publishSignals(db, [
        { type: 'userResourceChanged', userId, resourceType: 'user' },
      ]);
    }
    // A delivery is deleted with its car, so this one belongs to the new car.
    await notifyTransferChange(db, { ...recipient, carId }, 'accepted', now);
    return carId;
  });
  return getCar(context, { userId, carId: newCarId, now });
}
