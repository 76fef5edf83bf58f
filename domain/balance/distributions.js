const GAMMA_OF_FIVE_HALVES = 0.75 * Math.sqrt(Math.PI);
// The tail beyond this statistic is below 1e-20, and the series would underflow far beyond it.
const MAX_CHI_SQUARED = 100;

/** Returns P(X ≥ statistic) for a chi-squared X with three degrees of freedom. */
export function computeChiSquaredPValue(statistic) {
  if (statistic > MAX_CHI_SQUARED) return 0;
  // The power series of the regularized lower incomplete gamma function P(3/2, statistic / 2).
  const x = statistic / 2;
  let term = (x ** 1.5 * Math.exp(-x)) / GAMMA_OF_FIVE_HALVES;
  let lowerTail = 0;
  for (let divisor = 2.5; term > lowerTail * Number.EPSILON; divisor += 1) {
    lowerTail += term;
    term *= x / divisor;
  }
  return Math.max(1 - lowerTail, 0);
}

/** Returns the exact two-sided p-value of `successCount` in `trialCount` trials at even odds. */
export function computeBinomialPValue(successCount, trialCount) {
  const smallerCount = Math.min(successCount, trialCount - successCount);
  // In logarithms, since 0.5 ** trialCount underflows above 1,074 trials.
  let logProbability = -trialCount * Math.LN2;
  let tail = 0;
  for (let count = 0; count <= smallerCount; count += 1) {
    tail += Math.exp(logProbability);
    logProbability += Math.log((trialCount - count) / (count + 1));
  }
  return Math.min(2 * tail, 1);
}
