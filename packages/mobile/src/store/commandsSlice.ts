// The commands that the user started on this phone, and what the command sheet shows.
import { getRequestError, isFinalCommandState } from '@fobless/shared';
import type { Car, Command, CommandState } from '@fobless/shared';
import { createAction, createSlice, isAnyOf } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import { isInconclusive } from '../helpers/commandRun';
import type { CommandRun, ConfirmedCommandType } from '../helpers/commandRun';
import { carsApi } from './carsApi';

export interface CommandConfirmation {
  car: Car;
  type: ConfirmedCommandType;
}

type CommandSheetContent =
  { confirmation: CommandConfirmation } | { commandId: string };

interface CommandsState {
  runsById: Record<string, CommandRun>;
  /** Kept after closing, so that the sheet does not go blank while it slides away. */
  sheetContent: CommandSheetContent | null;
  isSheetOpen: boolean;
}

const initialState: CommandsState = {
  runsById: {},
  sheetContent: null,
  isSheetOpen: false,
};

const UNFINISHED_STATES: CommandState[] = ['queued', 'sent', 'acked'];

const { createCommand, getCommand } = carsApi.endpoints;

export const commandReceived = createAction<Command>('commands/received');

/** Events and polls can overtake each other, so only a later state is taken. */
function isLaterState(state: CommandState, knownState: CommandState): boolean {
  return (
    !isFinalCommandState(knownState) &&
    (isFinalCommandState(state) ||
      UNFINISHED_STATES.indexOf(state) > UNFINISHED_STATES.indexOf(knownState))
  );
}

export const commandsSlice = createSlice({
  name: 'commands',
  initialState,
  reducers: {
    confirmationRequested(
      state,
      { payload }: PayloadAction<CommandConfirmation>
    ) {
      state.sheetContent = { confirmation: payload };
      state.isSheetOpen = true;
    },
    commandStarted(state, { payload: run }: PayloadAction<CommandRun>) {
      // A run with a final state has reported its outcome, and cannot change.
      const openEntries = Object.entries(state.runsById).filter(
        ([, { command }]) => !command || !isFinalCommandState(command.state)
      );
      state.runsById = { ...Object.fromEntries(openEntries), [run.id]: run };
      state.sheetContent = { commandId: run.id };
      state.isSheetOpen = true;
    },
    commandSheetClosed(state) {
      state.isSheetOpen = false;
    },
  },
  extraReducers: builder =>
    builder
      .addMatcher(getCommand.matchRejected, (state, { meta, payload }) => {
        const run = state.runsById[meta.arg.originalArgs];
        if (run && payload && !isInconclusive(payload)) {
          run.requestError = payload;
        }
      })
      .addMatcher(createCommand.matchRejected, (state, { meta, payload }) => {
        const run = state.runsById[meta.arg.originalArgs.id];
        if (run && !run.command) {
          run.requestError = getRequestError(payload);
        }
      })
      .addMatcher(
        isAnyOf(
          commandReceived,
          createCommand.matchFulfilled,
          getCommand.matchFulfilled
        ),
        (state, { payload: command }) => {
          const run = state.runsById[command.id];
          if (
            run &&
            (!run.command || isLaterState(command.state, run.command.state))
          ) {
            run.command = command;
            run.requestError = null;
          }
        }
      ),
});

export const { confirmationRequested, commandStarted, commandSheetClosed } =
  commandsSlice.actions;

export interface CommandSheetState {
  isOpen: boolean;
  confirmation?: CommandConfirmation;
  run?: CommandRun;
}

export function selectCommandSheet(state: {
  commands: CommandsState;
}): CommandSheetState {
  const { isSheetOpen: isOpen, sheetContent, runsById } = state.commands;
  return sheetContent && 'commandId' in sheetContent
    ? { isOpen, run: runsById[sheetContent.commandId] }
    : { isOpen, ...sheetContent };
}
