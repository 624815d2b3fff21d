export interface Point {
  x: number;
  y: number;
}

interface Size {
  width: number;
  height: number;
}

type Box = Point & Size;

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

export function doBoxesOverlap(first: Box, second: Box): boolean {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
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

function getDistance({ x, y }: Point, box: Box): number {
  return Math.hypot(
    x - clamp(x, box.x, box.x + box.width),
    y - clamp(y, box.y, box.y + box.height)
  );
}

export function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** A line piece crosses `box` when their extents overlap and `box` has corners on both its sides. */
export function doesLineCross(polyline: Point[], box: Box): boolean {
  return polyline.some((start, index) => {
    const end = polyline[index + 1] ?? start;
    const [deltaX, deltaY] = [end.x - start.x, end.y - start.y];
    const extent = {
      x: Math.min(start.x, end.x),
      y: Math.min(start.y, end.y),
      width: Math.abs(deltaX),
      height: Math.abs(deltaY),
    };
    if (!doBoxesOverlap(extent, box)) {
      return false;
    }
    const sides = [box.x, box.x + box.width].flatMap(x =>
      [box.y, box.y + box.height].map(y => deltaX * (y - start.y) - deltaY * (x - start.x))
    );
    return Math.min(...sides) <= 0 && Math.max(...sides) >= 0;
  });
}
