/** The Park–Miller generator: a repeatable sequence in [0, 1) for a positive integer `seed`. */
export function createRandom(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}
