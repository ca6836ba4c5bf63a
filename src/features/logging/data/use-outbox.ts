import { useMemo } from 'react';

import { useServices } from '@/core/services/services-context';
import { useStoreApi, useStoreState } from '@/core/stores/use-store';

import { isDiscarded, type OutboxItem } from '../domain/outbox-item';
import { createOutboxActions, type OutboxActions } from './outbox-actions';
import { outboxStore } from './outbox-store';

/** The items to display, which excludes those with a queued `delete`. */
export function useOutboxItems(): readonly OutboxItem[] {
  const items = useStoreState(outboxStore, (state) => state.items);
  return useMemo(() => items.filter((item) => !isDiscarded(item)), [items]);
}

export function useOutboxActions(): OutboxActions {
  return createOutboxActions(useStoreApi(outboxStore), useServices().files);
}
