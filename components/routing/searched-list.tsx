import { useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { EmptyState } from '@/components/ui/empty-state';
import { SearchField } from '@/components/ui/search-field';
import { withKeyboard } from '@/components/ui/with-keyboard';
import { useTexts } from '@/hooks/use-texts';
import { commonTexts } from '@/locales/common';
import { matchesSearch } from '@shared/search-text';

interface Props<Item> {
  items: Item[];
  textOf: (item: Item) => string;
  row: (item: Item) => ReactElement;
  /** Gives way to the results of a search. */
  header?: ReactElement;
  /** About how many rows fill a screen. */
  screenful?: number;
  autoFocus?: boolean;
}

const searchableFrom = 7;

/** A list that gets a search field once it is too long to take in at a glance. */
export function SearchedList<Item extends { id: string }>(props: Props<Item>) {
  const { items, textOf, row, header, screenful = 12, autoFocus } = props;
  const t = useTexts(commonTexts);
  const [search, setSearch] = useState('');
  return (
    <>
      {(items.length >= searchableFrom || search !== '') && (
        <SearchField
          label={t('search')}
          value={search}
          onChange={setSearch}
          autoFocus={autoFocus}
          className="mx-4 mb-1 mt-3"
        />
      )}
      <FlatList
        data={search ? items.filter((item) => matchesSearch(textOf(item), search)) : items}
        renderItem={({ item }) => row(item)}
        initialNumToRender={screenful}
        maxToRenderPerBatch={screenful}
        windowSize={3}
        ListHeaderComponent={search ? null : header}
        ListEmptyComponent={search ? <EmptyState icon="search-off" tone="muted" title={t('noMatches')} /> : null}
        {...withKeyboard}
        contentContainerClassName="grow py-3"
      />
    </>
  );
}
