import type { LucideIcon } from 'lucide-react-native';
import ImageIcon from 'lucide-react-native/icons/image';
import type { PropsWithChildren, ReactNode } from 'react';

import { Icon } from '@/core/components/icon';
import { Column } from '@/core/components/layout';
import { Spinner } from '@/core/components/spinner';
import { Touchable } from '@/core/components/touchable';
import { useTheme } from '@/core/theme/theme';
import { RADII } from '@/core/theme/tokens';
import { RemovePhotoButton } from '@/features/photos/presentation/components/remove-photo-button';

import type { DraftPhoto } from '../../../../../domain/draft';
import { DraftPhotoImage } from '../../../../components/draft-photo-image';

/** Four fit on a 320 pt screen. */
const TILE_SIZE = 66;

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
  return (
    <Tile>
      <Icon icon={ImageIcon} size="lg" color="textSecondary" />
      <DraftPhotoImage {...photo} />
      <RemovePhotoButton accessibilityLabel={removeLabel} onPress={onRemove} />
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
