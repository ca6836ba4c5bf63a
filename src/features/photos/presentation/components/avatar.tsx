import { sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';

import { Column } from '@/core/components/layout';
import { Text } from '@/core/components/text';
import { AVATAR_COLORS } from '@/core/theme/colors';
import { RADII, SIZES } from '@/core/theme/tokens';

import { RemotePhoto } from './remote-photo';

export const AVATAR_SIZES = {
  md: { diameter: SIZES.touchTarget, textVariant: 'calloutStrong' },
  lg: { diameter: 72, textVariant: 'headline' },
} as const;

interface AvatarProps {
  readonly user: {
    readonly handle: string | null;
    readonly avatarUrl: string | null;
  };
  readonly size?: keyof typeof AVATAR_SIZES;
}

/** "iron_triangle" gives "IT", and "conrail" gives "CO". */
function getInitials(handle: string): string {
  const [first = '', second] = handle.split('_').filter((word) => word !== '');
  const initials = second
    ? first.charAt(0) + second.charAt(0)
    : first.slice(0, 2);
  return initials.toUpperCase();
}

export function Avatar({ user, size = 'md' }: AvatarProps): ReactNode {
  const { diameter, textVariant } = AVATAR_SIZES[size];
  const handle = user.handle ?? '';
  const colorIndex =
    sumBy([...handle], (letter) => letter.charCodeAt(0)) % AVATAR_COLORS.length;
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={{
        width: diameter,
        height: diameter,
        borderRadius: RADII.full,
        overflow: 'hidden',
        backgroundColor: AVATAR_COLORS[colorIndex],
      }}
    >
      <Text variant={textVariant} color="white" allowFontScaling={false}>
        {getInitials(handle)}
      </Text>
      {user.avatarUrl && (
        <RemotePhoto path={user.avatarUrl} isThumbnail isOverlay />
      )}
    </Column>
  );
}
