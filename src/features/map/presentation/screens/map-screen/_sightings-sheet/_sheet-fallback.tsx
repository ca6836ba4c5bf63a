import { isEqual } from 'es-toolkit';
import Binoculars from 'lucide-react-native/icons/binoculars';
import type { ReactNode } from 'react';

import { QueryFallback } from '@/core/components/query-fallback';
import { ListSkeleton } from '@/core/components/skeleton';
import { useOpenLogForm } from '@/features/sightings/presentation/use-open-log-form';

import { useMapFilters } from '../../../../data/use-map-filters';
import { type MapFilters, WIDEST_FILTERS } from '../../../../domain/filters';
import type { Pin } from '../../../../domain/pins';
import { strings } from '../../../../strings';
import { CompactMessage } from '../../../components/compact-message';
import type { MapPins } from '../../../hooks/use-map-pins';

interface NoSightingsProps {
  readonly offscreenPins: readonly Pin[];
  readonly onShowPins: (pins: readonly Pin[]) => void;
  readonly onFiltersChange: (changes: Partial<MapFilters>) => void;
}

interface SheetFallbackProps extends NoSightingsProps {
  readonly query: MapPins['query'];
  readonly isLoaded: boolean;
}

function NoSightings({
  offscreenPins,
  onShowPins,
  onFiltersChange,
}: NoSightingsProps): ReactNode {
  const { filters } = useMapFilters();
  const openLogForm = useOpenLogForm();
  const { empty } = strings;

  function getNextStep(): readonly [
    message: string,
    label: string,
    onPress: () => void,
  ] {
    if (offscreenPins.length > 0)
      return [
        empty.offscreenCount(offscreenPins.length),
        empty.showOffscreen,
        () => onShowPins(offscreenPins),
      ];
    if (isEqual(filters, WIDEST_FILTERS))
      return [empty.none, empty.log, openLogForm];
    return [empty.filtered, empty.widen, () => onFiltersChange(WIDEST_FILTERS)];
  }

  const [message, label, onPress] = getNextStep();
  return (
    <CompactMessage
      icon={Binoculars}
      title={empty.title}
      message={message}
      action={{ label, onPress }}
    />
  );
}

/** What the sheet shows in place of rows: empty, offline, failed or loading. */
export function SheetFallback({
  query,
  isLoaded,
  ...props
}: SheetFallbackProps): ReactNode {
  if (isLoaded) return <NoSightings {...props} />;
  return (
    <QueryFallback
      query={query}
      skeleton={<ListSkeleton leading="thumbnail" count={3} />}
      Message={CompactMessage}
    />
  );
}
