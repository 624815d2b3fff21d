export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Box = Point & Size;

export function doBoxesOverlap(first: Box, second: Box): boolean {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

export function getDistance({ x, y }: Point, box: Box): number {
  return Math.hypot(
    x - clamp(x, box.x, box.x + box.width),
    y - clamp(y, box.y, box.y + box.height)
  );
}

export function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** An edge of `polyline` crosses `box` when their extents overlap and `box` has corners on both its sides. */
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
