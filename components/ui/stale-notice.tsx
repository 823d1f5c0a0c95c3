import { View } from 'react-native';
import { useFormat } from '@/hooks/use-format';
import { useOnline } from '@/hooks/use-online';
import { useTexts } from '@/hooks/use-texts';
import { commonTexts } from '@/locales/common';
import { connectionTexts } from '@/locales/connection';
import { Button } from './button';
import { Icon } from './icon';
import { Text } from './text';

export interface QueryState {
  error: Error | null;
  dataUpdatedAt: number;
  refetch: () => unknown;
}

/** Marks cached data while it cannot be kept fresh. */
export function StaleNotice({ query }: { query: QueryState }) {
  const t = useTexts(connectionTexts);
  const common = useTexts(commonTexts);
  const format = useFormat();
  const online = useOnline();
  if ((online && !query.error) || !query.dataUpdatedAt) return null;
  return (
    <View className="min-h-8 flex-row items-center justify-center gap-1.5 px-4">
      <Icon name="history" tone="warning" size={16} />
      <Text variant="caption" tone="warning" className="shrink">
        {t('stale', { when: format.at(query.dataUpdatedAt) })}
      </Text>
      {online && <Button compact variant="plain" label={common('retry')} onPress={query.refetch} />}
    </View>
  );
}
