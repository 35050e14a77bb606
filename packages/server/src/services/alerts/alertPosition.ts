import type { UnitRecord } from '@fobless/shared';
import type { Database } from '../../db/query';
import { getCarRow } from '../cars/readCars';
import { getReportedPosition } from '../records/sensorTracking';
import type { AlertPosition } from './queries';
import { selectEarlierPosition } from './recordQueries';

/** Returns the position in `record`, or else the last one known at its time. */
export async function findAlertPosition(
  db: Database,
  carId: string,
  { status, recordedAt }: Pick<UnitRecord, 'status' | 'recordedAt'>
): Promise<AlertPosition | null> {
  const reportedPosition = getReportedPosition(status);
  if (reportedPosition) {
    return { ...reportedPosition, updatedAt: recordedAt, isLastKnown: false };
  }
  const { snapshot } = await getCarRow(db, carId);
  if (!snapshot?.position) {
    return null;
  }
  const { value, timeMs } = snapshot.position.accepted;
  const newestPosition = {
    ...value,
    updatedAt: new Date(timeMs).toISOString(),
  };
  // The car may have moved on since a record that arrives late.
  const earlierPosition =
    newestPosition.updatedAt > recordedAt
      ? await selectEarlierPosition(db, carId, recordedAt)
      : null;
  return { ...(earlierPosition ?? newestPosition), isLastKnown: true };
}
