/** "Fostoria, OH" gives "Fostoria", and "12 mi W of Seligman, AZ" "Seligman". */
export function getTownName(locality: string): string {
  return locality.replace(/^\d+ mi [NSEW]+ of /, '').replace(/, [A-Z]{2}$/, '');
}
