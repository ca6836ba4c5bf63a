import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import { useHasLargeText } from '../hooks/use-has-large-text';
import type { Tone } from '../theme/colors';
import { SIZES } from '../theme/tokens';
import { Icon, IconCircle } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { type ControlProps, Touchable } from './touchable';

interface ListRowProps extends Partial<ControlProps> {
  readonly title: string;
  readonly titleVariant?: 'body' | 'bodyStrong';
  readonly subtitle?: string;
  /** Secondary text at the row's end. */
  readonly value?: string;
  /** Precedes the chevron. */
  readonly tag?: ReactNode;
  readonly icon?: LucideIcon;
  readonly tone?: Tone;
  /** Replaces the icon circle. */
  readonly leading?: ReactNode;
  /** Replaces the chevron. */
  readonly trailing?: ReactNode;
}

export function ListRow({
  title,
  titleVariant = 'body',
  subtitle,
  value,
  tag,
  icon,
  tone,
  onPress,
  leading = icon && <IconCircle icon={icon} tone={tone} />,
  trailing = onPress && <Icon icon={ChevronRight} color="textSecondary" />,
  ...props
}: ListRowProps): ReactNode {
  const hasLargeText = useHasLargeText();
  const valueText = value !== undefined && (
    <Text
      variant="callout"
      color="textSecondary"
      style={!hasLargeText && { maxWidth: '45%' }}
    >
      {value}
    </Text>
  );
  const content = (
    <Row gap="md" paddingY="md" style={{ minHeight: SIZES.control }}>
      {leading}
      <Column isFlexible>
        <Text
          variant={titleVariant}
          color={tone === 'error' ? 'error' : 'text'}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
        {hasLargeText && valueText}
      </Column>
      {!hasLargeText && valueText}
      {tag}
      {trailing}
    </Row>
  );
  if (!onPress) return content;
  return (
    <Touchable {...props} onPress={onPress}>
      {content}
    </Touchable>
  );
}
