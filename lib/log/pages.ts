import type { InfiniteData } from '@tanstack/react-query';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

type Pages<P> = InfiniteData<P>;
type Listed = { id: string };

export const paging = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: ({ nextCursor }: Page<unknown>) => nextCursor,
};

export const itemsOf = <Item>(data: Pages<Page<Item>> | undefined) => data?.pages.flatMap((page) => page.items) ?? [];

export const mapItems = <P extends Page<Listed>>(
  data: Pages<P>,
  change: (items: P['items']) => P['items'],
): Pages<P> => ({
  ...data,
  pages: data.pages.map((page) => ({ ...page, items: change(page.items) })),
});

export const without = <P extends Page<Listed>>(data: Pages<P>, id: string) =>
  mapItems(data, (items) => items.filter((item) => item.id !== id));

/** Puts an item in its place, newest first. One that belongs past the loaded pages comes with its own page later. */
export function withItem<P extends Page<Listed>>(
  data: Pages<P>,
  item: P['items'][number],
  timeOf: (item: P['items'][number]) => string,
): Pages<P> {
  const rest = without(data, item.id);
  const isOlder = (other: P['items'][number]) => timeOf(other) + other.id < timeOf(item) + item.id;
  const home = rest.pages.find((page) => !page.nextCursor || page.items.some(isOlder));
  return mapItems(rest, (items) =>
    items === home?.items ? [...items.filter((other) => !isOlder(other)), item, ...items.filter(isOlder)] : items,
  );
}
