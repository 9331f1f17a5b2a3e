import {
  clampToViewport,
  INITIAL_ZOOM,
  MAX_SCALE,
  MIN_SCALE,
  scaleAround,
} from '../../../src/components/viewer/zoomGeometry';

const VIEWPORT = { width: 400, height: 600 };
const LANDSCAPE_IMAGE = { width: 2000, height: 1000 };

describe('scaleAround', () => {
  it('keeps the pixel under the focus in its position', () => {
    const zoom = scaleAround({ x: 10, y: 0, scale: 2 }, 4, { x: 110, y: -50 });

    expect(zoom).toEqual({ x: -90, y: 50, scale: 4 });
  });

  it.each([
    [0.2, MIN_SCALE],
    [50, MAX_SCALE],
  ])('limits the scale %d to %d', (requestedScale, expectedScale) => {
    expect(scaleAround(INITIAL_ZOOM, requestedScale, { x: 0, y: 0 }).scale).toBe(expectedScale);
  });
});

describe('clampToViewport', () => {
  it.each([
    ['centres an image that fits', { x: 90, y: -90, scale: 1 }, { x: 0, y: 0, scale: 1 }],
    ['centres only the axis that fits', { x: 90, y: 90, scale: 2 }, { x: 90, y: 0, scale: 2 }],
    ['stops at the edges', { x: 999, y: -999, scale: 4 }, { x: 600, y: -100, scale: 4 }],
  ])('%s', (_title, zoom, expectedZoom) => {
    expect(clampToViewport(zoom, LANDSCAPE_IMAGE, VIEWPORT)).toEqual(expectedZoom);
  });
});
