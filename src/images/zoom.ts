/** The geometry of a zoomed image. Points are relative to the centre of the viewport. */

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Zoom extends Point {
  scale: number;
}

const MAX_SCALE = 5;

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** Multiplies the scale by `factor`, keeping the part of the image at `focus` in position. */
export function scaleZoom(zoom: Zoom, factor: number, focus: Point): Zoom {
  const scale = clamp(zoom.scale * factor, 1, MAX_SCALE);
  const ratio = scale / zoom.scale;
  return {
    scale,
    x: focus.x + (zoom.x - focus.x) * ratio,
    y: focus.y + (zoom.y - focus.y) * ratio,
  };
}

/** Keeps an image that fits `viewport` at scale 1 from being dragged off its edges. */
export function constrainZoom({ scale, x, y }: Zoom, viewport: Size, aspectRatio: number): Zoom {
  const fittedWidth = Math.min(viewport.width, viewport.height * aspectRatio);
  const maxX = Math.max(0, fittedWidth * scale - viewport.width) / 2;
  const maxY = Math.max(0, (fittedWidth / aspectRatio) * scale - viewport.height) / 2;
  return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
}
