import UserCheck from 'lucide-react-native/icons/user-check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';

import { Button } from '@/core/components/button';
import { IconButton } from '@/core/components/icon-button';
import { useIsNarrowLayout } from '@/core/hooks/use-is-narrow-layout';
import { useSession } from '@/core/session/session-context';

import type { FollowChange } from '../../data/use-follow-mutation';
import type { NamedUser } from '../../data/use-profile';
import { strings } from '../../strings';

/** In a narrow row, a text label would leave no width for the handle. */
const ICON_STYLES = {
  followed: { icon: UserCheck, color: 'text', background: 'field' },
  unfollowed: { icon: UserPlus, color: 'primary', background: 'primaryTint' },
} as const;

interface FollowButtonProps {
  /** The button is disabled while `isFollowed` is undefined. */
  readonly user: NamedUser & { readonly isFollowed: boolean | undefined };
  /** Full size, as the main action of a screen. */
  readonly isProminent?: boolean;
  readonly onChange: (change: FollowChange) => void;
}

/** Renders nothing for the viewer's own account. */
export function FollowButton({
  user,
  isProminent,
  onChange,
}: FollowButtonProps): ReactNode {
  const isViewer = useSession().session?.userId === user.id;
  const isNarrow = useIsNarrowLayout();
  if (isViewer) return null;

  const { isFollowed } = user;
  const controlProps = {
    accessibilityLabel: isFollowed
      ? strings.unfollowLabel(user.handle)
      : strings.followLabel(user.handle),
    isDisabled: isFollowed === undefined,
    requiresNetwork: true,
    onPress: () => onChange({ followeeId: user.id, isFollowed: !isFollowed }),
  };

  if (isNarrow && !isProminent) {
    return (
      <IconButton
        {...controlProps}
        {...ICON_STYLES[isFollowed ? 'followed' : 'unfollowed']}
      />
    );
  }
  const followVariant = isProminent ? 'primary' : 'tinted';
  return (
    <Button
      {...controlProps}
      label={isFollowed ? strings.following : strings.follow}
      variant={isFollowed ? 'neutral' : followVariant}
      isCompact={!isProminent}
    />
  );
}
