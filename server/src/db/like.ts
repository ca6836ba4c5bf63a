/** A trigram index cannot find shorter text inside a value. */
export const MIN_INFIX_LENGTH = 3;

/** Escapes `text` so that a LIKE pattern matches `%`, `_` and `\` literally. */
export function escapeLikePattern(text: string): string {
  return text.replace(/[\\%_]/g, '\\$&');
}
