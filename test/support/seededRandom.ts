export type SeededRandom = ReturnType<typeof createSeededRandom>;

export function createSeededRandom(seed: number) {
  let state = seed;

  /** The mulberry32 generator. Returns a number in [0, 1). */
  function nextFloat(): number {
    state = (state + 0x6d2b79f5) | 0;
    let mixed = Math.imul(state ^ (state >>> 15), state | 1);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  }

  /** Both bounds are inclusive. */
  function nextInteger(min: number, max: number): number {
    return min + Math.floor(nextFloat() * (max - min + 1));
  }

  return {
    nextFloat,
    nextInteger,
    nextBoolean: (probability = 0.5) => nextFloat() < probability,
    nextUuid: () =>
      'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => nextInteger(0, 15).toString(16)),
    pickItem: <Item>(items: readonly Item[]) => items[nextInteger(0, items.length - 1)],
    shuffleItems: <Item>(items: readonly Item[]) =>
      items
        .map((item) => ({ item, sortKey: nextFloat() }))
        .sort((left, right) => left.sortKey - right.sortKey)
        .map(({ item }) => item),
  };
}
