import type { Route } from '../defineRoute';
import { downloadRoutes } from './downloads';
import { driverDeviceRoutes } from './driverDevices';
import { totalsRoutes } from './totals';
import { tripListRoutes } from './trips';

export const tripRoutes: Route[] = [
  ...tripListRoutes,
  ...totalsRoutes,
  ...driverDeviceRoutes,
  ...downloadRoutes,
];
