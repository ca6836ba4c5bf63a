import type { Schemas } from '@/core/api/types';

export type Sighting = Schemas['Sighting'];

/** The current version of a sighting, or only the id and status of a removed one. */
export type SightingChange = Schemas['SightingChange'];

export type Direction = Schemas['Direction'];

/** What a row needs, which a sighting in the outbox has too. */
export interface SightingSummary
  extends
    Pick<Sighting, 'id' | 'railroadId' | 'direction' | 'source' | 'observedAt'>,
    Partial<Pick<Sighting, 'symbol' | 'locality' | 'visibility' | 'photos'>> {
  readonly locomotives: readonly {
    readonly railroadId: number;
    readonly number: string;
    readonly model?: string | null;
    readonly isHeritage?: boolean;
  }[];
}

export function isPublished(
  change: SightingChange
): change is Sighting & { status: 'published' } {
  return change.status === 'published';
}
