import { I18nManager } from 'react-native';
import type { ASTNode } from 'react-native-markdown-display';

const LETTER = /\p{L}/u;
const RTL_LETTER = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/** Whether the first letter of the prose in `node` belongs to a right-to-left script. */
export function isRightToLeft(node: ASTNode): boolean {
  return RTL_LETTER.test(findFirstLetter(node) ?? '');
}

/** Whether content in this direction runs against the app's layout, which mirrors left and right. */
export function isAgainstLayout(isRtl: boolean): boolean {
  return isRtl !== Boolean(I18nManager.getConstants().isRTL);
}

export function getWritingDirection(isRtl: boolean): 'rtl' | 'ltr' {
  return isRtl ? 'rtl' : 'ltr';
}

function findFirstLetter(node: ASTNode): string | undefined {
  return node.type === 'text'
    ? LETTER.exec(node.content)?.[0]
    : node.children.map(findFirstLetter).find(Boolean);
}
