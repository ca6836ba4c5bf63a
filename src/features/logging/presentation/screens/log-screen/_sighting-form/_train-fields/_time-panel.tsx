import { subMinutes } from 'date-fns';
import type { ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Card } from '@/core/components/card';
import { Chip } from '@/core/components/chip';
import { Row } from '@/core/components/layout';
import { formatTime } from '@/core/format/time';
import { strings as coreStrings } from '@/core/i18n/strings';
import { useServices } from '@/core/services/services-context';
import { SPACING } from '@/core/theme/tokens';

import { strings } from '../../../../../strings';
import {
  useDraftField,
  useSightingFormContext,
} from '../../_use-sighting-form';

const SHORTCUT_MINUTES = [0, 5, 15];

export function TimePanel(): ReactNode {
  const { DateTimePicker } = useServices();
  const { trigger } = useSightingFormContext();
  const { value, onChange } = useDraftField('observedAt');

  function changeTime(time: Date): void {
    onChange(time.toISOString());
    void trigger('observedAt');
  }

  function applyShortcut(minutes: number): void {
    const time = subMinutes(new Date(), minutes);
    changeTime(time);
    AccessibilityInfo.announceForAccessibility(
      coreStrings.fieldValue(strings.time.label, formatTime(time))
    );
  }

  return (
    <Card gap="sm" padding="md">
      <DateTimePicker
        mode="datetime"
        accessibilityLabel={strings.time.picker}
        value={new Date(value)}
        onChange={changeTime}
      />
      <Row isWrapping style={{ columnGap: SPACING.sm }}>
        {SHORTCUT_MINUTES.map((minutes) => (
          <Chip
            key={minutes}
            label={strings.time.minutesAgo(minutes)}
            onPress={() => applyShortcut(minutes)}
          />
        ))}
      </Row>
    </Card>
  );
}
