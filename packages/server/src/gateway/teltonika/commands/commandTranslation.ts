// Says which tracker command stands for each of the app's commands.
import {
  CLIMATE_DURATION_MS,
  COMMAND_TYPES,
  SIREN_DURATION_MS,
} from '@fobless/shared';
import type { CommandType, UnitStatus } from '@fobless/shared';
import type { RelayOutputs } from '../schemas';
import { createRelayCommand } from './relayCommand';
import type { CommandResult, TrackerCommand } from './TrackerCommand';

const MIN_OUTPUT_COUNT = 2;

// The three known failure replies, then words that mark an undocumented one.
const ADAPTER_FAILURE_PATTERN =
  /flags are empty|not detected|not connected|not supported|unknown|invalid|error|fail/i;

/** A success reply proves only that the adapter took the command, not that the car obeyed. */
function findAdapterFailure(reply: string): CommandResult | null {
  return ADAPTER_FAILURE_PATTERN.test(reply) ? 'adapterFailed' : null;
}

function findLockFailure({ locked, doors }: UnitStatus): CommandResult | null {
  const isDoorOpen = Object.values(doors ?? {}).includes(true);
  return locked === false && isDoorOpen ? 'doorOpen' : null;
}

const CAN_COMMANDS: Partial<Record<CommandType, TrackerCommand>> = {
  lock: {
    text: 'lvcanclosealldoors',
    parseReply: findAdapterFailure,
    isConfirmedBy: status => status.locked === true,
    findFailure: findLockFailure,
  },
  unlock: {
    text: 'lvcanopenalldoors',
    parseReply: findAdapterFailure,
    isConfirmedBy: status => status.locked === false,
  },
  hazards: {
    text: 'lvcanturninglights',
    // The flashing can be over before a record shows it.
    parseReply: reply => findAdapterFailure(reply) ?? 'done',
    isConfirmedBy: status => status.hazardsOn === true,
  },
  immobilize: {
    text: 'lvcanblockengine',
    requiresIgnitionOff: true,
    parseReply: findAdapterFailure,
    isConfirmedBy: status => status.immobilized === true,
  },
  release: {
    text: 'lvcanunblockengine',
    parseReply: findAdapterFailure,
    isConfirmedBy: status => status.immobilized === false,
  },
};

/** Returns null if a tracker with these relays cannot run `commandType`. */
export function translateCommand(
  commandType: CommandType,
  { sirenOutput, heaterOutput }: RelayOutputs
): TrackerCommand | null {
  const outputCount = Math.max(
    MIN_OUTPUT_COUNT,
    sirenOutput ?? 0,
    heaterOutput ?? 0
  );
  if (commandType === 'siren' && sirenOutput) {
    return createRelayCommand({
      output: sirenOutput,
      outputCount,
      durationMs: SIREN_DURATION_MS,
    });
  }
  if (commandType === 'heater' && heaterOutput) {
    return createRelayCommand({
      output: heaterOutput,
      outputCount,
      durationMs: CLIMATE_DURATION_MS,
    });
  }
  return CAN_COMMANDS[commandType] ?? null;
}

export function listSupportedCommands(outputs: RelayOutputs): CommandType[] {
  return COMMAND_TYPES.filter(
    commandType => translateCommand(commandType, outputs) !== null
  );
}
