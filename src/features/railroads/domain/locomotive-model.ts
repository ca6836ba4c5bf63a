/** Only a steam model starts with a wheel arrangement, as in "4-8-4 GS-4". */
export function isSteamModel(model: string | null | undefined): boolean {
  return /^\d(-\d{1,2}){2}/.test(model ?? '');
}

/** A model such as "ES44" parses as a road number, but starts with a letter. */
export function isLikelyModel(number: string): boolean {
  return /^\D/.test(number);
}
