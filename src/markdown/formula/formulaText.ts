import type { AbstractMmlTokenNode, MmlNode } from 'mathjax-full/js/core/MmlTree/MmlNode.js';
import QuickLRU from 'quick-lru';

import { convertToMathTree } from './mathjax';

const SUPERSCRIPTS = createCharacterMap('0123456789+−()nxi∘′″', '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁽⁾ⁿˣⁱ°′″');
const SUBSCRIPTS = createCharacterMap('0123456789+−()nik', '₀₁₂₃₄₅₆₇₈₉₊₋₍₎ₙᵢₖ');
const NUMBER_SETS = createCharacterMap('CNQRZ', 'ℂℕℚℝℤ');
const COMBINING_ACCENTS = createCharacterMap('―¯^→˙~', '\u0305\u0305\u0302\u20d7\u0307\u0303');
const RADICAL_SIGNS: Record<string, string> = { '3': '∛', '4': '∜' };

const RELATION = /^[=<>≤≥≠≈≡∼∈∉⊂⊆→⇒⟹⇔⟺]+$/;
const BINARY_OPERATOR = /^[+−±∓×÷⋅∗∪∩∧∨∖]$/;
const ENDS_WITH_OPERAND = /[^\s([{,=<>≤≥≠≈→+−±×÷⋅∗/]\s*$/;
const FUNCTION_APPLICATION = '\u2061';
const SINGLE_OPERAND = /^(√?([\d.]+|\p{L})[⁰¹²³⁴-⁹ⁿˣ₀-₉!′]*|d\p{L}|∞|\([^()]*\)[⁰¹²³⁴-⁹ⁿ]*)$/u;

const cache = new QuickLRU<string, string>({ maxSize: 500 });

/** Returns `latex` as readable Unicode, such as "x² = 1/2". Invalid TeX is returned unchanged. */
export function convertFormulaToText(latex: string): string {
  let text = cache.get(latex);
  if (text === undefined) {
    try {
      text = normalizeSpacing(formatNode(convertToMathTree(latex)));
    } catch {
      text = latex;
    }
    cache.set(latex, text);
  }
  return text;
}

function createCharacterMap(keys: string, values: string): Map<string, string> {
  return new Map([...keys].map((key, index) => [key, values.charAt(index)]));
}

function normalizeSpacing(text: string): string {
  return text
    .replace(/\u2061(?=\s*\()/g, '')
    .replace(/[ \u00a0\u2061]+/g, ' ')
    .replace(/ ?\n ?/g, '\n')
    .replace(/([([]) | ([)\],])/g, '$1$2')
    .trim();
}

function getChildren(node: MmlNode): MmlNode[] {
  return node.childNodes as MmlNode[];
}

function formatNode(node: MmlNode): string {
  if (node.kind === 'mspace') {
    return parseFloat(String(node.attributes.get('width'))) > 0 ? ' ' : '';
  }
  if (node.isToken) {
    const text = (node as AbstractMmlTokenNode).getText();
    const isNumberSet = node.attributes.get('mathvariant') === 'double-struck';
    return (isNumberSet && NUMBER_SETS.get(text)) || text;
  }
  switch (node.kind) {
    case 'mphantom':
      return '';
    case 'msqrt':
      return `√${groupOperand(formatRow(getChildren(node)))}`;
    case 'mtable':
      return formatTable(node);
    case 'mfrac':
    case 'mroot':
    case 'msub':
    case 'msup':
    case 'msubsup':
    case 'munder':
    case 'mover':
    case 'munderover':
      return formatLayout(node);
    default:
      return formatRow(getChildren(node));
  }
}

/** Formats an element whose children have fixed roles, such as a numerator and a denominator. */
function formatLayout(node: MmlNode): string {
  const [base = '', first = '', second = ''] = getChildren(node).map(child =>
    child ? normalizeSpacing(formatNode(child)) : ''
  );
  // A large operator's limits are set apart from its operand: "∫₀¹ x dx".
  const separator = /^(lim|[∫∑∏])$/.test(base) ? ' ' : '';
  switch (node.kind) {
    case 'mfrac':
      return node.attributes.get('linethickness') === '0'
        ? `${base} choose ${first}`
        : `${groupOperand(base)}/${groupOperand(first)}`;
    case 'mroot':
      return `${RADICAL_SIGNS[first] ?? `${formatSuperscript(first)}√`}${groupOperand(base)}`;
    case 'mover':
    case 'msup':
      return base + (COMBINING_ACCENTS.get(first) ?? formatSuperscript(first)) + separator;
    default:
      return base + formatScript(first, SUBSCRIPTS, '_') + formatSuperscript(second) + separator;
  }
}

function formatRow(nodes: MmlNode[]): string {
  const texts = nodes.map(formatNode);
  return nodes.reduce((row, node, index) => {
    const text = texts[index] ?? '';
    if (node.kind === 'mo') {
      const isCasesBrace = text === '{' && nodes[index + 1]?.kind === 'mtable';
      return isCasesBrace ? row : row + formatOperator(text, row);
    }
    if (node.kind !== 'mfrac') {
      return row + text;
    }
    // Without a separator, 2½ would read "21/2", and ½x would read "1/2x".
    const hasFactor = /^[\p{L}\d(√]/u.test(texts[index + 1] ?? '');
    const isAfterOperand = ENDS_WITH_OPERAND.test(row.replace(FUNCTION_APPLICATION, '('));
    return hasFactor || /[/÷] ?$/.test(row)
      ? `${row}(${text})`
      : row + (isAfterOperand ? ' ' : '') + text;
  }, '');
}

function formatOperator(operator: string, precedingText: string): string {
  const isAfterOpeningBar =
    precedingText.endsWith('|') && precedingText.split('|').length % 2 === 0;
  const isBinary =
    BINARY_OPERATOR.test(operator) && ENDS_WITH_OPERAND.test(precedingText) && !isAfterOpeningBar;
  if (isBinary || RELATION.test(operator)) {
    return ` ${operator} `;
  }
  return /^[,;∫∑]$/.test(operator) && precedingText !== '' ? `${operator} ` : operator;
}

/** Aligned equations and cases become lines; a matrix stays on one line. */
function formatTable(table: MmlNode): string {
  const isMatrix = table.attributes.get('columnalign') === 'center';
  return getChildren(table)
    .map(row =>
      getChildren(row)
        .map(formatNode)
        .join(isMatrix ? ', ' : ' ')
    )
    .join(isMatrix ? '; ' : '\n');
}

function groupOperand(text: string): string {
  const operand = normalizeSpacing(text);
  return SINGLE_OPERAND.test(operand) ? operand : `(${operand})`;
}

function formatSuperscript(text: string): string {
  return formatScript(text, SUPERSCRIPTS, '^');
}

function formatScript(text: string, characterMap: Map<string, string>, marker: string): string {
  const characters = [...text.replace(/ /g, '')].map(character => characterMap.get(character));
  return characters.every(Boolean) ? characters.join('') : marker + groupOperand(text);
}
