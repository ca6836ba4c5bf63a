import type { ReactNode } from 'react';

import { useIsNarrowLayout } from '../hooks/use-is-narrow-layout';
import { useTheme } from '../theme/theme';
import {
  MAX_CHROME_FONT_SCALE,
  RADII,
  SHADOWS,
  SIZES,
  SPACING,
} from '../theme/tokens';
import { Column, Row } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

interface SegmentedControlProps<Value> {
  readonly accessibilityLabel: string;
  readonly options: readonly {
    readonly value: Value;
    readonly label: string;
  }[];
  readonly value: Value;
  readonly isDisabled?: boolean;
  readonly onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  accessibilityLabel,
  options,
  value,
  isDisabled,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const { colors } = useTheme();
  // In a narrow layout, an equal share of the width cannot hold a long label.
  const flexBasis = useIsNarrowLayout() ? 'auto' : 0;
  const selectedStyle = {
    borderRadius: RADII.field - SPACING.xs,
    backgroundColor: colors.surfaceRaised,
    boxShadow: SHADOWS.raised,
  };
  return (
    <Row
      role="radiogroup"
      aria-label={accessibilityLabel}
      align="stretch"
      style={{ borderRadius: RADII.field, backgroundColor: colors.field }}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            isDisabled={isDisabled}
            onPress={() => onChange(option.value)}
            style={{
              flexGrow: 1,
              // A single word cannot wrap.
              flexShrink: option.label.includes(' ') ? 1 : 0,
              flexBasis,
              minHeight: SIZES.touchTarget,
              padding: SPACING.xs,
            }}
          >
            <Column
              justify="center"
              style={[{ flexGrow: 1 }, isSelected && selectedStyle]}
            >
              <Text
                variant="calloutStrong"
                color={isSelected ? 'text' : 'textSecondary'}
                isCentered
                maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
              >
                {option.label}
              </Text>
            </Column>
          </Touchable>
        );
      })}
    </Row>
  );
}
