import { MAX_STATIONARY_SPEED_KMH, SECOND_MS } from '@fobless/shared';
import type { Command, UnitStatus } from '@fobless/shared';
import { startOfSecond } from 'date-fns/startOfSecond';
import type { Clock } from '../../../context';
import type { UnitConnection } from '../../UnitConnection';
import { encodeTextFrame } from '../codec/packets';
import type { StatusCache } from '../records/StatusCache';
import type { TrackerSocket } from '../TrackerSocket';
import type { CommandResult, TrackerCommand } from './TrackerCommand';

const RECORD_POLL_INTERVAL_MS = 3 * SECOND_MS;
// An older "ignition off" does not show that the engine is off now.
const MAX_IGNITION_AGE_MS = 5 * SECOND_MS;
// An engine block that is still in transit after this may meet a running engine.
const ENGINE_BLOCK_DELIVERY_TIMEOUT_MS = 10 * SECOND_MS;
// The time that a sleeping CAN bus and the locks get to react.
const ACTUATION_DELAY_MS = 5 * SECOND_MS;

interface ExecutionDependencies {
  socket: TrackerSocket;
  connection: UnitConnection;
  statusCache: StatusCache;
  clock: Clock;
}

/**
 * One command in flight. A tracker runs whatever reaches it, however late, so
 * an execution ends either with proof of delivery or with a connection reset.
 */
export class CommandExecution {
  private isSent = false;
  private hasResult = false;
  private hasReply = false;
  private replyResult: CommandResult | null = null;
  private packetCountSinceSend = 0;
  private readonly timers: NodeJS.Timeout[] = [];

  constructor(
    private readonly command: Command,
    private readonly trackerCommand: TrackerCommand,
    private readonly dependencies: ExecutionDependencies
  ) {}

  /** Sends nothing before `trackerReady` resolves. Rejects if the socket closes. */
  async run(trackerReady: Promise<unknown>): Promise<void> {
    const { socket, connection, clock } = this.dependencies;
    // `handleFinishedCommand` depends on the database, which may be unreachable.
    const timeoutMs =
      Date.parse(this.command.expiresAt) - clock.now().getTime();
    this.timers.push(setTimeout(() => socket.reset(), timeoutMs));
    try {
      await trackerReady;
      this.timers.push(
        setInterval(() => this.requestRecord(), RECORD_POLL_INTERVAL_MS)
      );
      const result = await (this.trackerCommand.requiresIgnitionOff
        ? this.sendIfIgnitionOff()
        : this.sendAndWaitForResult());
      this.hasResult = true;
      await connection.completeCommand(
        this.command.id,
        result === 'done' ? null : result
      );
      await socket.waitUntil(() => !this.isInTransit());
    } finally {
      this.timers.forEach(timer => clearTimeout(timer));
    }
  }

  /** Replies carry no id, so any text after the command counts as its reply. */
  async handleReply(reply: string): Promise<void> {
    if (this.isSent) {
      this.hasReply = true;
      this.replyResult ??= this.trackerCommand.parseReply(reply);
      await this.dependencies.connection.acknowledgeCommand(this.command.id);
    }
  }

  handleRecordPacket(): void {
    if (this.isSent) {
      this.packetCountSinceSend += 1;
    }
  }

  /** Resets the connection if the command timed out or was cancelled. */
  handleFinishedCommand({ id }: Command): void {
    if (id === this.command.id && !this.hasResult) {
      this.dependencies.socket.reset();
    }
  }

  /**
   * Some trackers never reply. A second packet proves delivery too: the tracker
   * sends it after reading the ack of the first, which followed the command.
   */
  private isInTransit(): boolean {
    return this.isSent && !this.hasReply && this.packetCountSinceSend < 2;
  }

  private async sendIfIgnitionOff(): Promise<CommandResult> {
    const { socket } = this.dependencies;
    await socket.waitUntilIdle();
    if (!this.findIgnitionState()) {
      this.requestRecord();
    }
    if ((await socket.waitUntil(() => this.findIgnitionState())) === 'on') {
      return 'ignitionOn';
    }
    this.timers.push(
      setTimeout(() => {
        if (!this.isSent || this.isInTransit()) {
          socket.reset();
        }
      }, ENGINE_BLOCK_DELIVERY_TIMEOUT_MS)
    );
    return this.sendAndWaitForResult();
  }

  /** A moving car counts as `on`, in case the tracker's ignition source is wrong. */
  private findIgnitionState(): 'on' | 'off' | null {
    const { statusCache, clock } = this.dependencies;
    const minObservedAtMs = clock.now().getTime() - MAX_IGNITION_AGE_MS;
    const { engineOn, speedKmh = 0 } = statusCache.getStatus(
      ({ observedAtMs }) => observedAtMs >= minObservedAtMs
    );
    if (
      statusCache.getStatus().engineOn ||
      speedKmh > MAX_STATIONARY_SPEED_KMH
    ) {
      return 'on';
    }
    return engineOn === false ? 'off' : null;
  }

  private async sendAndWaitForResult(): Promise<CommandResult> {
    const { socket } = this.dependencies;
    const { text, rollbackText } = this.trackerCommand;
    await socket.waitUntilIdle();
    const findResult = this.createResultFinder();
    this.isSent = true;
    this.sendText(text);

    await socket.waitUntil(() => this.hasReply || findResult());
    // After a failure, a record would retry a pending immobilize in a tight loop.
    const earlyResult = findResult();
    if (earlyResult === null || earlyResult === 'done') {
      this.requestRecord();
    }
    const result = await socket.waitUntil(findResult);
    if (result !== 'done' && rollbackText) {
      this.sendText(rollbackText);
    }
    return result;
  }

  /** The returned function ignores every value that was recorded before this call. */
  private createResultFinder(): () => CommandResult | null {
    const { statusCache, clock } = this.dependencies;
    const { newestRecordedAtMs } = statusCache;
    // A tracker's clock has a resolution of one second.
    const sentAtMs = startOfSecond(clock.now()).getTime();

    function getStatusSince(timeMs: number): UnitStatus {
      return statusCache.getStatus(
        ({ recordedAtMs, observedAtMs }) =>
          recordedAtMs > newestRecordedAtMs && observedAtMs >= timeMs
      );
    }

    return () => {
      if (this.trackerCommand.isConfirmedBy?.(getStatusSince(sentAtMs))) {
        return 'done';
      }
      const lateStatus = getStatusSince(sentAtMs + ACTUATION_DELAY_MS);
      return this.trackerCommand.findFailure?.(lateStatus) ?? this.replyResult;
    };
  }

  /** Does nothing while a packet is arriving, because the tracker then expects its ack. */
  private requestRecord(): void {
    if (this.dependencies.socket.isIdle) {
      this.sendText('getrecord');
    }
  }

  private sendText(text: string): void {
    void this.dependencies.socket.write(encodeTextFrame('command', text));
  }
}
