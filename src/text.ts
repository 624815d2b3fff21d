const ACCENTS = /[\u0300-\u036f]/g;

/** Removes case and accents, so that a search for "cafe" finds "Café". */
export function foldText(text: string): string {
  return text.normalize('NFKD').toLowerCase().replace(ACCENTS, '');
}

export function collapseWhitespace(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}
