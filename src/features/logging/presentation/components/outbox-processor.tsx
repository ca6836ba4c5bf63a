import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, useEffectEvent } from 'react';

import { useApi } from '@/core/api/api-provider';
import { useOverlays } from '@/core/components/overlays/use-overlays';
import {
  connectivityStore,
  useIsOnline,
} from '@/core/connectivity/connectivity-store';
import { useServices } from '@/core/services/services-context';
import { useStoreApi, useStoreState } from '@/core/stores/use-store';
import { formatLocomotive } from '@/features/railroads/domain/railroad';
import { useApplySightingChanges } from '@/features/sightings/data/sighting-changes';

import { clearSubmittedDraft, draftStore } from '../../data/draft-store';
import { startOutboxRunner } from '../../data/outbox-runner';
import { outboxActivityStore, outboxStore } from '../../data/outbox-store';
import type { SendResult } from '../../data/send-item';
import {
  endBackoff,
  getItemKind,
  type OutboxItem,
} from '../../domain/outbox-item';
import { strings } from '../../strings';

function getSentMessage(result: SendResult, item: OutboxItem): string {
  if (getItemKind(item) === 'edit') return strings.outbox.updated;
  const newUnits =
    'firstSeenLocomotives' in result ? result.firstSeenLocomotives : [];
  const [unit] = newUnits;
  if (!unit) return strings.outbox.posted;
  return newUnits.length === 1
    ? strings.outbox.postedFirst(formatLocomotive(unit, unit.number))
    : strings.outbox.postedFirsts(newUnits.length);
}

/** Sends the signed-in account's outbox while the phone has a network. */
export function OutboxProcessor(): null {
  const api = useApi();
  const { files, reportError } = useServices();
  const outbox = useStoreApi(outboxStore);
  const drafts = useStoreApi(draftStore);
  const activity = useStoreApi(outboxActivityStore);
  const hasNetwork = useStoreState(
    connectivityStore,
    (state) => state.hasNetwork
  );
  const isOnline = useIsOnline();
  const applyChanges = useApplySightingChanges();
  const { showToast, showErrorToast } = useOverlays();

  const onSent = useEffectEvent((result: SendResult, item: OutboxItem) => {
    applyChanges([result]);
    if (result.status !== 'published') return;
    void notificationAsync(NotificationFeedbackType.Success);
    showToast(getSentMessage(result, item));
  });

  const onRefused = useEffectEvent((item: OutboxItem) =>
    showErrorToast(strings.outbox.refusedToasts[getItemKind(item)])
  );

  useEffect(() => {
    if (!hasNetwork) return;
    return startOutboxRunner({
      api,
      files,
      outbox,
      activity,
      reportError,
      onSent: (result, item) => onSent(result, item),
      onRefused: (item) => onRefused(item),
    });
  }, [hasNetwork, api, files, outbox, activity, reportError]);

  useEffect(() => {
    if (!isOnline) return;
    outbox
      .saveState(({ items }) => ({
        items: items.map((item) => endBackoff(item, Date.now())),
      }))
      .catch(reportError);
  }, [isOnline, outbox, reportError]);

  useEffect(() => {
    clearSubmittedDraft(drafts, outbox).catch(reportError);
  }, [drafts, outbox, reportError]);

  return null;
}
