import { parseJsonMessage } from '@fobless/server/helpers/webSockets';
import { gatewayMessageSchema, SECOND_MS } from '@fobless/shared';
import type { GatewayMessage, UnitMessage, UnitRecord } from '@fobless/shared';
import { WebSocket } from 'ws';
import type { SimulatedVehicle } from './SimulatedVehicle';
import { RECONNECT_DELAY_MS } from './UnitSimulator';
import type { CommandTiming, UnitSimulator } from './UnitSimulator';

const RESEND_INTERVAL_MS = 30 * SECOND_MS;

interface ConnectionOptions extends CommandTiming {
  serverUrl: string;
  serial: string;
  unitKey: string;
}

/** Speaks the JSON unit protocol over a real WebSocket. */
export class WebSocketUnitSimulator implements UnitSimulator {
  hasSignal = false;
  isNeverAck = false;
  private webSocket?: WebSocket;
  private reconnectTimeout?: NodeJS.Timeout;
  private readonly unackedRecords = new Map<number, UnitRecord>();
  private readonly receivedCommandIds = new Set<string>();

  constructor(
    readonly vehicle: SimulatedVehicle,
    private readonly options: ConnectionOptions
  ) {
    vehicle.on('record', record => {
      this.unackedRecords.set(record.sequenceNumber, record);
      this.sendMessage({ type: 'record', ...record });
    });
  }

  connect(): void {
    this.disconnect();
    this.hasSignal = true;
    const { serverUrl, serial, unitKey } = this.options;
    const webSocket = new WebSocket(`${serverUrl}/units/connect`, {
      auth: `${serial}:${unitKey}`,
    });
    this.webSocket = webSocket;
    const resendTimer = setInterval(
      () => this.resendRecords(),
      RESEND_INTERVAL_MS
    );
    webSocket.on('open', () => {
      this.sendMessage({ type: 'hello', firmware: '1.4.2' });
      this.resendRecords();
    });
    webSocket.on('message', data =>
      this.handleMessage(gatewayMessageSchema.parse(parseJsonMessage(data)))
    );
    webSocket.on('error', () => webSocket.terminate());
    webSocket.on('close', () => {
      clearInterval(resendTimer);
      if (this.webSocket === webSocket) {
        this.reconnectTimeout = setTimeout(
          () => this.connect(),
          RECONNECT_DELAY_MS
        );
      }
    });
  }

  disconnect(): void {
    this.hasSignal = false;
    clearTimeout(this.reconnectTimeout);
    this.webSocket?.terminate();
    this.webSocket = undefined;
  }

  private resendRecords(): void {
    this.unackedRecords.forEach(record =>
      this.sendMessage({ type: 'record', ...record })
    );
  }

  private handleMessage(message: GatewayMessage): void {
    if (message.type === 'config') {
      this.vehicle.isStartPermitRequired = message.isStartPermitRequired;
    } else if (message.type === 'command') {
      this.handleCommand(message);
    } else if (message.sequenceNumber !== undefined) {
      this.unackedRecords.delete(message.sequenceNumber);
    }
  }

  private handleCommand({
    commandId,
    commandType,
    expiresAt,
  }: Extract<GatewayMessage, { type: 'command' }>): void {
    if (this.isNeverAck || this.receivedCommandIds.has(commandId)) {
      return;
    }
    this.receivedCommandIds.add(commandId);
    setTimeout(
      () => this.sendMessage({ type: 'commandAck', commandId }),
      this.options.ackDelayMs
    ).unref();
    setTimeout(() => {
      const isExpired = this.vehicle.clock.now() >= new Date(expiresAt);
      const errorCode = isExpired
        ? 'expired'
        : this.vehicle.runCommand(commandType);
      this.sendMessage({ type: 'commandResult', commandId, errorCode });
    }, this.options.resultDelayMs).unref();
  }

  private sendMessage(message: UnitMessage): void {
    if (this.webSocket?.readyState === WebSocket.OPEN) {
      this.webSocket.send(JSON.stringify(message));
    }
  }
}
