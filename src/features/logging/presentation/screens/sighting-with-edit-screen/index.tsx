import { isEqual } from 'es-toolkit';
import { router } from 'expo-router';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement, ReactNode } from 'react';

import { Banner } from '@/core/components/banner';
import { useRailroads } from '@/features/railroads/data/use-railroads';
import type { Sighting } from '@/features/sightings/domain/sighting';
import type { PendingEdit } from '@/features/sightings/presentation/pending-edit';
import { SightingScreen } from '@/features/sightings/presentation/screens/sighting-screen';

import { useOutboxItems } from '../../../data/use-outbox';
import { applyDraft } from '../../../domain/apply-draft';
import type { Draft } from '../../../domain/draft';
import { strings } from '../../../strings';
import { DraftPhotoImage } from '../../components/draft-photo-image';
import { formatPosition } from '../../format-position';

const OUTBOX_ACTION = {
  label: strings.outbox.title,
  onPress: () => router.push('/outbox'),
};

/** Undefined when `draft` has the same photos as `sighting`. */
function renderChangedPhotos(
  sighting: Sighting,
  draft: Draft
): ReactElement[] | undefined {
  const hasSamePhotos = isEqual(
    draft.photos.map(({ storageKey }) => storageKey),
    sighting.photos.map(({ storageKey }) => storageKey)
  );
  if (hasSamePhotos) return undefined;
  return draft.photos.map((photo) => (
    <DraftPhotoImage key={photo.fileName ?? photo.storageKey} {...photo} />
  ));
}

/** A sighting's page, with the author's edit from the outbox applied. */
export function SightingWithEditScreen(): ReactNode {
  const items = useOutboxItems();
  const railroads = useRailroads();

  function findPendingEdit(sighting: Sighting): PendingEdit | undefined {
    const item = items.find(({ draft }) => draft.id === sighting.id);
    if (!item || item.operation === 'create') return undefined;
    if (item.state.status === 'refused') {
      return {
        banner: (
          <Banner
            // A toast announces the refusal.
            isAnnounced={false}
            message={strings.outbox.refusedEdit}
            action={OUTBOX_ACTION}
          />
        ),
      };
    }
    const edited = applyDraft(sighting, item.draft, railroads);
    return {
      sighting: {
        ...edited,
        locality: edited.locality ?? formatPosition(edited),
      },
      photos: renderChangedPhotos(sighting, item.draft),
      banner: (
        <Banner
          tone="primary"
          icon={CloudUpload}
          message={strings.outbox.pendingEdit}
          action={OUTBOX_ACTION}
        />
      ),
    };
  }

  return <SightingScreen findPendingEdit={findPendingEdit} />;
}
