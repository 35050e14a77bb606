import type { ResourceType } from '../events';

/** They change together: a car has its access, which depends on bookings, and an access has its rental. */
export const SHARING_RESOURCE_TYPES: ResourceType[] = [
  'cars',
  'access',
  'bookings',
  'activity',
];
