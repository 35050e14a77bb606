// Everything behind the app in development and in screen tests: the server,
// the simulated units and their control API.
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { KEEP_ALIVE_TIMEOUT_MS } from '@fobless/server/httpServer';
import express from 'express';
import { startDevServer } from './server/startDevServer';
import type { DevServer, DevServerOptions } from './server/startDevServer';
import { createControlApi } from './simulator/controlApi';
import { createPushApi } from './simulator/pushApi';
import { SimulatedFleet } from './simulator/SimulatedFleet';
import { createTestApi } from './testing/testApi';

const TELTONIKA_ENVIRONMENT = {
  TELTONIKA_PORT: '0',
  TELTONIKA_ALLOWED_CIDRS: '127.0.0.0/8',
};

export interface Backend {
  server: DevServer;
  fleet: SimulatedFleet;
  simulatorUrl: string;
  stop(): Promise<void>;
}

export async function startBackend(
  options: DevServerOptions
): Promise<Backend> {
  const server = await startDevServer({
    ...options,
    environment: { ...TELTONIKA_ENVIRONMENT, ...options.environment },
  });
  const fleet = new SimulatedFleet(server);
  await fleet.start();

  const controlServer = express()
    .use('/test', createTestApi(server, fleet))
    .use('/pushes', createPushApi(server.outbox))
    .use(createControlApi(server, fleet))
    .listen(0, '127.0.0.1');
  controlServer.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  await once(controlServer, 'listening');

  return {
    server,
    fleet,
    // A TCP listener's address is never a pipe name.
    simulatorUrl: `http://127.0.0.1:${(controlServer.address() as AddressInfo).port}`,
    async stop() {
      controlServer.close().closeAllConnections();
      fleet.stop();
      await server.stop();
    },
  };
}
