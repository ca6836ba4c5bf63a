import {
  type LocomotiveParseError,
  parseLocomotives,
} from '@/features/railroads/domain/parse-locomotives';
import type { Railroad } from '@/features/railroads/domain/railroad';

/** A last word that starts with a digit, unlike a model such as "SD70ACe". */
const TRAILING_NUMBER_PATTERN = /(?:^|\s)\d\S*$/;
const PUNCTUATED_NUMBER_PATTERN = /\d[^A-Z\d\s]\S*$/;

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
