// The production entry point.
import { APP_URL_PREFIX } from '@fobless/shared';
import { parseConfig } from './config/config';
import { loadEnvironment } from './config/environment';
import { createLogger } from './config/logger';
import { systemClock } from './context';
import { runMain } from './helpers/runMain';
import { createSmtpMailSender } from './services/mail/mailSender';
import { createApnsSender } from './services/notifications/apnsSender';
import { createKannelSmsSender } from './services/notifications/smsSender';
import { createWebPushSender } from './services/notifications/webPushSender';
import { startServer, stopServerOnSignal } from './startServer';

runMain(async () => {
  const config = parseConfig(loadEnvironment());
  const server = await startServer({
    config,
    logger: createLogger(config.LOG_LEVEL),
    clock: systemClock,
    mailSender: createSmtpMailSender(config),
    smsSender: createKannelSmsSender(config),
    apnsSender: createApnsSender(config),
    webPushSender: createWebPushSender(config),
    receiptVerifier: null,
    appUrlPrefix: APP_URL_PREFIX,
  });
  await stopServerOnSignal(server);
});
