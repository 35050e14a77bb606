import { EventEmitter, once } from 'node:events';
import type { Socket } from 'node:net';
import { TLSSocket } from 'node:tls';
import type { SecureContext } from 'node:tls';
import { MINUTE_MS, SECOND_MS } from '@fobless/shared';
import { HANDSHAKE_REJECTED, StreamDecoder } from './codec/framing';
import type { Frame } from './codec/framing';

// Covers the TLS handshake and the IMEI.
const HANDSHAKE_TIMEOUT_MS = 10 * SECOND_MS;
// The longest silence in the middle of a frame.
const PARTIAL_FRAME_TIMEOUT_MS = 30 * SECOND_MS;
// The protocol has no ping from the server, so TCP probes find a half-open socket.
const KEEP_ALIVE_DELAY_MS = MINUTE_MS;

/**
 * A tracker's TCP or TLS connection. It reads only when asked for a message,
 * so a backlog waits in the tracker and not in memory.
 */
export class TrackerSocket {
  /** True while every received byte has been handled, and so no ack is due. */
  isIdle = false;
  private readonly stream: Socket;
  private readonly chunks: AsyncIterator<Buffer, undefined>;
  private readonly decoder = new StreamDecoder();
  private readonly events = new EventEmitter<{ idle: [] }>();
  private readonly closeController = new AbortController();

  constructor(
    private readonly tcpSocket: Socket,
    secureContext: SecureContext | null
  ) {
    tcpSocket.setNoDelay().setKeepAlive(true, KEEP_ALIVE_DELAY_MS);
    this.stream = secureContext
      ? new TLSSocket(tcpSocket, { isServer: true, secureContext })
      : tcpSocket;
    this.chunks = this.stream.iterator({ destroyOnReturn: false });
    this.stream.on('error', () => this.reset());
    this.stream.on('timeout', () => this.reset());
  }

  get isClosed(): boolean {
    return this.closeController.signal.aborted;
  }

  /** Resolves with null if the connection ends first. */
  async readImei(): Promise<string | null> {
    const timeout = setTimeout(() => this.reset(), HANDSHAKE_TIMEOUT_MS);
    try {
      return await this.readMessage(() => this.decoder.takeImei());
    } finally {
      clearTimeout(timeout);
    }
  }

  /** Call it after the previous frame has been handled. Resolves with null at the end. */
  readFrame(): Promise<Frame | null> {
    return this.readMessage(() => this.decoder.takeFrame());
  }

  /** Resolves once written, so a tracker that does not read is slowed too. */
  write(bytes: Buffer): Promise<void> {
    return new Promise(resolve => {
      if (this.isClosed) {
        resolve();
      } else {
        this.stream.write(bytes, () => resolve());
      }
    });
  }

  /**
   * Resolves with the first truthy result of `getValue`, or rejects on close.
   * It is called only while idle, so it never sees an uncommitted record.
   */
  async waitUntil<Value>(getValue: () => Value | false | null): Promise<Value> {
    const { signal } = this.closeController;
    for (;;) {
      signal.throwIfAborted();
      const value = this.isIdle && getValue();
      if (value) {
        return value;
      }
      await once(this.events, 'idle', { signal });
    }
  }

  async waitUntilIdle(): Promise<void> {
    await this.waitUntil(() => true);
  }

  /** Closes without a reset, which would discard the rejection. */
  async rejectHandshake(): Promise<void> {
    await this.write(HANDSHAKE_REJECTED);
    this.closeController.abort();
    this.stream.destroy();
  }

  /** Closes with a TCP reset. After a normal close, the kernel would still deliver an unsent command. */
  reset(): void {
    if (!this.isClosed) {
      this.closeController.abort();
      this.tcpSocket.resetAndDestroy();
    }
  }

  private async readMessage<Message>(
    takeMessage: () => Message | null
  ): Promise<Message | null> {
    while (!this.isClosed) {
      const message = takeMessage();
      if (message) {
        return message;
      }
      await this.receiveChunk();
    }
    return null;
  }

  private async receiveChunk(): Promise<void> {
    if (this.decoder.hasBufferedBytes) {
      this.stream.setTimeout(PARTIAL_FRAME_TIMEOUT_MS);
    } else {
      this.isIdle = true;
      this.events.emit('idle');
    }
    // On a mobile network, a socket error is an ordinary end of the stream.
    const chunk = await this.chunks.next().then(
      ({ value }) => value,
      () => undefined
    );
    this.isIdle = false;
    this.stream.setTimeout(0);
    if (chunk) {
      this.decoder.appendChunk(chunk);
    } else {
      this.reset();
    }
  }
}
