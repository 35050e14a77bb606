import { normalizeCode } from '@fobless/shared';
import type { UnitCapabilities } from '@fobless/shared';
import { queryOptionalRow, queryRows } from '../../db/query';
import type { Database } from '../../db/query';

interface NewUnit extends UnitCapabilities {
  serial: string;
  protocol: string;
  keyHash: Buffer;
  activationCodeHash: Buffer;
}

export interface UnpairedUnit extends UnitCapabilities {
  id: string;
}

export interface UnitKey {
  unitId: string;
  normalizedSerial: string;
  keyHash: Buffer;
}

/** Returns false if another unit has the serial. */
export async function insertUnit(
  db: Database,
  unit: NewUnit,
  now: Date
): Promise<boolean> {
  const rows = await queryRows(
    db,
    `WITH unit AS (
       INSERT INTO units (serial, normalized_serial, tier, add_ons, protocol, supported_commands,
                          key_hash, activation_code_hash, created_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
       ON CONFLICT (normalized_serial) DO NOTHING
       RETURNING id
     )
     INSERT INTO unit_statuses (unit_id) SELECT id FROM unit RETURNING unit_id`,
    [
      unit.serial,
      normalizeCode(unit.serial),
      unit.tier,
      unit.addOns,
      unit.protocol,
      unit.supportedCommands,
      unit.keyHash,
      unit.activationCodeHash,
      now,
    ]
  );
  return rows.length > 0;
}

export function selectUnpairedUnit(
  db: Database,
  normalizedSerial: string,
  activationCodeHash: Buffer
): Promise<UnpairedUnit | null> {
  return queryOptionalRow(
    db,
    `SELECT id, tier, add_ons AS "addOns", supported_commands AS "supportedCommands"
     FROM units
     WHERE normalized_serial = $1 AND activation_code_hash = $2`,
    [normalizedSerial, activationCodeHash]
  );
}

export async function updateActivationCode(
  db: Database,
  unitId: string,
  activationCodeHash: Buffer | null
): Promise<void> {
  await queryRows(
    db,
    'UPDATE units SET activation_code_hash = $2 WHERE id = $1',
    [unitId, activationCodeHash]
  );
}

/** Clears the unit's connection too, which closes itself when it next reads the unit. */
export async function updateUnitKey(
  db: Database,
  unitId: string,
  keyHash: Buffer
): Promise<void> {
  await queryRows(
    db,
    'UPDATE units SET key_hash = $2, connection_id = NULL, process_id = NULL WHERE id = $1',
    [unitId, keyHash]
  );
}

export function selectWebSocketUnitKeys(
  db: Database,
  normalizedSerials: string[]
): Promise<UnitKey[]> {
  return queryRows(
    db,
    `SELECT id AS "unitId", normalized_serial AS "normalizedSerial", key_hash AS "keyHash"
     FROM units
     WHERE normalized_serial = ANY($1) AND protocol = 'websocket'`,
    [normalizedSerials]
  );
}

export interface LockedUnit extends UnitCapabilities {
  id: string;
  serial: string;
  /** Null while the unit is unpaired. */
  carId: string | null;
}

/** Serializes the changes of one unit, until `db` commits. */
export function lockUnit(
  db: Database,
  normalizedSerial: string
): Promise<LockedUnit | null> {
  return queryOptionalRow(
    db,
    `SELECT id, serial, tier, add_ons AS "addOns", supported_commands AS "supportedCommands",
            (SELECT id FROM cars WHERE unit_id = units.id) AS "carId"
     FROM units
     WHERE normalized_serial = $1
     FOR NO KEY UPDATE`,
    [normalizedSerial]
  );
}
