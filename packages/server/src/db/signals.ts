// Signals reach every server process through NOTIFY when their transaction
// commits. They are only wake-ups: the tables hold the state.
import type { Command, ResourceType } from '@fobless/shared';
import { sendStatement } from './query';
import type { Database } from './query';

export const SIGNAL_CHANNEL = 'fobless_signals';

// A NOTIFY payload must stay under 8,000 bytes, and a quoted UUID takes 39.
const MAX_CAR_IDS_PER_SIGNAL = 190;

export type Signal =
  | { type: 'statusChanged'; carIds: string[] }
  | { type: 'commandChanged'; unitId: string; command: Command }
  | { type: 'alertChanged'; carId: string; alertId: string }
  /** Every user who has the car in their list should refetch the resource. */
  | { type: 'carResourceChanged'; carId: string; resourceType: ResourceType }
  /** One user should refetch it. Publish `cars` when a car joins or leaves their list. */
  | { type: 'userResourceChanged'; userId: string; resourceType: ResourceType }
  | { type: 'unitConfigChanged'; unitId: string }
  | { type: 'unitKeyReplaced'; unitId: string }
  | { type: 'unitConnectionReplaced'; unitId: string; connectionId: string }
  | { type: 'jobDue'; jobName: string };

export async function publishSignals(
  db: Database,
  signals: Signal[]
): Promise<void> {
  if (signals.length > 0) {
    await sendStatement(
      db,
      'SELECT pg_notify($1, payload) FROM unnest($2::text[]) AS payload',
      [SIGNAL_CHANNEL, signals.map(signal => JSON.stringify(signal))]
    );
  }
}

export function createStatusSignals(carIds: string[]): Signal[] {
  const signals: Signal[] = [];
  for (let index = 0; index < carIds.length; index += MAX_CAR_IDS_PER_SIGNAL) {
    signals.push({
      type: 'statusChanged',
      carIds: carIds.slice(index, index + MAX_CAR_IDS_PER_SIGNAL),
    });
  }
  return signals;
}
