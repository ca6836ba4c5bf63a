import { sortBy } from 'es-toolkit';

import type { Schemas } from '@/core/api/types';

export type Railroad = Schemas['Railroad'];

function toSearchKey(text: string): string {
  return text.toUpperCase().replace(/[^A-Z0-9]/g, '');
}

function getSearchKeys(railroad: Railroad): string[] {
  return [railroad.reportingMark, railroad.name, ...railroad.aliases].map(
    toSearchKey
  );
}

/**
 * Finds by mark, else by alias or name, ignoring case. Punctuation is ignored
 * only without an exact match: the alias "L&I" is not the mark LI.
 */
export function findRailroad(
  railroads: readonly Railroad[],
  text: string
): Railroad | undefined {
  const key = toSearchKey(text);
  const exactText = text.trim().toUpperCase();
  return (
    railroads.find(({ reportingMark }) => reportingMark === exactText) ??
    railroads.find(({ aliases }) =>
      aliases.some((alias) => alias.toUpperCase() === exactText)
    ) ??
    railroads.find((railroad) => railroad.reportingMark === key) ??
    railroads.find((railroad) => getSearchKeys(railroad).includes(key))
  );
}

/** Keeps the order of `railroads`, except that an exact match comes first. */
export function searchRailroads(
  railroads: readonly Railroad[],
  text: string
): Railroad[] {
  const key = toSearchKey(text);
  const exactMatch = findRailroad(railroads, text);
  const matches = railroads.filter((railroad) =>
    getSearchKeys(railroad).some((railroadKey) => railroadKey.includes(key))
  );
  return sortBy(matches, [(railroad) => railroad !== exactMatch]);
}

/** A railroad filter also matches the subsidiaries of `railroadIds`. */
export function includeSubsidiaries(
  railroads: readonly Railroad[],
  railroadIds: readonly number[]
): Set<number> {
  const subsidiaries = railroads.filter(
    ({ parentId }) => parentId !== null && railroadIds.includes(parentId)
  );
  return new Set([...railroadIds, ...subsidiaries.map(({ id }) => id)]);
}

/** "NS 1069", or the number alone while the railroad is unknown. */
export function formatLocomotive(
  railroad: Pick<Railroad, 'reportingMark'> | undefined,
  number: string
): string {
  return railroad ? `${railroad.reportingMark} ${number}` : number;
}
