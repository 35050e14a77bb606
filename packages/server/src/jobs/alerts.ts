import { DELIVERY_CHANNELS, HOUR_MS, SECOND_MS } from '@fobless/shared';
import { purgeEndedEpisodes } from '../services/alerts/timed/deriveTimedAlerts';
import { fireDueTimers } from '../services/alerts/timed/fireTimers';
import { getDeliveryJobName } from '../services/notifications/queue';
import {
  purgeOldDeliveries,
  sendDueDeliveries,
} from '../services/notifications/sendDeliveries';
import type { Job } from './startJob';

const deliveryJobs = DELIVERY_CHANNELS.map<Job>(channel => ({
  name: getDeliveryJobName(channel),
  intervalMs: SECOND_MS,
  // A run lasts as long as its slowest recipient, and new deliveries must not wait for it.
  allowsOverlap: true,
  run: context => sendDueDeliveries(context, channel),
}));

export const alertJobs: Job[] = [
  ...deliveryJobs,
  { name: 'fireAlertTimers', intervalMs: SECOND_MS, run: fireDueTimers },
  { name: 'purgeDeliveries', intervalMs: HOUR_MS, run: purgeOldDeliveries },
  { name: 'purgeAlertEpisodes', intervalMs: HOUR_MS, run: purgeEndedEpisodes },
];
