import type { ReactNode } from 'react';

import { Field } from '@/core/components/form/field';
import { Column, Row } from '@/core/components/layout';
import { Text } from '@/core/components/text';
import { Touchable } from '@/core/components/touchable';
import { useTheme } from '@/core/theme/theme';
import { MAX_CHROME_FONT_SCALE, RADII, SIZES } from '@/core/theme/tokens';
import type { Direction } from '@/features/sightings/domain/sighting';
import { formatDirection } from '@/features/sightings/presentation/formatters';

import { strings } from '../../../../../strings';
import { useDraftField } from '../../_use-sighting-form';

const COMPASS_ROWS: readonly (readonly Direction[])[] = [
  ['NW', 'N', 'NE'],
  ['W', 'unknown', 'E'],
  ['SW', 'S', 'SE'],
];

const KEY_STYLE = {
  width: 46,
  height: SIZES.touchTarget,
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: RADII.field,
} as const;

export function DirectionPad(): ReactNode {
  const { colors } = useTheme();
  const { value, onChange } = useDraftField('direction');
  return (
    <Field label={strings.form.direction}>
      <Column role="radiogroup" aria-label={strings.form.direction} gap="xs">
        {COMPASS_ROWS.map((directions) => (
          <Row key={directions.join()} gap="xs">
            {directions.map((direction) => {
              const isSelected = direction === value;
              return (
                <Touchable
                  key={direction}
                  role="radio"
                  aria-checked={isSelected}
                  aria-label={
                    formatDirection(direction) ?? strings.form.unknownDirection
                  }
                  onPress={() => onChange(direction)}
                  style={[
                    KEY_STYLE,
                    {
                      backgroundColor: isSelected
                        ? colors.primary
                        : colors.field,
                    },
                  ]}
                >
                  <Text
                    variant="calloutStrong"
                    color={isSelected ? 'onPrimary' : 'text'}
                    maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
                  >
                    {direction === 'unknown' ? '?' : direction}
                  </Text>
                </Touchable>
              );
            })}
          </Row>
        ))}
      </Column>
    </Field>
  );
}
