// Sums over trips: the charts, the logbook's totals and each user's share.
import {
  apportionInteger,
  calculateConsumption,
  calculateCostShares,
  roundToDecimals,
  sumValues,
} from '@fobless/shared';
import type {
  LogbookTotals,
  PeriodQuery,
  RecentConsumption,
  StatisticsInterval,
  TripFilter,
  TripPurpose,
  TripStatistics,
  TripTotals,
  Usage,
} from '@fobless/shared';
import type { Context } from '../../context';
import {
  requireActiveAccess,
  requireOwnerAccess,
} from '../access/accessControl';
import type { CarScope } from '../access/accessControl';
import { listChartPeriods } from './periods';
import {
  selectRecentFuelSums,
  selectSumsByDriver,
  selectSumsByPeriod,
  selectSumsByPurpose,
} from './sumQueries';
import type { PurposeSums, TripSums } from './sumQueries';
import { createTripSelection, requireTripSelection } from './tripSelection';

/** No stored value has more than three decimals, so rounding only removes floating-point error. */
function sumField<Field extends string>(
  rows: Record<Field, number>[],
  field: Field
): number {
  return roundToDecimals(sumValues(rows.map(row => row[field])), 3);
}

function calculateTotals(sums: TripSums[]): TripTotals {
  const tripCount = sumField(sums, 'tripCount');
  const fuelLitres = sumField(sums, 'fuelLitres');
  return {
    tripCount,
    distanceKm: sumField(sums, 'distanceKm'),
    fuelLitres,
    litresPer100Km: calculateConsumption(
      fuelLitres,
      sumField(sums, 'distanceWithFuelKm')
    ),
    cost: sumField(sums, 'cost'),
    tripCountWithoutCost: tripCount - sumField(sums, 'tripCountWithCost'),
  };
}

export function calculateLogbookTotals(
  sums: PurposeSums[],
  currency: string
): LogbookTotals {
  function calculatePurposeTotals(purpose: TripPurpose): TripTotals {
    return calculateTotals(sums.filter(row => row.purpose === purpose));
  }
  return {
    ...calculateTotals(sums),
    currency,
    byPurpose: {
      business: calculatePurposeTotals('business'),
      private: calculatePurposeTotals('private'),
      unset: calculatePurposeTotals('unset'),
    },
  };
}

export async function getLogbookTotals(
  { pool }: Context,
  scope: CarScope,
  filter: TripFilter
): Promise<LogbookTotals> {
  const selection = await requireTripSelection(pool, scope, filter);
  const sums = await selectSumsByPurpose(pool, selection);
  return calculateLogbookTotals(sums, selection.car.currency);
}

export async function getTripStatistics(
  { pool }: Context,
  scope: CarScope,
  interval: StatisticsInterval
): Promise<TripStatistics> {
  const selection = await requireTripSelection(pool, scope);
  const { currency, timeZone } = selection.car;
  const periods = listChartPeriods(interval, scope.now, timeZone);
  const sums = await selectSumsByPeriod(pool, selection, periods);
  const buckets = periods.map((period, index) => ({
    ...period,
    ...calculateTotals(sums.slice(index, index + 1)),
  }));
  return { currency, buckets };
}

/** A property of the car that shows nothing of any one trip, so every user of the car gets it. */
export async function getRecentConsumption(
  { pool }: Context,
  scope: CarScope
): Promise<RecentConsumption> {
  await requireActiveAccess(pool, scope);
  const { fuelLitres, distanceKm } = await selectRecentFuelSums(
    pool,
    scope.carId
  );
  // A gauge that has not moved yet would give an endless range.
  return {
    litresPer100Km:
      fuelLitres > 0 ? calculateConsumption(fuelLitres, distanceKm) : null,
  };
}

export async function getUsage(
  { pool }: Context,
  scope: CarScope,
  period: PeriodQuery
): Promise<Usage> {
  const access = await requireOwnerAccess(pool, scope);
  const selection = await createTripSelection(pool, access, period);
  const drivers = await selectSumsByDriver(pool, selection);
  const totals = calculateTotals(drivers);
  const distancesKm = drivers.map(driver => driver.distanceKm);
  const costShares = calculateCostShares(totals.cost, distancesKm);
  const sharesPct = apportionInteger(100, distancesKm);
  return {
    totalDistanceKm: totals.distanceKm,
    totalDurationHours: sumField(drivers, 'durationHours'),
    totalCost: totals.cost,
    currency: selection.car.currency,
    tripCount: totals.tripCount,
    tripCountWithoutCost: totals.tripCountWithoutCost,
    items: drivers.map((driver, index) => ({
      userId: driver.userId,
      displayName: driver.displayName,
      tripCount: driver.tripCount,
      distanceKm: driver.distanceKm,
      durationHours: driver.durationHours,
      sharePct: sharesPct[index] ?? 0,
      cost: costShares[index] ?? 0,
    })),
  };
}
