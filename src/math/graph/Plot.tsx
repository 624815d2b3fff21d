import Svg, { Circle, G, Path, Rect, Text } from 'react-native-svg';

import { type ColorName, fonts, useTheme } from '../../design';
import type { Graph } from '../types';
import { computeGraphLayout, POINT_FONT_SIZE, TICK_FONT_SIZE } from './graphLayout';
import type { Label } from './labelPlacement';

const CURVE_COLORS = ['accent', 'warning', 'danger'] as const;
/** The distance from the middle of Inter's digits to their baseline, in em. */
const BASELINE_OFFSET = 0.36;

export function getCurveColor(index: number): ColorName {
  return CURVE_COLORS[index] ?? 'textMuted';
}

interface PlotProps {
  graph: Graph;
  width: number;
  height: number;
}

export function Plot({ graph, width, height }: PlotProps) {
  const { colors } = useTheme();
  const layout = computeGraphLayout(graph, width, height);
  const { origin, intervals } = layout;
  const formatVerticalLine = (x: number) => `M${x} 0V${height}`;
  const formatHorizontalLine = (y: number) => `M0 ${y}H${width}`;
  const gridPath = [
    ...layout.gridXs.map(formatVerticalLine),
    ...layout.gridYs.map(formatHorizontalLine),
  ].join('');

  return (
    <Svg aria-hidden width={width} height={height}>
      <Path d={gridPath} stroke={colors.border} strokeOpacity={0.7} />
      {intervals.map(({ startX, endX }, index) => (
        <Rect
          key={index}
          x={startX}
          width={endX - startX}
          height={height}
          fill={colors.success}
          fillOpacity={0.13}
        />
      ))}
      <Path
        d={formatVerticalLine(origin.x) + formatHorizontalLine(origin.y)}
        stroke={colors.textSubtle}
      />
      {intervals.map(({ startX, endX }, index) => (
        <Path
          key={index}
          d={`M${startX} ${origin.y}H${endX}`}
          stroke={colors.success}
          strokeWidth={3.5}
        />
      ))}
      {layout.points.map(({ x, y }, index) => (
        <Path
          key={index}
          d={`M${x} ${y}V${origin.y}`}
          stroke={colors.success}
          strokeDasharray="3 3"
        />
      ))}
      <G fill="none" strokeWidth={2.25} strokeLinecap="round" strokeLinejoin="round">
        {layout.curvePaths.map((path, index) => (
          <Path key={index} d={path} stroke={colors[getCurveColor(index)]} />
        ))}
      </G>
      {layout.crossedLabels.map(({ x, y, width: labelWidth, height: labelHeight }, index) => (
        <Rect
          key={index}
          x={x}
          y={y}
          width={labelWidth}
          height={labelHeight}
          rx={4}
          fill={colors.background}
        />
      ))}
      {layout.points.map(({ x, y, isIncluded }, index) => (
        <Circle
          key={index}
          cx={x}
          cy={y}
          r={4.25}
          stroke={colors.success}
          strokeWidth={2}
          fill={isIncluded ? colors.success : colors.background}
        />
      ))}
      <Labels
        labels={layout.tickLabels}
        fontFamily={fonts.regular}
        fontSize={TICK_FONT_SIZE}
        fill={colors.textSubtle}
      />
      <Labels
        labels={layout.pointLabels}
        fontFamily={fonts.semiBold}
        fontSize={POINT_FONT_SIZE}
        fill={colors.text}
      />
    </Svg>
  );
}

interface LabelsProps {
  labels: Label[];
  fontFamily: string;
  fontSize: number;
  fill: string;
}

function Labels({ labels, ...textProps }: LabelsProps) {
  return labels.map(({ text, x, y, width, height }, index) => (
    <Text
      key={index}
      x={x + width / 2}
      y={y + height / 2 + textProps.fontSize * BASELINE_OFFSET}
      textAnchor="middle"
      {...textProps}
    >
      {text}
    </Text>
  ));
}
