import { useState } from 'react';
import { FlatList } from 'react-native';
import { Avatar } from '@/components/ui/avatar';
import { EmptyState } from '@/components/ui/empty-state';
import { Icon, type IconName } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { SearchField } from '@/components/ui/search-field';
import { Sheet } from '@/components/ui/sheet';
import type { Tone } from '@/components/ui/tones';
import { withKeyboard } from '@/components/ui/with-keyboard';
import { useTexts } from '@/hooks/use-texts';
import { useWide } from '@/hooks/use-wide';
import { commonTexts } from '@/locales/common';
import { matchesSearch } from '@shared/search-text';

export interface Choice {
  value: string;
  label: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
}

interface Props {
  title: string;
  choices: Choice[];
  value: string | undefined;
  onChoose: (value: string) => unknown;
  onClose: () => unknown;
}

const mostWithoutSearch = 8;

export function ChoiceSheet({ title, choices, value, onChoose, onClose }: Props) {
  const common = useTexts(commonTexts);
  const wide = useWide();
  const [search, setSearch] = useState('');
  const nothing = <EmptyState icon="search-off" tone="muted" message={common('noMatches')} />;

  const row = (choice: Choice) => (
    <ListRow
      key={choice.value}
      title={choice.label}
      detail={choice.detail}
      leading={<Avatar size={36} name={choice.label} icon={choice.icon} tone={choice.tone} />}
      trailing={choice.value === value && <Icon name="check" tone="primary" />}
      selected={choice.value === value}
      className="px-4 py-2.5"
      onPress={() => {
        onChoose(choice.value);
        onClose();
      }}
    />
  );

  if (choices.length <= mostWithoutSearch) {
    return (
      <Sheet title={title} onClose={onClose}>
        {choices.length > 0 ? <RowGroup>{choices.map(row)}</RowGroup> : nothing}
      </Sheet>
    );
  }
  return (
    <Sheet title={title} onClose={onClose} size="tall" scroll={false}>
      <SearchField
        label={common('search')}
        value={search}
        onChange={setSearch}
        autoFocus={wide}
        className="mx-4 my-2"
      />
      <FlatList
        data={choices.filter(({ label, detail = '' }) => matchesSearch(`${label} ${detail}`, search))}
        keyExtractor={(choice) => choice.value}
        renderItem={({ item }) => row(item)}
        ListEmptyComponent={nothing}
        windowSize={5}
        {...withKeyboard}
      />
    </Sheet>
  );
}
