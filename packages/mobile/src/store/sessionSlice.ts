import type { User } from '@fobless/shared';
import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { accountApi } from './accountApi';
import { sessionEnded, sessionStarted } from './sessionActions';
import type { SessionEndReason } from './sessionActions';

interface SessionState {
  /** Null while signed out. */
  user: User | null;
  /** True from sign-in until the car list has decided where to lead. */
  isNewSignIn: boolean;
  endReason: SessionEndReason | null;
}

const initialState: SessionState = {
  user: null,
  isNewSignIn: false,
  endReason: null,
};

const { getUser, updateUser, confirmEmail } = accountApi.endpoints;

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signInHandled(state) {
      state.isNewSignIn = false;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(sessionStarted, (_state, { payload: user }) => ({
        ...initialState,
        user,
        isNewSignIn: true,
      }))
      .addCase(sessionEnded, (state, { payload: reason }) => {
        // Signing out also closes the socket, which then reports an expiry.
        const isAlreadyEnded = state.user === null && reason === 'expired';
        return isAlreadyEnded ? state : { ...initialState, endReason: reason };
      })
      .addMatcher(
        isAnyOf(
          getUser.matchFulfilled,
          updateUser.matchFulfilled,
          confirmEmail.matchFulfilled
        ),
        (state, { payload: user }) => {
          if (state.user?.id === user.id) {
            state.user = user;
          }
        }
      ),
});

export const { signInHandled } = sessionSlice.actions;
