import { queryOptionalRow, queryRows } from '../../db/query';
import type { Database } from '../../db/query';

export interface ResultPushRequest {
  userId: string;
  carName: string;
  isImmobilizePending: boolean;
}

/** Also locks the command's row until `db` commits. */
export async function markResultPushRequested(
  db: Database,
  commandId: string
): Promise<void> {
  await queryRows(
    db,
    'UPDATE commands SET is_result_push_requested = true WHERE id = $1',
    [commandId]
  );
}

/** Returns null if the command's user has been deleted. */
export function selectResultPushRequest(
  db: Database,
  commandId: string
): Promise<ResultPushRequest | null> {
  return queryOptionalRow(
    db,
    `SELECT commands.user_id AS "userId", cars.name AS "carName",
            cars.is_immobilize_pending AS "isImmobilizePending"
     FROM commands JOIN cars ON cars.id = commands.car_id
     WHERE commands.id = $1 AND commands.user_id IS NOT NULL`,
    [commandId]
  );
}
