import { queryOptionalRow, queryRows } from '../../db/query';
import type { Database } from '../../db/query';
import type { NewCommand } from './queries';

export async function setImmobilizeAttempt(
  db: Database,
  carId: string,
  commandId: string
): Promise<void> {
  await queryRows(
    db,
    'UPDATE cars SET immobilize_command_id = $2 WHERE id = $1',
    [carId, commandId]
  );
}

export async function selectImmobilizeAttemptId(
  db: Database,
  carId: string
): Promise<string | null> {
  const car = await queryOptionalRow<{ commandId: string | null }>(
    db,
    'SELECT immobilize_command_id AS "commandId" FROM cars WHERE id = $1',
    [carId]
  );
  return car?.commandId ?? null;
}

export async function clearImmobilizeRequest(
  db: Database,
  carId: string
): Promise<void> {
  await queryRows(
    db,
    'UPDATE cars SET immobilize_command_id = NULL, is_immobilize_pending = false WHERE id = $1',
    [carId]
  );
}

/** Has no effect if the request was withdrawn or has a later attempt than `commandId`. */
export async function setImmobilizePending(
  db: Database,
  carId: string,
  commandId: string,
  isPending: boolean
): Promise<void> {
  await queryRows(
    db,
    'UPDATE cars SET is_immobilize_pending = $3 WHERE id = $1 AND immobilize_command_id = $2',
    [carId, commandId, isPending]
  );
}

/** Gives a new attempt id to each pending request whose latest attempt has ended. */
export function startImmobilizeAttempts(
  db: Database,
  carIds: string[]
): Promise<NewCommand[]> {
  return queryRows(
    db,
    `UPDATE cars SET immobilize_command_id = gen_random_uuid()
     FROM commands
     WHERE cars.id = ANY($1) AND cars.is_immobilize_pending
       AND commands.id = cars.immobilize_command_id AND commands.state IN ('failed', 'timeout')
     RETURNING cars.immobilize_command_id AS id, cars.id AS "carId", cars.unit_id AS "unitId",
               cars.owner_id AS "userId", commands.type`,
    [carIds]
  );
}
