// The TCP listener for Teltonika trackers. An IMEI is not a secret, so the
// peer's address is the only authentication.
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:net';
import type { Socket } from 'node:net';
import { createSecureContext } from 'node:tls';
import type { SecureContext } from 'node:tls';
import type { Config } from '../../config/config';
import type { Context } from '../../context';
import { listenOnPort } from '../../helpers/listen';
import type { UnitGateway } from '../UnitGateway';
import { createAddressFilter } from './addressFilter';
import { ProtocolError } from './codec/ProtocolError';
import { createTrackerIdentifier } from './handshake';
import { TeltonikaTransport } from './TeltonikaTransport';
import { TrackerSocket } from './TrackerSocket';

interface TeltonikaListener {
  port: number;
  /** Closes every connection, and resolves when its last packet has been handled. */
  stop(): Promise<void>;
}

async function loadSecureContext({
  TELTONIKA_TLS_CERT_FILE,
  TELTONIKA_TLS_KEY_FILE,
}: Config): Promise<SecureContext | null> {
  if (!TELTONIKA_TLS_CERT_FILE || !TELTONIKA_TLS_KEY_FILE) {
    return null;
  }
  return createSecureContext({
    cert: await readFile(TELTONIKA_TLS_CERT_FILE),
    key: await readFile(TELTONIKA_TLS_KEY_FILE),
  });
}

/** Resolves with null if TELTONIKA_PORT is not set. */
export async function startTeltonikaListener(
  context: Context,
  gateway: UnitGateway
): Promise<TeltonikaListener | null> {
  const { config, logger } = context;
  if (config.TELTONIKA_PORT === undefined) {
    return null;
  }
  const secureContext = await loadSecureContext(config);
  const isAddressAllowed = createAddressFilter(config.TELTONIKA_ALLOWED_CIDRS);
  const identifyTracker = createTrackerIdentifier(context);
  const sessionsBySocket = new Map<TrackerSocket, Promise<void>>();

  async function runSession(
    socket: TrackerSocket,
    address: string
  ): Promise<void> {
    try {
      const tracker = await identifyTracker(socket);
      if (tracker) {
        await new TeltonikaTransport(context, socket, gateway, tracker).run();
      }
    } catch (error) {
      const level = error instanceof ProtocolError ? 'warn' : 'error';
      logger[level]({ err: error, address }, 'Closing tracker connection');
    } finally {
      socket.reset();
      sessionsBySocket.delete(socket);
    }
  }

  function acceptConnection(tcpSocket: Socket): void {
    const address = tcpSocket.remoteAddress;
    if (address && isAddressAllowed(address)) {
      const socket = new TrackerSocket(tcpSocket, secureContext);
      sessionsBySocket.set(socket, runSession(socket, address));
    } else {
      logger.warn({ address }, 'Address is not in TELTONIKA_ALLOWED_CIDRS');
      tcpSocket.destroy();
    }
  }

  // Without allowHalfOpen, Node answers a FIN with a normal close instead of a reset.
  const server = createServer({ allowHalfOpen: true }, acceptConnection);
  const port = await listenOnPort(context, server, config.TELTONIKA_PORT);
  logger.info({ host: config.HOST, port }, 'Listening for Teltonika trackers');

  return {
    port,
    async stop() {
      const closed = once(server.close(), 'close');
      for (const socket of sessionsBySocket.keys()) {
        socket.reset();
      }
      await Promise.all([closed, ...sessionsBySocket.values()]);
    },
  };
}
