// Expresses a vehicle's record as the IO elements of a tracker with a CAN adapter.
import {
  FLAG_BITS,
  IO_IDS,
} from '@fobless/server/gateway/teltonika/records/ioElements';
import type { FlagName } from '@fobless/server/gateway/teltonika/records/ioElements';
import type { UnitEventType, UnitRecord } from '@fobless/shared';
import type { TrackerRecord } from './trackerCodec';

const SATELLITE_COUNT = 12;

const EVENT_IO_IDS: Record<UnitEventType, number> = {
  crash: IO_IDS.crash,
  tow: IO_IDS.towing,
  breakIn: IO_IDS.unplugged,
};

/** Returns the value of the element `ioId`, with the bits of each flag that is set. */
function encodeFlags({ status }: UnitRecord, ioId: number): bigint {
  const flags: [FlagName, boolean | undefined][] = [
    ['locked', status.locked],
    ['doorFl', status.doors?.fl],
    ['doorFr', status.doors?.fr],
    ['doorRl', status.doors?.rl],
    ['doorRr', status.doors?.rr],
    ['trunk', status.doors?.trunk],
    ['engineOn', status.engineOn],
    ['engineBlock', status.immobilized],
    ['hazards', status.hazardsOn],
    ['lights', status.lightsOn],
    ['output2', status.climateOn],
  ];
  return flags
    .filter(([, isSet]) => isSet)
    .flatMap(([flagName]) => {
      const bitIndexesByIoId: Record<number, number[]> = FLAG_BITS[flagName];
      return bitIndexesByIoId[ioId] ?? [];
    })
    .reduce((value, bitIndex) => value | (1n << BigInt(bitIndex)), 0n);
}

export function createTrackerRecord(
  record: UnitRecord,
  timeMs: number
): TrackerRecord {
  const {
    lat = 0,
    lon = 0,
    speedKmh = 0,
    batteryV = 0,
    fuelPct = 0,
    odometerKm = 0,
    fuelConsumedLitres = 0,
  } = record.status;
  const eventIoId = record.eventType && EVENT_IO_IDS[record.eventType];
  return {
    timeMs,
    lat,
    lon,
    satelliteCount: SATELLITE_COUNT,
    speedKmh: Math.round(speedKmh),
    eventIoId: eventIoId ?? 0,
    ioValues: {
      [IO_IDS.ignition]: encodeFlags(record, IO_IDS.ignition),
      [IO_IDS.output2]: encodeFlags(record, IO_IDS.output2),
      [IO_IDS.securityP4]: encodeFlags(record, IO_IDS.securityP4),
      [IO_IDS.lightsP4]: encodeFlags(record, IO_IDS.lightsP4),
      [IO_IDS.externalMillivolts]: Math.round(batteryV * 1000),
      [IO_IDS.fuelPct]: Math.round(fuelPct),
      [IO_IDS.canOdometerMetres]: Math.round(odometerKm * 1000),
      [IO_IDS.fuelConsumedDecilitres]: Math.round(fuelConsumedLitres * 10),
      ...(eventIoId ? { [eventIoId]: 1 } : {}),
    },
  };
}
