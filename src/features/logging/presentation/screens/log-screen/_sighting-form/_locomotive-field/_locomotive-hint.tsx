import type { ReactNode } from 'react';

import { useApiQuery } from '@/core/api/use-api-query';
import { Tag } from '@/core/components/tag';
import { joinDetails } from '@/core/format/text';
import { useAnnouncement } from '@/core/hooks/use-announcement';
import { useRailroad } from '@/features/railroads/data/use-railroads';
import { formatLocomotive } from '@/features/railroads/domain/railroad';
import { HeritageTag } from '@/features/railroads/presentation/components/heritage-tag';
import { formatHeritageName } from '@/features/railroads/presentation/format-heritage-name';
import { strings as railroadStrings } from '@/features/railroads/strings';

import { strings } from '../../../../../strings';

/** A scheme such as "Steam, black" does not fit the sentence. */
function formatHeritageHint(unit: string, scheme: string | null): string {
  const name = scheme && formatHeritageName(scheme);
  return name && name !== scheme
    ? strings.locomotives.heritage(unit, name)
    : joinDetails([unit, scheme ?? railroadStrings.heritage]);
}

interface LocomotiveHintProps {
  readonly railroadId: number | null;
  readonly number: string;
}

/** Tags a unit with its heritage scheme or model, if its roster entry has one. */
export function LocomotiveHint({
  railroadId,
  number,
}: LocomotiveHintProps): ReactNode {
  const name = formatLocomotive(useRailroad(railroadId), number);
  const entry = useApiQuery(
    'getLocomotive',
    { path: { railroadId: railroadId ?? 0, number } },
    // `isMemoryOnly` would also apply to the unit's page, which shares this
    // query. The longer `gcTime` of that page takes precedence.
    { enabled: railroadId !== null, gcTime: 0 }
  ).data?.entry;
  const heritageHint = entry?.isHeritage
    ? formatHeritageHint(name, entry.scheme)
    : undefined;
  useAnnouncement(heritageHint);

  if (heritageHint) return <HeritageTag label={heritageHint} />;
  return entry?.model ? <Tag label={joinDetails([name, entry.model])} /> : null;
}
