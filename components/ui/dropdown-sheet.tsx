import { useState } from 'react';
import { FlatList } from 'react-native';
import { useTexts } from '@/hooks/use-texts';
import { commonTexts } from '@/locales/common';
import { OptionButton, type OptionRow } from './dropdown-option';
import { EmptyState } from './empty-state';
import { SearchField } from './search-field';
import { Sheet } from './sheet';
import { withKeyboard } from './with-keyboard';

interface Props {
  title: string;
  searchable: boolean;
  rowsFor: (search: string) => OptionRow[];
  onClose: () => void;
}

/** On a phone the library's list hides its options from VoiceOver, and the keyboard covers what a search finds. */
export function DropdownSheet({ title, searchable, rowsFor, onClose }: Props) {
  const t = useTexts(commonTexts);
  const [search, setSearch] = useState('');
  return (
    <Sheet title={title} size="tall" scroll={false} onClose={onClose}>
      {searchable && <SearchField label={t('search')} value={search} onChange={setSearch} className="mx-4 mt-3" />}
      <FlatList
        data={rowsFor(search)}
        keyExtractor={(_, index) => String(index)}
        renderItem={({ item }) => <OptionButton {...item} />}
        ListEmptyComponent={<EmptyState icon="search-off" tone="muted" message={t('noMatches')} />}
        contentContainerClassName="grow py-2"
        {...withKeyboard}
      />
    </Sheet>
  );
}
