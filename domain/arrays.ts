/** Returns the elements of `items` as overlapping pairs: `[a, b, c]` gives `[a, b], [b, c]`. */
export function pairConsecutive<Item>(items: readonly Item[]): [Item, Item][] {
  return items.slice(1).map((item, index) => [items[index] as Item, item]);
}

export function computeSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns the linearly interpolated quantile of `values` at `rank` (0 to 1), or 0 if empty. */
export function computeQuantile(values: readonly number[], rank: number): number {
  const sorted = [...values].sort((a, b) => a - b);
  const position = (sorted.length - 1) * rank;
  const lower = sorted[Math.floor(position)] ?? 0;
  const upper = sorted[Math.ceil(position)] ?? 0;
  return lower + (upper - lower) * (position % 1);
}

export function computeMedian(values: readonly number[]): number {
  return computeQuantile(values, 0.5);
}
