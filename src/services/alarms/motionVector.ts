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
  if (vectors.length === 0) {
    return null;
  }
  const middleIndex = Math.floor(vectors.length / 2);
  const getMedian = (axis: keyof Vector): number =>
    Float64Array.from(vectors, (vector) => vector[axis]).sort()[middleIndex]!;
  return { x: getMedian('x'), y: getMedian('y'), z: getMedian('z') };
}
