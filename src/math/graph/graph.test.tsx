import { fireEvent, render, screen } from '@testing-library/react-native';
import { Circle } from 'react-native-svg';

import { palettes } from '../../design';
import type { Graph } from '../types';
import { doBoxesOverlap } from './geometry';
import { computeGraphLayout } from './graphLayout';
import { GraphView } from './GraphView';

const WIDTH = 260;
const HEIGHT = 190;

const createPoint = (x: number, y = 0, isIncluded = true) => ({
  x,
  y,
  label: String(x),
  isIncluded,
});
const createSegment = (...points: [number, number][]) => points.map(([x, y]) => ({ x, y }));

function createGraph(fields: Partial<Graph> = {}): Graph {
  const curves = [{ formula: 'y = x', segments: [createSegment([-5, -5], [5, 5])] }];
  return { xMin: -5, xMax: 5, yMin: -5, yMax: 5, curves, points: [], intervals: [], ...fields };
}

const layOutGraph = (fields: Partial<Graph>) =>
  computeGraphLayout(createGraph(fields), WIDTH, HEIGHT);

it('breaks a curve at a pole', () => {
  const segments = [createSegment([-5, 0], [-1, -5]), createSegment([1, 5], [5, 0])];
  const { curvePaths } = layOutGraph({ curves: [{ formula: 'y = 1/x', segments }] });
  expect(curvePaths).toEqual(['M0.0 95.0L104.0 190.0M156.0 0.0L260.0 95.0']);
});

it('keeps the labels of close roots clear of every other label', () => {
  const { pointLabels, tickLabels } = layOutGraph({
    points: [1.9, 2, 2.1, 2.25].map(x => createPoint(x)),
  });
  const labels = [...pointLabels, ...tickLabels];
  const overlappingLabels = labels.filter(label =>
    labels.some(other => other !== label && doBoxesOverlap(label, other))
  );
  expect(pointLabels).toHaveLength(4);
  expect(overlappingLabels).toEqual([]);
});

it('keeps the label of a corner point inside the canvas', () => {
  const [label] = layOutGraph({ points: [createPoint(5, 5)] }).pointLabels;
  expect(label!.x + label!.width).toBeLessThanOrEqual(WIDTH);
  expect(label!.y).toBeGreaterThanOrEqual(0);
});

it('puts a label on the side that the curve leaves free', () => {
  const { pointLabels, origin } = layOutGraph({ points: [createPoint(0)] });
  expect(pointLabels[0]!.x).toBeLessThan(origin.x);
});

it('does not put a label nearer to another point than to its own', () => {
  const points = [{ ...createPoint(1), label: '(3 − √13)/2' }, createPoint(4)];
  const layout = layOutGraph({ points, curves: [] });
  const [label] = layout.pointLabels;
  expect(label!.x + label!.width).toBeLessThan(layout.points[1]!.x);
});

it('labels ticks with round numbers when the axes are out of view', () => {
  const { tickLabels } = layOutGraph({
    xMin: 0.12,
    xMax: 0.58,
    yMin: 1010,
    yMax: 1390,
    curves: [],
  });
  expect(tickLabels.map(({ text }) => text)).toEqual([
    '0.2',
    '0.3',
    '0.4',
    '0.5',
    '1050',
    '1100',
    '1150',
    '1200',
    '1250',
    '1300',
    '1350',
  ]);
});

it('draws an excluded point open and an included point filled', () => {
  render(<GraphView graph={createGraph({ points: [createPoint(1, 0, false), createPoint(3)] })} />);
  fireEvent(screen.getByRole('img'), 'layout', { nativeEvent: { layout: { width: WIDTH } } });
  const fills = screen.UNSAFE_getAllByType(Circle).map(({ props }) => props.fill);
  expect(fills).toEqual([palettes.dark.background, palettes.dark.success]);
});

it('describes curves, points and intervals to a screen reader', () => {
  const graph = createGraph({
    points: [createPoint(2, 0, false)],
    intervals: [{ start: 2, end: 5 }],
  });
  render(<GraphView graph={graph} />);
  expect(screen.getByRole('img')).toHaveAccessibleName(
    'Graph of y = x. Marked points: 2 (not included). Shaded from x = 2 to the right edge.'
  );
});
