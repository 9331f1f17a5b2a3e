import { getMedian } from '../../utils/getMedian';

export interface Vector {
  x: number;
  y: number;
  z: number;
}

export function getDistance(first: Vector, second: Vector): number {
  return Math.hypot(first.x - second.x, first.y - second.y, first.z - second.z);
}

/** The median of each axis, which ignores a bump. Returns null when `vectors` is empty. */
export function getMedianVector(vectors: readonly Vector[]): Vector | null {
  const x = getMedian(vectors.map((vector) => vector.x));
  const y = getMedian(vectors.map((vector) => vector.y));
  const z = getMedian(vectors.map((vector) => vector.z));
  return x === null || y === null || z === null ? null : { x, y, z };
}
