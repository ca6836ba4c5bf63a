import { differenceInMinutes, isToday } from 'date-fns';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';

import { Field } from '@/core/components/form/field';
import { FormTextField } from '@/core/components/form/form-text-field';
import { Column, Row } from '@/core/components/layout';
import { formatDateTime, formatTime } from '@/core/format/time';
import { useHasLargeText } from '@/core/hooks/use-has-large-text';
import { useNow } from '@/core/hooks/use-now';
import { strings as coreStrings } from '@/core/i18n/strings';

import { strings } from '../../../../../strings';
import {
  useDraftField,
  useSightingFormContext,
} from '../../_use-sighting-form';
import { ValueButton } from '../_value-button';
import { DirectionPad } from './_direction-pad';
import { SymbolSuggestions } from './_symbol-suggestions';
import { TimePanel } from './_time-panel';

function formatObservedAt(observedAt: string, now: Date): string {
  if (differenceInMinutes(now, observedAt) === 0) return coreStrings.now;
  return isToday(observedAt)
    ? formatTime(observedAt)
    : formatDateTime(observedAt);
}

/** Direction, symbol and time, side by side unless the text is large. */
export function TrainFields(): ReactNode {
  const { control } = useSightingFormContext();
  const observedAt = useDraftField('observedAt');
  const timeLabel = formatObservedAt(observedAt.value, useNow());
  const hasLargeText = useHasLargeText();
  const [isTimePanelOpen, setIsTimePanelOpen] = useState(false);

  // The panel opens where the keyboard is.
  function toggleTimePanel(): void {
    Keyboard.dismiss();
    setIsTimePanelOpen(!isTimePanelOpen);
  }

  return (
    <Column gap="sm">
      <Row gap="md" align="stretch" isWrapping>
        <DirectionPad />
        <Column
          gap="md"
          justify="space-between"
          isFlexible
          style={hasLargeText && { minWidth: '100%' }}
        >
          <FormTextField
            control={control}
            name="symbol"
            label={strings.form.symbol}
            placeholder={strings.form.optional}
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <Field label={strings.time.label} error={observedAt.error}>
            <ValueButton
              icon={Clock}
              label={timeLabel}
              accessibilityLabel={strings.time.change(timeLabel)}
              isInvalid={observedAt.error !== undefined}
              isActive={isTimePanelOpen}
              onPress={toggleTimePanel}
            />
          </Field>
        </Column>
      </Row>
      <SymbolSuggestions />
      {isTimePanelOpen && <TimePanel />}
    </Column>
  );
}
