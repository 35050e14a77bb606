import type { Route } from '../defineRoute';
import { emergencyContactRoutes } from './emergencyContacts';
import { feedRoutes } from './feed';
import { notificationRoutes } from './notifications';

export const alertRoutes: Route[] = [
  ...feedRoutes,
  ...emergencyContactRoutes,
  ...notificationRoutes,
];
