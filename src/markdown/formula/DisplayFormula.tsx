import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, Text } from '../../design';
import { useFontScale } from '../appearance';
import { HorizontalScroll } from '../HorizontalScroll';
import { FormulaSvg } from './FormulaSvg';
import { convertFormulaToText } from './formulaText';
import { typesetFormula, UNITS_PER_EM } from './typeset';

const FONT_SIZE = 18;
/** Room above and below the baseline, so that one-line formulas share a baseline and a height. */
const MIN_ASCENT = 0.92 * UNITS_PER_EM;
const MIN_DESCENT = 0.3 * UNITS_PER_EM;

interface DisplayFormulaProps {
  /** LaTeX without delimiters. */
  latex: string;
  fontSize?: number;
  color?: ColorName;
  backgroundColor?: ColorName;
  isCentered?: boolean;
}

/** A formula on a line of its own, which scrolls when it is too wide. */
export const DisplayFormula = memo(function DisplayFormulaView({
  latex,
  fontSize = FONT_SIZE,
  color = 'text',
  backgroundColor = 'background',
  isCentered = false,
}: DisplayFormulaProps) {
  const scale = (fontSize * useFontScale()) / UNITS_PER_EM;
  const formula = typesetFormula(latex, true);
  const segment = formula?.segments[0];
  if (!formula || !segment) {
    return (
      <Text selectable variant="code" color={color}>
        {latex}
      </Text>
    );
  }
  // Whole dp values keep this formula and the ones below it on the pixel grid.
  const frame = {
    width: Math.ceil(segment.width * scale),
    height: Math.ceil((formula.ascent + formula.descent) * scale),
    marginTop: Math.round(Math.max(0, MIN_ASCENT - formula.ascent) * scale),
    marginBottom: Math.round(Math.max(0, MIN_DESCENT - formula.descent) * scale),
  };
  return (
    <HorizontalScroll
      backgroundColor={backgroundColor}
      contentStyle={[styles.content, isCentered && styles.centered]}
    >
      <View accessible role="img" aria-label={convertFormulaToText(latex)} style={frame}>
        <FormulaSvg formula={formula} segment={segment} color={color} />
      </View>
    </HorizontalScroll>
  );
});

/** The width of `latex` at the default size and a font scale of 1, or Infinity for invalid TeX. */
export function measureFormulaWidth(latex: string): number {
  const width = typesetFormula(latex, true)?.segments[0]?.width ?? Infinity;
  return (width * FONT_SIZE) / UNITS_PER_EM;
}

const styles = StyleSheet.create({
  content: { paddingVertical: 2 },
  centered: { justifyContent: 'center' },
});
