import fc from "fast-check";

const SAMPLE_COUNT = 4096;
const UNIFORM_STEP_COUNT = 2 ** 30;

/** Returns a function that yields the same standard normal values for the same `seed`, by the Box-Muller transform. */
export function createGaussianSource(seed: number): () => number {
  const uniformArbitrary = fc
    .noBias(fc.integer({ min: 1, max: UNIFORM_STEP_COUNT }))
    .map((step) => step / UNIFORM_STEP_COUNT);
  const pairs = fc.sample(fc.tuple(uniformArbitrary, uniformArbitrary), { seed, numRuns: SAMPLE_COUNT });
  return () => {
    const pair = pairs.pop();
    if (!pair) throw new RangeError(`A Gaussian source yields at most ${SAMPLE_COUNT} values`);
    return Math.sqrt(-2 * Math.log(pair[0])) * Math.cos(2 * Math.PI * pair[1]);
  };
}
