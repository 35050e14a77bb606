import type { Route } from '../defineRoute';
import { accessRoutes } from './access';
import { bookingRoutes } from './bookings';
import { overviewRoutes } from './overview';
import { transferRoutes } from './transfer';

export const sharingRoutes: Route[] = [
  ...accessRoutes,
  ...bookingRoutes,
  ...overviewRoutes,
  ...transferRoutes,
];
