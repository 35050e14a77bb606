import type { UnitStatus } from '@fobless/shared';

/** `done`, or the error code of a failed command. */
export type CommandResult =
  'done' | 'ignitionOn' | 'doorOpen' | 'adapterFailed' | 'relayFailed';

/** A command as a tracker takes it, with the rules that decide its result. */
export interface TrackerCommand {
  text: string;
  /** Sent after a failure, to undo whatever took effect. */
  rollbackText?: string;
  requiresIgnitionOff?: boolean;
  /** Returns null if `reply` does not decide the result. */
  parseReply(reply: string): CommandResult | null;
  /** `status` has only values that were recorded after the command was sent. */
  isConfirmedBy?(status: UnitStatus): boolean;
  /** `status` has only values that were recorded after the car had time to react. */
  findFailure?(status: UnitStatus): CommandResult | null;
}
