import type { ReactNode } from 'react';
import { AccessibilityInfo, useWindowDimensions } from 'react-native';

import { LIMITS } from '@/core/api/generated/limits';
import { useApiQuery } from '@/core/api/use-api-query';
import { Chip, ChipRow } from '@/core/components/chip';
import { Column } from '@/core/components/layout';
import { joinDetails } from '@/core/format/text';
import { useDebouncedValue } from '@/core/hooks/use-debounced-value';
import { strings as coreStrings } from '@/core/i18n/strings';

import { strings } from '../../../../../strings';
import { useDraftField } from '../../_use-sighting-form';

const SUGGESTION_COUNT = 5;
/** Of the window's width, so that the next chip is partly in view. */
const MAX_CHIP_WIDTH_RATIO = 0.8;

/** The roster's symbols for the railroad that match what is typed. */
export function SymbolSuggestions(): ReactNode {
  const railroadId = useDraftField('railroadId').value;
  const symbol = useDraftField('symbol');
  const maxWidth = useWindowDimensions().width * MAX_CHIP_WIDTH_RATIO;
  const q = useDebouncedValue(
    symbol.value.trim().slice(0, LIMITS.sightings.maxSymbolLength)
  );
  const suggestions = useApiQuery(
    'searchTrainSymbols',
    {
      query: {
        q,
        railroadId: railroadId === null ? [] : [railroadId],
        limit: SUGGESTION_COUNT,
      },
    },
    { enabled: q !== '', meta: { isMemoryOnly: true } }
  ).data?.items;

  function applySuggestion(code: string): void {
    symbol.onChange(code);
    AccessibilityInfo.announceForAccessibility(
      coreStrings.fieldValue(strings.form.symbol, code)
    );
  }

  if (!suggestions?.length) return null;
  return (
    <ChipRow>
      {suggestions.map(({ id, code, name, destination }) => (
        <Column key={id} style={{ maxWidth }}>
          <Chip
            label={joinDetails([code, name ?? destination])}
            onPress={() => applySuggestion(code)}
          />
        </Column>
      ))}
    </ChipRow>
  );
}
