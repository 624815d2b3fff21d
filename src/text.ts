const ACCENTS = /[\u0300-\u036f]/g;

/** Removes case and accents, so that a search for "cafe" finds "Café". */
export function foldText(text: string): string {
  return text.normalize('NFKD').toLowerCase().replace(ACCENTS, '');
}

export function collapseWhitespace(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}

const timeFormat = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' });

/** The time of day in the device's locale, such as "9:41 AM" or "09:41". */
export function formatTime(date: Date): string {
  return timeFormat.format(date);
}
