import { unitMessageSchema } from '@fobless/shared';
import type { Command, GatewayMessage, UnitMessage } from '@fobless/shared';
import type { RawData, WebSocket } from 'ws';
import { z } from 'zod';
import {
  FIRST_MESSAGE_TIMEOUT_MS,
  parseJsonMessage,
} from '../../helpers/webSockets';
import type {
  UnitConfig,
  UnitDescription,
} from '../../services/units/presenceQueries';
import type { UnitConnection } from '../UnitConnection';
import type { UnitGateway } from '../UnitGateway';
import type { UnitTransport } from '../UnitTransport';

// Past this, the socket is not read: a backlog waits in the unit and not in memory.
const MAX_UNFINISHED_MESSAGE_COUNT = 100;
// Holds one unit to about 2,000 records a second, so that other cars' commands stay fast.
const RESUME_DELAY_MS = 50;
// Each hello writes to the database and makes the car's users refetch it.
const MAX_HELLO_COUNT = 10;

// Compiled, it validates a record in a third of the time.
const compiledMessageSchema = z.compile(unitMessageSchema);
const sequenceNumberSchema = z.object({ sequenceNumber: z.int() });

type ErrorMessage = Extract<GatewayMessage, { type: 'error' }>;

function createErrorMessage(
  message: string,
  sequenceNumber?: number
): ErrorMessage {
  return { type: 'error', code: 'invalidMessage', message, sequenceNumber };
}

/** Returns the error to answer with if `data` is invalid. */
function parseUnitMessage(data: RawData): UnitMessage | ErrorMessage {
  const json = parseJsonMessage(data);
  const result = compiledMessageSchema.safeParse(json);
  if (result.success) {
    return result.data;
  }
  const [issue] = result.error.issues;
  return createErrorMessage(
    issue?.path.length
      ? `${issue.path.join('.')}: ${issue.message}`
      : 'Expected a JSON object',
    sequenceNumberSchema.safeParse(json).data?.sequenceNumber
  );
}

/** The JSON unit protocol of docs/units.md, on one WebSocket. */
export class WebSocketTransport implements UnitTransport {
  readonly isResendSafe = true;
  private readonly connection: UnitConnection;
  private readonly helloTimeout: NodeJS.Timeout;
  private unfinishedMessageCount = 0;
  private helloCount = 0;

  constructor(
    private readonly webSocket: WebSocket,
    gateway: UnitGateway,
    unitId: string
  ) {
    this.connection = gateway.openConnection(unitId, this);
    this.helloTimeout = setTimeout(
      () => this.close(),
      FIRST_MESSAGE_TIMEOUT_MS
    );
    webSocket.on('message', data => void this.receiveData(data));
    webSocket.on('close', () => {
      clearTimeout(this.helloTimeout);
      void this.connection.handleClose();
    });
  }

  sendCommand({ id, type, expiresAt }: Command): Promise<void> {
    return this.sendMessage({
      type: 'command',
      commandId: id,
      commandType: type,
      expiresAt,
    });
  }

  sendConfig(config: UnitConfig): void {
    void this.sendMessage({ type: 'config', ...config });
  }

  close(): void {
    this.webSocket.terminate();
  }

  private async receiveData(data: RawData): Promise<void> {
    this.unfinishedMessageCount += 1;
    if (this.unfinishedMessageCount >= MAX_UNFINISHED_MESSAGE_COUNT) {
      this.webSocket.pause();
    }

    await this.handleMessage(parseUnitMessage(data));

    this.unfinishedMessageCount -= 1;
    if (this.webSocket.isPaused && this.unfinishedMessageCount === 0) {
      setTimeout(() => this.webSocket.resume(), RESUME_DELAY_MS);
    }
  }

  private async handleMessage(
    message: UnitMessage | ErrorMessage
  ): Promise<void> {
    switch (message.type) {
      case 'error':
        return this.sendMessage(message);
      case 'hello':
        return this.handleHello(message);
      case 'commandAck':
        return this.connection.acknowledgeCommand(message.commandId);
      case 'commandResult':
        return this.connection.completeCommand(
          message.commandId,
          message.errorCode ?? null
        );
      case 'record':
        // Ack after commit: the unit deletes acknowledged records.
        if (await this.connection.storeRecord(message)) {
          await this.sendMessage({
            type: 'recordAck',
            sequenceNumber: message.sequenceNumber,
          });
        }
    }
  }

  private handleHello(description: UnitDescription): Promise<void> {
    clearTimeout(this.helloTimeout);
    this.helloCount += 1;
    return this.helloCount <= MAX_HELLO_COUNT
      ? this.connection.announceUnit(description)
      : this.sendMessage(
          createErrorMessage(
            `Expected at most ${MAX_HELLO_COUNT} hellos on one connection`
          )
        );
  }

  /** Resolves once written, so a unit that does not read is slowed too. */
  private sendMessage(message: GatewayMessage): Promise<void> {
    return new Promise(resolve => {
      this.webSocket.send(JSON.stringify(message), () => resolve());
    });
  }
}
