/** Words that already say what kind of line a name denotes. */
const LINE_TYPE_PATTERN =
  /\b(line|main|ml|branch|br|district|dist|division|subdivision|sub|secondary|sec|track|trk|spur|lead|ld|it|rt|yard|connection|connector|corridor|map)\b/i;
/** Marks and initials: "CL&W", "DFW", "KC". "ST", "FT" and "MT" are words. */
const INITIALS_PATTERN = /&|^(?!ST$|FT$|MT$)[^AEIOUY\d]+$/;

function capitalizeWord(word: string): string {
  if (INITIALS_PATTERN.test(word)) return word;
  return word
    .toLowerCase()
    .replace(
      /^(mc)?([a-z])/,
      (_, prefix, letter) => `${prefix ? 'Mc' : ''}${letter.toUpperCase()}`
    );
}

/**
 * Turns a `SUBDIV` value such as "SEATTLE (BNSF)" into "Seattle Subdivision".
 *
 * @returns Null when `name` is blank.
 */
export function formatSubdivisionName(
  name: string,
  track: { readonly ownerMark: string; readonly isMain: boolean }
): string | null {
  const title = name
    .replace(/\(.*?\)|#\d+/g, '')
    .trim()
    .replace(/[\w&']+/g, capitalizeWord);
  if (!title) return null;
  if (!track.isMain || LINE_TYPE_PATTERN.test(title)) return title;
  // Norfolk Southern has districts where other railroads have subdivisions.
  return `${title} ${track.ownerMark === 'NS' ? 'District' : 'Subdivision'}`;
}
