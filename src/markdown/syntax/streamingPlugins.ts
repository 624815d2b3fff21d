import type { default as MarkdownIt, StateCore, Token } from 'markdown-it';

import { matchFormula } from './formulaDelimiters';

/** A code span, a possible formula delimiter or backslash escape, or a bold marker. */
const INLINE_SYNTAX = /(`+)[^`]*(\1)?|\$|\\[^]?|\*\*/g;
const PARTIAL_LINK = /\[([^\]]*)\]\([^)]*$/;

/** Hides the unfinished syntax at the end of a text that is streaming or was cut off. */
export function incompleteTextPlugin(parser: MarkdownIt): void {
  parser.core.ruler.before('inline', 'complete_syntax', state => {
    const lastToken = findLastContentToken(state);
    if (lastToken?.type === 'inline') {
      lastToken.content = completeSyntax(lastToken.content);
    }
  });
}

/** Adds a `cursor` token to the end of the last paragraph, or in a paragraph of its own. */
export function cursorPlugin(parser: MarkdownIt): void {
  parser.core.ruler.push('cursor', state => {
    const lastToken = findLastContentToken(state);
    const cursor = new state.Token('cursor', '', 0);
    if (lastToken?.children) {
      lastToken.children.push(cursor);
      return;
    }
    if (lastToken?.type === 'fence') {
      lastToken.meta = { isStreaming: true };
    }
    state.tokens.push(
      Object.assign(new state.Token('paragraph_open', 'p', 1), { block: true }),
      cursor,
      Object.assign(new state.Token('paragraph_close', 'p', -1), { block: true })
    );
  });
}

function findLastContentToken(state: StateCore): Token | undefined {
  return state.tokens.filter(token => token.nesting === 0).at(-1);
}

/** Removes an unclosed formula or link target from `source`, and closes open bold or code. */
function completeSyntax(source: string): string {
  const syntaxPattern = new RegExp(INLINE_SYNTAX);
  let text = source.replace(PARTIAL_LINK, '$1');
  let boldIndex = -1;
  for (let match = syntaxPattern.exec(text); match; match = syntaxPattern.exec(text)) {
    const [syntax, codeOpener, codeCloser] = match;
    const formula = matchFormula(text, match.index);
    const isPartialOpener = /^\\(b|be|beg|begi|begin(\{[a-z*]*)?)?$/.test(text.slice(match.index));
    if (formula?.status === 'closed') {
      syntaxPattern.lastIndex = formula.endIndex;
    } else if (formula || isPartialOpener || (codeOpener === syntax && !codeCloser)) {
      text = text.slice(0, match.index);
    } else if (codeOpener && !codeCloser) {
      text += codeOpener;
      break;
    } else if (syntax === '**' && (boldIndex !== -1 || !/\w/.test(text.charAt(match.index - 1)))) {
      boldIndex = boldIndex === -1 ? match.index : -1;
    }
  }
  if (boldIndex === -1) {
    return text.replace(/(^|\s)\*$/, '');
  }
  const boldText = text.slice(boldIndex + 2).replace(/[\s*]+$/, '');
  return text.slice(0, boldIndex) + (boldText && `**${boldText}**`);
}
