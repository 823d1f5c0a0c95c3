import { createHash } from 'node:crypto';

/** The same seed gives the same choices. */
export function seededRandom(seed: string) {
  let draws = 0;
  const bytes = () => createHash('sha256').update(`${seed} ${draws++}`).digest();
  const fraction = () => bytes().readUInt32LE() / 2 ** 32;
  const between = (least: number, most: number) => least + Math.floor(fraction() * (most - least + 1));

  return {
    between,
    chance: (probability: number) => fraction() < probability,
    pick: <T>(items: readonly T[]) => items[between(0, items.length - 1)],
    /** Like `pick`, but the earlier an item stands, the likelier it is. */
    favourEarly: <T>(items: readonly T[]) => items[Math.floor((1 - Math.sqrt(1 - fraction())) * items.length)],
    uuid: () =>
      bytes()
        .toString('hex')
        .replace(/(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5'),
  };
}

export type Random = ReturnType<typeof seededRandom>;
