import type { AddOn } from '@fobless/shared';
import { queryRow, queryRows } from '../../db/query';
import type { Database } from '../../db/query';
import type { VerifiedPurchase } from './receiptVerifier';

export async function updateAddOns(
  db: Database,
  unitId: string,
  addOns: AddOn[]
): Promise<void> {
  await queryRows(db, 'UPDATE units SET add_ons = $2 WHERE id = $1', [
    unitId,
    addOns,
  ]);
}

/** Returns false if the purchase is already stored, for this unit or another. */
export async function insertPurchase(
  db: Database,
  unitId: string,
  { transactionId, addOn }: VerifiedPurchase,
  now: Date
): Promise<boolean> {
  const rows = await queryRows(
    db,
    `INSERT INTO add_on_purchases (transaction_id, unit_id, add_on, created_at)
     VALUES ($1, $2, $3, $4)
     ON CONFLICT (transaction_id) DO NOTHING
     RETURNING transaction_id`,
    [transactionId, unitId, addOn, now]
  );
  return rows.length > 0;
}

export async function selectPurchaseUnitId(
  db: Database,
  transactionId: string
): Promise<string> {
  const { unitId } = await queryRow<{ unitId: string }>(
    db,
    'SELECT unit_id AS "unitId" FROM add_on_purchases WHERE transaction_id = $1',
    [transactionId]
  );
  return unitId;
}
