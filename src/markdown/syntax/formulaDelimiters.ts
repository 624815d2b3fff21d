/** Finds formulas in text: `$…$`, `$$…$$`, `\(…\)`, `\[…\]` and bare `\begin{…}` environments. */

type FormulaMatch =
  | { status: 'closed'; latex: string; isDisplay: boolean; endIndex: number }
  | { status: 'unclosed'; latex: string; isDisplay: boolean };

const OPENER =
  /\$\$?|\\[([]|\\begin\{((?:align(?:ed)?|equation|gather(?:ed)?|cases|array|[pbvBV]?matrix)\*?)\}/y;
const CLOSERS: Record<string, string> = { $: '$', $$: '$$', '\\(': '\\)', '\\[': '\\]' };
const TEX_SYNTAX = /[\\^_=<>]/;
/** The row sign of a spreadsheet's `A$1`, or the currency sign of `US$5`. */
const SIGN_INSIDE_WORD = /^[A-Z]\$\d/;
/** The end of the text between the signs of `$A1:$B2` or `$HOME/$USER`. */
const DANGLING_OPERATOR = /[:;,(*/+-]$/;
/** A word after a space, or a character of a script that is written without spaces. */
const PROSE = /\s\p{L}{2}|[\u0e00-\u0eff\u3000-\ud7af\uff00-\uffef]/u;

/** Returns the formula whose opening delimiter is at `index` of `source`, or null if none is. */
export function matchFormula(source: string, index: number): FormulaMatch | null {
  OPENER.lastIndex = index;
  const [opener, environment] = OPENER.exec(source) ?? [];
  if (!opener || SIGN_INSIDE_WORD.test(source.slice(index - 1, index + 2))) {
    return null;
  }
  const closer = CLOSERS[opener] ?? `\\end{${environment}}`;
  const isDisplay = opener !== '$' && opener !== '\\(';
  const contentIndex = index + opener.length;
  const closerIndex = findUnescaped(source, closer, contentIndex);
  if (closerIndex === -1) {
    const latex = source.slice(contentIndex);
    return opener === '$' && isProse(latex) ? null : { status: 'unclosed', latex, isDisplay };
  }
  const endIndex = closerIndex + closer.length;
  const content = source.slice(contentIndex, closerIndex);
  if (content.trim() === '' || (opener === '$' && isLiteral(content, source.charAt(endIndex)))) {
    return null;
  }
  const latex = environment ? source.slice(index, endIndex) : content.trim();
  return { status: 'closed', latex, isDisplay, endIndex };
}

function findUnescaped(source: string, delimiter: string, startIndex: number): number {
  for (let index = startIndex; index < source.length; index += source[index] === '\\' ? 2 : 1) {
    if (source.startsWith(delimiter, index)) {
      return index;
    }
  }
  return -1;
}

function isProse(content: string): boolean {
  return content.includes('\n') || (PROSE.test(content) && !TEX_SYNTAX.test(content));
}

/**
 * Whether the dollar signs around `content` are not delimiters. This is Pandoc's rule (no space
 * inside either sign, no digit after the second), except that models also write `$ x = 5 $`.
 */
function isLiteral(content: string, nextCharacter: string): boolean {
  const hasLeadingSpace = /^\s/.test(content);
  const hasTrailingSpace = /\s$/.test(content);
  if (/\d/.test(nextCharacter) || hasLeadingSpace !== hasTrailingSpace || content.includes('\n')) {
    return true;
  }
  if (content.includes('`') || (DANGLING_OPERATOR.test(content) && /[A-Z]/.test(nextCharacter))) {
    return true;
  }
  return (hasLeadingSpace || /^\d/.test(content)) && isProse(content);
}
