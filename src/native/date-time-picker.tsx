import SystemPicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { Text } from '@/core/components/text';
import { Touchable } from '@/core/components/touchable';
import { formatDateTime, formatTime } from '@/core/format/time';
import type { DateTimePickerProps } from '@/core/services/app-services';
import { useTheme } from '@/core/theme/theme';
import { RADII, SIZES, SPACING } from '@/core/theme/tokens';

function IosPicker({
  mode,
  value,
  isDisabled,
  onChange,
  accessibilityLabel,
}: DateTimePickerProps): ReactElement {
  const { scheme, colors } = useTheme();
  return (
    <SystemPicker
      display="compact"
      mode={mode}
      value={value}
      disabled={isDisabled}
      themeVariant={scheme}
      accentColor={colors.primary}
      accessibilityLabel={accessibilityLabel}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

function openDialog(
  mode: 'date' | 'time',
  value: Date,
  onChange: (value: Date) => void
): void {
  DateTimePickerAndroid.open({
    mode,
    value,
    onValueChange: (_event, date) => onChange(date),
  });
}

/** Android has only dialogs, one for the date and one for the time. */
function AndroidPicker({
  mode,
  value,
  isDisabled,
  onChange,
  accessibilityLabel,
}: DateTimePickerProps): ReactElement {
  const { colors } = useTheme();
  const valueText = mode === 'time' ? formatTime(value) : formatDateTime(value);

  function handlePress(): void {
    if (mode === 'time') openDialog('time', value, onChange);
    else
      openDialog('date', value, (date) => openDialog('time', date, onChange));
  }

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-valuetext={valueText}
      isDisabled={isDisabled}
      onPress={handlePress}
      style={{
        minHeight: SIZES.touchTarget,
        justifyContent: 'center',
        paddingHorizontal: SPACING.md,
        borderRadius: RADII.field,
        backgroundColor: colors.field,
      }}
    >
      <Text>{valueText}</Text>
    </Touchable>
  );
}

export const DateTimePicker = Platform.OS === 'ios' ? IosPicker : AndroidPicker;
