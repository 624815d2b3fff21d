import type { TextStyle } from 'react-native';
import type { ASTNode } from 'react-native-markdown-display';

import { getWritingDirection, isAgainstLayout, isRightToLeft } from '../markdown/direction';

/** Aligns plain text by the script of its first letter. */
export function getDirectionStyle(text: string): TextStyle {
  const isRtl = isRightToLeft({ type: 'text', content: text } as ASTNode);
  return {
    textAlign: isAgainstLayout(isRtl) ? 'right' : 'left',
    writingDirection: getWritingDirection(isRtl),
  };
}
