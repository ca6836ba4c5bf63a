import { createApp } from './app.ts';
import { runCommand, waitForShutdownSignal } from './cli/run-command.ts';
import { systemClock } from './clock.ts';
import { parseSettings, serverSettingsSchema } from './config.ts';
import { createIdentityProviders } from './gateways/identity/index.ts';
import { createSmtpMailer } from './gateways/mailer.ts';
import { createPhotoStorage } from './gateways/photo-storage/index.ts';
import { createLogger } from './logger.ts';
import { startServer } from './server.ts';

await runCommand(async () => {
  const settings = parseSettings(serverSettingsSchema, process.env);
  const logger = createLogger(settings.LOG_LEVEL);

  const server = await startServer({
    databaseUrl: settings.DATABASE_URL,
    host: settings.HOST,
    port: settings.PORT,
    gateways: {
      clock: systemClock,
      logger,
      mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
      photoStorage: createPhotoStorage(settings),
      identityProviders: await createIdentityProviders(process.env),
    },
    createRequestListener: (dependencies) =>
      createApp(dependencies, {
        trustedProxyCount: settings.TRUSTED_PROXY_COUNT,
      }),
  });
  await server.dependencies.jobQueue.startWorkers(server.dependencies);
  logger.info({ port: server.port }, 'Server started');

  await waitForShutdownSignal();
  await server.close();
  logger.info('Server stopped');
});
