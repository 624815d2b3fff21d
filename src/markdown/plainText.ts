import type { Token } from 'markdown-it';
import { type ASTNode, tokensToAST } from 'react-native-markdown-display';

import { convertFormulaToText } from './formula/formulaText';
import { markdownParser } from './syntax/parser';

/** Returns `markdown` without its markers, and with formulas as readable Unicode. */
export function convertToPlainText(markdown: string): string {
  const tokens: Token[] = markdownParser.parse(markdown, {});
  return formatBlocks(tokensToAST(tokens), '\n\n');
}

/** Returns the text of the inline `nodes` of one paragraph, heading or table cell. */
export function formatInlineNodes(nodes: ASTNode[]): string {
  return nodes.map(formatInlineNode).join('').replace(/\n\n/g, '\n').trim();
}

/** The number or bullet of the item at `index` of `list`. */
export function getListMarker(list: ASTNode, index: number): string {
  return list.type === 'ordered_list' ? `${Number(list.attributes.start ?? 1) + index}.` : '•';
}

function formatBlocks(nodes: ASTNode[], separator: string): string {
  return nodes.map(formatBlock).filter(Boolean).join(separator);
}

function formatBlock(node: ASTNode): string {
  switch (node.type) {
    case 'inline':
      return formatInlineNodes(node.children);
    case 'fence':
      return node.content.trimEnd();
    case 'bullet_list':
    case 'ordered_list':
      return node.children
        .map((item, index) => formatListItem(item, getListMarker(node, index)))
        .join('\n');
    case 'blockquote':
      return formatBlocks(node.children, '\n\n');
    case 'tr':
      return node.children.map(formatBlock).join('\t');
    default:
      return formatBlocks(node.children, '\n');
  }
}

function formatListItem(item: ASTNode, marker: string): string {
  const indentation = ' '.repeat(marker.length + 1);
  return `${marker} ${formatBlock(item).replace(/\n/g, `\n${indentation}`)}`;
}

function formatInlineNode(node: ASTNode): string {
  const text = node.children.map(formatInlineNode).join('');
  switch (node.type) {
    case 'textgroup':
      return text;
    case 'softbreak':
      return '\n';
    case 'inline_formula':
      return convertFormulaToText(node.content);
    case 'display_formula':
      return `\n${convertFormulaToText(node.content)}\n`;
    case 'link':
      return node.markup ? text : `${text} (${node.attributes.href})`;
    default:
      return node.content + text;
  }
}
