import { View } from 'react-native';
import { CardFacts, CardHeading } from '@/components/routing/card-heading';
import { targetLooks } from '@/components/routing/target-looks';
import { Badge } from '@/components/ui/badge';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useResourceList } from '@/hooks/use-resource';
import { useTexts } from '@/hooks/use-texts';
import { messageTexts } from '@/locales/messages';
import type { VoiceMessage } from '@shared/contracts/messages';
import { languageNames } from '@shared/language';

export function MessageCard({ message }: { message: VoiceMessage }) {
  const t = useTexts(messageTexts);
  const f = useFormat();
  const { id, source, text, takesVoicemail } = message;
  const greets = useResourceList('menus').data?.some((menu) => menu.greetingMessageId === id);
  const announces = useResourceList('numbers').data?.some((number) => number.announcementMessageId === id);
  const kind = source === 'text' ? languageNames[message.language] : t('recording');
  return (
    <>
      <CardHeading
        {...targetLooks.message}
        title={message.name}
        detail={`${kind} · ${f.duration(message.durationSec)}`}
      />
      <CardFacts>
        {text ? (
          <Text variant="detail" tone="foreground" numberOfLines={2}>
            {text}
          </Text>
        ) : null}
        <View className="flex-row flex-wrap gap-1.5">
          {!message.audioUrl && <Badge tone="danger" icon="error" label={t('audioMissing')} />}
          {greets && <Badge {...targetLooks.menu} label={t('greeting')} />}
          {announces && <Badge tone="primary" icon="mic" label={t('announcement')} />}
          {!greets && !announces && (
            <Badge
              icon={takesVoicemail ? 'voicemail' : 'call-end'}
              label={t(takesVoicemail ? 'takesVoicemail' : 'endsCall')}
            />
          )}
        </View>
      </CardFacts>
    </>
  );
}
