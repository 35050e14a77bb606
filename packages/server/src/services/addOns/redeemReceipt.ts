import { HOUR_MS } from '@fobless/shared';
import type { Car } from '@fobless/shared';
import type { Context } from '../../context';
import { runInTransaction } from '../../db/query';
import type { Database } from '../../db/query';
import { ApiError } from '../../helpers/ApiError';
import { requireOwnerAccess } from '../access/accessControl';
import type { CarScope } from '../access/accessControl';
import { getCar, getCarRow } from '../cars/readCars';
import type { RateLimit } from '../rateLimiter';
import { getLockedUnit } from '../units/lockedUnit';
import { changeAddOns } from './changeAddOns';
import { insertPurchase, selectPurchaseUnitId } from './queries';
import type { VerifiedPurchase } from './receiptVerifier';

// Each receipt costs a request to the store.
const RECEIPTS_PER_USER: RateLimit = {
  name: 'receipts',
  maxCount: 60,
  windowMs: HOUR_MS,
};

async function verifyReceipt(
  { receiptVerifier, logger }: Context,
  receipt: string
): Promise<VerifiedPurchase> {
  if (!receiptVerifier) {
    throw new ApiError('receiptInvalid', 'The server has no receipt verifier');
  }
  const purchase = await receiptVerifier
    .verifyReceipt(receipt)
    .catch((error: unknown) => {
      logger.warn({ err: error }, 'Receipt verification failed');
      throw new ApiError('unavailable', 'The store does not answer');
    });
  if (!purchase) {
    throw new ApiError('receiptInvalid', 'The store rejected receipt');
  }
  return purchase;
}

/** A refusal rolls `db` back, so that the purchase stays free for another unit. */
async function applyPurchase(
  db: Database,
  { carId, now }: CarScope,
  purchase: VerifiedPurchase
): Promise<void> {
  const { addOn, transactionId } = purchase;
  const car = await getCarRow(db, carId);
  const unit = await getLockedUnit(db, car.unit.serial);
  const isActive = unit.addOns.includes(addOn);

  const isFirstUse = await insertPurchase(db, unit.id, purchase, now);
  if (isFirstUse) {
    if (isActive) {
      throw new ApiError('stateConflict', `Add-on ${addOn} is already active`);
    }
    await changeAddOns(db, unit, { activate: [addOn], deactivate: [] });
    return;
  }

  // A repeated request succeeds, but never undoes the operator's deactivation.
  const purchaseUnitId = await selectPurchaseUnitId(db, transactionId);
  if (purchaseUnitId !== unit.id || !isActive) {
    throw new ApiError('receiptUsed', 'receipt has already been redeemed');
  }
}

/** Activates the add-on of a new or restored purchase on the car's unit. */
export async function redeemReceipt(
  context: Context,
  scope: CarScope,
  receipt: string
): Promise<Car> {
  const { pool, rateLimiter } = context;
  await requireOwnerAccess(pool, scope);
  await rateLimiter.countUse(RECEIPTS_PER_USER, scope.userId);
  const purchase = await verifyReceipt(context, receipt);
  await runInTransaction(pool, db => applyPurchase(db, scope, purchase));
  return getCar(context, scope);
}
