// A user who locks the car has answered its `unlockedParked` alerts, so they need no Acknowledge.
import { createListenerMiddleware } from '@reduxjs/toolkit';
import type { CommandRun } from '../helpers/commandRun';
import { alertsApi } from './alertsApi';
import type { api } from './api';
import type { commandsSlice } from './commandsSlice';

interface ListenerState {
  api: ReturnType<typeof api.reducer>;
  commands: ReturnType<typeof commandsSlice.reducer>;
}

const { acknowledgeAlert, listAlerts } = alertsApi.endpoints;

/** Returns the `lock` command of this phone that became `done` since `previousState`. */
function findCompletedLock(
  state: ListenerState,
  previousState: ListenerState
): CommandRun | undefined {
  return Object.values(state.commands.runsById).find(
    ({ id, type, command }) =>
      type === 'lock' &&
      command?.state === 'done' &&
      previousState.commands.runsById[id]?.command?.state !== 'done'
  );
}

export const alertListener = createListenerMiddleware<ListenerState>();

alertListener.startListening({
  predicate: (_action, state, previousState) =>
    state.commands !== previousState.commands,
  effect(_action, listenerApi) {
    const { dispatch } = listenerApi;
    const state = listenerApi.getState();
    const run = findCompletedLock(state, listenerApi.getOriginalState());
    if (!run) {
      return;
    }
    // The Alerts tab's badge keeps this query loaded.
    const { data } = listAlerts.select({
      carId: run.carId,
      isAcknowledged: false,
    })(state);
    for (const alert of data?.pages.flatMap(page => page.items) ?? []) {
      if (alert.type === 'unlockedParked') {
        void dispatch(acknowledgeAlert.initiate(alert.id, { track: false }));
      }
    }
  },
});
