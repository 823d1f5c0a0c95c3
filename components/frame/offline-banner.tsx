import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { pinnedTextScale, Text } from '@/components/ui/text';
import { useLiveCalls } from '@/hooks/use-live-calls';
import { useMe } from '@/hooks/use-me';
import { useOnline } from '@/hooks/use-online';
import { useTexts } from '@/hooks/use-texts';
import { ringOf } from '@/lib/calls/roles';
import { callTexts } from '@/locales/calls';
import { connectionTexts } from '@/locales/connection';

/** The Incoming sheet goes with the connection, while the phone rings on. */
function HowToAnswer() {
  const t = useTexts(callTexts);
  const { id } = useMe().member;
  const wasRung = useLiveCalls((calls) => calls.some((call) => ringOf(call, id)));
  return (
    wasRung && (
      <Text variant="label" maxFontSizeMultiplier={pinnedTextScale} className="text-center">
        {t('offlineRinging')}
      </Text>
    )
  );
}

export function OfflineBanner() {
  const t = useTexts(connectionTexts);
  if (useOnline()) return null;
  return (
    <View role="alert" className="gap-1 bg-warning/15 px-4 py-2">
      <View className="flex-row items-center justify-center gap-2">
        <Icon name="cloud-off" tone="warning" size={18} />
        <Text variant="label" tone="warning" maxFontSizeMultiplier={pinnedTextScale} className="shrink">
          {t('offline')}
        </Text>
      </View>
      <HowToAnswer />
    </View>
  );
}
