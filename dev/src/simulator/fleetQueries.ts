// The server stores only hashes of unit secrets, so the simulator keeps its
// own copy in the development database, to reconnect after a restart.
import { queryRows } from '@fobless/server/db/query';
import type { Database } from '@fobless/server/db/query';
import type { TrackerOptions } from '@fobless/server/gateway/teltonika/schemas';
import type {
  UnitCredentials,
  UnitOptions,
} from '@fobless/server/services/units/provisioning';
import type { UnitStatus } from '@fobless/shared';

export interface SimulatedUnitIdentity extends UnitOptions, UnitCredentials {
  /** Set if the unit is a Teltonika tracker. */
  tracker?: TrackerOptions;
}

interface StoredUnit {
  identity: SimulatedUnitIdentity;
  status: UnitStatus | null;
  carId: string | null;
  carName: string | null;
  /** False from the first pairing on: deleting a car gives its unit another code. */
  isActivationCodeValid: boolean;
}

export async function createFleetTable(db: Database): Promise<void> {
  await queryRows(db, 'CREATE SCHEMA IF NOT EXISTS simulator');
  await queryRows(
    db,
    'CREATE TABLE IF NOT EXISTS simulator.fleet (ordinal serial PRIMARY KEY, identity json NOT NULL)'
  );
}

export async function insertSimulatedUnit(
  db: Database,
  identity: SimulatedUnitIdentity
): Promise<void> {
  await queryRows(db, 'INSERT INTO simulator.fleet (identity) VALUES ($1)', [
    identity,
  ]);
}

export function selectSimulatedUnits(db: Database): Promise<StoredUnit[]> {
  return queryRows(
    db,
    `SELECT identity, snapshot->'status' AS status, cars.id AS "carId", cars.name AS "carName",
            (activation_code_hash = sha256(replace(identity->>'activationCode', '-', '')::bytea)) IS TRUE
              AS "isActivationCodeValid"
     FROM simulator.fleet
     JOIN units ON units.serial = identity->>'serial'
     JOIN unit_statuses ON unit_statuses.unit_id = units.id
     LEFT JOIN cars ON cars.unit_id = units.id
     ORDER BY ordinal`
  );
}
