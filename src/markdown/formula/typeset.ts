import type { LiteElement } from 'mathjax-full/js/adaptors/lite/Element.js';
import QuickLRU from 'quick-lru';
import type { ReactElement } from 'react';

import { convertToSvgTree } from './mathjax';
import { createShapes, getChildElements, parseViewBox } from './svgShapes';

export const UNITS_PER_EM = 1000;

/** An inline formula may wrap once a segment would exceed this width. */
const MAX_SEGMENT_WIDTH = 7 * UNITS_PER_EM;
/** MathJax's bounds follow the font metrics, which italic glyphs and antialiasing exceed. */
const PADDING = 40;
/** Android draws an SVG into one bitmap, and crashes when that exceeds 100 MB. */
const MAX_AREA = 1500 * UNITS_PER_EM ** 2;
const BREAK_OPERATORS = new Set('=+−±×⋅<>≤≥≈≠⇒⟹,');

/** A horizontal range of a formula. Lengths are in units of 1/`UNITS_PER_EM` em. */
export interface FormulaSegment {
  x: number;
  width: number;
  shapes: ReactElement[];
}

export interface TypesetFormula {
  ascent: number;
  descent: number;
  /** A display formula has one segment. A line may break between an inline formula's segments. */
  segments: FormulaSegment[];
}

const cache = new QuickLRU<string, TypesetFormula | null>({ maxSize: 500 });

/** Returns the shapes of `latex`, or null when it is not valid TeX or is too large to draw. */
export function typesetFormula(latex: string, isDisplay: boolean): TypesetFormula | null {
  const cacheKey = `${isDisplay}:${latex}`;
  let formula = cache.get(cacheKey);
  if (formula === undefined) {
    formula = createFormula(latex, isDisplay);
    cache.set(cacheKey, formula);
  }
  return formula;
}

function createFormula(latex: string, isDisplay: boolean): TypesetFormula | null {
  let svg: LiteElement;
  try {
    svg = convertToSvgTree(latex, isDisplay);
  } catch {
    return null;
  }
  const { y, width, height } = parseViewBox(svg);
  if (!(width > 0 && height > 0 && width * height <= MAX_AREA)) {
    return null;
  }
  // The tree is svg > g (y-axis flip) > g (math) > one g for each top-level term.
  const terms = getChildElements(svg).flatMap(getChildElements).flatMap(getChildElements);
  const groups = isDisplay ? [terms] : groupTerms(terms, width);
  const offsets = groups.map((group, index) => (index === 0 ? -PADDING : getOffset(group[0])));
  return {
    ascent: PADDING - y,
    descent: PADDING + height + y,
    segments: groups.map((group, index) => {
      const x = offsets[index] ?? 0;
      return { x, width: (offsets[index + 1] ?? width + PADDING) - x, shapes: createShapes(group) };
    }),
  };
}

/** Groups `terms` into segments that are as wide as `MAX_SEGMENT_WIDTH` allows. */
function groupTerms(terms: LiteElement[], formulaWidth: number): LiteElement[][] {
  const breakIndexes = findBreakIndexes(terms);
  const groups: LiteElement[][] = [];
  let startIndex = 0;
  breakIndexes.forEach((breakIndex, position) => {
    const nextBreakIndex = breakIndexes[position + 1];
    const endX = nextBreakIndex ? getOffset(terms[nextBreakIndex]) : formulaWidth;
    if (endX - getOffset(terms[startIndex]) > MAX_SEGMENT_WIDTH) {
      groups.push(terms.slice(startIndex, breakIndex));
      startIndex = breakIndex;
    }
  });
  return [...groups, terms.slice(startIndex)];
}

function getOffset(term: LiteElement | undefined): number {
  return Number(/^translate\(([-\d.]+)/.exec(term?.attributes.transform ?? '')?.[1] ?? 0);
}

function getOperator(term: LiteElement): string {
  const codePoint =
    term.attributes['data-mml-node'] === 'mo' && getChildElements(term)[0]?.attributes['data-c'];
  return codePoint ? String.fromCodePoint(parseInt(codePoint, 16)) : '';
}

/** A line may break after an operator that is outside brackets and is not the sign of "= −5". */
function findBreakIndexes(terms: LiteElement[]): number[] {
  const breakIndexes: number[] = [];
  let bracketDepth = 0;
  terms.slice(0, -1).forEach((term, index) => {
    const operator = getOperator(term);
    bracketDepth += Number(operator === '(') - Number(operator === ')');
    const isAfterOperand = index !== (breakIndexes.at(-1) ?? 0);
    if (BREAK_OPERATORS.has(operator) && bracketDepth <= 0 && isAfterOperand) {
      breakIndexes.push(index + 1);
    }
  });
  return breakIndexes;
}
