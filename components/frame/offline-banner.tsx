import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useOnline } from '@/hooks/use-online';
import { useTexts } from '@/hooks/use-texts';
import { connectionTexts } from '@/locales/connection';

export function OfflineBanner() {
  const t = useTexts(connectionTexts);
  if (useOnline()) return null;
  return (
    <View role="alert" className="flex-row items-center justify-center gap-2 bg-warning/15 px-4 py-2">
      <Icon name="cloud-off" tone="warning" size={18} />
      <Text variant="label" tone="warning" className="shrink">
        {t('offline')}
      </Text>
    </View>
  );
}
