import { isLikelyModel } from '@/features/railroads/domain/locomotive-model';
import {
  type LocomotiveParseError,
  parseLocomotives,
} from '@/features/railroads/domain/parse-locomotives';
import {
  formatLocomotive,
  type Railroad,
} from '@/features/railroads/domain/railroad';

/** A last word that starts with a digit, unlike a model such as "SD70ACe". */
const TRAILING_NUMBER_PATTERN = /(?:^|\s)\d\S*$/;
const PUNCTUATED_NUMBER_PATTERN = /\d[^A-Z\d\s]\S*$/;

/** Reduces a consist to its leader, and drops a role such as "DPU". */
export function getLocomotiveQuery(
  searchText: string,
  railroads: readonly Railroad[]
): string {
  const units = parseLocomotives(searchText, railroads).unwrapOr([]);
  const [leader] = units;
  // A model, such as "ES44AC", "4-8-8-4" or "MP36PH-3C", also parses as units.
  const hasModel =
    units.some(({ number }) => isLikelyModel(number)) ||
    /\d[a-z]*-\d/i.test(searchText);
  if (!leader || hasModel) return searchText;

  // The server reads "MP15" both as a model and as MP's unit 15.
  const isUnitWithoutRole =
    units.length === 1 && searchText.toUpperCase().endsWith(leader.number);
  if (isUnitWithoutRole) return searchText;

  const owner = railroads.find(({ id }) => id === leader.railroadId);
  return formatLocomotive(owner, leader.number);
}

/** The parser's error for an entry of `searchText` that has a road number. */
export function findUnitError(
  searchText: string,
  railroads: readonly Railroad[]
): LocomotiveParseError | undefined {
  const result = parseLocomotives(searchText, railroads);
  return result.isErr() && TRAILING_NUMBER_PATTERN.test(result.error.entry)
    ? result.error
    : undefined;
}

/**
 * True for an entry such as "93??". The server ignores its punctuation, and
 * returns the results of "93". Any other error with results is a model or a paint.
 */
export function isPunctuatedNumber(error: LocomotiveParseError): boolean {
  return (
    error.reason === 'invalid_number' &&
    PUNCTUATED_NUMBER_PATTERN.test(error.entry)
  );
}
