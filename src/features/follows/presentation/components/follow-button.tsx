import type { ReactNode } from 'react';

import { Button } from '@/core/components/button';
import { useOverlays } from '@/core/components/overlays/use-overlays';
import { useSession } from '@/core/session/session-context';
import { useRequireSignIn } from '@/features/auth/presentation/hooks/use-require-sign-in';

import { useFollowMutation } from '../../data/use-follow-mutation';
import { type NamedUser, useProfile } from '../../data/use-profile';
import { strings } from '../../strings';

interface FollowButtonProps {
  /** Without `isFollowed`, the button loads it from the user's profile. */
  readonly user: NamedUser & { readonly isFollowed?: boolean };
  /** Full size, as the main action of a screen. */
  readonly isProminent?: boolean;
}

/** Renders nothing for the viewer's own account. */
export function FollowButton({
  user,
  isProminent,
}: FollowButtonProps): ReactNode {
  const isViewer = useSession().session?.userId === user.id;
  const { showApiError } = useOverlays();
  const profile = useProfile(user.id, {
    enabled: user.isFollowed === undefined,
  });
  const { mutate } = useFollowMutation((error) =>
    showApiError(error, strings.errors)
  );
  const setFollowed = useRequireSignIn((isFollowed: boolean) => {
    if (!isViewer) mutate({ followeeId: user.id, isFollowed });
  });
  if (isViewer) return null;

  const isFollowed = user.isFollowed ?? profile.data?.isFollowed;
  const followVariant = isProminent ? 'primary' : 'tinted';
  return (
    <Button
      label={isFollowed ? strings.following : strings.follow}
      accessibilityLabel={
        isFollowed
          ? strings.unfollowLabel(user.handle)
          : strings.followLabel(user.handle)
      }
      variant={isFollowed ? 'neutral' : followVariant}
      isCompact={!isProminent}
      isDisabled={isFollowed === undefined}
      requiresNetwork
      onPress={() => setFollowed(!isFollowed)}
    />
  );
}
