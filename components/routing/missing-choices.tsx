import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useTexts } from '@/hooks/use-texts';
import { commonTexts } from '@/locales/common';
import { targetTexts } from '@/locales/targets';

interface Props {
  query: { data: unknown; error: Error | null; refetch: () => unknown };
}

/** Goes under a dropdown whose choices come from the server, and shows only if they did not arrive. */
export function MissingChoices({ query }: Props) {
  const t = useTexts(targetTexts);
  const common = useTexts(commonTexts);
  if (query.data || !query.error) return null;
  return (
    <View className="flex-row flex-wrap items-center justify-between">
      <Text variant="detail" tone="warning" className="shrink">
        {t('missingChoices')}
      </Text>
      <Button compact variant="plain" label={common('retry')} onPress={query.refetch} />
    </View>
  );
}
