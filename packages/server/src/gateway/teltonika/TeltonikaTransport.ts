import { setTimeout } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { SECOND_MS } from '@fobless/shared';
import type { Command } from '@fobless/shared';
import type { Context } from '../../context';
import type { UnitConnection } from '../UnitConnection';
import type { UnitGateway } from '../UnitGateway';
import type { UnitTransport } from '../UnitTransport';
import type { AvlRecord } from './codec/avlRecord';
import { HANDSHAKE_ACCEPTED } from './codec/framing';
import { decodePacket, encodeRecordAck } from './codec/packets';
import type { Packet } from './codec/packets';
import { CommandExecution } from './commands/CommandExecution';
import {
  listSupportedCommands,
  translateCommand,
} from './commands/commandTranslation';
import { updateTrackerState } from './queries';
import type { Tracker } from './queries';
import { RecordTranslator } from './records/RecordTranslator';
import type { TrackerSocket } from './TrackerSocket';

// The handshake carries no version.
const FIRMWARE_LABEL = 'Teltonika';
// A tracker usually connects to send records, and commands must follow their ack.
const FIRST_PACKET_TIMEOUT_MS = 2 * SECOND_MS;

/** The Teltonika protocol of docs/units.md, on the socket of an identified tracker. */
export class TeltonikaTransport implements UnitTransport {
  readonly isResendSafe = false;
  private readonly connection: UnitConnection;
  private readonly translator: RecordTranslator;
  private readonly firstPacketTimeout = setTimeout(
    FIRST_PACKET_TIMEOUT_MS,
    undefined,
    { ref: false }
  );
  private hasAckedRecords = false;
  private hasLoggedInvalidFrame = false;
  private execution: CommandExecution | null = null;

  constructor(
    private readonly context: Context,
    private readonly socket: TrackerSocket,
    gateway: UnitGateway,
    private readonly tracker: Tracker
  ) {
    this.connection = gateway.openConnection(tracker.unitId, this);
    this.translator = new RecordTranslator(tracker);
  }

  /** Accepts the handshake, then handles one packet at a time until the socket closes. */
  async run(): Promise<void> {
    try {
      await this.connection.announceUnit({
        firmware: FIRMWARE_LABEL,
        supportedCommands: listSupportedCommands(this.tracker),
      });
      await this.socket.write(HANDSHAKE_ACCEPTED);
      let frame = await this.socket.readFrame();
      while (frame) {
        await this.handlePacket(decodePacket(frame));
        frame = await this.socket.readFrame();
      }
    } finally {
      this.close();
      await this.connection.handleClose();
    }
  }

  async sendCommand(command: Command): Promise<void> {
    const { socket, connection } = this;
    const trackerCommand = translateCommand(command.type, this.tracker);
    if (!trackerCommand) {
      return connection.completeCommand(command.id, 'commandUnsupported');
    }
    this.execution = new CommandExecution(command, trackerCommand, {
      socket,
      connection,
      statusCache: this.translator.statusCache,
      clock: this.context.clock,
    });
    try {
      await this.execution.run(this.waitForFirstPacket());
    } catch (error) {
      if (!socket.isClosed) {
        throw error;
      }
      // Stops the dispatch at once, so that the next command waits for a new connection.
      await connection.handleClose();
    } finally {
      this.execution = null;
    }
  }

  sendConfig(): void {
    // The only setting is the start permit, which trackers do not support.
  }

  handleFinishedCommand(command: Command): void {
    this.execution?.handleFinishedCommand(command);
  }

  close(): void {
    this.socket.reset();
  }

  private waitForFirstPacket(): Promise<unknown> {
    return Promise.race([
      this.socket.waitUntil(() => this.hasAckedRecords),
      this.firstPacketTimeout,
    ]);
  }

  private async handlePacket(packet: Packet): Promise<void> {
    if (packet.type === 'records') {
      await this.storeRecords(packet.records);
    } else if (packet.type === 'reply') {
      await this.execution?.handleReply(packet.text);
    } else if (packet.type === 'invalid' && !this.hasLoggedInvalidFrame) {
      // Once for each connection, so that a faulty tracker cannot flood the log.
      this.hasLoggedInvalidFrame = true;
      this.context.logger.warn(
        { unitId: this.tracker.unitId, reason: packet.reason },
        'Ignored a tracker frame'
      );
    }
  }

  private async storeRecords(avlRecords: AvlRecord[]): Promise<void> {
    const { pool, clock } = this.context;
    const previousState = this.translator.state;
    const records = this.translator.translateRecords(avlRecords, clock.now());
    const storeResults = await Promise.all(
      records.map(record => this.connection.storeRecord(record))
    );
    if (storeResults.includes(false)) {
      // The tracker resends on a new connection, which starts from the stored state.
      this.close();
      return;
    }
    const { state } = this.translator;
    if (!isDeepStrictEqual(state, previousState)) {
      await updateTrackerState(pool, this.tracker.unitId, state);
    }
    // Ack after commit: the tracker deletes acknowledged records.
    await this.socket.write(encodeRecordAck(avlRecords.length));
    this.hasAckedRecords = true;
    this.execution?.handleRecordPacket();
  }
}
