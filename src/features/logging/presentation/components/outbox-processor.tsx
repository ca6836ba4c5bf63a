import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, useEffectEvent } from 'react';

import type { ErrorCode } from '@/core/api/api-error';
import { useApi } from '@/core/api/api-provider';
import { getCodeMessage } from '@/core/api/error-message';
import { useOverlays } from '@/core/components/overlays/use-overlays';
import {
  connectivityStore,
  useIsOnline,
} from '@/core/connectivity/connectivity-store';
import { useServices } from '@/core/services/services-context';
import { useStoreApi, useStoreState } from '@/core/stores/use-store';
import { useRailroadsQuery } from '@/features/railroads/data/use-railroads';
import { useApplySightingChanges } from '@/features/sightings/data/sighting-changes';

import { startOutboxRunner } from '../../data/outbox-runner';
import { outboxActivityStore, outboxStore } from '../../data/outbox-store';
import type { SendResult } from '../../data/send-item';
import { useRailcamsQuery } from '../../data/use-railcams';
import { advanceItem, type OutboxItem } from '../../domain/outbox-item';
import { strings } from '../../strings';

function getSentMessage(result: SendResult, { operation }: OutboxItem): string {
  if (operation === 'update') return strings.outbox.updated;
  const newUnits =
    'firstSeenLocomotives' in result ? result.firstSeenLocomotives : [];
  const [unit] = newUnits;
  if (!unit) return strings.outbox.posted;
  return newUnits.length === 1
    ? strings.outbox.postedFirst(`${unit.reportingMark} ${unit.number}`)
    : strings.outbox.postedFirsts(newUnits.length);
}

/** Sends the signed-in account's outbox while the phone has a network. */
export function OutboxProcessor(): null {
  const api = useApi();
  const { files, reportError } = useServices();
  const outbox = useStoreApi(outboxStore);
  const activity = useStoreApi(outboxActivityStore);
  const hasNetwork = useStoreState(
    connectivityStore,
    (state) => state.hasNetwork
  );
  const isOnline = useIsOnline();
  const applyChanges = useApplySightingChanges();
  const { showToast, showErrorToast } = useOverlays();

  // Loaded ahead of time, so that the form works with no network.
  useRailroadsQuery();
  useRailcamsQuery();

  const onSent = useEffectEvent((result: SendResult, item: OutboxItem) => {
    applyChanges([result]);
    if (result.status !== 'published') return;
    void notificationAsync(NotificationFeedbackType.Success);
    showToast(getSentMessage(result, item));
  });

  const onRefused = useEffectEvent((code: ErrorCode) =>
    showErrorToast(
      strings.outbox.refusedToast(getCodeMessage(code, strings.errors))
    )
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
      onRefused: (code) => onRefused(code),
    });
  }, [hasNetwork, api, files, outbox, activity, reportError]);

  useEffect(() => {
    if (!isOnline) return;
    void outbox.hydration.then(() => {
      const { items } = outbox.getState();
      if (items.length > 0)
        outbox.setState({
          items: items.map((item) => advanceItem(item, Date.now())),
        });
    });
  }, [isOnline, outbox]);

  return null;
}
