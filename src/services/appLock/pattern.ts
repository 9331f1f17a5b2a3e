export const GRID_SIZE = 3;
export const MIN_PATTERN_LENGTH = 4;

/** Dot indexes in the order drawn. The dots are numbered from 0, row by row. */
export type Pattern = readonly number[];

/** In cells, from the top left corner of the grid. */
export interface GridPoint {
  x: number;
  y: number;
}

export const DOT_INDEXES = Array.from({ length: GRID_SIZE * GRID_SIZE }, (_, index) => index);

/** In cells. A line to a dot two columns and one row away passes 0.447 from two other dots. */
const HIT_RADIUS = 0.3;

export function getDotCenter(dotIndex: number): GridPoint {
  return { x: (dotIndex % GRID_SIZE) + 0.5, y: Math.floor(dotIndex / GRID_SIZE) + 0.5 };
}

function getDistance(start: GridPoint, end: GridPoint): number {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

function getDistanceToSegment(point: GridPoint, start: GridPoint, end: GridPoint): number {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const squaredLength = deltaX ** 2 + deltaY ** 2;
  const projection = (point.x - start.x) * deltaX + (point.y - start.y) * deltaY;
  const fraction = squaredLength === 0 ? 0 : Math.min(1, Math.max(0, projection / squaredLength));
  return getDistance(point, { x: start.x + fraction * deltaX, y: start.y + fraction * deltaY });
}

function findCrossedDots(start: GridPoint, end: GridPoint): number[] {
  return DOT_INDEXES.filter(
    (dotIndex) => getDistanceToSegment(getDotCenter(dotIndex), start, end) <= HIT_RADIUS,
  ).sort(
    (left, right) =>
      getDistance(start, getDotCenter(left)) - getDistance(start, getDotCenter(right)),
  );
}

/** An unused dot on the way is added first, so that every tapped pattern can also be drawn. */
export function appendDot(pattern: Pattern, dotIndex: number): Pattern {
  if (pattern.includes(dotIndex)) {
    return pattern;
  }
  const lastDotIndex = pattern[pattern.length - 1] ?? dotIndex;
  const crossedDots = findCrossedDots(getDotCenter(lastDotIndex), getDotCenter(dotIndex));
  return [...pattern, ...crossedDots.filter((crossedDot) => !pattern.includes(crossedDot))];
}

/** Adds the dots between two touch samples, which lie far apart in a fast swipe. */
export function appendSegment(pattern: Pattern, start: GridPoint, end: GridPoint): Pattern {
  return findCrossedDots(start, end).reduce(appendDot, pattern);
}

export function serializePattern(pattern: Pattern): string {
  return pattern.join('');
}
