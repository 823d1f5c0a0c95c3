import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { useCreateInPlace } from '@/hooks/use-in-place';
import type { Target } from '@shared/contracts/targets';
import { SearchedList } from './searched-list';
import { useTargets } from './use-targets';

interface Props {
  title: string;
  value: string | null | undefined;
  /** For a target that is made in place, it is called later, when that has been saved. */
  onChoose: (target: Target) => unknown;
  onClose: () => unknown;
  header?: ReactNode;
  exceptId?: string;
}

export function TargetSheet({ title, value, onChoose, onClose, header, exceptId }: Props) {
  const { options, creatable } = useTargets();
  const createInPlace = useCreateInPlace();

  const closeAnd = (action: () => unknown) => () => {
    onClose();
    action();
  };

  return (
    <Sheet title={title} onClose={onClose} size="tall" scroll={false}>
      <SearchedList
        items={options.filter(({ id }) => id !== exceptId)}
        textOf={({ label, detail }) => `${label} ${detail}`}
        header={
          <View className="gap-2 px-4 pb-2">
            {header}
            <View className="flex-row flex-wrap gap-2">
              {creatable.map(({ type, ...look }) => (
                <Button
                  key={type}
                  {...look}
                  compact
                  variant="tinted"
                  icon="add"
                  onPress={closeAnd(() => createInPlace(type, title, (id) => onChoose({ type, id })))}
                  className="grow"
                />
              ))}
            </View>
          </View>
        }
        row={({ type, id, label, detail, icon, tone }) => (
          <ListRow
            title={label}
            detail={detail}
            leading={<IconTile icon={icon} tone={tone} />}
            selected={id === value}
            trailing={id === value && <Icon name="check" tone="primary" />}
            onPress={closeAnd(() => onChoose({ type, id }))}
          />
        )}
      />
    </Sheet>
  );
}
