import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';

import { Icon } from '@/core/components/icon';
import { Column, Row } from '@/core/components/layout';
import { Text } from '@/core/components/text';
import { useHasLargeText } from '@/core/hooks/use-has-large-text';
import { TONES } from '@/core/theme/colors';
import { useTheme } from '@/core/theme/theme';
import { RADII } from '@/core/theme/tokens';

import type { EntryField, EntryValues } from '../../domain/entry';
import { strings } from '../../strings';
import { formatValue } from '../format-value';

const LABEL_MIN_WIDTH = 56;

interface FieldChangeProps {
  readonly field: EntryField;
  /** False for a new entry, whose empty old values are not shown. */
  readonly isCorrection: boolean;
  readonly oldValues: EntryValues;
  readonly newValues: EntryValues;
}

/** One line of a diff: the old value struck out, then the new one. */
export function FieldChange({
  field,
  isCorrection,
  oldValues,
  newValues,
}: FieldChangeProps): ReactNode {
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  const label = strings.fields[field];
  const oldText =
    isCorrection || oldValues[field] ? formatValue(oldValues, field) : null;
  const newText = formatValue(newValues, field);
  const tone = TONES[newValues[field] === null ? 'neutral' : 'primary'];
  return (
    <Row
      accessible
      aria-label={strings.describeChange(label, oldText, newText)}
      gap="sm"
      align="baseline"
      isWrapping={hasLargeText}
    >
      <Text
        variant="caption"
        color="textSecondary"
        style={{
          minWidth: hasLargeText ? '100%' : LABEL_MIN_WIDTH,
          flexShrink: 0,
        }}
      >
        {label}
      </Text>
      <Row gap="sm" isFlexible isWrapping>
        {oldText !== null && (
          <Text
            variant="callout"
            color="textSecondary"
            style={{ textDecorationLine: 'line-through' }}
          >
            {oldText}
          </Text>
        )}
        <Row gap="sm" style={{ flexShrink: 1 }}>
          {oldText !== null && (
            <Icon icon={ArrowRight} size="xs" color="textSecondary" />
          )}
          <Column
            paddingX="sm"
            paddingY="xxs"
            style={{
              flexShrink: 1,
              borderRadius: RADII.chip,
              backgroundColor: colors[tone.background],
            }}
          >
            <Text variant="calloutStrong" color={tone.foreground}>
              {newText}
            </Text>
          </Column>
        </Row>
      </Row>
    </Row>
  );
}
