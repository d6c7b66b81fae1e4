const UINT32_COUNT = 2 ** 32;

/**
 * Returns a generator of numbers from 0 (inclusive) to 1 (exclusive) that yields the same sequence
 * for the same integer `seed`. The algorithm is Mulberry32, which is not cryptographically secure.
 */
export function createRandom(seed: number): () => number {
  let state = seed | 0;
  return () => {
    state = (state + 0x6d2b79f5) | 0;
    let hash = Math.imul(state ^ (state >>> 15), state | 1);
    hash ^= hash + Math.imul(hash ^ (hash >>> 7), hash | 61);
    return ((hash ^ (hash >>> 14)) >>> 0) / UINT32_COUNT;
  };
}
