import { I18nManager } from 'react-native';
import type { ASTNode } from 'react-native-markdown-display';

const LETTER = /\p{L}/u;
const RTL_LETTER = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/** The alignment and direction of a paragraph, from the first letter of its `text`. */
export function getDirectionStyle(text: string) {
  return {
    textAlign: isAgainstLayout(text) ? 'right' : 'left',
    writingDirection: isRightToLeft(text) ? 'rtl' : 'ltr',
  } as const;
}

/** Whether `text` runs against the app's layout, which mirrors left and right. */
export function isAgainstLayout(text: string): boolean {
  return isRightToLeft(text) !== Boolean(I18nManager.getConstants().isRTL);
}

/** The text of `node` without its formulas and code, which are always left-to-right. */
export function getProse(node: ASTNode): string {
  return node.type === 'text' ? node.content : node.children.map(getProse).join('');
}

function isRightToLeft(text: string): boolean {
  return RTL_LETTER.test(LETTER.exec(text)?.[0] ?? '');
}
