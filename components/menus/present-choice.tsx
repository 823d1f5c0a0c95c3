import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { useTexts } from '@/hooks/use-texts';
import { menuTexts } from '@/locales/menus';
import { targetTexts } from '@/locales/targets';
import type { MenuOption } from '@shared/contracts/menus';
import type { TargetType } from '@shared/contracts/targets';
import { useKeyLooks } from './use-key-looks';

interface Props {
  option: MenuOption;
  onEdit: (type: TargetType, id: string) => void;
  onClear: () => void;
}

/** What a key does now, above the list of what it could do. */
export function PresentChoice({ option, onEdit, onClear }: Props) {
  const t = useTexts(menuTexts);
  const target = useTexts(targetTexts);
  const { name, icon, tone } = useKeyLooks()(option);
  return (
    <Card selected className="flex-row items-center py-1.5 pl-3 pr-1">
      <IconTile icon={icon} tone={tone} />
      <Text variant="name" numberOfLines={2} className="ml-3 flex-1">
        {name}
      </Text>
      {option.targetId !== null && (
        <IconButton
          icon="edit"
          label={target('edit', { name })}
          onPress={() => onEdit(option.targetType, option.targetId)}
        />
      )}
      <IconButton icon="remove-circle-outline" tone="muted" label={t('clearKey')} onPress={onClear} />
    </Card>
  );
}
