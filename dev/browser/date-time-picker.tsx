import { format, isValid, parse } from 'date-fns';
import type { ReactElement } from 'react';

import type { DateTimePickerProps } from '@/core/services/app-services';
import { useTheme } from '@/core/theme/theme';
import { RADII, SIZES, SPACING, TEXT_STYLES } from '@/core/theme/tokens';

const INPUTS = {
  datetime: { type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm" },
  time: { type: 'time', pattern: 'HH:mm' },
} as const;

export function DateTimePicker({
  mode,
  value,
  isDisabled,
  onChange,
  accessibilityLabel,
}: DateTimePickerProps): ReactElement {
  const { scheme, colors } = useTheme();
  const { type, pattern } = INPUTS[mode];

  return (
    <input
      type={type}
      aria-label={accessibilityLabel}
      value={format(value, pattern)}
      disabled={isDisabled}
      onChange={({ target }) => {
        const date = parse(target.value, pattern, value);
        if (isValid(date)) onChange(date);
      }}
      style={{
        boxSizing: 'border-box',
        minWidth: 0,
        maxWidth: '100%',
        height: SIZES.touchTarget,
        paddingInline: SPACING.md,
        border: 0,
        borderRadius: RADII.field,
        background: colors.field,
        color: colors.text,
        colorScheme: scheme,
        fontFamily: TEXT_STYLES.callout.fontFamily,
        fontSize: TEXT_STYLES.callout.fontSize,
      }}
    />
  );
}
