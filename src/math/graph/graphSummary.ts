import { convertFormulaToText } from '../../markdown';
import type { Graph } from '../types';
import { formatCoordinate } from './graphLayout';

/** Describes `graph` for a screen reader. */
export function summarizeGraph(graph: Graph): string {
  const curves = graph.curves.map(({ formula }) => convertFormulaToText(formula));
  const points = graph.points.map(({ label, isIncluded }) =>
    isIncluded ? label : `${label} (not included)`
  );
  const intervals = graph.intervals.map(({ start, end }) => {
    const from = start <= graph.xMin ? 'the left edge' : `x = ${formatCoordinate(start)}`;
    const to = end >= graph.xMax ? 'the right edge' : `x = ${formatCoordinate(end)}`;
    return `from ${from} to ${to}`;
  });
  return [
    `Graph of ${curves.join(' and ')}.`,
    points.length > 0 && `Marked points: ${points.join('; ')}.`,
    intervals.length > 0 && `Shaded ${intervals.join(' and ')}.`,
  ]
    .filter(Boolean)
    .join(' ');
}
