// The entry point that startServerProcess forks. Mail goes to SMTP_URL, and SMS
// and pushes go to stand-ins.
import { parseConfig } from '@fobless/server/config/config';
import { createLogger } from '@fobless/server/config/logger';
import { DEFAULT_TIMEOUTS } from '@fobless/server/config/timeouts';
import { runMain } from '@fobless/server/helpers/runMain';
import { createSmtpMailSender } from '@fobless/server/services/mail/mailSender';
import { startServer, stopServerOnSignal } from '@fobless/server/startServer';
import { APP_URL_PREFIX } from '@fobless/shared';
import { createOutboxSenders, Outbox } from '../server/Outbox';
import { SettableClock } from '../server/SettableClock';
import type { ServerPorts, ServerProcessOptions } from './startServerProcess';

// The process must not outlive its parent, and the channel must not keep it alive.
process.on('disconnect', () => process.exit(1));
process.channel?.unref();

runMain(async () => {
  // startServerProcess wrote the argument.
  const options = JSON.parse(process.argv[2] ?? '') as ServerProcessOptions;
  const timeouts = { ...DEFAULT_TIMEOUTS, ...options.timeouts };
  const config = parseConfig(options.environment);
  const logger = createLogger(config.LOG_LEVEL);
  const clock = new SettableClock();
  if (options.startTime) {
    clock.setTime(options.startTime);
  }
  const server = await startServer(
    {
      config,
      logger,
      clock,
      ...createOutboxSenders(new Outbox(logger)),
      mailSender: createSmtpMailSender(config),
      receiptVerifier: null,
      appUrlPrefix: APP_URL_PREFIX,
    },
    timeouts
  );
  const stopped = stopServerOnSignal(server, timeouts.shutdownMs);
  const { port, teltonikaPort, metricsPort } = server;
  process.send?.({ port, teltonikaPort, metricsPort } satisfies ServerPorts);
  await stopped;
});
