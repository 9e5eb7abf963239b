import {createHash} from 'node:crypto';

export type Dice = ReturnType<typeof createDice>;

export function createDice(seed: string) {
  let rolls = 0;
  const next = () =>
    createHash('md5')
      .update(`${seed}/${(rolls += 1)}`)
      .digest()
      .readUInt32LE() /
    2 ** 32;
  const below = (bound: number) => Math.floor(next() * bound);
  return {
    below,
    chance: (odds: number) => next() < odds,
    pick: <T>(items: readonly T[]) => items[below(items.length)],
  };
}
