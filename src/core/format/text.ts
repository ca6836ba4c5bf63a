import { compact } from 'es-toolkit';

export function formatNumber(value: number): string {
  return value.toLocaleString('en-US');
}

export function pluralizeNoun(
  count: number,
  singular: string,
  plural = `${singular}s`
): string {
  return count === 1 ? singular : plural;
}

/** "1 unit", "1,200 units". */
export function formatCount(
  count: number,
  singular: string,
  plural?: string
): string {
  return `${formatNumber(count)} ${pluralizeNoun(count, singular, plural)}`;
}

/** "Under 1 mi", "12 mi". */
export function formatDistance(distanceMi: number): string {
  return distanceMi < 1
    ? 'Under 1 mi'
    : `${formatNumber(Math.round(distanceMi))} mi`;
}

/** Joins the parts that are present: "Eastbound · 21M · 3 units". */
export function joinDetails(
  parts: readonly (string | false | null | undefined)[]
): string {
  return compact(parts).join(' · ');
}
