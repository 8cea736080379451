const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;

/** Returns a number in [0, 1). */
export type Random = () => number;

/** Returns a deterministic Lehmer generator. `seed` must be a positive integer. */
export function createRandom(seed: number): Random {
  let state = seed;
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
}

export function pickRandom<T>(items: readonly T[], getRandom: Random): T {
  return items[Math.floor(getRandom() * items.length)];
}
