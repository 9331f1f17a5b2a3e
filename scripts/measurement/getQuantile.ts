/** `fraction` is at least 0 and below 1. Returns NaN when `values` is empty. */
export function getQuantile(values: ArrayLike<number>, fraction: number): number {
  return Float64Array.from(values).sort()[Math.floor(values.length * fraction)] ?? NaN;
}
