import { SECOND_MS } from '@fobless/shared';
import type { SimulatedVehicle } from './SimulatedVehicle';

export interface CommandTiming {
  /** Both count from the arrival of the command. */
  ackDelayMs: number;
  resultDelayMs: number;
}

export const DEFAULT_COMMAND_TIMING: CommandTiming = {
  ackDelayMs: SECOND_MS,
  resultDelayMs: 3 * SECOND_MS,
};

export const RECONNECT_DELAY_MS = SECOND_MS;

/** Connects a simulated vehicle to the server. Each wire protocol implements it. */
export interface UnitSimulator {
  readonly vehicle: SimulatedVehicle;
  /** While false, the unit stays disconnected and buffers its records. */
  readonly hasSignal: boolean;
  /** In the never-ack mode, the unit neither acknowledges nor runs commands. */
  isNeverAck: boolean;
  connect(): void;
  disconnect(): void;
}
