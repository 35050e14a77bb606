// Where FMB and FMC trackers with a CAN adapter report each value.
import type { IoValues } from '../codec/avlRecord';

export const IO_IDS = {
  trackerOdometerMetres: 16,
  externalMillivolts: 66,
  canSpeedKmh: 81,
  fuelConsumedDecilitres: 83,
  canOdometerMetres: 87,
  fuelPct: 89,
  doors: 90,
  fuelCountedDecilitres: 107,
  lights: 123,
  security: 132,
  output1: 179,
  output2: 180,
  ignition: 239,
  towing: 246,
  crash: 247,
  unplugged: 252,
  output3: 380,
  securityP4: 517,
  lightsP4: 518,
} as const;

const { doors, ignition, lights, lightsP4, security, securityP4 } = IO_IDS;

/** The bit indexes of each flag, by IO id. An adapter sends the P4 elements or the older ones. */
export const FLAG_BITS = {
  locked: { [security]: [28], [securityP4]: [32] },
  doorFl: { [doors]: [8], [security]: [40], [securityP4]: [22] },
  doorFr: { [doors]: [9], [security]: [41], [securityP4]: [23] },
  doorRl: { [doors]: [10], [security]: [42], [securityP4]: [24] },
  doorRr: { [doors]: [11], [security]: [43], [securityP4]: [25] },
  trunk: { [doors]: [13], [security]: [45], [securityP4]: [26] },
  // Ignition or engine running: a hybrid drives with its engine stopped.
  engineOn: { [ignition]: [0], [security]: [25, 38], [securityP4]: [8, 11] },
  // Requested or active: either blocks the next start.
  engineBlock: { [security]: [8], [securityP4]: [45, 46] },
  factoryAlarm: { [security]: [30], [securityP4]: [33] },
  hazards: { [security]: [9], [securityP4]: [21] },
  heater: { [security]: [27], [securityP4]: [10] },
  lights: { [lights]: [20, 21, 22], [lightsP4]: [0, 1, 2, 3, 4] },
  towing: { [IO_IDS.towing]: [0] },
  unplugged: { [IO_IDS.unplugged]: [0] },
  output1: { [IO_IDS.output1]: [0] },
  output2: { [IO_IDS.output2]: [0] },
  output3: { [IO_IDS.output3]: [0] },
};

export type FlagName = keyof typeof FLAG_BITS;

export function readNumber(
  ioValues: IoValues,
  ioId: number
): number | undefined {
  const value = ioValues.get(ioId);
  return typeof value === 'bigint' ? Number(value) : undefined;
}

/** Returns whether any of the flags is set, or undefined if the record carries none of them. */
export function readFlag(
  ioValues: IoValues,
  ...flagNames: FlagName[]
): boolean | undefined {
  const bits = flagNames
    .flatMap(flagName => Object.entries<number[]>(FLAG_BITS[flagName]))
    .flatMap(([ioId, bitIndexes]) => {
      const value = ioValues.get(Number(ioId));
      return typeof value === 'bigint'
        ? bitIndexes.map(bitIndex => (value >> BigInt(bitIndex)) & 1n)
        : [];
    });
  return bits.length > 0 ? bits.includes(1n) : undefined;
}
