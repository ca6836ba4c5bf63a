import { partition, uniqBy } from 'es-toolkit';
import { err, ok, Result } from 'neverthrow';

import { LIMITS } from '@/core/api/generated/limits';

import { getLocomotiveKey } from './locomotive-identity';
import { findRailroad, type Railroad } from './railroad';

export interface TypedLocomotive {
  /** Null when the text names no owner. */
  readonly railroadId: number | null;
  readonly number: string;
  readonly isDpu: boolean;
}

export interface LocomotiveParseError {
  readonly reason: 'invalid_number' | 'missing_number' | 'unknown_railroad';
  /** The part of the text that is wrong, in upper case. */
  readonly entry: string;
}

interface ParsedUnit extends TypedLocomotive {
  readonly isLeader: boolean;
}

const GROUP_SEPARATOR = /[,;\n]/;
const CONJUNCTION_PATTERN = /(\w*)\s*(?:\bAND\b|\s&\s)/g;
const WORD_SEPARATOR = /[\s/+#()–—-]+|\.(?:\s|$)/;
export const LOCOMOTIVE_NUMBER_PATTERN = new RegExp(
  `^[A-Z0-9]{1,${LIMITS.sightings.maxLocomotiveNumberLength}}$`
);
const ROLE_WORDS: Readonly<Record<string, Partial<ParsedUnit>>> = {
  L: { isLeader: true },
  LEAD: { isLeader: true },
  LEADER: { isLeader: true },
  LEADING: { isLeader: true },
  TRAILING: {},
  DP: { isDpu: true },
  DPU: { isDpu: true },
};

/** Converts `text` to upper case, and drops the comma of a name: "ELGIN, JOLIET". */
function normalizeText(text: string, railroads: readonly Railroad[]): string {
  const namePrefixes = railroads.flatMap(({ name }) =>
    name.toUpperCase().split(/,\s*/).slice(0, -1)
  );
  return text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/([^,]*),/g, (match, precedingText: string) =>
      namePrefixes.some((prefix) => precedingText.endsWith(prefix))
        ? `${precedingText} `
        : match
    );
}

/** True when `text` ends with a comma that is not part of a railroad's name. */
export function endsWithSeparatingComma(
  text: string,
  railroads: readonly Railroad[]
): boolean {
  return /,\s*$/.test(normalizeText(text, railroads));
}

/** A conjunction separates groups, except in a name: "READING & NORTHERN". */
function splitGroups(text: string): string[] {
  return text
    .replace(CONJUNCTION_PATTERN, (_match, previousWord: string) => {
      const isInName =
        /^[A-Z]+$/.test(previousWord) && !(previousWord in ROLE_WORDS);
      return previousWord + (isInName ? ' & ' : ',');
    })
    .split(GROUP_SEPARATOR);
}

/** Splits "UP4014" too, but leaves a number such as "F40" whole. */
function splitWords(group: string, railroads: readonly Railroad[]): string[] {
  return group
    .split(WORD_SEPARATOR)
    .filter((word) => word !== '')
    .flatMap((word) => {
      const [, prefix, number] = /^(\D+)(\d.*)$/.exec(word) ?? [];
      return prefix && number && findRailroad(railroads, prefix)
        ? [prefix, number]
        : [word];
    });
}

/** Within a group, an owner also applies to the numbers that follow it. */
function parseGroup(
  group: string,
  railroads: readonly Railroad[]
): Result<ParsedUnit[], LocomotiveParseError> {
  const words = splitWords(group, railroads);
  const isLetterNumber = !/\d/.test(group) && !findRailroad(railroads, group);
  const units: ParsedUnit[] = [];
  let ownerWords: string[] = [];

  for (const [index, word] of words.entries()) {
    const previousUnit = units.at(-1);
    const isNumber =
      /\d/.test(word) ||
      (isLetterNumber && index === words.length - 1 && !(word in ROLE_WORDS));
    if (previousUnit && ownerWords.length === 0 && word in ROLE_WORDS) {
      units[units.length - 1] = { ...previousUnit, ...ROLE_WORDS[word] };
    } else if (!isNumber) {
      ownerWords.push(word);
    } else {
      const entry = [...ownerWords, word].join(' ');
      const owner = findRailroad(railroads, ownerWords.join(' '));
      if (ownerWords.length > 0 && !owner)
        return err({ reason: 'unknown_railroad', entry });
      if (!LOCOMOTIVE_NUMBER_PATTERN.test(word))
        return err({ reason: 'invalid_number', entry });
      const railroadId = owner?.id ?? previousUnit?.railroadId ?? null;
      units.push({ railroadId, number: word, isDpu: false, isLeader: false });
      ownerWords = [];
    }
  }
  return ownerWords.length > 0
    ? err({ reason: 'missing_number', entry: ownerWords.join(' ') })
    : ok(units);
}

/**
 * Parses a consist as railfans type it: "NS 8099 (L), BNSF 6500/7401 DPU".
 *
 * @param precedingUnits - They come first, unless `text` marks a leader.
 */
export function parseLocomotives(
  text: string,
  railroads: readonly Railroad[],
  precedingUnits: readonly TypedLocomotive[] = []
): Result<TypedLocomotive[], LocomotiveParseError> {
  const groups = splitGroups(normalizeText(text, railroads));
  return Result.combine(
    groups.map((group) => parseGroup(group, railroads))
  ).map((units) => {
    const [leaders, otherUnits] = partition(
      units.flat(),
      (unit) => unit.isLeader
    );
    return [...leaders, ...precedingUnits, ...otherUnits].map(
      ({ railroadId, number, isDpu }) => ({ railroadId, number, isDpu })
    );
  });
}

/** @param defaultRailroadId - The owner of a unit that names none. */
export function removeDuplicateLocomotives(
  locomotives: readonly TypedLocomotive[],
  defaultRailroadId: number | null
): TypedLocomotive[] {
  return uniqBy(locomotives, ({ railroadId, number }) =>
    getLocomotiveKey({ railroadId: railroadId ?? defaultRailroadId, number })
  );
}
