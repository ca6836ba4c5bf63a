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
import { showOnMap } from '@/features/sightings/presentation/show-on-map';

import { draftStore } from '../../../data/draft-store';
import {
  createDraft,
  type Draft,
  hasContent,
  type ValidDraft,
} from '../../../domain/draft';
import { strings } from '../../../strings';
import { SightingFormScreen } from './_sighting-form';
import { useSightingForm } from './_use-sighting-form';
import { useStoredDraft } from './_use-stored-draft';

interface DraftFormProps {
  readonly initialDraft: Draft;
  readonly onStartOver: () => void;
}

function DraftForm({ initialDraft, onStartOver }: DraftFormProps): ReactNode {
  const { showConfirmation, showMenu } = useOverlays();
  const form = useSightingForm(initialDraft);
  const { submitDraft, discardDraft } = useStoredDraft(form, initialDraft);
  const now = useNow();

  function closeForm(): void {
    if (!hasContent(form.getValues())) return goBack();
    showMenu({
      title: strings.draft.closeTitle,
      items: [
        { label: strings.draft.keep, icon: FileClock, onPress: goBack },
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
      {hasContent(initialDraft) && (
        <Banner
          tone="primary"
          icon={FileClock}
          message={strings.draft.restored(
            formatTimeAgo(initialDraft.observedAt, now)
          )}
          action={{ label: strings.draft.startOver, onPress: confirmStartOver }}
        />
      )}
    </SightingFormScreen>
  );
}

/** Resumes the stored draft, or else starts one at the current time. */
export function NewSighting(): ReactNode {
  const store = useStoreApi(draftStore);

  function loadDraft(): Draft {
    const { draft, defaults } = store.getState();
    return draft ?? createDraft(randomUUID(), defaults, new Date());
  }

  const [draft, setDraft] = useState(loadDraft);
  return (
    <DraftForm
      key={draft.id}
      initialDraft={draft}
      onStartOver={() => setDraft(loadDraft())}
    />
  );
}
