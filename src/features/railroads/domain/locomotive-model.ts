/** Only a steam model starts with a wheel arrangement, as in "4-8-4 GS-4". */
export function isSteamModel(model: string | null | undefined): boolean {
  return /^\d(-\d{1,2}){2}/.test(model ?? '');
}
