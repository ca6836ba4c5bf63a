import { partition } from 'es-toolkit';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import type { Schemas } from '@/core/api/types';
import { Icon } from '@/core/components/icon';
import { Column, Row } from '@/core/components/layout';
import { Text } from '@/core/components/text';
import { joinDetails } from '@/core/format/text';
import { useAnnouncement } from '@/core/hooks/use-announcement';
import { SPACING } from '@/core/theme/tokens';
import { useRailroad } from '@/features/railroads/data/use-railroads';
import { LocomotiveChip } from '@/features/railroads/presentation/components/locomotive-chip';
import { LocomotiveLink } from '@/features/railroads/presentation/components/locomotive-link';
import { SightingRow } from '@/features/sightings/presentation/components/sighting-row';

import type { MapSearch } from '../../../../data/use-map-search';
import { strings } from '../../../../strings';
import type { FocusTarget } from '../../../hooks/use-focus-params';

interface LocomotiveResultsProps {
  readonly search: MapSearch;
  readonly onSelect: (target: FocusTarget) => void;
}

function Heading({ title }: { readonly title: string }): ReactNode {
  return (
    <Text
      role="heading"
      variant="captionStrong"
      color="textSecondary"
      style={{ paddingTop: SPACING.md }}
    >
      {title}
    </Text>
  );
}

function RosterResult({
  entry,
}: {
  readonly entry: Schemas['Locomotive'];
}): ReactNode {
  const { railroadId, number, model, scheme } = entry;
  const railroad = useRailroad(railroadId);
  return (
    <LocomotiveLink railroadId={railroadId} number={number}>
      <Row gap="md" paddingY="md">
        <Column gap="xs" align="flex-start" isFlexible>
          <LocomotiveChip railroadId={railroadId} number={number} />
          <Text variant="caption" color="textSecondary">
            {joinDetails([model ?? railroad?.name, scheme])}
          </Text>
        </Column>
        <Icon icon={ChevronRight} color="textSecondary" />
      </Row>
    </LocomotiveLink>
  );
}

interface RosterSectionProps {
  readonly title: string;
  readonly entries: MapSearch['rosterEntries'];
}

function RosterSection({ title, entries }: RosterSectionProps): ReactNode {
  if (entries.length === 0) return null;
  return (
    <>
      <Heading title={title} />
      {entries.map((entry) => (
        <RosterResult key={entry.id} entry={entry} />
      ))}
    </>
  );
}

/** Where the unit was last seen, then its roster entries. */
export function LocomotiveResults({
  search: { unit, sightings, rosterEntries },
  onSelect,
}: LocomotiveResultsProps): ReactNode {
  // `rosterEntries` also has partial matches, whose sightings are not loaded.
  const [unseenEntries, otherEntries] = partition(
    rosterEntries,
    ({ railroadId, number }) =>
      sightings.length === 0 &&
      number === unit?.number &&
      (unit.railroadId === null || railroadId === unit.railroadId)
  );
  useAnnouncement(
    unseenEntries.length > 0 ? strings.search.notSeen : undefined
  );
  return (
    <Column>
      {sightings.length > 0 && <Heading title={strings.search.lastSeen} />}
      {sightings.map((sighting) => (
        <SightingRow
          key={sighting.id}
          sighting={sighting}
          onPress={() => onSelect(sighting)}
        />
      ))}
      <RosterSection title={strings.search.notSeen} entries={unseenEntries} />
      <RosterSection title={strings.search.roster} entries={otherEntries} />
    </Column>
  );
}
