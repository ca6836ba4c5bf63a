import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { CountBadge } from '@/core/components/count-badge';
import { Icon } from '@/core/components/icon';
import { Column } from '@/core/components/layout';
import { Text } from '@/core/components/text';
import { Touchable } from '@/core/components/touchable';
import { MAX_CHROME_FONT_SCALE, SPACING } from '@/core/theme/tokens';

/** iOS has no trait for a tab, so VoiceOver would read it as plain text. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export const TAB_ITEM_STYLE = {
  flex: 1,
  alignItems: 'center',
  gap: SPACING.xs,
  paddingBottom: SPACING.xs,
} as const;

export interface TabItemProps {
  readonly icon: LucideIcon;
  readonly label: string;
  readonly accessibilityLabel?: string;
  readonly badgeCount?: number;
  readonly isSelected: boolean;
  readonly onPress: () => void;
}

export function TabItem({
  icon,
  label,
  accessibilityLabel = label,
  badgeCount = 0,
  isSelected,
  onPress,
}: TabItemProps): ReactNode {
  const color = isSelected ? 'primary' : 'textSecondary';
  return (
    <Touchable
      role={TAB_ROLE}
      aria-selected={isSelected}
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={[TAB_ITEM_STYLE, { paddingTop: SPACING.md }]}
    >
      <Column paddingX="xs">
        <Icon icon={icon} size="lg" color={color} />
        <CountBadge count={badgeCount} isOverlaid />
      </Column>
      <Text
        variant="micro"
        color={color}
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}
