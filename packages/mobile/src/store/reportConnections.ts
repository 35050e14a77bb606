import { getRequestError, isTransientError } from '@fobless/shared';
import type { AppThunk } from './createAppStore';
import { driverDevicesApi } from './driverDevicesApi';
import { connectionReported } from './recognitionSlice';

/**
 * Sends the pending connections in order, up to the first transient error. A refused
 * one is dropped, so that it cannot block the queue. The server ignores a repeat.
 */
export function reportConnections(): AppThunk {
  return async (dispatch, getState) => {
    for (const connection of getState().recognition.pendingConnections) {
      const { error } = await dispatch(
        driverDevicesApi.endpoints.reportConnection.initiate(connection, {
          track: false,
        })
      );
      if (error && isTransientError(getRequestError(error))) {
        return;
      }
      dispatch(connectionReported(connection));
    }
  };
}
