import type { Command } from '@fobless/shared';
import type { UnitConfig } from '../services/units/presenceQueries';

/** One open connection to a unit. Each wire protocol implements it. */
export interface UnitTransport {
  /** True if the unit runs a command id once, so that an unacked command can be sent again. */
  readonly isResendSafe: boolean;
  /** Resolves when the transport can take the next command, or has closed. */
  sendCommand(command: Command): Promise<void>;
  sendConfig(config: UnitConfig): void;
  /** Called when one of the unit's commands reaches a final state, a timeout included. */
  handleFinishedCommand?(command: Command): void;
  /** Closes the socket. The transport then calls `UnitConnection.handleClose`. */
  close(): void;
}
