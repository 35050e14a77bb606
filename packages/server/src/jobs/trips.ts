import { HOUR_MS } from '@fobless/shared';
import { purgeExpiredRecords } from '../services/records/retention';
import type { Job } from './startJob';

export const tripJobs: Job[] = [
  { name: 'purgeRecords', intervalMs: HOUR_MS, run: purgeExpiredRecords },
];
