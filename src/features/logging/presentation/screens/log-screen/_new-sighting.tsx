import { randomUUID } from 'expo-crypto';
import FileClock from 'lucide-react-native/icons/file-clock';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';

import { Banner } from '@/core/components/banner';
import { useOverlays } from '@/core/components/overlays/use-overlays';
import { formatTimeAgo } from '@/core/format/time';
import { useNow } from '@/core/hooks/use-now';
import { goBack } from '@/core/navigation/go-back';
import { useStoreApi } from '@/core/stores/use-store';
import { useRailroad } from '@/features/railroads/data/use-railroads';
import type { TypedLocomotive } from '@/features/railroads/domain/parse-locomotives';
import { formatLocomotive } from '@/features/railroads/domain/railroad';
import { showOnMap } from '@/features/sightings/presentation/show-on-map';

import { draftStore } from '../../../data/draft-store';
import {
  createDraft,
  type Draft,
  hasContent,
  type ValidDraft,
} from '../../../domain/draft';
import { strings } from '../../../strings';
import { useSaveErrorHandler } from '../../hooks/use-save-error-handler';
import { SightingFormScreen } from './_sighting-form';
import { useSightingForm } from './_use-sighting-form';
import { useStoredDraft } from './_use-stored-draft';

interface NewSightingProps {
  /** Prefills a new draft. A stored draft is resumed without it. */
  readonly leader?: TypedLocomotive;
}

interface LoadedDraft {
  readonly initialDraft: Draft;
  readonly prefilledUnits: readonly TypedLocomotive[];
}

interface DraftFormProps extends NewSightingProps, LoadedDraft {
  readonly onStartOver: () => void;
}

function DraftForm({
  initialDraft,
  prefilledUnits,
  leader,
  onStartOver,
}: DraftFormProps): ReactNode {
  const { showConfirmation, showMenu } = useOverlays();
  const form = useSightingForm(initialDraft);
  const { submitDraft, saveDraft, discardDraft } = useStoredDraft(
    form,
    initialDraft,
    prefilledUnits
  );
  const handleSaveError = useSaveErrorHandler();
  const leaderRailroad = useRailroad(leader?.railroadId);
  const now = useNow();

  function closeForm(): void {
    if (!hasContent(form.getValues(), prefilledUnits)) return goBack();
    showMenu({
      title: strings.draft.closeTitle,
      items: [
        {
          label: strings.draft.keep,
          icon: FileClock,
          onPress: () => saveDraft().then(goBack, handleSaveError),
        },
        {
          label: strings.draft.discard,
          icon: Trash,
          isDestructive: true,
          onPress: () => discardDraft().then(goBack),
        },
      ],
    });
  }

  async function postDraft(draft: ValidDraft): Promise<void> {
    await submitDraft(draft);
    showOnMap(draft.id, draft.position);
  }

  const confirmStartOver = (): void =>
    showConfirmation({
      ...strings.draft.startOverConfirmation,
      isDestructive: true,
      onConfirm: () => discardDraft().then(onStartOver),
    });

  return (
    <SightingFormScreen
      form={form}
      mode="new"
      onSubmit={postDraft}
      onClose={closeForm}
    >
      {hasContent(initialDraft, prefilledUnits) && (
        <Banner
          tone="primary"
          icon={FileClock}
          message={strings.draft.restored(
            formatTimeAgo(initialDraft.observedAt, now),
            leader && formatLocomotive(leaderRailroad, leader.number)
          )}
          action={{ label: strings.draft.startOver, onPress: confirmStartOver }}
        />
      )}
    </SightingFormScreen>
  );
}

/** Resumes the stored draft, or else starts one at the current time. */
export function NewSighting({ leader }: NewSightingProps): ReactNode {
  const store = useStoreApi(draftStore);

  function loadDraft(): LoadedDraft {
    const { draft, defaults } = store.getState();
    if (draft) return { initialDraft: draft, prefilledUnits: [] };
    const newDraft = createDraft(randomUUID(), defaults, new Date(), leader);
    return { initialDraft: newDraft, prefilledUnits: newDraft.locomotives };
  }

  const [loadedDraft, setLoadedDraft] = useState(loadDraft);
  return (
    <DraftForm
      key={loadedDraft.initialDraft.id}
      {...loadedDraft}
      leader={leader}
      onStartOver={() => setLoadedDraft(loadDraft())}
    />
  );
}
