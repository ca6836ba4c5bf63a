import { router } from 'expo-router';
import { Fragment, type ReactNode } from 'react';

import { Divider } from '@/core/components/layout';

import { useOutboxItems } from '../../data/use-outbox';
import { OutboxRow } from './outbox-row';

/** The outbox's items, newest first, for the top of a list of sightings. */
export function PendingSightingRows(): ReactNode {
  return [...useOutboxItems()].reverse().map((item) => (
    <Fragment key={item.draft.id}>
      <OutboxRow item={item} onPress={() => router.push('/outbox')} />
      <Divider />
    </Fragment>
  ));
}
