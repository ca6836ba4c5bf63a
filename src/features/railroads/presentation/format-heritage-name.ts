/** "Virginian" for the paint scheme "Virginian heritage". */
export function formatHeritageName(scheme: string): string {
  return scheme.replace(/ heritage$/i, '');
}
