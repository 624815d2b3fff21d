import ISO6391 from 'iso-639-1';

import { foldText } from '../text';

interface Language {
  /** ISO 639-1. */
  code: string;
  name: string;
  nativeName: string;
}

/** Sorted by English name. */
export const LANGUAGES: Language[] = ISO6391.getLanguages(ISO6391.getAllCodes()).sort(
  (first, second) => (first.name < second.name ? -1 : 1)
);

/** The English name, or the code itself if it is unknown. */
export function getLanguageName(code: string): string {
  return ISO6391.getName(code) || code;
}

export function getLanguages(codes: readonly string[]): Language[] {
  return ISO6391.getLanguages(codes.filter(ISO6391.validate));
}

/** Matches either name, ignoring case and accents. Names that start with `query` come first. */
export function searchLanguages(query: string): Language[] {
  const foldedQuery = foldText(query.trim());
  const getNames = ({ name, nativeName }: Language) => [name, nativeName].map(foldText);
  const prefixMatches = LANGUAGES.filter(
    language =>
      language.code === foldedQuery || getNames(language).some(name => name.startsWith(foldedQuery))
  );
  const innerMatches = LANGUAGES.filter(language =>
    getNames(language).some(name => name.includes(foldedQuery))
  );
  return [...new Set([...prefixMatches, ...innerMatches])];
}
