/** Reduces `text` to upper-case ASCII letters and digits. */
export function toSearchKey(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[^a-z0-9]/gi, '')
    .toUpperCase();
}
