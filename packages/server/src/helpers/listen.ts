import { once } from 'node:events';
import type { AddressInfo, Server } from 'node:net';
import type { Context } from '../context';

// A whole fleet reconnects at once after a restart. The kernel caps this at somaxconn.
const LISTEN_BACKLOG = 16_384;

/** Binds `server` to `port` on HOST. Returns the bound port, which differs if `port` is 0. */
export async function listenOnPort(
  { config, logger }: Context,
  server: Server,
  port: number
): Promise<number> {
  server.listen({ host: config.HOST, port, backlog: LISTEN_BACKLOG });
  await once(server, 'listening');
  // Without a listener, running out of file descriptors can end the process.
  server.on('error', error => {
    logger.error({ err: error, port }, 'Failed to accept a connection');
  });
  // A TCP listener's address is never a pipe name.
  return (server.address() as AddressInfo).port;
}
