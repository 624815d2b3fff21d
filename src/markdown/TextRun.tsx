import { type ReactNode, useMemo } from 'react';
import type { ASTNode } from 'react-native-markdown-display';

import { Text } from '../design';
import { AppearanceContext, useAppearance } from './appearance';
import { getDirectionStyle, getProse } from './direction';
import { getRequiredLineHeight } from './formula/InlineFormula';
import { formatInlineNodes } from './plainText';

interface TextRunProps {
  node: ASTNode;
  children: ReactNode;
}

/** One native paragraph: consecutive text, links and inline formulas. */
export function TextRun({ node, children }: TextRunProps) {
  const appearance = useAppearance();
  const { fontFamily, fontSize, color } = appearance;
  const formulas = findFormulas(node);
  const lineHeight = Math.max(
    appearance.lineHeight,
    ...formulas.map(latex => getRequiredLineHeight(latex, fontSize))
  );
  const runAppearance = useMemo(() => ({ ...appearance, lineHeight }), [appearance, lineHeight]);
  const direction = getDirectionStyle(getProse(node));
  const textAlign = appearance.textAlign ?? direction.textAlign;

  return (
    <AppearanceContext value={runAppearance}>
      <Text
        selectable
        color={color}
        // Native screen readers read a Text as one string, and skip the views inside it.
        aria-label={formulas.length > 0 ? formatInlineNodes(node.children) : undefined}
        style={{
          fontFamily,
          fontSize,
          lineHeight,
          textAlign,
          writingDirection: direction.writingDirection,
        }}
      >
        {children}
      </Text>
    </AppearanceContext>
  );
}

function findFormulas(node: ASTNode): string[] {
  return node.type === 'inline_formula' ? [node.content] : node.children.flatMap(findFormulas);
}
