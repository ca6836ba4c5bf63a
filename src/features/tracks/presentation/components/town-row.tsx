import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';

import type { Schemas } from '@/core/api/types';
import { ListRow } from '@/core/components/list-row';
import type { Position } from '@/core/geography/position';

import { strings } from '../../strings';

interface TownRowProps {
  readonly town: Schemas['Town'];
  readonly onSelect: (position: Position) => void;
}

export function TownRow({
  town: { name, state, lat, lng },
  onSelect,
}: TownRowProps): ReactNode {
  return (
    <ListRow
      icon={MapPin}
      title={strings.town(name, state)}
      trailing={null}
      onPress={() => onSelect({ lat, lng })}
    />
  );
}
