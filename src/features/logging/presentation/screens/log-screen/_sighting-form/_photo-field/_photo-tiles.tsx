import type { LucideIcon } from 'lucide-react-native';
import ImageIcon from 'lucide-react-native/icons/image';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';

import { Icon } from '@/core/components/icon';
import { Column } from '@/core/components/layout';
import { Spinner } from '@/core/components/spinner';
import { Touchable } from '@/core/components/touchable';
import { useTheme } from '@/core/theme/theme';
import { RADII, SIZES, SPACING } from '@/core/theme/tokens';

import type { DraftPhoto } from '../../../../../domain/draft';
import { DraftPhotoImage } from '../../../../components/draft-photo-image';

/** Four fit on a 320 pt screen. */
const TILE_SIZE = 66;

const REMOVE_BUTTON_STYLE = {
  position: 'absolute',
  top: 0,
  right: 0,
  width: SIZES.touchTarget,
  height: SIZES.touchTarget,
  padding: SPACING.xxs,
  alignItems: 'flex-end',
} as const;

function Tile({ children }: PropsWithChildren): ReactNode {
  const { colors } = useTheme();
  return (
    <Column
      align="center"
      justify="center"
      style={{
        width: TILE_SIZE,
        height: TILE_SIZE,
        borderRadius: RADII.field,
        overflow: 'hidden',
        backgroundColor: colors.field,
      }}
    >
      {children}
    </Column>
  );
}

interface PhotoTileProps {
  readonly photo: DraftPhoto;
  readonly removeLabel: string;
  readonly onRemove: () => void;
}

export function PhotoTile({
  photo,
  removeLabel,
  onRemove,
}: PhotoTileProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Tile>
      <Icon icon={ImageIcon} size="lg" color="textSecondary" />
      <DraftPhotoImage {...photo} />
      <Touchable
        aria-label={removeLabel}
        onPress={onRemove}
        style={REMOVE_BUTTON_STYLE}
      >
        <Column
          padding="xs"
          style={{ borderRadius: RADII.full, backgroundColor: colors.scrim }}
        >
          <Icon icon={X} size="xs" color="white" />
        </Column>
      </Touchable>
    </Tile>
  );
}

interface PhotoSourceTileProps {
  readonly icon: LucideIcon;
  readonly label: string;
  readonly onPress: () => void;
}

export function PhotoSourceTile({
  icon,
  label,
  onPress,
}: PhotoSourceTileProps): ReactNode {
  return (
    <Touchable aria-label={label} onPress={onPress}>
      <Tile>
        <Icon icon={icon} size="lg" color="textSecondary" />
      </Tile>
    </Touchable>
  );
}

export function PhotoProgressTile(): ReactNode {
  return (
    <Tile>
      <Spinner />
    </Tile>
  );
}
