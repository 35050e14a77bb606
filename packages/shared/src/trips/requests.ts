import { z } from 'zod';
import {
  createMultilineTextSchema,
  createTextSchema,
  idSchema,
  localeSchema,
  pageQuerySchema,
  reportAs,
} from '../common';
import { isRangeOrdered, timeRangeQuerySchema } from '../common/timeRange';
import { tripPurposeSchema } from './schemas';

export const MAX_TRIP_NOTE_LENGTH = 1000;
export const MAX_PLACE_NAME_LENGTH = 120;
// 2,000 quoted ids fit the 100 kB limit of a request body.
export const MAX_BULK_TRIP_COUNT = 2000;

/** The value of the `driverUserId` filter that selects trips without a driver. */
export const UNKNOWN_DRIVER = 'unknown';

const monthSchema = z
  .string()
  .regex(/^(19|2\d)\d\d-(0[1-9]|1[0-2])$/, reportAs('invalidTime'));
const dateSchema = z.iso
  .date(reportAs('invalidTime'))
  .regex(/^(19|2\d)/, reportAs('outOfRange'));

/** Limits the start time of trips. Every given bound applies. */
export const periodQuerySchema = timeRangeQuerySchema
  .safeExtend({
    /** A month in the car's time zone, such as `2026-12`. */
    month: monthSchema.optional(),
    /** Days in the car's time zone, such as `2026-12-31`. Both are inclusive. */
    firstDate: dateSchema.optional(),
    lastDate: dateSchema.optional(),
  })
  .refine(({ firstDate, lastDate }) => isRangeOrdered(firstDate, lastDate), {
    path: ['lastDate'],
    ...reportAs('endBeforeStart'),
  });
export type PeriodQuery = z.infer<typeof periodQuerySchema>;

/** The filters that the trip list, the logbook's totals and its export share. */
export const tripFilterSchema = periodQuerySchema.safeExtend({
  driverUserId: z.union([idSchema, z.literal(UNKNOWN_DRIVER)]).optional(),
  purpose: tripPurposeSchema.optional(),
});
export type TripFilter = z.infer<typeof tripFilterSchema>;

export const tripListQuerySchema = tripFilterSchema.safeExtend({
  carId: idSchema,
  ...pageQuerySchema.shape,
});
export type TripListQuery = z.infer<typeof tripListQuerySchema>;

export const logbookQuerySchema = tripFilterSchema.safeExtend({
  format: z.enum(['csv', 'xlsx']),
  /** The language of the file. The default is the user's. */
  locale: localeSchema.optional(),
});
export type LogbookQuery = z.infer<typeof logbookQuerySchema>;

export const STATISTICS_INTERVALS = ['week', 'month', 'year'] as const;
export type StatisticsInterval = (typeof STATISTICS_INTERVALS)[number];

export const statisticsQuerySchema = z.object({
  interval: z.enum(STATISTICS_INTERVALS).default('week'),
});

export const updateTripRequestSchema = z
  .object({
    purpose: tripPurposeSchema,
    note: createMultilineTextSchema(MAX_TRIP_NOTE_LENGTH),
    origin: createTextSchema(MAX_PLACE_NAME_LENGTH),
    destination: createTextSchema(MAX_PLACE_NAME_LENGTH),
    driverUserId: idSchema.nullable(),
  })
  .partial();
export type UpdateTripRequest = z.infer<typeof updateTripRequestSchema>;

export const setTripsPurposeRequestSchema = z.object({
  carId: idSchema,
  tripIds: z.array(idSchema).min(1).max(MAX_BULK_TRIP_COUNT),
  purpose: tripPurposeSchema,
});
export type SetTripsPurposeRequest = z.infer<
  typeof setTripsPurposeRequestSchema
>;
