import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';

import { Icon } from './icon';

/** The state of a row that is a radio button or a checkbox. */
export function SelectionIcon({
  isSelected,
}: {
  readonly isSelected: boolean;
}): ReactNode {
  return (
    <Icon
      icon={isSelected ? CircleCheck : Circle}
      size="lg"
      color={isSelected ? 'primary' : 'textSecondary'}
    />
  );
}
