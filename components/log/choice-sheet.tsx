import { SearchedList } from '@/components/routing/searched-list';
import { Afterwards } from '@/components/ui/afterwards';
import { Avatar } from '@/components/ui/avatar';
import { EmptyState } from '@/components/ui/empty-state';
import { Icon, type IconName } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Sheet } from '@/components/ui/sheet';
import type { Tone } from '@/components/ui/tones';
import { useTexts } from '@/hooks/use-texts';
import { useWide } from '@/hooks/use-wide';
import { commonTexts } from '@/locales/common';
import { View } from 'react-native';

export interface Choice {
  id: string;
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
  const nothing = <EmptyState icon="search-off" tone="muted" message={common('noMatches')} />;

  const row = (choice: Choice) => (
    <ListRow
      key={choice.id}
      title={choice.label}
      detail={choice.detail}
      leading={<Avatar size={36} name={choice.label} icon={choice.icon} tone={choice.tone} />}
      trailing={choice.id === value && <Icon name="check" tone="primary" />}
      selected={choice.id === value}
      className="px-4 py-2.5"
      onPress={() => {
        onChoose(choice.id);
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
    <Sheet title={title} onClose={onClose} scroll={false}>
      <View className="h-[660px] shrink">
        <Afterwards>
          <SearchedList
            items={choices}
            textOf={({ label, detail = '' }) => `${label} ${detail}`}
            row={row}
            autoFocus={wide}
          />
        </Afterwards>
      </View>
    </Sheet>
  );
}
