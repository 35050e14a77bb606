// The fuel used on a trip, from the unit's lifetime counter or else from the gauge.
import { roundToDecimals, sumValues } from '@fobless/shared';
import { getElapsedHours } from '../../records/sensorTracking';
import {
  listConsistentReadings,
  measureDifference,
  readSensor,
} from './consistentReadings';
import type { EngineRun, Sensor } from './consistentReadings';

// No road car uses fuel faster, so a reading that implies more is a sensor fault.
const MAX_FUEL_LITRES_PER_HOUR = 100;
const MAX_GAUGE_FALL_PCT_PER_HOUR = 100;
// Allows for a counter that advances in whole litres, and late.
const COUNTER_TOLERANCE_LITRES = 2;
// Fuel moves in the tank on slopes and in bends.
const GAUGE_TOLERANCE_PCT = 6;
const MIN_REFUEL_PCT = 10;

const FUEL_COUNTER: Sensor<number> = {
  getValue: status => status.fuelConsumedLitres,
  measureChange: measureDifference,
  isPlausibleChange(from, to) {
    const maxLitres =
      getElapsedHours(from, to) * MAX_FUEL_LITRES_PER_HOUR +
      COUNTER_TOLERANCE_LITRES;
    return to.value >= from.value && to.value - from.value <= maxLitres;
  },
};

const FUEL_GAUGE: Sensor<number> = {
  getValue: status => status.fuelPct,
  measureChange: measureDifference,
  isPlausibleChange(from, to) {
    const maxFallPct = getElapsedHours(from, to) * MAX_GAUGE_FALL_PCT_PER_HOUR;
    // A gauge without power reads exactly 0, whereas a tank runs empty gradually.
    const limitPct =
      to.value === 0
        ? GAUGE_TOLERANCE_PCT
        : Math.max(GAUGE_TOLERANCE_PCT, maxFallPct);
    return from.value - to.value <= limitPct;
  },
};

/** Adds up the counter's steps, so that a counter that restarts on the way loses only one step. */
function measureCounterLitres(run: EngineRun): number | null {
  const consistentReadings = listConsistentReadings(run, FUEL_COUNTER);
  const [first, last] = [consistentReadings[0], consistentReadings.at(-1)];
  if (!first || !last || first === last) {
    return null;
  }
  const allReadings = run.records.flatMap(
    record => readSensor(record, FUEL_COUNTER) ?? []
  );
  const readings = [
    ...allReadings.filter(({ timeMs }) => timeMs < first.timeMs),
    ...consistentReadings,
    ...allReadings.filter(({ timeMs }) => timeMs > last.timeMs),
  ];
  return sumValues(
    readings.map((reading, index) => {
      const previous = readings[index - 1] ?? reading;
      return FUEL_COUNTER.isPlausibleChange(previous, reading)
        ? reading.value - previous.value
        : 0;
    })
  );
}

/** With the engine running, a refuel is a rise over several readings. */
function measureRefuelledPct(levelsPct: number[]): number {
  const risesPct = [];
  let risePct = 0;
  for (const [index, levelPct] of levelsPct.entries()) {
    const changePct = levelPct - (levelsPct[index - 1] ?? levelPct);
    if (changePct < 0) {
      risesPct.push(risePct);
      risePct = 0;
    } else {
      // Rounded, so that floating-point error cannot turn 10 points into 9.99.
      risePct = roundToDecimals(risePct + changePct, 6);
    }
  }
  return sumValues([...risesPct, risePct].filter(pct => pct >= MIN_REFUEL_PCT));
}

/** Compares only the ends, so that a gauge that wobbles in between adds nothing. */
function measureGaugeLitres(run: EngineRun, tankLitres: number): number | null {
  const readings = listConsistentReadings(run, FUEL_GAUGE);
  const [first, last] = [readings[0], readings.at(-1)];
  if (!first || !last || first === last) {
    return null;
  }
  const refuelledPct = measureRefuelledPct(readings.map(({ value }) => value));
  // With no reading but those around a refuel, none of the use was measured.
  if (refuelledPct > 0 && readings.length === 2) {
    return null;
  }
  const usedPct = Math.max(0, first.value + refuelledPct - last.value);
  return (usedPct * tankLitres) / 100;
}

/** Returns null if the fuel is unknown. */
export function measureFuelLitres(
  run: EngineRun,
  tankLitres: number | null
): number | null {
  return (
    measureCounterLitres(run) ??
    (tankLitres === null ? null : measureGaugeLitres(run, tankLitres))
  );
}
