// Reading and acknowledging alerts.
import type {
  Alert,
  AlertPage,
  AlertQuery,
  Delivery,
  EvaluatedAccess,
  Page,
} from '@fobless/shared';
import type { Context } from '../../context';
import { createPage, getPageBounds } from '../../db/pagination';
import { runInTransaction } from '../../db/query';
import type { Database } from '../../db/query';
import { publishSignals } from '../../db/signals';
import { createNotFoundError } from '../../helpers/ApiError';
import {
  listActiveUserAccesses,
  requireActiveAccess,
  requireOwnerAccess,
} from '../access/accessControl';
import { listCarIds } from '../cars/readCars';
import { createAlertView, createDeliveryView } from './alertView';
import {
  countUnacknowledgedAlerts,
  markAlertAcknowledged,
  selectAlert,
  selectAlertDeliveries,
  selectVisibleAlerts,
} from './queries';
import type { AlertRow } from './queries';
import { getAlertVisibility, isAlertVisible } from './visibility';

async function getAlertRow(db: Database, alertId: string): Promise<AlertRow> {
  const alert = await selectAlert(db, alertId);
  if (!alert) {
    throw createNotFoundError('Alert', alertId);
  }
  return alert;
}

/** Returns the user's access to `carId`, or without it, to each of their cars. */
async function listFeedAccesses(
  context: Context,
  userId: string,
  carId: string | undefined
): Promise<EvaluatedAccess[]> {
  const now = context.clock.now();
  if (carId) {
    return [await requireActiveAccess(context.pool, { userId, carId, now })];
  }
  const carIds = await listCarIds(context, userId);
  return listActiveUserAccesses(context.pool, userId, carIds, now);
}

export async function listAlerts(
  context: Context,
  userId: string,
  query: AlertQuery
): Promise<AlertPage> {
  const { pool } = context;
  const bounds = getPageBounds(query);
  const accesses = await listFeedAccesses(context, userId, query.carId);
  const accessesByCarId = new Map(
    accesses.map(access => [access.carId, access])
  );
  const visibilities = accesses.map(getAlertVisibility);
  const rows = await selectVisibleAlerts(pool, visibilities, query, bounds);
  const alerts = rows.flatMap(row => {
    const access = accessesByCarId.get(row.carId);
    return access ? createAlertView(row, access) : [];
  });
  return {
    ...createPage(alerts, bounds, alert => alert.createdAt),
    unacknowledgedCount: await countUnacknowledgedAlerts(pool, visibilities),
  };
}

export async function getAlert(
  { pool, clock }: Context,
  userId: string,
  alertId: string
): Promise<Alert> {
  const alert = await getAlertRow(pool, alertId);
  const scope = { userId, carId: alert.carId, now: clock.now() };
  const access = await requireActiveAccess(pool, scope);
  if (!isAlertVisible(access, alert)) {
    throw createNotFoundError('Alert', alertId);
  }
  return createAlertView(alert, access);
}

/** Anyone who can see an alert may acknowledge it, for all of the car's users. */
export async function acknowledgeAlert(
  context: Context,
  userId: string,
  alertId: string
): Promise<Alert> {
  const { carId } = await getAlert(context, userId, alertId);
  await runInTransaction(context.pool, async db => {
    await markAlertAcknowledged(db, alertId, userId, context.clock.now());
    await publishSignals(db, [{ type: 'alertChanged', carId, alertId }]);
  });
  return getAlert(context, userId, alertId);
}

export async function listAlertDeliveries(
  { pool, clock }: Context,
  userId: string,
  alertId: string
): Promise<Page<Delivery>> {
  const alert = await getAlertRow(pool, alertId);
  await requireOwnerAccess(pool, {
    userId,
    carId: alert.carId,
    now: clock.now(),
  });
  const deliveries = await selectAlertDeliveries(pool, alertId);
  return {
    items: deliveries.map(delivery => createDeliveryView(alert, delivery)),
    nextCursor: null,
  };
}
