/** A Park–Miller generator of numbers in 0..1. `seed` is a positive integer. */
export function createSeededRandom(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  return () => {
    state = (state * 48271) % modulus;
    return state / modulus;
  };
}
