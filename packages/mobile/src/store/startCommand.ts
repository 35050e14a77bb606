import { getCommandOutcome } from '../helpers/commandRun';
import type { CommandRun } from '../helpers/commandRun';
import { carsApi } from './carsApi';
import { commandStarted, selectCommandSheet } from './commandsSlice';
import type { AppThunk } from './createAppStore';

type NewCommandRun = Omit<
  CommandRun,
  'startedAtMs' | 'command' | 'requestError'
>;

/** Sends a command and opens its sheet. The second tap of a double tap sends nothing. */
export function startCommand(newRun: NewCommandRun): AppThunk {
  return async (dispatch, getState) => {
    const { isOpen, run } = selectCommandSheet(getState());
    const isRepeat =
      isOpen &&
      run?.carId === newRun.carId &&
      run.type === newRun.type &&
      getCommandOutcome(run) === null;
    if (isRepeat) {
      return;
    }

    dispatch(
      commandStarted({
        ...newRun,
        startedAtMs: Date.now(),
        command: null,
        requestError: null,
      })
    );
    await dispatch(
      carsApi.endpoints.createCommand.initiate(newRun, { track: false })
    );
  };
}
