import type { ReactNode } from 'react';

import { AlertListener } from '@/features/alerts/presentation/components/alert-listener';
import { AccountSync } from '@/features/auth/presentation/components/account-sync';
import { BadgeCelebration } from '@/features/badges/presentation/components/badge-celebration';
import { VisibilityListener } from '@/features/follows/presentation/components/visibility-listener';
import { CatalogPreloader } from '@/features/logging/presentation/components/catalog-preloader';
import { OutboxProcessor } from '@/features/logging/presentation/components/outbox-processor';
import { MessageListener } from '@/features/messages/presentation/components/message-listener';
import { SightingSync } from '@/features/sightings/presentation/components/sighting-sync';

/** The listeners and processors that stay mounted on every route. */
export function BackgroundTasks(): ReactNode {
  return (
    <>
      <SightingSync />
      <OutboxProcessor />
      <CatalogPreloader />
      <VisibilityListener />
      <AlertListener />
      <MessageListener />
      <BadgeCelebration />
      <AccountSync />
    </>
  );
}
