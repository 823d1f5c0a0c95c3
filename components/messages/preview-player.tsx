import { View } from 'react-native';
import { AudioPlayer } from '@/components/ui/audio-player';
import { Text } from '@/components/ui/text';
import { useTexts } from '@/hooks/use-texts';
import { messageTexts } from '@/locales/messages';
import type { PreparedAudio, VoiceMessage } from '@shared/contracts/messages';

export function PreviewPlayer({ audio, autoPlay }: { audio: PreparedAudio | VoiceMessage; autoPlay?: boolean }) {
  const t = useTexts(messageTexts);
  if (!audio.audioUrl) return null;
  return (
    <View className="gap-1.5">
      <AudioPlayer
        key={'audioToken' in audio ? audio.audioToken : `${audio.id} ${audio.version}`}
        compact
        label={t('preview')}
        uri={audio.audioUrl}
        durationSec={audio.durationSec}
        autoPlay={autoPlay}
      />
      <Text variant="caption">{t('asCallersHear')}</Text>
    </View>
  );
}
