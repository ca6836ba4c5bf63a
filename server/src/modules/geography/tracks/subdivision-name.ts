import { capitalize } from 'es-toolkit';

const ABBREVIATIONS = new Map([
  ['BR', 'Branch'],
  ['DIST', 'District'],
  ['FT', 'Fort'],
  ['IND', 'Industrial'],
  ['IT', 'Industrial Track'],
  ['JCT', 'Junction'],
  ['LD', 'Lead'],
  ['ML', 'Main Line'],
  ['MT', 'Mount'],
  ['RT', 'Running Track'],
  ['SEC', 'Secondary'],
  ['ST', 'St.'],
  ['SUB', 'Subdivision'],
  ['TRK', 'Track'],
]);

/** Words that already denote the kind of line. */
const LINE_TYPE_PATTERN =
  /\b(line|main|branch|district|(sub)?division|secondary|tracks?|spur|lead|yard|connection|connector|corridor|map)\b/i;

/** Marks and initials, such as "CL&W" and "DFW". */
const INITIALS_PATTERN = /&|^[^AEIOUY\d]+$/;

function formatWord(word: string): string {
  return (
    ABBREVIATIONS.get(word) ??
    (INITIALS_PATTERN.test(word)
      ? word
      : word
          .split(/(?<=^MC|^[DO]')/)
          .map(capitalize)
          .join(''))
  );
}

/**
 * Turns a `SUBDIV` value such as "SEATTLE (BNSF)" into "Seattle Subdivision".
 * A mixed-case name is already formatted.
 *
 * @returns Null when `name` is blank.
 */
export function formatSubdivisionName(
  name: string,
  track: { readonly ownerMark: string; readonly isMain: boolean }
): string | null {
  if (name !== name.toUpperCase()) return name;
  const title = name
    .replace(/\(.*?\)|#\d+|\./g, '')
    .trim()
    .replace(/[\w&']+/g, formatWord);
  if (!title) return null;
  if (!track.isMain || LINE_TYPE_PATTERN.test(title)) return title;
  // Norfolk Southern has districts where other railroads have subdivisions.
  return `${title} ${track.ownerMark === 'NS' ? 'District' : 'Subdivision'}`;
}
