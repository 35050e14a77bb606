// Sums over trips: the charts, the logbook's totals and each user's share.
import { z } from 'zod';
import { idSchema, timestampSchema } from '../common';
import { tripPurposeSchema } from './schemas';

const tripTotalsSchema = z.object({
  tripCount: z.int(),
  distanceKm: z.number(),
  fuelLitres: z.number(),
  /** Over the trips whose fuel is known. */
  litresPer100Km: z.number().nullable(),
  cost: z.number(),
  /** Trips that `cost` leaves out: they have none, or one in an earlier currency of the car. */
  tripCountWithoutCost: z.int(),
});
export type TripTotals = z.infer<typeof tripTotalsSchema>;

const statisticsBucketSchema = tripTotalsSchema.extend({
  from: timestampSchema,
  to: timestampSchema,
  /** The first and last day in the car's time zone, such as `2027-01-04`. */
  firstDate: z.iso.date(),
  lastDate: z.iso.date(),
  /** The ISO 8601 week number of `firstDate`. */
  weekNumber: z.int(),
});
export type StatisticsBucket = z.infer<typeof statisticsBucketSchema>;

export const tripStatisticsSchema = z.object({
  currency: z.string(),
  /** 8 weeks, 12 months or 5 years, oldest first. The last one holds today. */
  buckets: z.array(statisticsBucketSchema),
});
export type TripStatistics = z.infer<typeof tripStatisticsSchema>;

export const recentConsumptionSchema = tripTotalsSchema.pick({
  litresPer100Km: true,
});
export type RecentConsumption = z.infer<typeof recentConsumptionSchema>;

export const logbookTotalsSchema = tripTotalsSchema.extend({
  currency: z.string(),
  byPurpose: z.record(tripPurposeSchema, tripTotalsSchema),
});
export type LogbookTotals = z.infer<typeof logbookTotalsSchema>;

const usageItemSchema = z.object({
  /** Both are null in the row of the trips with an unknown driver. */
  userId: idSchema.nullable(),
  displayName: z.string().nullable(),
  tripCount: z.int(),
  distanceKm: z.number(),
  durationHours: z.number(),
  /** The share of the distance. The items add up to 100. */
  sharePct: z.int(),
  /** The items add up to `totalCost`. */
  cost: z.number(),
});
export type UsageItem = z.infer<typeof usageItemSchema>;

export const usageSchema = z.object({
  totalDistanceKm: z.number(),
  totalDurationHours: z.number(),
  totalCost: z.number(),
  currency: z.string(),
  tripCount: z.int(),
  tripCountWithoutCost: z.int(),
  /** One for each driver with a trip, longest distance first and Unknown last. */
  items: z.array(usageItemSchema),
});
export type Usage = z.infer<typeof usageSchema>;

// A total sums unknown values to 0, which must not be shown as a result.
export function isCostKnown({
  tripCount,
  tripCountWithoutCost,
}: Pick<TripTotals, 'tripCount' | 'tripCountWithoutCost'>): boolean {
  return tripCount === 0 || tripCountWithoutCost < tripCount;
}

export function isFuelKnown({
  tripCount,
  fuelLitres,
  litresPer100Km,
}: TripTotals): boolean {
  return tripCount === 0 || fuelLitres > 0 || litresPer100Km !== null;
}
