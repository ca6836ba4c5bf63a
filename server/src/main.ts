import { withTimeout } from 'es-toolkit';

import { createApp } from './app.ts';
import { runCommand } from './cli/run-command.ts';
import { systemClock } from './clock.ts';
import { parseSettings, serverSettingsSchema } from './config.ts';
import { createIdentityProviders } from './gateways/identity/index.ts';
import { createSmtpMailer } from './gateways/mailer.ts';
import { createPhotoStorage } from './gateways/photo-storage/index.ts';
import { createLogger } from './logger.ts';
import { startServer } from './server.ts';
import { waitForShutdownSignal } from './shutdown-signal.ts';

const SHUTDOWN_TIMEOUT_MS = 30_000;

await runCommand(async () => {
  const settings = parseSettings(serverSettingsSchema, process.env);
  const logger = createLogger(settings.LOG_LEVEL);
  // Node's own report would print the parameters of a failed query.
  process.on('uncaughtException', (err) => {
    logger.fatal({ err }, 'Server crashed');
    process.exit(1);
  });

  const server = await startServer({
    databaseUrl: settings.DATABASE_URL,
    databasePoolSize: settings.DATABASE_POOL_SIZE,
    host: settings.HOST,
    port: settings.PORT,
    trustedProxyCount: settings.TRUSTED_PROXY_COUNT,
    requestsPerMinute: settings.REQUESTS_PER_MINUTE,
    gateways: {
      clock: systemClock,
      logger,
      mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
      photoStorage: createPhotoStorage(settings),
      identityProviders: await createIdentityProviders(process.env),
    },
    createRequestListener: createApp,
  });
  await server.dependencies.jobQueue.startWorkers(server.dependencies);
  logger.info({ port: server.port }, 'Server started');

  await waitForShutdownSignal();
  logger.info('Server stopping');
  await withTimeout(server.close, SHUTDOWN_TIMEOUT_MS);
  logger.info('Server stopped');
  // During an outage, the socket adapter's reconnection timer outlives `close`.
  process.exit(0);
});
