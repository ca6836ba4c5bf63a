import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import type { Schemas } from '@/core/api/types';
import { Icon } from '@/core/components/icon';
import { Column, Row } from '@/core/components/layout';
import { Text } from '@/core/components/text';
import { Touchable } from '@/core/components/touchable';
import { formatDate } from '@/core/format/time';
import { useFormatHandle } from '@/core/hooks/use-format-handle';
import { Avatar } from '@/features/photos/presentation/components/avatar';

import { strings } from '../../../strings';

interface ReportUserProps {
  readonly user: Schemas['UserSummary'] & {
    readonly suspendedAt?: string | null;
  };
  readonly bio?: string;
}

/** Links to the profile, unless a suspension hides it. */
export function ReportUser({ user, bio }: ReportUserProps): ReactNode {
  const formatHandle = useFormatHandle();
  const identity = (
    <Row gap="md">
      <Avatar user={user} />
      <Column isFlexible>
        <Text variant="bodyStrong">{formatHandle(user.handle)}</Text>
        {user.suspendedAt && (
          <Text variant="caption" color="error">
            {strings.queue.suspendedSince(formatDate(user.suspendedAt))}
          </Text>
        )}
      </Column>
      {!user.suspendedAt && <Icon icon={ChevronRight} color="textSecondary" />}
    </Row>
  );
  return (
    <Column gap="sm">
      {user.suspendedAt ? (
        identity
      ) : (
        <Touchable
          role="link"
          aria-label={strings.queue.openProfile(user.handle)}
          onPress={() => router.push(`/user/${user.id}`)}
        >
          {identity}
        </Touchable>
      )}
      {Boolean(bio) && <Text variant="callout">{bio}</Text>}
    </Column>
  );
}
