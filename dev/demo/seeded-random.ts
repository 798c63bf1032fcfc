import { uniformFloat64 } from "pure-rand/distribution/uniformFloat64";
import { xoroshiro128plus } from "pure-rand/generator/xoroshiro128plus";

export interface SeededRandom {
  /** From `min` up to, but not including, `max`. */
  nextFloat: (min: number, max: number) => number;
  nextInteger: (min: number, max: number) => number;
  pickItem: <Item>(items: readonly Item[]) => Item;
}

export function createSeededRandom(seed: number): SeededRandom {
  const generator = xoroshiro128plus(seed);
  // The first values from a small seed are close to one another.
  generator.jump();
  const nextFloat = (min: number, max: number) => min + uniformFloat64(generator) * (max - min);
  const nextInteger = (min: number, max: number) => Math.floor(nextFloat(min, max));
  return {
    nextFloat,
    nextInteger,
    pickItem: (items) => {
      const item = items[nextInteger(0, items.length)];
      if (item === undefined) throw new RangeError("items.length must be at least 1, received 0");
      return item;
    },
  };
}
