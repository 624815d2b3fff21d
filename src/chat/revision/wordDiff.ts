import { diffArrays } from 'diff';

/** The diff's cost is quadratic in this, and a text with more edits is a rewrite anyway. */
const MAX_EDIT_COUNT = 600;

/** Thai, Japanese and Chinese have no spaces between words, so they are compared by character. */
const UNSPACED_LETTER = '[\\u0e00-\\u0e7f\\u3040-\\u30ff\\u3400-\\u9fff]';
const LETTER = `(?:(?!${UNSPACED_LETTER})[\\p{L}\\p{M}])`;
const WORD = `${LETTER}+(?:['’-]${LETTER}+)*`;
export const NUMBER = '\\p{Nd}+(?:[.,:/-]\\p{Nd}+)*';
const SYMBOL = '\\S(?:[\\p{M}\\u{1f3fb}-\\u{1f3ff}]|\\u200d\\S)*';
/** A token includes the whitespace before it. */
const TOKEN = new RegExp(`\\s*(?:${WORD}|${NUMBER}|${SYMBOL})`, 'gu');

export type DiffSegment =
  | { type: 'unchanged'; text: string }
  /** One of `removed` and `added` can be empty. */
  | { type: 'change'; leadingSpace: string; removed: string; added: string };

/** Compares two texts word by word, ignoring whitespace. Returns null if they differ too much. */
export function diffWords(original: string, revised: string): DiffSegment[] | null {
  const parts = diffArrays(splitTokens(original), splitTokens(revised), {
    comparator: (left, right) => left.trim() === right.trim(),
    maxEditLength: MAX_EDIT_COUNT,
  });
  if (!parts) {
    return null;
  }
  const segments: DiffSegment[] = [];
  for (const part of parts) {
    const text = part.value.join('');
    if (!part.added && !part.removed) {
      segments.push({ type: 'unchanged', text });
      continue;
    }
    const words = text.trimStart();
    const leadingSpace = text.slice(0, -words.length);
    const previous = segments.at(-1);
    if (part.added && previous?.type === 'change') {
      Object.assign(previous, { leadingSpace, added: words });
    } else {
      const [removed, added] = part.added ? ['', words] : [words, ''];
      segments.push({ type: 'change', leadingSpace, removed, added });
    }
  }
  return segments;
}

function splitTokens(text: string): string[] {
  return text.normalize().match(TOKEN) ?? [];
}
