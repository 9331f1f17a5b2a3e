export interface Size {
  width: number;
  height: number;
}

/** A position in dp, relative to the centre of the viewport. */
export interface Point {
  x: number;
  y: number;
}

/** The position of the image's centre, and its magnification; at scale 1 it fits the viewport. */
export type Zoom = { x: number; y: number; scale: number };

export const MIN_SCALE = 1;
export const MAX_SCALE = 6;
export const INITIAL_ZOOM: Zoom = { x: 0, y: 0, scale: MIN_SCALE };

/** Changes the scale, within its limits, so that the pixel under `focus` does not move. */
export function scaleAround(zoom: Zoom, requestedScale: number, focus: Point): Zoom {
  'worklet';
  const scale = Math.min(MAX_SCALE, Math.max(MIN_SCALE, requestedScale));
  const ratio = scale / zoom.scale;
  return {
    x: focus.x + (zoom.x - focus.x) * ratio,
    y: focus.y + (zoom.y - focus.y) * ratio,
    scale,
  };
}

function clampOffset(offset: number, imageLength: number, viewportLength: number): number {
  const maxOffset = (imageLength - viewportLength) / 2;
  return maxOffset > 0 ? Math.min(maxOffset, Math.max(-maxOffset, offset)) : 0;
}

/** Centres the image on an axis where it fits, and otherwise keeps its edges out of the viewport. */
export function clampToViewport(zoom: Zoom, image: Size, viewport: Size): Zoom {
  const fitRatio = Math.min(viewport.width / image.width, viewport.height / image.height);
  return {
    x: clampOffset(zoom.x, image.width * fitRatio * zoom.scale, viewport.width),
    y: clampOffset(zoom.y, image.height * fitRatio * zoom.scale, viewport.height),
    scale: zoom.scale,
  };
}
