import type {
  RemoteData,
  StatisticsBucket,
  StatisticsInterval,
  TripStatistics,
} from '@fobless/shared';
import { useState } from 'react';
import { useTripStatistics } from './useTrips';

export interface TripPeriod {
  interval: StatisticsInterval;
  statistics: RemoteData<TripStatistics>;
  /** The period that the user chose in the chart. It limits the trip list. */
  chosenBucket: StatisticsBucket | undefined;
  chooseInterval: (interval: StatisticsInterval) => void;
  /** Null returns to the current period and the whole list. */
  chooseBucket: (index: number | null) => void;
}

export function useTripPeriod(carId: string): TripPeriod {
  const [interval, setStatisticsInterval] =
    useState<StatisticsInterval>('week');
  const [bucketIndex, setBucketIndex] = useState<number | null>(null);
  const statistics = useTripStatistics(carId, interval);
  return {
    interval,
    statistics,
    chosenBucket:
      bucketIndex === null ? undefined : statistics.data?.buckets[bucketIndex],
    chooseInterval(nextInterval) {
      setStatisticsInterval(nextInterval);
      setBucketIndex(null);
    },
    chooseBucket: setBucketIndex,
  };
}
