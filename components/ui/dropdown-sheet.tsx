import { FlatList, type ViewProps } from 'react-native';
import { useTexts } from '@/hooks/use-texts';
import { commonTexts } from '@/locales/common';
import { OptionButton, type OptionRow } from './dropdown-option';
import { EmptyState } from './empty-state';
import { SearchField } from './search-field';
import { Sheet } from './sheet';
import { withKeyboard } from './with-keyboard';

interface Props {
  title: string;
  listbox: Pick<ViewProps, 'id' | 'role' | 'accessibilityLabel'>;
  rows: OptionRow[];
  search: { value: string; onChange: (text: string) => void } | false;
  onClose: () => void;
}

/** On a phone the library's list hides its options from VoiceOver, and the keyboard covers what a search finds. */
export function DropdownSheet({ title, listbox, rows, search, onClose }: Props) {
  const t = useTexts(commonTexts);
  return (
    <Sheet title={title} size="tall" scroll={false} onClose={onClose}>
      {search && <SearchField label={t('search')} {...search} className="mx-4 mt-3" />}
      {rows.length === 0 ? (
        <EmptyState icon="search-off" tone="muted" title={t('noMatches')} />
      ) : (
        <FlatList
          {...listbox}
          initialNumToRender={30}
          data={rows}
          keyExtractor={(_, index) => String(index)}
          renderItem={({ item }) => <OptionButton {...item} className="gap-3 px-5 py-2.5" />}
          contentContainerClassName="py-2"
          {...withKeyboard}
        />
      )}
    </Sheet>
  );
}
