import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useResourceList } from '@/hooks/use-resource';
import { useTexts } from '@/hooks/use-texts';
import { targetTexts } from '@/locales/targets';
import type { Target } from '@shared/contracts/targets';
import { targetLooks } from './target-looks';

/** Where something leads, in one small line of a card. */
export function TargetLine({ type, id, prefix }: Target & { prefix?: string }) {
  const t = useTexts(targetTexts);
  const target = useResourceList(`${type}s`).data?.find((item) => item.id === id);
  const { icon, tone } = targetLooks[type];
  return (
    <View className="flex-row items-center gap-1.5">
      {prefix ? (
        <Text variant="detail" className="min-w-[84px]">
          {prefix}
        </Text>
      ) : null}
      <Icon name={icon} tone={tone} size={16} />
      <Text variant="label" numberOfLines={1} className="shrink">
        {target?.name ?? t(type)}
      </Text>
    </View>
  );
}
