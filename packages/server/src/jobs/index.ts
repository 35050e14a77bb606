import { HOUR_MS, SECOND_MS } from '@fobless/shared';
import { purgeExpiredCodes } from '../services/accounts/mailedCodes';
import { purgeExpiredSessions } from '../services/accounts/sessions';
import { expireCommands } from '../services/commands/lifecycle';
import { purgeExpiredRecords } from '../services/records/retention';
import { recordProcessHeartbeat } from '../services/units/presence';
import { alertJobs } from './alerts';
import { deriveFromRecords } from './deriveFromRecords';
import { sharingJobs } from './sharing';
import type { Job } from './startJob';

export const jobs: Job[] = [
  {
    name: 'processHeartbeat',
    intervalMs: 5 * SECOND_MS,
    run: recordProcessHeartbeat,
  },
  { name: 'expireCommands', intervalMs: SECOND_MS, run: expireCommands },
  { name: 'deriveFromRecords', intervalMs: SECOND_MS, run: deriveFromRecords },
  { name: 'purgeSessions', intervalMs: HOUR_MS, run: purgeExpiredSessions },
  { name: 'purgeCodes', intervalMs: HOUR_MS, run: purgeExpiredCodes },
  { name: 'purgeRecords', intervalMs: HOUR_MS, run: purgeExpiredRecords },
  ...sharingJobs,
  ...alertJobs,
];
