// Driver recognition on this phone. It is persisted, because a car is often
// parked where there is no signal, and the system can stop the app at any time.
import type { DriverDevice } from '@fobless/shared';
import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import { driverDevicesApi } from './driverDevicesApi';
import type { DriverConnection } from './driverDevicesApi';

// Bounds the queue of an offline phone at the edge of a device's range.
const MAX_PENDING_CONNECTION_COUNT = 1000;

export interface RecognitionState {
  isEnabled: boolean;
  /** At most one for each car. */
  enrolments: DriverDevice[];
  /** The connections that the server has not received, oldest first. */
  pendingConnections: DriverConnection[];
}

const initialState: RecognitionState = {
  isEnabled: false,
  enrolments: [],
  pendingConnections: [],
};

export const recognitionSlice = createSlice({
  name: 'recognition',
  initialState,
  reducers: {
    recognitionToggled(state, { payload: isEnabled }: PayloadAction<boolean>) {
      state.isEnabled = isEnabled;
    },
    deviceConnected(
      state,
      { payload }: PayloadAction<{ bluetoothId: string; connectedAt: string }>
    ) {
      const connections = state.enrolments
        .filter(enrolment => enrolment.bluetoothId === payload.bluetoothId)
        .map(({ id }) => ({
          enrolmentId: id,
          connectedAt: payload.connectedAt,
        }));
      state.pendingConnections = [
        ...state.pendingConnections,
        ...connections,
      ].slice(-MAX_PENDING_CONNECTION_COUNT);
    },
    connectionReported(state, { payload }: PayloadAction<DriverConnection>) {
      state.pendingConnections = state.pendingConnections.filter(
        ({ enrolmentId, connectedAt }) =>
          enrolmentId !== payload.enrolmentId ||
          connectedAt !== payload.connectedAt
      );
    },
  },
  extraReducers: builder =>
    builder.addMatcher(
      driverDevicesApi.endpoints.listEnrolments.matchFulfilled,
      (state, { payload: enrolments }) => {
        state.enrolments = enrolments;
      }
    ),
});

export const { recognitionToggled, deviceConnected, connectionReported } =
  recognitionSlice.actions;
