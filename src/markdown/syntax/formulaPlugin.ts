import type { default as MarkdownIt, StateBlock, StateCore, StateInline } from 'markdown-it';

import { matchFormula } from './formulaDelimiters';

/** Bounds the search for the closing delimiter of a display formula. */
const MAX_FORMULA_LINE_COUNT = 100;

/** Adds `inline_formula` and `display_formula` tokens, whose `content` is LaTeX. */
export function formulaPlugin(parser: MarkdownIt): void {
  parser.block.ruler.before('table', 'display_formula', parseFormulaBlock, {
    alt: ['paragraph', 'blockquote', 'list'],
  });
  parser.inline.ruler.before('escape', 'formula', parseFormulaSpan);
  parser.core.ruler.push('formula_layout', markBlockFormulas);
}

/**
 * Reads a display formula that starts a line, so that its lines are not taken for list items or
 * table rows. It yields a paragraph, and `parseFormulaSpan` finds the formula in that.
 */
function parseFormulaBlock(
  state: StateBlock,
  startLine: number,
  endLine: number,
  isSilent: boolean
) {
  const startIndex = (state.bMarks[startLine] ?? 0) + (state.tShift[startLine] ?? 0);
  if (!/^(\$\$|\\\[|\\begin)/.test(state.src.slice(startIndex, startIndex + 6))) {
    return false;
  }
  const maxLine = Math.min(endLine, startLine + MAX_FORMULA_LINE_COUNT);
  let nextLine = startLine;
  let source = '';
  let match;
  do {
    nextLine += 1;
    source = state.getLines(startLine, nextLine, state.blkIndent, false).trim();
    match = matchFormula(source, 0);
  } while (match?.status === 'unclosed' && nextLine < maxLine && !state.isEmpty(nextLine));

  if (!match) {
    return false;
  }
  if (!isSilent) {
    state.push('paragraph_open', 'p', 1).map = [startLine, nextLine];
    Object.assign(state.push('inline', '', 0), { content: source, children: [] });
    state.push('paragraph_close', 'p', -1);
    state.line = nextLine;
  }
  return true;
}

function parseFormulaSpan(state: StateInline, isSilent: boolean): boolean {
  const match = matchFormula(state.src, state.pos);
  if (match?.status !== 'closed' || match.endIndex > state.posMax) {
    return false;
  }
  if (!isSilent) {
    state.push(match.isDisplay ? 'display_formula' : 'inline_formula', '', 0).content = match.latex;
  }
  // Punctuation after a display formula is skipped: it would be alone on the next line.
  const hasPunctuation = match.isDisplay && /[.,;]/.test(state.src.charAt(match.endIndex));
  state.pos = match.endIndex + (hasPunctuation ? 1 : 0);
  return true;
}

/** Makes each display formula a block that splits its paragraph, unless it is inside a span. */
function markBlockFormulas(state: StateCore): void {
  for (const token of state.tokens) {
    const children = token.children ?? [];
    for (const child of children.filter(({ type }) => type === 'display_formula')) {
      child.block = child.level === 0;
      child.type = child.block ? child.type : 'inline_formula';
    }
    children.forEach((child, index) => {
      const isAfterBlock = children[index - 1]?.block;
      const isBeforeBlock = children[index + 1]?.block;
      if (child.type === 'text') {
        child.content = isAfterBlock ? child.content.trimStart() : child.content;
        child.content = isBeforeBlock ? child.content.trimEnd() : child.content;
      } else if (child.type === 'softbreak' && (isAfterBlock || isBeforeBlock)) {
        child.type = 'text';
      }
    });
    token.children &&= children.filter(({ type, content }) => type !== 'text' || content !== '');
  }
}
