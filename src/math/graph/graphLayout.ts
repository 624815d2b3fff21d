import type { Graph } from '../types';
import { clamp, doBoxesOverlap, doesLineCross, type Point } from './geometry';
import { getPointBox, type Label, measureLabel, placeLabels } from './labelPlacement';

const X_TICK_SPACING = 34;
const Y_TICK_SPACING = 24;
const TICK_LABEL_GAP = 4;
export const TICK_FONT_SIZE = 11;
export const POINT_FONT_SIZE = 13;

/** A graph in pixels, with the origin at the top left. */
interface GraphLayout {
  /** Where the axes cross. A coordinate is outside the canvas when that axis is out of view. */
  origin: Point;
  gridXs: number[];
  gridYs: number[];
  curvePaths: string[];
  intervals: { startX: number; endX: number }[];
  points: (Point & { isIncluded: boolean })[];
  pointLabels: Label[];
  /** The point labels that found no room clear of the curves, and need a backdrop. */
  crossedLabels: Label[];
  tickLabels: Label[];
}

export function computeGraphLayout(graph: Graph, width: number, height: number): GraphLayout {
  const projectX = (x: number) => ((x - graph.xMin) / (graph.xMax - graph.xMin)) * width;
  const projectY = (y: number) => ((graph.yMax - y) / (graph.yMax - graph.yMin)) * height;
  const projectPoint = ({ x, y }: Point) => ({ x: projectX(x), y: projectY(y) });

  const origin = projectPoint({ x: 0, y: 0 });
  const curves = graph.curves.map(({ segments }) =>
    segments.map(segment => segment.map(projectPoint))
  );
  const points = graph.points.map(point => ({ ...point, ...projectPoint(point) }));
  const axes = [
    [
      { x: 0, y: origin.y },
      { x: width, y: origin.y },
    ],
    [
      { x: origin.x, y: 0 },
      { x: origin.x, y: height },
    ],
  ];
  const pointLabels = placeLabels(
    points,
    [...curves.flat(), ...axes],
    { width, height },
    POINT_FONT_SIZE
  );

  const isOnCurve = (label: Label) => curves.flat().some(segment => doesLineCross(segment, label));

  const xTicks = computeTicks(graph.xMin, graph.xMax, width / X_TICK_SPACING);
  const yTicks = computeTicks(graph.yMin, graph.yMax, height / Y_TICK_SPACING);
  // Tick labels run along their axis, or along the nearest edge when the axis is out of view.
  const tickCandidates = [
    ...xTicks.map(value => {
      const label = measureLabel(formatCoordinate(value), TICK_FONT_SIZE);
      const y = clamp(origin.y + TICK_LABEL_GAP, 0, height - label.height);
      return { ...label, value, x: projectX(value) - label.width / 2, y };
    }),
    ...yTicks.map(value => {
      const label = measureLabel(formatCoordinate(value), TICK_FONT_SIZE);
      const leftX = origin.x - TICK_LABEL_GAP - label.width;
      const x = clamp(leftX < 0 ? origin.x + TICK_LABEL_GAP : leftX, 2, width - label.width - 2);
      return { ...label, value, x, y: projectY(value) - label.height / 2 };
    }),
  ];
  const tickLabels: Label[] = [];
  for (const label of tickCandidates) {
    const { x, y } = label;
    const isInside = x >= 0 && y >= 0 && x + label.width <= width && y + label.height <= height;
    const obstacles = [...points.map(getPointBox), ...pointLabels, ...tickLabels];
    const isCovered = obstacles.some(box => doBoxesOverlap(box, label)) || isOnCurve(label);
    if (label.value !== 0 && isInside && !isCovered) {
      tickLabels.push(label);
    }
  }

  return {
    origin,
    gridXs: xTicks.map(projectX),
    gridYs: yTicks.map(projectY),
    curvePaths: curves.map(segments => segments.map(formatPath).join('')),
    intervals: graph.intervals.map(({ start, end }) => ({
      startX: projectX(start),
      endX: projectX(end),
    })),
    points,
    pointLabels,
    crossedLabels: pointLabels.filter(isOnCurve),
    tickLabels,
  };
}

/** Returns at most about `maxCount` multiples of 1, 2 or 5 times a power of ten, in a range. */
function computeTicks(min: number, max: number, maxCount: number): number[] {
  const minStep = (max - min) / maxCount;
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * ([1, 2, 5].find(factor => factor * magnitude >= minStep) ?? 10);
  const firstIndex = Math.ceil(min / step);
  const tickCount = Math.floor(max / step) - firstIndex + 1;
  return Array.from({ length: tickCount }, (_value, index) => (firstIndex + index) * step);
}

export function formatCoordinate(value: number): string {
  const roundedValue = Number(value.toPrecision(7));
  const text =
    Math.abs(value) >= 1e6 ? roundedValue.toExponential().replace('+', '') : String(roundedValue);
  return text.replace(/-/g, '−');
}

/** Each segment starts with its own move command, so no line crosses a pole. */
function formatPath(segment: Point[]): string {
  return segment
    .map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`)
    .join('');
}
