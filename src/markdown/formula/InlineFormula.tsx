import { Fragment, memo } from 'react';
import { Platform, StyleSheet, Text, View } from 'react-native';

import { fonts } from '../../design';
import { useAppearance, useFontScale } from '../appearance';
import { FormulaSvg } from './FormulaSvg';
import { convertFormulaToText } from './formulaText';
import { typesetFormula, UNITS_PER_EM } from './typeset';

/** Brings the height of TeX's lowercase letters close to Inter's. */
const FORMULA_FONT_RATIO = 1.12;
/** How far Inter's baseline lies below the middle of a line, in em. */
const BASELINE_OFFSET = 0.364;
/** How far a formula may reach into the leading of the next or previous line, in dp. */
const MAX_OVERHANG = 2;
/** iOS puts an inline view this far above the bottom of its line: the descent of its default font. */
const IOS_ATTACHMENT_DESCENT = 2.76;

const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const POP_DIRECTIONAL_ISOLATE = '\u2069';
const ZERO_WIDTH_SPACE = '\u200b';

/** The line height that `latex` needs in text of `fontSize`. Native lines do not grow to fit a view. */
export function getRequiredLineHeight(latex: string, fontSize: number): number {
  const { ascent = 0, descent = 0 } = typesetFormula(latex, false) ?? {};
  const scale = (fontSize * FORMULA_FONT_RATIO) / UNITS_PER_EM;
  const baselineOffset = fontSize * BASELINE_OFFSET;
  const halfHeight = Math.max(ascent * scale - baselineOffset, descent * scale + baselineOffset);
  return Math.ceil(2 * (halfHeight - MAX_OVERHANG));
}

/**
 * A formula inside a Text. Each segment is an inline view as tall as the part above the baseline,
 * because an inline view stands on the baseline; the rest of the drawing hangs below the view.
 */
export const InlineFormula = memo(function InlineFormulaView({ latex }: { latex: string }) {
  const { fontSize, lineHeight, color } = useAppearance();
  const fontScale = useFontScale();
  const formula = typesetFormula(latex, false);
  if (!formula) {
    return <Text style={styles.source}>{latex}</Text>;
  }
  const scale = (fontSize * fontScale * FORMULA_FONT_RATIO) / UNITS_PER_EM;
  const lineDescent = (lineHeight / 2 - fontSize * BASELINE_OFFSET) * fontScale;
  const drawingFrame = {
    top: Platform.OS === 'ios' ? IOS_ATTACHMENT_DESCENT - lineDescent : 0,
    height: (formula.ascent + formula.descent) * scale,
  };
  const accessibilityProps = { role: 'img', 'aria-label': convertFormulaToText(latex) } as const;

  // The isolate keeps the segments in order in right-to-left text.
  return (
    <>
      {LEFT_TO_RIGHT_ISOLATE}
      {formula.segments.map((segment, index) => (
        <Fragment key={index}>
          {index > 0 && ZERO_WIDTH_SPACE}
          <View
            {...(index === 0 && { accessible: true, ...accessibilityProps })}
            style={[
              styles.segment,
              { width: segment.width * scale, height: formula.ascent * scale },
            ]}
          >
            <View style={[styles.drawing, drawingFrame]}>
              <FormulaSvg formula={formula} segment={segment} color={color} />
            </View>
          </View>
        </Fragment>
      ))}
      {POP_DIRECTIONAL_ISOLATE}
    </>
  );
});

const styles = StyleSheet.create({
  // A segment that cannot wrap shrinks to the width of the line.
  segment: { maxWidth: '100%' },
  drawing: { position: 'absolute', left: 0, right: 0 },
  source: { fontFamily: fonts.mono },
});
