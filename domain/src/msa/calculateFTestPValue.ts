/** Γ(x) for a positive multiple of one half, by Γ(x + 1) = x Γ(x). */
function calculateGamma(x: number): number {
  if (x === 0.5) return Math.sqrt(Math.PI);
  return x === 1 ? 1 : (x - 1) * calculateGamma(x - 1);
}

/** The regularized incomplete beta function I_x(a, b), by its hypergeometric series. */
function calculateIncompleteBeta(x: number, a: number, b: number): number {
  // The series converges slowly near 1, where the symmetry applies instead.
  if (x > 0.5) return 1 - calculateIncompleteBeta(1 - x, b, a);
  let sum = 0;
  for (let term = 1, index = 0; term > sum * Number.EPSILON; index += 1) {
    sum += term;
    term *= (x * (a + b + index)) / (a + 1 + index);
  }
  const beta = (calculateGamma(a) * calculateGamma(b)) / calculateGamma(a + b);
  return (x ** a * (1 - x) ** b * sum) / (a * beta);
}

export interface VariationSource {
  sumOfSquares: number;
  degreesOfFreedom: number;
}

/** Returns the upper-tail probability of the F ratio of `effect` to `error`; 1 for no effect. */
export function calculateFTestPValue(
  effect: VariationSource,
  error: VariationSource,
): number {
  if (effect.sumOfSquares === 0) return 1;
  return calculateIncompleteBeta(
    error.sumOfSquares / (error.sumOfSquares + effect.sumOfSquares),
    error.degreesOfFreedom / 2,
    effect.degreesOfFreedom / 2,
  );
}
