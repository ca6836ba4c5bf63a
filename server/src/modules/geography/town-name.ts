import { deburr } from 'es-toolkit';

const ABBREVIATIONS = new Map([
  ['st', 'saint'],
  ['ste', 'sainte'],
  ['ft', 'fort'],
  ['mt', 'mount'],
  ['pt', 'point'],
  ['jct', 'junction'],
  ['n', 'north'],
  ['s', 'south'],
  ['e', 'east'],
  ['w', 'west'],
]);

/** Lower-case words without accents or punctuation. */
export function splitTownName(text: string): string[] {
  return (
    deburr(text)
      .toLowerCase()
      .replace(/['’‘ʻ`]/g, '')
      .match(/[a-z0-9]+/g) ?? []
  );
}

/** Gives "St. Louis", "st louis" and "Saint Louis" the same key. */
export function normalizeTownName(words: readonly string[]): string {
  return words.map((word) => ABBREVIATIONS.get(word) ?? word).join('');
}
