// What the unit gateway and the app's event stream have in common.
import type { IncomingMessage } from 'node:http';
import { STATUS_CODES } from 'node:http';
import type { Duplex } from 'node:stream';
import { SECOND_MS } from '@fobless/shared';
import { WebSocketServer } from 'ws';
import type { RawData, WebSocket } from 'ws';

/** A peer must identify itself within this time after the upgrade. */
export const FIRST_MESSAGE_TIMEOUT_MS = 10 * SECOND_MS;

export interface UpgradeRequest {
  request: IncomingMessage;
  socket: Duplex;
  head: Buffer;
}

export interface WebSocketEndpoint {
  handleUpgrade(upgrade: UpgradeRequest): void;
  close(): void;
}

interface WebSocketAcceptor {
  accept(upgrade: UpgradeRequest, onOpen: (webSocket: WebSocket) => void): void;
  close(): void;
}

/** Accepts WebSockets, and terminates those that stop answering pings. */
export function createWebSocketAcceptor(
  maxPayload: number,
  pingIntervalMs: number
): WebSocketAcceptor {
  const server = new WebSocketServer({
    noServer: true,
    maxPayload,
    // One message for each turn of the event loop, so that a flood delays no other socket.
    allowSynchronousEvents: false,
    autoPong: false,
  });
  const silentSockets = new WeakSet<WebSocket>();

  const heartbeat = setInterval(() => {
    for (const webSocket of server.clients) {
      if (silentSockets.has(webSocket)) {
        webSocket.terminate();
      } else {
        silentSockets.add(webSocket);
        webSocket.ping();
      }
    }
  }, pingIntervalMs);

  function markResponsive(this: WebSocket): void {
    silentSockets.delete(this);
  }

  /** Unlike `autoPong`, queues nothing for a peer that pings and does not read. */
  function answerPing(this: WebSocket, data: Buffer): void {
    if (this.bufferedAmount === 0) {
      this.pong(data);
    }
  }

  function closeAfterError(this: WebSocket): void {
    this.close();
  }

  return {
    accept({ request, socket, head }, onOpen) {
      server.handleUpgrade(request, socket, head, webSocket => {
        webSocket.on('ping', answerPing);
        webSocket.on('pong', markResponsive);
        webSocket.on('message', markResponsive);
        webSocket.on('error', closeAfterError);
        onOpen(webSocket);
      });
    },
    close() {
      clearInterval(heartbeat);
      server.close();
      server.clients.forEach(webSocket => webSocket.terminate());
    },
  };
}

export function rejectUpgrade(socket: Duplex, status: number): void {
  const statusLine = `HTTP/1.1 ${status} ${STATUS_CODES[status] ?? ''}`;
  socket.end(
    `${statusLine}\r\nConnection: close\r\nContent-Length: 0\r\n\r\n`,
    () => socket.destroy()
  );
}

/** Returns undefined, which no message schema accepts, if `data` is not JSON. */
export function parseJsonMessage(data: RawData): unknown {
  try {
    // ws delivers one Buffer unless `binaryType` is changed.
    return JSON.parse((data as Buffer).toString());
  } catch {
    return undefined;
  }
}
