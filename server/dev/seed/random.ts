export interface Random {
  /** Both bounds are inclusive. */
  pickInteger(min: number, max: number): number;
  pickBoolean(probability: number): boolean;
  pickItem<Item>(items: readonly Item[]): Item;
}

/** Returns the item at `index` modulo the length of `items`. */
export function getCyclicItem<Item>(
  items: readonly Item[],
  index: number,
): Item {
  const item = items[index % items.length];
  if (item === undefined) {
    throw new Error('items must not be empty');
  }
  return item;
}

/** Returns a Park-Miller generator, because `Math.random` takes no seed. */
export function createRandom(seed: number): Random {
  const modulus = 2 ** 31 - 1;
  let state = seed;

  function pickFraction(): number {
    state = (state * 48271) % modulus;
    return state / modulus;
  }

  function pickInteger(min: number, max: number): number {
    return min + Math.floor(pickFraction() * (max - min + 1));
  }

  return {
    pickInteger,
    pickBoolean: probability => pickFraction() < probability,
    pickItem: items => getCyclicItem(items, pickInteger(0, items.length - 1)),
  };
}
