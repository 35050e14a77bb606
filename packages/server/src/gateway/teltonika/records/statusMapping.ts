// Maps one record's elements to status. An absent element is unknown, never false.
import { unitStatusSchema } from '@fobless/shared';
import type { UnitStatus } from '@fobless/shared';
import type { AvlRecord, IoValues } from '../codec/avlRecord';
import type { OutputNumber } from '../schemas';
import { IO_IDS, readFlag, readNumber } from './ioElements';

// The car's own counter comes first, then the one that the tracker computes.
const ODOMETER_IDS = [IO_IDS.canOdometerMetres, IO_IDS.trackerOdometerMetres];
const FUEL_COUNTER_IDS = [
  IO_IDS.fuelConsumedDecilitres,
  IO_IDS.fuelCountedDecilitres,
];

interface MappingOptions {
  /** The result of `trackCounterIds`. */
  counterIds: number[];
  heaterOutput: OutputNumber | null;
}

/** Zero counts as no reading: as a fuel level, it would bill a full tank to one trip. */
function readMeasurement(
  ioValues: IoValues,
  ioId: number,
  divisor = 1
): number | undefined {
  const value = readNumber(ioValues, ioId);
  return value ? value / divisor : undefined;
}

function readDoors(ioValues: IoValues): UnitStatus['doors'] {
  const doors = {
    fl: readFlag(ioValues, 'doorFl'),
    fr: readFlag(ioValues, 'doorFr'),
    rl: readFlag(ioValues, 'doorRl'),
    rr: readFlag(ioValues, 'doorRr'),
    trunk: readFlag(ioValues, 'trunk'),
  };
  // An element that has one door has them all.
  return doors.fl === undefined ? undefined : doors;
}

/** Without a fix, a tracker repeats its last position or sends a latitude of 214.7. */
function readPosition({ lat, lon, satelliteCount }: AvlRecord): UnitStatus {
  return satelliteCount > 0 && Math.abs(lat) <= 90 ? { lat, lon } : {};
}

/**
 * Adds the record's counters to those that the tracker has reported before.
 * Two counters of one quantity have different origins, so a record that lacks
 * the car's own must not fall back to the tracker's.
 */
export function trackCounterIds(
  counterIds: number[],
  { ioValues }: AvlRecord
): number[] {
  return [...ODOMETER_IDS, ...FUEL_COUNTER_IDS].filter(
    ioId =>
      counterIds.includes(ioId) || readMeasurement(ioValues, ioId) !== undefined
  );
}

/** The result has a key only for a value that the record itself carries. */
export function mapStatus(
  record: AvlRecord,
  { counterIds, heaterOutput }: MappingOptions
): UnitStatus {
  const { ioValues } = record;

  function readCounter(ioIds: number[], divisor: number): number | undefined {
    const ioId = ioIds.find(id => counterIds.includes(id));
    return ioId && readMeasurement(ioValues, ioId, divisor);
  }

  const status = unitStatusSchema.parse({
    ...readPosition(record),
    speedKmh: readNumber(ioValues, IO_IDS.canSpeedKmh) ?? record.speedKmh,
    locked: readFlag(ioValues, 'locked'),
    doors: readDoors(ioValues),
    lightsOn: readFlag(ioValues, 'lights'),
    hazardsOn: readFlag(ioValues, 'hazards'),
    engineOn: readFlag(ioValues, 'engineOn'),
    climateOn: heaterOutput
      ? readFlag(ioValues, 'heater', `output${heaterOutput}`)
      : readFlag(ioValues, 'heater'),
    immobilized: readFlag(ioValues, 'engineBlock'),
    batteryV: readMeasurement(ioValues, IO_IDS.externalMillivolts, 1000),
    fuelPct: readMeasurement(ioValues, IO_IDS.fuelPct),
    odometerKm: readCounter(ODOMETER_IDS, 1000),
    fuelConsumedLitres: readCounter(FUEL_COUNTER_IDS, 10),
  } satisfies UnitStatus);
  return Object.fromEntries(
    Object.entries<unknown>(status).filter(([, value]) => value !== undefined)
  );
}
