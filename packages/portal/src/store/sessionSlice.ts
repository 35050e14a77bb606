import type { User } from '@fobless/shared';
import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { accountApi } from './accountApi';
import { sessionRefused } from './sessionActions';

export interface SessionState {
  /** Scripts cannot read the cookie, so it is `unknown` until the server answers. */
  status: 'unknown' | 'signedIn' | 'signedOut' | 'expired';
  user: User | null;
}

const { getUser, signInWithPassword, signInWithCode, signOut } =
  accountApi.endpoints;

export const isUserLoadedAction = isAnyOf(
  getUser.matchFulfilled,
  signInWithPassword.matchFulfilled,
  signInWithCode.matchFulfilled
);

const initialState: SessionState = { status: 'unknown', user: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(sessionRefused, ({ status }) => ({
        status:
          status === 'signedIn' || status === 'expired'
            ? 'expired'
            : 'signedOut',
        user: null,
      }))
      .addMatcher(signOut.matchFulfilled, () => ({
        status: 'signedOut',
        user: null,
      }))
      .addMatcher(isUserLoadedAction, (_state, { payload }) => ({
        status: 'signedIn',
        user: payload,
      })),
});
