import { createAction } from '@reduxjs/toolkit';

/** The server answered a request with `unauthenticated`. */
export const sessionRefused = createAction('session/refused');
