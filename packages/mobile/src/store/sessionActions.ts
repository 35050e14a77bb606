import type { User } from '@fobless/shared';
import { createAction } from '@reduxjs/toolkit';

export type SessionEndReason = 'signedOut' | 'expired' | 'accountDeleted';

export const sessionStarted = createAction<User>('session/started');

/** Clears the token and everything cached for the user. Settings stay. */
export const sessionEnded = createAction<SessionEndReason>('session/ended');
