import type { default as MarkdownIt, StateCore, StateInline } from 'markdown-it';

const OPERAND_END = /[\dA-Za-z)\]]$/;
const MULTIPLICATION_SIGN = /^\*(?=[\dA-Za-z(])/;
const POWER_BASE = /(\d|\)|\b[a-z])$/;
const POWER_SIGN = /^\*\*(?=-?\d)/;

/** Keeps arithmetic asterisks, reads `<br>`, and replaces each image with its alt text. */
export function textPlugin(parser: MarkdownIt): void {
  parser.inline.ruler.before('emphasis', 'arithmetic_asterisk', parseArithmeticAsterisk);
  parser.inline.ruler.before('html_inline', 'html_break', parseHtmlBreak);
  parser.core.ruler.before('text_join', 'text_only', replaceImagesAndBreaks);
}

/** The asterisks of `7*8*9` and `x**2` are operators, not emphasis. */
function parseArithmeticAsterisk(state: StateInline, isSilent: boolean): boolean {
  const precedingText = state.src.slice(Math.max(0, state.pos - 2), state.pos);
  const followingText = state.src.slice(state.pos, state.pos + 4);
  const [operator] =
    (OPERAND_END.test(precedingText) && MULTIPLICATION_SIGN.exec(followingText)) ||
    (POWER_BASE.test(precedingText) && POWER_SIGN.exec(followingText)) ||
    [];
  if (!operator) {
    return false;
  }
  if (!isSilent) {
    state.pending += operator;
  }
  state.pos += operator.length;
  return true;
}

/** Models write `<br>` for a line break in a table cell. */
function parseHtmlBreak(state: StateInline, isSilent: boolean): boolean {
  const [tag] = /^<br ?\/?>/i.exec(state.src.slice(state.pos, state.pos + 6)) ?? [];
  if (!tag) {
    return false;
  }
  if (!isSilent) {
    state.push('softbreak', 'br', 0);
  }
  state.pos += tag.length;
  return true;
}

/**
 * An image URL from a model could leak the chat to its host, so no image is ever loaded. Hard
 * breaks become soft ones because react-native-markdown-display ends a text run at a hard break.
 */
function replaceImagesAndBreaks(state: StateCore): void {
  for (const token of state.tokens.flatMap(({ children }) => children ?? [])) {
    if (token.type === 'image') {
      Object.assign(token, { type: 'text', attrs: null, children: null });
    } else if (token.type === 'hardbreak') {
      token.type = 'softbreak';
    }
  }
}
