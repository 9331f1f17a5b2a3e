/** Returns null for no values. */
export function getMedian(values: readonly number[]): number | null {
  const sortedValues = [...values].sort((left, right) => left - right);
  const middleIndex = (sortedValues.length - 1) / 2;
  const lowerValue = sortedValues[Math.floor(middleIndex)];
  const upperValue = sortedValues[Math.ceil(middleIndex)];
  return lowerValue === undefined || upperValue === undefined
    ? null
    : (lowerValue + upperValue) / 2;
}
