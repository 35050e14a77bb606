import { getCommandRefusal } from '@fobless/shared';
import type { Car, CommandRefusal, CommandType } from '@fobless/shared';
import { shallowEqual } from 'react-redux';
import { v4 as generateUuid } from 'uuid';
import { needsConfirmation } from '../helpers/commandRun';
import type { CommandRun } from '../helpers/commandRun';
import {
  commandSheetClosed,
  confirmationRequested,
  selectCommandSheet,
} from '../store/commandsSlice';
import type { CommandSheetState } from '../store/commandsSlice';
import { startCommand } from '../store/startCommand';
import { useAppDispatch, useAppSelector } from './useAppStore';
import { useIsOnline } from './useRuntime';

interface CommandActions {
  /** Opens the command sheet, and sends the command unless it needs a confirmation first. */
  requestCommand: (car: Car, type: CommandType) => void;
  sendCommand: (car: Car, type: CommandType) => void;
  retryCommand: (run: CommandRun) => void;
  closeSheet: () => void;
}

export function useCommandActions(): CommandActions {
  const dispatch = useAppDispatch();

  function sendCommand(
    { id: carId, name: carName, unit }: Car,
    type: CommandType
  ): void {
    void dispatch(
      startCommand({
        id: generateUuid(),
        type,
        carId,
        carName,
        hasCommandExpiry: unit.hasCommandExpiry,
      })
    );
  }

  return {
    requestCommand(car, type) {
      if (needsConfirmation(type)) {
        dispatch(confirmationRequested({ car, type }));
      } else {
        sendCommand(car, type);
      }
    },
    sendCommand,
    // An unanswered request keeps its id, so that the server never runs it twice.
    retryCommand: run =>
      void dispatch(
        startCommand({ ...run, id: run.command ? generateUuid() : run.id })
      ),
    closeSheet: () => dispatch(commandSheetClosed()),
  };
}

export type DisabledReason = CommandRefusal | 'noConnection';

/** Returns a function that says why a command's button is disabled, or null if it is enabled. */
export function useGetDisabledReason(): (
  car: Car,
  type: CommandType
) => DisabledReason | null {
  const isOnline = useIsOnline();
  return (car, type) =>
    isOnline ? getCommandRefusal(car, type) : 'noConnection';
}

export function useCommandSheetState(): CommandSheetState {
  return useAppSelector(selectCommandSheet, shallowEqual);
}

export function useCommandRuns(): CommandRun[] {
  return Object.values(useAppSelector(state => state.commands.runsById));
}
