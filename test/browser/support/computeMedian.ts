/** Independent of the app's statistics module, whose results it verifies. */
export function computeMedian(values: readonly number[]) {
  const sorted = [...values].sort((a, b) => a - b);
  const middleIndex = (sorted.length - 1) / 2;
  const lower = sorted[Math.floor(middleIndex)] ?? NaN;
  const upper = sorted[Math.ceil(middleIndex)] ?? NaN;
  return (lower + upper) / 2;
}
