import { Image } from 'expo-image';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/core/components/button';
import { IconButton } from '@/core/components/icon-button';
import { Row } from '@/core/components/layout';
import { RADII } from '@/core/theme/tokens';
import type { CurrentUser } from '@/features/auth/data/use-current-user';
import { Avatar } from '@/features/photos/presentation/components/avatar';

import type { AvatarChange } from '../../../domain/profile-form';
import { strings } from '../../../strings';

interface EditProfileAvatarProps {
  readonly user: CurrentUser;
  readonly change: AvatarChange;
  readonly isProcessing: boolean;
  readonly onPick: () => void;
  readonly onRemove: () => void;
}

export function EditProfileAvatar({
  user,
  change,
  isProcessing,
  onPick,
  onRemove,
}: EditProfileAvatarProps): ReactNode {
  const avatarUrl = change.kind === 'unchanged' ? user.avatarUrl : null;
  const hasPhoto = avatarUrl !== null || change.kind === 'picked';
  return (
    <Row gap="md" isWrapping>
      <View>
        <Avatar user={{ ...user, avatarUrl }} size="lg" />
        {change.kind === 'picked' && (
          <Image
            source={{ uri: change.uri }}
            accessibilityLabel=""
            style={[StyleSheet.absoluteFill, { borderRadius: RADII.full }]}
          />
        )}
      </View>
      <Button
        label={hasPhoto ? strings.edit.changePhoto : strings.edit.addPhoto}
        variant="tinted"
        isCompact
        isLoading={isProcessing}
        onPress={onPick}
      />
      {hasPhoto && (
        <IconButton
          icon={Trash}
          background="field"
          accessibilityLabel={strings.edit.removePhoto}
          onPress={onRemove}
        />
      )}
    </Row>
  );
}
