import { omit } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { AccessibilityInfo } from 'react-native';

import { useApi } from '@/core/api/api-provider';
import { useOverlays } from '@/core/components/overlays/use-overlays';
import { useServices } from '@/core/services/services-context';
import { useStoreApi, useStoreState } from '@/core/stores/use-store';
import { uploadPhoto } from '@/features/photos/data/upload-photo';
import { usePhotoPicker } from '@/features/photos/presentation/use-photo-picker';
import { strings as photoStrings } from '@/features/photos/strings';

import { unsentStore } from '../../../data/message-stores';
import { useSendMessage } from '../../../data/use-send-message';
import type { MessageContent, ThreadSide } from '../../../domain/message';
import { strings } from '../../../strings';

const EMPTY_DRAFT: MessageContent = { text: '', photo: null };

interface ComposerControls {
  readonly draft: MessageContent;
  readonly isAddingPhoto: boolean;
  readonly updateDraft: (change: Partial<MessageContent>) => void;
  readonly pickPhoto: () => void;
  readonly sendDraft: () => void;
}

export function useComposer({ userId, isTeam }: ThreadSide): ComposerControls {
  const api = useApi();
  const { files } = useServices();
  const { showApiError } = useOverlays();
  const sendMessage = useSendMessage();
  const store = useStoreApi(unsentStore);
  const draft = useStoreState(
    unsentStore,
    ({ drafts }) => drafts[userId] ?? EMPTY_DRAFT
  );

  // Synchronous, unlike `saveState`, so that the text input never lags its value.
  function updateDraft(change: Partial<MessageContent>): void {
    store.setState(({ drafts }) => ({
      drafts: {
        ...drafts,
        [userId]: { ...EMPTY_DRAFT, ...drafts[userId], ...change },
      },
    }));
  }

  const picker = usePhotoPicker(async ({ uri, width, height }) => {
    try {
      const storageKey = await uploadPhoto(api, files, uri);
      updateDraft({ photo: { storageKey, width, height } });
      AccessibilityInfo.announceForAccessibility(photoStrings.added);
    } catch (error) {
      showApiError(error, strings.errors);
    }
  });

  function sendDraft(): void {
    sendMessage({
      id: randomUUID(),
      userId,
      isFromTeam: isTeam,
      text: draft.text.trim(),
      photo: draft.photo,
      readAt: null,
      createdAt: new Date().toISOString(),
    });
    store.setState(({ drafts }) => ({ drafts: omit(drafts, [userId]) }));
  }

  return {
    draft,
    updateDraft,
    sendDraft,
    pickPhoto: picker.showSourceMenu,
    isAddingPhoto: picker.isProcessing,
  };
}
