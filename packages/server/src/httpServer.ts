import { once } from 'node:events';
import { createServer } from 'node:http';
import { MINUTE_MS, SECOND_MS } from '@fobless/shared';
import { createApp } from './app';
import type { Context } from './context';
import { listenOnPort } from './helpers/listen';
import { rejectUpgrade } from './helpers/webSockets';
import type { WebSocketEndpoint } from './helpers/webSockets';
import type { Metrics } from './metrics/Metrics';
import { createRequestObserver } from './metrics/requestMetrics';

// For receiving the headers and a body of at most 100 kB.
const REQUEST_TIMEOUT_MS = 30 * SECOND_MS;
// Ends a download that its client has stopped reading.
const SOCKET_INACTIVITY_TIMEOUT_MS = MINUTE_MS;
const SHUTDOWN_GRACE_MS = 5 * SECOND_MS;
const IDLE_CHECK_INTERVAL_MS = 50;
// Longer than a proxy keeps an idle connection, so that it never reuses one as it closes.
export const KEEP_ALIVE_TIMEOUT_MS = 75 * SECOND_MS;

export interface HttpServer {
  port: number;
  /** Closes WebSockets at once, and lets requests under way finish. */
  stop(): Promise<void>;
}

/** Serves the Express application and the WebSocket endpoints on one port. */
export async function startHttpServer(
  context: Context,
  metrics: Metrics,
  endpointsByPath: Map<string, WebSocketEndpoint>
): Promise<HttpServer> {
  const server = createServer({
    requestTimeout: REQUEST_TIMEOUT_MS,
    keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS,
  });
  server.setTimeout(SOCKET_INACTIVITY_TIMEOUT_MS);
  server.on('request', createRequestObserver(metrics));
  server.on('request', createApp(context));
  server.on('upgrade', (request, socket, head) => {
    socket.on('error', () => socket.destroy());
    const [path = ''] = (request.url ?? '').split('?');
    const endpoint = endpointsByPath.get(path);
    if (endpoint) {
      endpoint.handleUpgrade({ request, socket, head });
    } else {
      rejectUpgrade(socket, 404);
    }
  });

  return {
    port: await listenOnPort(context, server, context.config.PORT),
    async stop() {
      const closed = once(server.close(), 'close');
      endpointsByPath.forEach(endpoint => endpoint.close());
      const graceTimeout = setTimeout(
        () => server.closeAllConnections(),
        SHUTDOWN_GRACE_MS
      );
      // A keep-alive connection would otherwise stay open after its request has ended.
      const idleCheck = setInterval(
        () => server.closeIdleConnections(),
        IDLE_CHECK_INTERVAL_MS
      );
      await closed;
      clearInterval(idleCheck);
      clearTimeout(graceTimeout);
    },
  };
}
