import { createConnection } from 'node:net';
import type { Socket } from 'node:net';
import { encodeTextFrame } from '@fobless/server/gateway/teltonika/codec/packets';
import type { UnitRecord } from '@fobless/shared';
import type { SimulatedVehicle } from '../SimulatedVehicle';
import { RECONNECT_DELAY_MS } from '../UnitSimulator';
import type { CommandTiming, UnitSimulator } from '../UnitSimulator';
import { COMMANDS_BY_TEXT } from './installation';
import {
  createServerMessageReader,
  encodeHandshake,
  encodeRecordFrame,
} from './trackerCodec';
import type { ServerMessage, TrackerRecord } from './trackerCodec';
import { createTrackerRecord } from './trackerRecords';

// Keeps a packet below a tracker's limit of 1,280 bytes.
const MAX_RECORDS_PER_PACKET = 12;

interface ConnectionOptions extends CommandTiming {
  host: string;
  port: number;
  imei: string;
}

/** Speaks codecs 8E and 12 over a real TCP socket, with one packet in flight. */
export class TeltonikaUnitSimulator implements UnitSimulator {
  hasSignal = false;
  isNeverAck = false;
  private socket?: Socket;
  private reconnectTimeout?: NodeJS.Timeout;
  private canSendRecords = false;
  private readonly unackedRecords: TrackerRecord[] = [];
  private lastRecordedAt = '';
  private timeOffsetMs = 0;

  constructor(
    readonly vehicle: SimulatedVehicle,
    private readonly options: ConnectionOptions
  ) {
    vehicle.on('record', record => this.queueRecord(record));
  }

  connect(): void {
    this.disconnect();
    this.hasSignal = true;
    const { host, port, imei } = this.options;
    const socket = createConnection({ host, port, noDelay: true });
    this.socket = socket;
    socket.write(encodeHandshake(imei));
    socket.on(
      'data',
      createServerMessageReader(message => this.handleMessage(message, socket))
    );
    socket.on('error', () => socket.destroy());
    socket.on('close', () => {
      if (this.socket === socket) {
        this.reconnectTimeout = setTimeout(
          () => this.connect(),
          RECONNECT_DELAY_MS
        );
      }
    });
  }

  disconnect(): void {
    this.hasSignal = false;
    this.canSendRecords = false;
    clearTimeout(this.reconnectTimeout);
    this.socket?.destroy();
    this.socket = undefined;
  }

  /** Only the time orders a tracker's records, so simultaneous ones are set 1 ms apart. */
  private queueRecord(record: UnitRecord): void {
    const { recordedAt } = record;
    this.timeOffsetMs =
      recordedAt === this.lastRecordedAt ? this.timeOffsetMs + 1 : 0;
    this.lastRecordedAt = recordedAt;
    this.unackedRecords.push(
      createTrackerRecord(record, Date.parse(recordedAt) + this.timeOffsetMs)
    );
    this.sendRecords();
  }

  private sendRecords(): void {
    const records = this.unackedRecords.slice(0, MAX_RECORDS_PER_PACKET);
    if (this.canSendRecords && records.length > 0) {
      this.canSendRecords = false;
      this.socket?.write(encodeRecordFrame(records));
    }
  }

  private handleMessage(message: ServerMessage, socket: Socket): void {
    if (message.type === 'handshake') {
      this.canSendRecords = message.isAccepted;
    } else if (message.type === 'recordAck') {
      this.unackedRecords.splice(0, message.recordCount);
      this.canSendRecords = true;
    } else if (message.type === 'command' && !this.isNeverAck) {
      this.handleCommand(message.text, socket);
    }
    this.sendRecords();
  }

  private handleCommand(text: string, socket: Socket): void {
    const command = COMMANDS_BY_TEXT[text];
    if (command) {
      setTimeout(
        () => socket.write(encodeTextFrame('reply', command.reply)),
        this.options.ackDelayMs
      ).unref();
      setTimeout(
        () => this.vehicle.runCommand(command.commandType),
        this.options.resultDelayMs
      ).unref();
    } else if (text === 'getrecord') {
      this.vehicle.reportStatus();
    }
  }
}
