import { router } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';

import type { Schemas } from '@/core/api/types';
import { Column, Row } from '@/core/components/layout';
import { Text } from '@/core/components/text';
import { Touchable } from '@/core/components/touchable';
import { useFormatHandle } from '@/core/hooks/use-format-handle';
import { useHasLargeText } from '@/core/hooks/use-has-large-text';
import { SIZES } from '@/core/theme/tokens';
import { Avatar } from '@/features/photos/presentation/components/avatar';

import { strings } from '../../strings';

interface UserRowProps {
  readonly user: Schemas['UserSummary'];
  readonly subtitle?: string;
}

/** A link to the user's profile, with `children` as its actions. */
export function UserRow({
  user,
  subtitle,
  children,
}: PropsWithChildren<UserRowProps>): ReactNode {
  const formatHandle = useFormatHandle();
  const hasLargeText = useHasLargeText();
  return (
    <Row gap="sm" paddingY="md">
      <Touchable
        role="link"
        aria-label={strings.openProfile(user.handle)}
        accessibilityHint={subtitle}
        onPress={() => router.push(`/user/${user.id}`)}
        style={{
          flex: 1,
          minHeight: SIZES.touchTarget,
          justifyContent: 'center',
        }}
      >
        <Row gap="md">
          {!hasLargeText && <Avatar user={user} />}
          <Column isFlexible>
            <Text variant="bodyStrong">{formatHandle(user.handle)}</Text>
            {Boolean(subtitle) && (
              <Text variant="caption" color="textSecondary" numberOfLines={1}>
                {subtitle}
              </Text>
            )}
          </Column>
        </Row>
      </Touchable>
      {children}
    </Row>
  );
}
