export interface Random {
  /** Returns an integer from `min` to `max`, both included. */
  nextInteger(min: number, max: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
  createId(): string;
}

const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** Returns a deterministic Lehmer generator for a non-negative integer `seed`. */
export function createRandom(seed: number): Random {
  // Hashing separates consecutive seeds, whose first outputs would otherwise be correlated.
  let state = ((Math.imul(seed + 1, 0x9e3779b1) >>> 1) % (MODULUS - 1)) + 1;

  function nextInteger(min: number, max: number): number {
    state = (state * MULTIPLIER) % MODULUS;
    return min + Math.floor((state / MODULUS) * (max - min + 1));
  }

  return {
    nextInteger,
    pickItem(items) {
      const item = items[nextInteger(0, items.length - 1)];
      if (item === undefined) throw new Error('pickItem requires a non-empty items array');
      return item;
    },
    createId: () => 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => nextInteger(0, 15).toString(16)),
  };
}
