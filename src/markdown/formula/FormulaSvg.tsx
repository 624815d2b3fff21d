import Svg, { G } from 'react-native-svg';

import { type ColorName, useTheme } from '../../design';
import type { FormulaSegment, TypesetFormula } from './typeset';

interface FormulaSvgProps {
  formula: TypesetFormula;
  segment: FormulaSegment;
  color: ColorName;
}

/** Draws one segment of a formula, scaled to fill its parent. */
export function FormulaSvg({ formula, segment, color }: FormulaSvgProps) {
  const { colors } = useTheme();
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={[segment.x, -formula.ascent, segment.width, formula.ascent + formula.descent].join(
        ' '
      )}
      preserveAspectRatio="xMinYMid meet"
      color={colors[color]}
    >
      <G transform="scale(1,-1)" fill="currentColor">
        {segment.shapes}
      </G>
    </Svg>
  );
}
