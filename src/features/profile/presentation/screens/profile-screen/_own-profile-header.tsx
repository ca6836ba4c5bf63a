import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';

import { FloatingSurface } from '@/core/components/floating-surface';
import { Icon } from '@/core/components/icon';
import { Column, Row } from '@/core/components/layout';
import { Text } from '@/core/components/text';
import { Touchable } from '@/core/components/touchable';
import { isLongHandle } from '@/core/hooks/use-format-handle';
import { useHasLargeText } from '@/core/hooks/use-has-large-text';
import { useIsNarrowLayout } from '@/core/hooks/use-is-narrow-layout';
import { SPACING } from '@/core/theme/tokens';
import type { CurrentUser } from '@/features/auth/data/use-current-user';
import { Avatar } from '@/features/photos/presentation/components/avatar';

import { strings } from '../../../strings';
import { ProfileHandle } from '../../components/profile-handle';
import { SettingsButton } from './_settings-button';

export function OwnProfileHeader({
  user,
}: {
  readonly user: CurrentUser;
}): ReactNode {
  const openEditor = (): void => router.push('/edit-profile');
  const hasLargeText = useHasLargeText();
  const isNarrow = useIsNarrowLayout();
  const handle = user.handle ?? '';
  const isStacked = hasLargeText || (isNarrow && isLongHandle(handle));
  const handleAndBio = (
    <>
      <ProfileHandle handle={handle} />
      {user.bio === '' ? (
        <Touchable hitSlop={SPACING.md} onPress={openEditor}>
          <Text variant="calloutStrong" color="primary">
            {strings.addBio}
          </Text>
        </Touchable>
      ) : (
        <Text variant="callout" color="textSecondary" numberOfLines={3}>
          {user.bio}
        </Text>
      )}
    </>
  );
  return (
    <Column gap="sm">
      <Row gap="md">
        <Touchable aria-label={strings.edit.title} onPress={openEditor}>
          <Avatar user={user} size="lg" />
          <FloatingSurface
            style={{
              position: 'absolute',
              right: -SPACING.xxs,
              bottom: -SPACING.xxs,
              padding: SPACING.xs + SPACING.xxs,
            }}
          >
            <Icon icon={Pencil} size="xs" />
          </FloatingSurface>
        </Touchable>
        <Column isFlexible>{!isStacked && handleAndBio}</Column>
        <SettingsButton />
      </Row>
      {isStacked && handleAndBio}
    </Column>
  );
}
