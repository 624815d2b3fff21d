import { matchFormula } from '../markdown';

/** What the answer card shows: one formula, or any other Markdown. */
export type FinalAnswer = { kind: 'formula'; latex: string } | { kind: 'markdown'; text: string };

const BOX_COMMAND = /\\boxed\s*/g;
/** A word that is neither a TeX command nor inside a command's braces. */
const PROSE_WORD = /(^|\s)\p{L}{2}[^}]*$/u;

/** Reads the Markdown after a model's "Answer:" marker. The card replaces its bold or box. */
export function parseFinalAnswer(markdown: string): FinalAnswer {
  const text = markdown.replace(/^\*\*\s*([^*]+?)\s*\*\*\.?$/, '$1').replace(BOX_COMMAND, '');
  const expression = text.replace(/\.$/, '');
  const match = matchFormula(expression, 0);
  if (match?.status === 'closed' && match.endIndex === expression.length) {
    return { kind: 'formula', latex: match.latex };
  }
  const hasDelimiter = /\$|\\[([]/.test(text);
  if (!hasDelimiter && /[\\^={]/.test(text) && !PROSE_WORD.test(text)) {
    return { kind: 'formula', latex: expression };
  }
  // Outside a formula, the braces of a removed box would show.
  return { kind: 'markdown', text: hasDelimiter ? text : text.replace(/\{.*\}/, '$$$&$$') };
}
