// The WebSocket to the server's /events.
import {
  appEventSchema,
  SECOND_MS,
  UNAUTHENTICATED_CLOSE_CODE,
} from '@fobless/shared';
import type { AppEvent } from '@fobless/shared';
import type { Keystore, Unsubscribe } from '../platform/PlatformServices';

const MAX_RECONNECT_DELAY_MS = 30 * SECOND_MS;

interface EventStreamOptions {
  serverUrl: string;
  keystore: Keystore;
  onEvent: (event: AppEvent) => void;
  onSessionEnd: () => void;
}

/** Keeps the socket open, reconnecting with exponential backoff, until the result is called. */
export function openEventStream({
  serverUrl,
  keystore,
  onEvent,
  onSessionEnd,
}: EventStreamOptions): Unsubscribe {
  let socket: WebSocket;
  let reconnectTimeout: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function connectSocket(): void {
    const newSocket = new WebSocket(
      `${serverUrl.replace(/^http/, 'ws')}/events`
    );
    socket = newSocket;
    newSocket.onopen = () => {
      void keystore
        .getToken()
        .then(token => newSocket.send(JSON.stringify({ type: 'auth', token })));
    };
    newSocket.onmessage = message => {
      failureCount = 0;
      // A newer server may send event types that this version does not know.
      const { data: event } = appEventSchema.safeParse(
        JSON.parse(String(message.data))
      );
      if (event) {
        onEvent(event);
      }
    };
    newSocket.onerror = () => newSocket.close();
    newSocket.onclose = ({ code }) => {
      if (code === UNAUTHENTICATED_CLOSE_CODE) {
        onSessionEnd();
        return;
      }
      const delayMs = Math.min(
        SECOND_MS * 2 ** failureCount,
        MAX_RECONNECT_DELAY_MS
      );
      failureCount += 1;
      reconnectTimeout = setTimeout(connectSocket, delayMs);
    };
  }

  connectSocket();
  return () => {
    clearTimeout(reconnectTimeout);
    // Android ignores `close` while a socket is connecting, and then opens it.
    socket.onopen = () => socket.close();
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  };
}
