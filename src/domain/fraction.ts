export interface Fraction {
  numerator: bigint;
  denominator: bigint;
}

function findGreatestCommonDivisor(left: bigint, right: bigint): bigint {
  return right === 0n ? left : findGreatestCommonDivisor(right, left % right);
}

export function addFractions(left: Fraction, right: Fraction): Fraction {
  const divisor = findGreatestCommonDivisor(left.denominator, right.denominator);
  const leftFactor = right.denominator / divisor;
  const rightFactor = left.denominator / divisor;
  return {
    numerator: left.numerator * leftFactor + right.numerator * rightFactor,
    denominator: left.denominator * leftFactor,
  };
}

/** Rounds a non-negative `numerator / denominator` to an integer, ties to even. */
export function roundHalfEven(numerator: bigint, denominator: bigint): number {
  const quotient = numerator / denominator;
  const doubledRemainder = (numerator % denominator) * 2n;
  const roundsUp =
    doubledRemainder > denominator || (doubledRemainder === denominator && quotient % 2n === 1n);
  return Number(roundsUp ? quotient + 1n : quotient);
}
