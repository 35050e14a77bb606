// How the app reads the progress of a command that the user started.
import type { Command, CommandType, RequestError } from '@fobless/shared';

export interface CommandRun extends Pick<Command, 'id' | 'carId' | 'type'> {
  carName: string;
  /** False if the unit's protocol could still run the command after its timeout. */
  hasCommandExpiry: boolean;
  startedAtMs: number;
  /** Null until the server has accepted the request. */
  command: Command | null;
  /** Set if the server refused the request or did not answer it. */
  requestError: RequestError | null;
}

export type CommandOutcome = 'done' | 'timeout' | 'unconfirmed' | 'failed';

const CONFIRMED_COMMAND_TYPES = [
  'immobilize',
  'siren',
  'remoteStart',
  'heater',
] as const;
export type ConfirmedCommandType = (typeof CONFIRMED_COMMAND_TYPES)[number];

export function needsConfirmation(
  type: CommandType
): type is ConfirmedCommandType {
  return CONFIRMED_COMMAND_TYPES.some(confirmedType => confirmedType === type);
}

/** The server may have accepted a request that failed with one of these. */
const INCONCLUSIVE_ERROR_CODES: RequestError['code'][] = [
  'network',
  'timeout',
  'unexpectedResponse',
  'internalError',
  'unknown',
];

export function isInconclusive({ code }: RequestError): boolean {
  return INCONCLUSIVE_ERROR_CODES.includes(code);
}

/** Returns null while the command is under way. `unconfirmed` means that it may have run. */
export function getCommandOutcome({
  command,
  requestError,
}: CommandRun): CommandOutcome | null {
  if (requestError) {
    return isInconclusive(requestError) ? 'unconfirmed' : 'failed';
  }
  if (command?.state === 'done' || command?.state === 'timeout') {
    return command.state;
  }
  if (command?.state === 'failed') {
    return command.mayHaveRun ? 'unconfirmed' : 'failed';
  }
  return null;
}
