import { describe, expect, it } from 'vitest';
import {
  isPlausibleOdometerChange,
  isPlausiblePositionChange,
  trackReading,
} from '../sensorTracking';

/** Returns the accepted value after each of `values`, read one minute apart. */
function listAcceptedValues(values, isPlausibleChange) {
  let sensor;
  return values.map((value, index) => {
    sensor = trackReading(
      sensor,
      { value, timeMs: index * 60_000 },
      isPlausibleChange
    );
    return sensor.accepted.value;
  });
}

describe('trackReading', () => {
  it.each([
    ['skips one spike', [1000, 9000, 1001], [1000, 1000, 1001]],
    [
      'skips alternating spikes',
      [1000, 9000, 1001, 9000, 1002],
      [1000, 1000, 1001, 1001, 1002],
    ],
    [
      'recovers at once from a spike that was plausible',
      [1000, 1008, 1001],
      [1000, 1008, 1001],
    ],
    [
      'recovers from a wrong first reading',
      [9000, 1000, 1001],
      [9000, 9000, 1001],
    ],
    [
      'keeps the value through a missing reading',
      [1000, undefined],
      [1000, 1000],
    ],
  ])('%s', (_description, readingsKm, expectedKm) => {
    expect(listAcceptedValues(readingsKm, isPlausibleOdometerChange)).toEqual(
      expectedKm
    );
  });

  it('skips a position that a car cannot have reached', () => {
    const [prague, brno] = [
      { lat: 50.08, lon: 14.42 },
      { lat: 49.2, lon: 16.61 },
    ];

    expect(
      listAcceptedValues([prague, brno], isPlausiblePositionChange)
    ).toEqual([prague, prague]);
  });
});
