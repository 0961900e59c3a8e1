import { createHash } from 'node:crypto';

export type Random = ReturnType<typeof randomFrom>;

/** The same seed gives the same draws on any machine. */
export function randomFrom(seed: string) {
  let block = createHash('sha512').update(seed).digest();
  let used = 0;
  function fraction() {
    if (used === block.length) [block, used] = [createHash('sha512').update(block).digest(), 0];
    used += 4;
    return block.readUInt32BE(used - 4) / 2 ** 32;
  }
  const between = (least: number, most: number) =>
    least + Math.floor(fraction() * (most - least + 1));

  return {
    between,
    chance: (percent: number) => fraction() * 100 < percent,
    pick: <Item>(items: readonly Item[]) => items[between(0, items.length - 1)] as Item,
    weighted<Item>(...choices: [weight: number, item: Item][]): Item {
      let left = fraction() * choices.reduce((sum, [weight]) => sum + weight, 0);
      for (const [weight, item] of choices) if ((left -= weight) < 0) return item;
      throw new Error('Nothing to choose from');
    },
  };
}
