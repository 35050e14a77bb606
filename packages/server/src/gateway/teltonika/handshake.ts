import type { Context } from '../../context';
import { createBatcher } from '../../helpers/batcher';
import { selectTrackers } from './queries';
import type { Tracker } from './queries';
import type { TrackerSocket } from './TrackerSocket';

/** Resolves with the socket's tracker, or with null after the socket has closed. */
type TrackerIdentifier = (socket: TrackerSocket) => Promise<Tracker | null>;

/** Looks IMEIs up in batches, because a whole fleet reconnects after a restart. */
export function createTrackerIdentifier({
  pool,
  logger,
}: Context): TrackerIdentifier {
  const loadTrackers = createBatcher(async (imeis: string[]) => {
    const trackers = await selectTrackers(pool, imeis);
    return new Map(trackers.map(tracker => [tracker.imei, tracker]));
  });

  return async socket => {
    const imei = await socket.readImei();
    if (!imei) {
      return null;
    }
    const tracker = (await loadTrackers(imei)).get(imei);
    if (!tracker) {
      logger.warn({ imei }, 'Rejected a tracker that is not provisioned');
      await socket.rejectHandshake();
      return null;
    }
    return socket.isClosed ? null : tracker;
  };
}
