import type { RentalReading, UnitRecord } from '@fobless/shared';
import type { Database } from '../../db/query';
import { getCarRow } from '../cars/readCars';
import { applyRecord } from '../records/statusSnapshot';
import type { StatusSnapshot } from '../records/statusSnapshot';
import { selectLatestRecords } from './queries';

// A parked car may report neither odometer nor fuel, and sends this many in 3.5 days.
const REPLAYED_RECORD_COUNT = 1000;

/** A fuel level stays true until the engine runs again. */
function findFuelPct(records: UnitRecord[]): number | undefined {
  return records.findLast(
    ({ status }) => status.fuelPct !== undefined || status.engineOn
  )?.status.fuelPct;
}

/** Returns null if the unit had sent no record up to `time`. */
export async function getRentalReading(
  db: Database,
  carId: string,
  time: string
): Promise<RentalReading | null> {
  const { snapshot: current } = await getCarRow(db, carId);
  const records = await selectLatestRecords(
    db,
    carId,
    time,
    REPLAYED_RECORD_COUNT
  );
  const snapshot =
    current && new Date(current.recordedAt) <= new Date(time)
      ? current
      : records.reduce<StatusSnapshot | null>(applyRecord, null);
  return (
    snapshot && {
      odometerKm: snapshot.odometer?.accepted.value ?? null,
      fuelPct: snapshot.status.fuelPct ?? findFuelPct(records) ?? null,
      locked: snapshot.status.locked ?? null,
      engineOn: snapshot.status.engineOn ?? null,
      recordedAt: snapshot.recordedAt,
    }
  );
}

/** Reads `time` again, and keeps `storedReading` if the record behind it has since been deleted. */
export async function getCorrectedReading(
  db: Database,
  carId: string,
  time: string,
  storedReading: RentalReading | null
): Promise<RentalReading | null> {
  const reading = await getRentalReading(db, carId, time);
  return reading && reading.recordedAt >= (storedReading?.recordedAt ?? '')
    ? reading
    : storedReading;
}
