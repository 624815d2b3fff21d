import {
  type Box,
  clamp,
  doBoxesOverlap,
  doesLineCross,
  getDistance,
  type Point,
  type Size,
} from './geometry';

export interface Label extends Box {
  text: string;
}

/** Inter's average advance for digits and signs, in em. SVG text cannot be measured before layout. */
const CHARACTER_WIDTH = 0.6;
const POINT_RADIUS = 6;
/** Directions from a point to its label, most preferred first. */
const DIRECTIONS = [
  [1, -1],
  [-1, -1],
  [1, 1],
  [-1, 1],
  [0, -1],
  [0, 1],
  [1, 0],
  [-1, 0],
] as const;
const DISTANCES = [7, 22];
const COST = { overlap: 100, nearerPoint: 40, lineCrossing: 10, extraDistance: 3 };

export function measureLabel(text: string, fontSize: number): Size & { text: string } {
  return { text, width: text.length * fontSize * CHARACTER_WIDTH + 4, height: fontSize + 4 };
}

/** The area that the marker of `point` covers. */
export function getPointBox({ x, y }: Point): Box {
  const diameter = POINT_RADIUS * 2;
  return { x: x - POINT_RADIUS, y: y - POINT_RADIUS, width: diameter, height: diameter };
}

/** Puts each label beside its point, inside `canvas`, clear of other labels, points and `polylines`. */
export function placeLabels(
  points: (Point & { label: string })[],
  polylines: Point[][],
  canvas: Size,
  fontSize: number
): Label[] {
  const labels: Label[] = [];
  for (const point of points) {
    const size = measureLabel(point.label, fontSize);
    const obstacles = [...points.map(getPointBox), ...labels];
    const candidates = DISTANCES.flatMap((distance, distanceIndex) =>
      DIRECTIONS.map(([directionX, directionY]) => {
        const x = point.x + directionX * distance + ((directionX - 1) * size.width) / 2;
        const y = point.y + directionY * distance + ((directionY - 1) * size.height) / 2;
        const label = {
          ...size,
          x: clamp(x, 0, canvas.width - size.width),
          y: clamp(y, 0, canvas.height - size.height),
        };
        const cost =
          obstacles.filter(box => doBoxesOverlap(box, label)).length * COST.overlap +
          polylines.filter(line => doesLineCross(line, label)).length * COST.lineCrossing +
          points.filter(other => getDistance(other, label) < getDistance(point, label)).length *
            COST.nearerPoint +
          distanceIndex * COST.extraDistance;
        return { label, cost };
      })
    );
    labels.push(candidates.reduce((best, other) => (other.cost < best.cost ? other : best)).label);
  }
  return labels;
}
