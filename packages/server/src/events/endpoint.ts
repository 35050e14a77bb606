// The app's WebSocket at /events. Its first message carries the session token.
import {
  eventsAuthMessageSchema,
  UNAUTHENTICATED_CLOSE_CODE,
} from '@fobless/shared';
import { WebSocket } from 'ws';
import type { RawData } from 'ws';
import type { Context } from '../context';
import type { SignalListener } from '../db/SignalListener';
import { parseInput } from '../helpers/ApiError';
import {
  createWebSocketAcceptor,
  FIRST_MESSAGE_TIMEOUT_MS,
  parseJsonMessage,
} from '../helpers/webSockets';
import type { WebSocketEndpoint } from '../helpers/webSockets';
import {
  assertFullSession,
  authenticateToken,
} from '../services/accounts/sessions';
import { closeAfterError, EventClient } from './EventClient';
import { EventHub } from './EventHub';

const MAX_CLIENT_MESSAGE_BYTES = 1024;

export function createEventsEndpoint(
  context: Context,
  signals: SignalListener,
  pingIntervalMs: number
): WebSocketEndpoint {
  const { logger } = context;
  const acceptor = createWebSocketAcceptor(
    MAX_CLIENT_MESSAGE_BYTES,
    pingIntervalMs
  );
  const hub = new EventHub(context, signals);

  async function authenticateSocket(
    webSocket: WebSocket,
    data: RawData
  ): Promise<void> {
    const { token } = parseInput(
      eventsAuthMessageSchema,
      parseJsonMessage(data)
    );
    const session = await authenticateToken(context, token);
    assertFullSession(session);
    if (webSocket.readyState === WebSocket.OPEN) {
      hub.addClient(new EventClient(webSocket, session.userId, token, logger));
    }
  }

  function waitForAuthMessage(webSocket: WebSocket): void {
    const timeout = setTimeout(
      () => webSocket.close(UNAUTHENTICATED_CLOSE_CODE),
      FIRST_MESSAGE_TIMEOUT_MS
    );
    webSocket.once('close', () => clearTimeout(timeout));
    webSocket.once('message', data => {
      clearTimeout(timeout);
      authenticateSocket(webSocket, data).catch((error: unknown) =>
        closeAfterError(webSocket, error, logger)
      );
    });
  }

  return {
    handleUpgrade: upgrade => acceptor.accept(upgrade, waitForAuthMessage),
    close: () => acceptor.close(),
  };
}
