import { EventEmitter } from 'node:events';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Timeouts } from '../config/timeouts';
import { SIGNAL_CHANNEL } from './signals';
import type { Signal } from './signals';

interface SignalListenerEvents {
  signal: [Signal];
  /** Signals may have been missed, so subscribers must read the tables again. */
  reconnect: [];
}

/** Holds this process's LISTEN connection, and replaces it when it stops answering. */
export class SignalListener extends EventEmitter<SignalListenerEvents> {
  private client: pg.Client | null = null;
  private checkTimer?: NodeJS.Timeout;
  private runningCheck: Promise<void> | null = null;

  constructor(
    private readonly databaseUrl: string,
    private readonly logger: Logger,
    private readonly timeouts: Timeouts
  ) {
    super();
    // Each job subscribes once, so the count is fixed but above the default of 10.
    this.setMaxListeners(0);
  }

  async start(): Promise<void> {
    await this.openConnection();
    this.checkTimer = setInterval(() => {
      this.runningCheck ??= this.checkConnection().finally(() => {
        this.runningCheck = null;
      });
    }, this.timeouts.listenerCheckIntervalMs);
  }

  async stop(): Promise<void> {
    clearInterval(this.checkTimer);
    await this.runningCheck;
    await this.closeConnection();
  }

  private async checkConnection(): Promise<void> {
    try {
      if (this.client) {
        await this.client.query('SELECT 1');
      } else {
        await this.openConnection();
        this.emit('reconnect');
      }
    } catch (error) {
      this.logger.warn({ err: error }, 'LISTEN connection is unavailable');
      await this.closeConnection();
    }
  }

  private async openConnection(): Promise<void> {
    const client = new pg.Client({
      connectionString: this.databaseUrl,
      application_name: 'fobless-listener',
      connectionTimeoutMillis: this.timeouts.listenerCheckMs,
      query_timeout: this.timeouts.listenerCheckMs,
    });
    this.client = client;
    client.on('error', error => {
      this.logger.warn({ err: error }, 'LISTEN connection lost');
    });
    client.on('notification', ({ payload = '' }) => this.emitSignal(payload));
    await client.connect();
    await client.query(`LISTEN ${SIGNAL_CHANNEL}`);
  }

  /** An exception here would be thrown inside pg's socket handler, and end the process. */
  private emitSignal(payload: string): void {
    try {
      // Only publishSignals writes to the channel, though maybe that of another version.
      this.emit('signal', JSON.parse(payload) as Signal);
    } catch (error) {
      this.logger.error({ err: error }, 'Failed to handle a signal');
    }
  }

  private async closeConnection(): Promise<void> {
    const { client } = this;
    this.client = null;
    await client?.end();
  }
}
