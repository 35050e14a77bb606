import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import type { AddressInfo, Socket } from 'node:net';

const DEFAULT_POSTGRESQL_PORT = 5432;

/** `refuse` closes connections, as a stopped server does. `drop` discards their bytes, as a broken network does. */
type OutageType = 'refuse' | 'drop';

/** Forwards a loopback port to the host of a URL, and can stage an outage between the two. */
export class TcpProxy {
  private readonly server = createServer({ allowHalfOpen: true }, socket =>
    this.acceptConnection(socket)
  );
  private readonly sockets = new Set<Socket>();
  /** Has no entry for a dropped connection, which never recovers. */
  private readonly peersBySocket = new Map<Socket, Socket>();
  private outageType: OutageType | null = null;

  private constructor(private readonly targetUrl: URL) {}

  static async start(targetUrl: string): Promise<TcpProxy> {
    const proxy = new TcpProxy(new URL(targetUrl));
    await once(proxy.server.listen(0, '127.0.0.1'), 'listening');
    return proxy;
  }

  /** The target's URL with the proxy's address. */
  get url(): string {
    const url = new URL(this.targetUrl);
    // A TCP listener's address is never a pipe name.
    url.host = `127.0.0.1:${(this.server.address() as AddressInfo).port}`;
    return url.href.replace(/\/$/, '');
  }

  /** Affects open connections, and new ones until `endOutage`. */
  startOutage(outageType: OutageType): void {
    this.outageType = outageType;
    this.peersBySocket.clear();
    this.sockets.forEach(socket => this.applyOutage(socket));
  }

  endOutage(): void {
    this.outageType = null;
  }

  stop(): void {
    this.server.close();
    this.sockets.forEach(socket => socket.destroy());
  }

  private acceptConnection(clientSocket: Socket): void {
    this.trackSocket(clientSocket);
    if (this.outageType) {
      this.applyOutage(clientSocket);
      return;
    }
    const { hostname, port } = this.targetUrl;
    const targetSocket = connect(
      Number(port || DEFAULT_POSTGRESQL_PORT),
      hostname
    );
    this.trackSocket(targetSocket);
    this.peersBySocket.set(clientSocket, targetSocket);
    this.peersBySocket.set(targetSocket, clientSocket);
    clientSocket.pipe(targetSocket).pipe(clientSocket);
  }

  private trackSocket(socket: Socket): void {
    this.sockets.add(socket.setNoDelay());
    socket.on('error', () => this.peersBySocket.get(socket)?.destroy());
    socket.on('close', () => {
      this.sockets.delete(socket);
      this.peersBySocket.delete(socket);
    });
  }

  private applyOutage(socket: Socket): void {
    if (this.outageType === 'refuse') {
      socket.destroy();
    } else {
      socket.unpipe().resume();
    }
  }
}
