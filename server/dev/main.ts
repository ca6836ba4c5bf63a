import { fileURLToPath } from 'node:url';

import pretty from 'pino-pretty';

import { runCommand } from '../src/cli/run-command.ts';
import { systemClock } from '../src/clock.ts';
import { parseSettings, serverSettingsSchema } from '../src/config.ts';
import { createDatabase } from '../src/db/client.ts';
import { withClient } from '../src/db/connect.ts';
import { migrateDatabase } from '../src/db/migrate.ts';
import { createDiskPhotoStorage } from '../src/gateways/photo-storage/disk.ts';
import { createLogger } from '../src/logger.ts';
import { startServer } from '../src/server.ts';
import { waitForShutdownSignal } from '../src/shutdown-signal.ts';
import { createDatabaseIfAbsent, DEV_DATABASE_URL } from './database.ts';
import { createDevApp } from './dev-app.ts';
import { createFakeIdentityProvider } from './fake-identity-provider.ts';
import { createRecordingMailer } from './recording-mailer.ts';
import { seedDevDatabase } from './seed/index.ts';

const DEFAULT_PHOTO_DIRECTORY = fileURLToPath(
  new URL('../.data/photos', import.meta.url)
);

const devSettingsSchema = serverSettingsSchema.pick({
  HOST: true,
  PORT: true,
  PHOTO_DIRECTORY: true,
});

await runCommand(async () => {
  const settings = parseSettings(devSettingsSchema, process.env);
  const photoStorage = createDiskPhotoStorage(
    settings.PHOTO_DIRECTORY ?? DEFAULT_PHOTO_DIRECTORY
  );
  const mailer = createRecordingMailer(({ to, subject }) =>
    console.log(`Mail to ${to}: ${subject}`)
  );

  await createDatabaseIfAbsent(new URL(DEV_DATABASE_URL).pathname.slice(1));
  await migrateDatabase(DEV_DATABASE_URL);
  await withClient(DEV_DATABASE_URL, (client) =>
    seedDevDatabase({
      database: createDatabase(client),
      clock: systemClock,
      photoStorage,
    })
  );

  const server = await startServer({
    databaseUrl: DEV_DATABASE_URL,
    host: settings.HOST,
    port: settings.PORT,
    gateways: {
      clock: systemClock,
      logger: createLogger('warn', pretty()),
      mailer,
      photoStorage,
      identityProviders: [
        createFakeIdentityProvider('apple'),
        createFakeIdentityProvider('google'),
      ],
    },
    createRequestListener: (dependencies) => createDevApp(dependencies, mailer),
  });
  console.log(`The Rollby API is ready at http://localhost:${server.port}`);
  await server.dependencies.jobQueue.startWorkers(server.dependencies);

  await waitForShutdownSignal();
  await server.close();
});
