const indexes = new WeakMap<object, ReadonlyMap<string, unknown>>();
const noItems: never[] = [];

/** A cached list by id. All who ask about the same list share one index, so a row costs the same in any size of firm. */
export function byId<Item extends { id: string }>(items: readonly Item[] = noItems): ReadonlyMap<string, Item> {
  if (!indexes.has(items)) indexes.set(items, new Map(items.map((item) => [item.id, item])));
  return indexes.get(items) as ReadonlyMap<string, Item>;
}
