import { accountsModule } from './accounts/index.ts';
import { alertsModule } from './alerts/index.ts';
import { authModule } from './auth/index.ts';
import { badgesModule } from './badges/index.ts';
import { followsModule } from './follows/index.ts';
import { galleryModule } from './gallery/index.ts';
import { geographyModule } from './geography/index.ts';
import { giveawaysModule } from './giveaways/index.ts';
import { healthModule } from './health/index.ts';
import { logbookModule } from './logbook/index.ts';
import { mapModule } from './map/index.ts';
import { messagesModule } from './messages/index.ts';
import { moderationModule } from './moderation/index.ts';
import type { Module } from './module.ts';
import { photosModule } from './photos/index.ts';
import { profilesModule } from './profiles/index.ts';
import { proposalsModule } from './proposals/index.ts';
import { railroadsModule } from './railroads/index.ts';
import { rosterModule } from './roster/index.ts';
import { sightingsModule } from './sightings/index.ts';
import { watchlistModule } from './watchlist/index.ts';

export const MODULES: readonly Module[] = [
  healthModule,
  authModule,
  accountsModule,
  railroadsModule,
  geographyModule,
  mapModule,
  sightingsModule,
  photosModule,
  rosterModule,
  proposalsModule,
  followsModule,
  profilesModule,
  galleryModule,
  logbookModule,
  badgesModule,
  giveawaysModule,
  alertsModule,
  watchlistModule,
  messagesModule,
  moderationModule,
];

export const ROUTES = MODULES.flatMap((module) => module.routes);

export const JOBS = MODULES.flatMap((module) => module.jobs ?? []);
