import type { RequestError, UpdateTripRequest } from '@fobless/shared';

export type TripField = keyof UpdateTripRequest;

export interface DraftId {
  tripId: string;
  field: TripField;
}

/** A value of one field of one trip that the server does not have yet. */
export interface Draft extends DraftId {
  /** For `driverUserId`, an empty string is the unknown driver. */
  value: string;
  state: 'editing' | 'queued' | 'failed';
  error?: RequestError;
}

export function getTripChanges({ field, value }: Draft): UpdateTripRequest {
  return field === 'driverUserId'
    ? { driverUserId: value || null }
    : { [field]: value };
}
