/**
 * Splits 100 into whole percentages in proportion to `weights`, by the largest remainder method.
 * Every weight must be positive.
 */
export function allocatePercentages(weights: readonly number[]): number[] {
  const totalWeight = weights.reduce((sum, weight) => sum + weight, 0);
  const shares = weights.map((weight) => {
    const exactPercent = (weight * 100) / totalWeight;
    return { percent: Math.floor(exactPercent), remainder: exactPercent % 1 };
  });
  const unallocatedCount = shares.reduce((rest, { percent }) => rest - percent, 100);
  const sharesByRemainder = [...shares].sort((left, right) => right.remainder - left.remainder);
  for (const share of sharesByRemainder.slice(0, unallocatedCount)) share.percent += 1;
  return shares.map(({ percent }) => percent);
}
