// The real server with stand-ins handed in, for development and for tests.
import { parseConfig } from '@fobless/server/config/config';
import type { Environment } from '@fobless/server/config/environment';
import { createLogger } from '@fobless/server/config/logger';
import type { Dependencies } from '@fobless/server/context';
import { startServer } from '@fobless/server/startServer';
import type { RunningServer } from '@fobless/server/startServer';
import { APP_URL_PREFIX } from '@fobless/shared';
import { fakeReceiptVerifier } from './fakeReceiptVerifier';
import { createOutboxSenders, Outbox } from './Outbox';
import { SettableClock } from './SettableClock';

export interface DevServerOptions {
  databaseUrl: string;
  /** Variables that replace the defaults, which listen on a free loopback port. */
  environment?: Environment;
  clock?: SettableClock;
  /** Logs each mail, SMS and push. The default is the server's logger. */
  outboxLogger?: Dependencies['logger'];
  /** Dependencies that replace the stand-ins. */
  dependencies?: Partial<Dependencies>;
}

export interface DevServer extends RunningServer {
  url: string;
  clock: SettableClock;
  outbox: Outbox;
}

const DEFAULT_ENVIRONMENT = {
  PORT: '0',
  PUBLIC_URL: 'http://localhost:3000',
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'Fobless <fobless@example.com>',
};

export async function startDevServer({
  databaseUrl,
  environment,
  clock = new SettableClock(),
  outboxLogger,
  dependencies,
}: DevServerOptions): Promise<DevServer> {
  const logger = dependencies?.logger ?? createLogger('error');
  const outbox = new Outbox(outboxLogger ?? logger);
  const server = await startServer({
    config: parseConfig({
      ...DEFAULT_ENVIRONMENT,
      ...environment,
      DATABASE_URL: databaseUrl,
    }),
    logger,
    clock,
    ...createOutboxSenders(outbox),
    receiptVerifier: fakeReceiptVerifier,
    appUrlPrefix: APP_URL_PREFIX,
    ...dependencies,
  });
  return { ...server, url: `http://127.0.0.1:${server.port}`, clock, outbox };
}
