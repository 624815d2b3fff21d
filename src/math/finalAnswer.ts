import { matchFormula } from '../markdown';

/** What the answer card shows: one formula, or any other Markdown. */
export type FinalAnswer = { kind: 'formula'; latex: string } | { kind: 'markdown'; text: string };

const BOX_COMMAND = /\\boxed\s*/g;
const BARE_FORMULA = /^(?:[-+−=<>^_/(){}[\].,\s\d]|\\[A-Za-z]+|[A-Za-z](?![A-Za-z]))+$/;

/** Reads the Markdown after a model's "Answer:" marker. The card replaces its bold or box. */
export function parseFinalAnswer(markdown: string): FinalAnswer {
  const text = markdown.replace(/^\*\*\s*([^*]+?)\s*\*\*\.?$/, '$1');
  const expression = text.replace(/\.$/, '');
  const match = matchFormula(expression, 0);
  if (match?.status === 'closed' && match.endIndex === expression.length) {
    return { kind: 'formula', latex: match.latex.replace(BOX_COMMAND, '') };
  }
  const isBareFormula = /[\\^=]/.test(expression) && BARE_FORMULA.test(expression);
  return isBareFormula || expression.startsWith('\\boxed')
    ? { kind: 'formula', latex: expression.replace(BOX_COMMAND, '') }
    : { kind: 'markdown', text };
}
