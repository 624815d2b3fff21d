import { NUMBER } from './wordDiff';

const WEEKDAY = '(?:mon|tues|wednes|thurs|fri|satur|sun)day';
// "May" and "March" are ordinary words too, so they count only beside a number.
const MONTH = 'january|february|april|june|july|august|september|october|november|december';
const AMBIGUOUS_MONTH = '(?<=\\d(?:st|nd|rd|th)? )(?:march|may)|(?:march|may)(?= \\d)';
const DATE_WORD = new RegExp(`\\b(?:${WEEKDAY}|${MONTH}|${AMBIGUOUS_MONTH})\\b`, 'gi');
const NUMERIC_VALUE = new RegExp(NUMBER, 'gu');
const THOUSANDS_SEPARATOR = /,(?=\d{3}(?!\d))/g;

/** The numbers, dates and English day and month names of `original` that `revised` lacks. */
export function findMissingValues(original: string, revised: string): string[] {
  const revisedNumbers = new Set(revised.match(NUMERIC_VALUE)?.map(normalizeNumber));
  const revisedWords = new Set(revised.toLowerCase().match(/[a-z]+/g));
  const numbers = original.match(NUMERIC_VALUE) ?? [];
  const dateWords = original.match(DATE_WORD) ?? [];
  return [
    ...new Set([
      ...numbers.filter(number => !revisedNumbers.has(normalizeNumber(number))),
      ...dateWords.filter(word => !revisedWords.has(word.toLowerCase())),
    ]),
  ];
}

/** Makes "1,000", "1000" and the full-width "１０００" equal. */
function normalizeNumber(number: string): string {
  return number.normalize('NFKC').replace(THOUSANDS_SEPARATOR, '');
}
