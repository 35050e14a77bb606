import { DRIVER_CONNECTION_LEAD_MS } from '@fobless/shared';
import type { Car, CarDetails, CarStatus } from '@fobless/shared';
import { queryOptionalRow, queryRow, queryRows } from '../../db/query';
import type { Database } from '../../db/query';
import type { StatusSnapshot } from '../records/statusSnapshot';
import { IS_UNIT_ONLINE } from '../units/presenceQueries';

/** A car before any user's access is applied. Never send one to a client. */
export interface CarRow extends Omit<Car, 'access' | 'status'> {
  snapshot: StatusSnapshot | null;
  /** Whose phone connected first for the snapshot's engine run. */
  driver: CarStatus['driver'];
  startPermitGrantedAt: string | null;
}

const DETAIL_COLUMNS = `
  name, plate, make, model, year, color, fuel_type, tank_litres, fuel_price_per_litre,
  fuel_economy_ref_id, currency, time_zone, is_start_permit_required`;
const DETAIL_PARAMETERS =
  '$1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13';

function getDetailValues(details: Required<CarDetails>): unknown[] {
  return [
    details.name,
    details.plate,
    details.make,
    details.model,
    details.year,
    details.color,
    details.fuelType,
    details.tankLitres,
    details.fuelPricePerLitre,
    details.fuelEconomyRefId,
    details.currency,
    details.timeZone,
    details.isStartPermitRequired,
  ];
}

const SELECT_CARS = `
  SELECT cars.id, cars.owner_id AS "ownerId", cars.unit_id AS "unitId",
         cars.name, cars.plate, cars.make, cars.model, cars.year, cars.color,
         cars.fuel_type AS "fuelType", cars.tank_litres AS "tankLitres",
         cars.fuel_price_per_litre AS "fuelPricePerLitre",
         cars.fuel_economy_ref_id AS "fuelEconomyRefId",
         cars.currency, cars.time_zone AS "timeZone",
         cars.is_start_permit_required AS "isStartPermitRequired",
         cars.start_permit_granted_at AS "startPermitGrantedAt",
         cars.is_immobilize_pending AS "isImmobilizePending",
         cars.created_at AS "createdAt",
         json_build_object('displayName', owner.display_name, 'email', owner.email) AS owner,
         json_build_object(
           'id', units.id, 'serial', units.serial, 'tier', units.tier,
           'addOns', units.add_ons, 'firmware', units.firmware,
           'supportedCommands', units.supported_commands,
           'hasCommandExpiry', units.protocol = 'websocket',
           'online', ${IS_UNIT_ONLINE}) AS unit,
         snapshot,
         (SELECT json_build_object('id', users.id, 'displayName', users.display_name)
          FROM driver_connections JOIN users ON users.id = driver_connections.user_id
          WHERE driver_connections.car_id = cars.id
            AND connected_at >= (snapshot#>>'{engineRun,startedAt}')::timestamptz - interval '${DRIVER_CONNECTION_LEAD_MS} ms'
            AND connected_at <= coalesce(snapshot#>>'{engineRun,stoppedAt}', 'infinity')::timestamptz
          ORDER BY connected_at, users.id
          LIMIT 1) AS driver
  FROM cars
  JOIN users AS owner ON owner.id = cars.owner_id
  JOIN units ON units.id = cars.unit_id
  JOIN unit_statuses ON unit_statuses.unit_id = cars.unit_id`;

/** Unlike `selectCars` with one id, this statement is not planned again for each call. */
export function selectCar(db: Database, carId: string): Promise<CarRow | null> {
  return queryOptionalRow(db, `${SELECT_CARS} WHERE cars.id = $1`, [carId]);
}

/** Returns the cars oldest first. */
export function selectCars(db: Database, carIds: string[]): Promise<CarRow[]> {
  return queryRows(
    db,
    `${SELECT_CARS} WHERE cars.id = ANY($1) ORDER BY cars.created_at, cars.id`,
    [carIds]
  );
}

export async function insertCar(
  db: Database,
  { ownerId, unitId }: Pick<Car, 'ownerId' | 'unitId'>,
  details: Required<CarDetails>,
  now: Date
): Promise<string> {
  const { id } = await queryRow<{ id: string }>(
    db,
    `INSERT INTO cars (${DETAIL_COLUMNS}, owner_id, unit_id, created_at)
     VALUES (${DETAIL_PARAMETERS}, $14, $15, $16)
     RETURNING id`,
    [...getDetailValues(details), ownerId, unitId, now]
  );
  return id;
}

/** Serializes the transactions that change one car, until `db` commits. */
export async function lockCar(db: Database, carId: string): Promise<void> {
  await queryRows(db, 'SELECT FROM cars WHERE id = $1 FOR NO KEY UPDATE', [
    carId,
  ]);
}

export async function updateCarDetails(
  db: Database,
  carId: string,
  details: Required<CarDetails>
): Promise<void> {
  await queryRows(
    db,
    `UPDATE cars SET (${DETAIL_COLUMNS}) = (${DETAIL_PARAMETERS}) WHERE id = $14`,
    [...getDetailValues(details), carId]
  );
}

export async function updateStartPermitTime(
  db: Database,
  carId: string,
  grantedAt: string
): Promise<void> {
  await queryRows(
    db,
    'UPDATE cars SET start_permit_granted_at = $2 WHERE id = $1',
    [carId, grantedAt]
  );
}

/** Returns false if the car was already deleted. */
export async function deleteCarRow(
  db: Database,
  carId: string
): Promise<boolean> {
  const rows = await queryRows(
    db,
    'DELETE FROM cars WHERE id = $1 RETURNING id',
    [carId]
  );
  return rows.length > 0;
}
