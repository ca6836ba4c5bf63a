import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactNode } from 'react';

import { LIMITS } from '@/core/api/generated/limits';
import { Banner } from '@/core/components/banner';
import { BareInput } from '@/core/components/form/input';
import { IconButton } from '@/core/components/icon-button';
import { Column, Row } from '@/core/components/layout';
import { Skeleton, SkeletonBlock } from '@/core/components/skeleton';
import { useChangeAnnouncement } from '@/core/hooks/use-announcement';
import { useIsNarrowLayout } from '@/core/hooks/use-is-narrow-layout';
import { strings as coreStrings } from '@/core/i18n/strings';
import { useTheme } from '@/core/theme/theme';
import { RADII, SIZES, SPACING } from '@/core/theme/tokens';
import { useIsSuspended } from '@/features/auth/data/use-current-user';
import {
  getPhotoPath,
  RemotePhoto,
} from '@/features/photos/presentation/components/remote-photo';
import { RemovePhotoButton } from '@/features/photos/presentation/components/remove-photo-button';

import type { ThreadSide } from '../../../domain/message';
import { strings } from '../../../strings';
import { useComposer } from './_use-composer';

const MAX_INPUT_HEIGHT = 132;
const PHOTO_SIZE = { width: SIZES.thumbnail, height: SIZES.thumbnail };

export function Composer({ side }: { readonly side: ThreadSide }): ReactNode {
  const { composer } = strings;
  const { colors } = useTheme();
  const { draft, isAddingPhoto, updateDraft, pickPhoto, sendDraft } =
    useComposer(side);
  const canUploadPhoto = !useIsSuspended();
  const isNarrow = useIsNarrowLayout();
  const placeholder = side.isTeam
    ? composer.replyPlaceholder
    : composer.placeholder;
  const textLength = draft.text.trim().length;
  const excessCount = textLength - LIMITS.messages.maxTextLength;
  const isEmpty = textLength === 0 && !draft.photo;
  // The banner's count changes on every keystroke.
  useChangeAnnouncement(
    excessCount > 0
      ? coreStrings.tooLong(LIMITS.messages.maxTextLength)
      : undefined
  );

  return (
    <>
      {isAddingPhoto && (
        <Skeleton>
          <SkeletonBlock {...PHOTO_SIZE} radius="field" />
        </Skeleton>
      )}
      {draft.photo && (
        <Column style={PHOTO_SIZE}>
          <RemotePhoto
            path={getPhotoPath(draft.photo.storageKey)}
            isThumbnail
            accessibilityLabel={strings.photo}
            style={{ ...PHOTO_SIZE, borderRadius: RADII.field }}
          />
          <RemovePhotoButton
            accessibilityLabel={composer.removePhoto}
            onPress={() => updateDraft({ photo: null })}
          />
        </Column>
      )}
      {excessCount > 0 && (
        <Banner isAnnounced={false} message={composer.tooLong(excessCount)} />
      )}
      <Row gap="sm" align="flex-end">
        {canUploadPhoto && (
          <IconButton
            icon={ImagePlus}
            background="field"
            accessibilityLabel={composer.addPhoto}
            requiresNetwork
            isDisabled={isAddingPhoto || draft.photo !== null}
            onPress={pickPhoto}
          />
        )}
        <BareInput
          multiline
          aria-label={composer.label}
          placeholder={isNarrow ? composer.label : placeholder}
          value={draft.text}
          onChangeText={(text) => updateDraft({ text })}
          style={{
            minHeight: SIZES.touchTarget,
            maxHeight: MAX_INPUT_HEIGHT,
            paddingHorizontal: SPACING.lg,
            paddingVertical: SPACING.md,
            borderRadius: SIZES.touchTarget / 2,
            backgroundColor: colors.field,
          }}
        />
        <IconButton
          icon={ArrowUp}
          color="onPrimary"
          background="primary"
          accessibilityLabel={composer.send}
          requiresNetwork
          isDisabled={isEmpty || isAddingPhoto || excessCount > 0}
          onPress={sendDraft}
        />
      </Row>
    </>
  );
}
