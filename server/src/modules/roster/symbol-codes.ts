import { uniq } from 'es-toolkit';

import { ROSTER_LIMITS } from './limits.ts';

/** A train number, then a date or a separated letter: `#5`, `5(12)`, `21 M`. */
const TRAIN_NUMBER_PATTERN = /^[^A-Z0-9]*(\d+)(?![A-Z0-9])(?:[ -]([A-Z])\b)?/;
/** A letter and a train number, run together with two region digits. */
const REGION_SUFFIX_PATTERN = /^[A-Z]\d{3}(?=\d{2}$)/;

/**
 * Lists the roster codes that `typedSymbol` can stand for, longest first.
 * People append sections and dates to a code, so each is a prefix of the
 * symbol. Only {@link REGION_SUFFIX_PATTERN} splits a number: `50` is not train
 * `5`, but `05` is.
 */
export function getCodeCandidates(typedSymbol: string): string[] {
  const symbol = typedSymbol.normalize('NFKD').toUpperCase();
  const [, trainNumber, letter = ''] = TRAIN_NUMBER_PATTERN.exec(symbol) ?? [];
  if (trainNumber) {
    const unpaddedNumber = trainNumber.replace(/^0+(?=\d)/, '');
    return uniq([trainNumber + letter, trainNumber, unpaddedNumber]);
  }

  const tokens = symbol.match(/[A-Z]|\d+/g) ?? [];
  return tokens
    .map((_token, index) => tokens.slice(0, index + 1).join(''))
    .flatMap((code) => [...(REGION_SUFFIX_PATTERN.exec(code) ?? []), code])
    .filter((code) => /[A-Z]/.test(code))
    .filter((code) => code.length <= ROSTER_LIMITS.maxCodeLength)
    .reverse();
}
