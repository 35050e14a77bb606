// Decides which alerts a user may see. The feed, events and pushes all use it.
import {
  ALERT_TYPES,
  getHistoryStartTime,
  isAccessEffective,
} from '@fobless/shared';
import type { Alert, AlertType, EvaluatedAccess } from '@fobless/shared';

/** The alerts of one car that one user may see, as data that a query can take. */
export interface AlertVisibility {
  carId: string;
  types: readonly AlertType[];
  /** The earliest `createdAt`. Null for the owner, who sees the whole history. */
  from: string | null;
}

export function getAlertVisibility(access: EvaluatedAccess): AlertVisibility {
  return {
    carId: access.carId,
    types: isAccessEffective(access) ? ALERT_TYPES : ['crash'],
    from: getHistoryStartTime(access),
  };
}

export function isAlertVisible(
  access: EvaluatedAccess,
  { type, createdAt }: Pick<Alert, 'type' | 'createdAt'>
): boolean {
  const { types, from } = getAlertVisibility(access);
  return types.includes(type) && (from === null || createdAt >= from);
}
