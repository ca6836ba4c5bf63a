/** Escapes `text` so that a LIKE pattern matches `%`, `_` and `\` literally. */
export function escapeLikePattern(text: string): string {
  return text.replace(/[\\%_]/g, '\\$&');
}
