import { useAudioRecorderState, type AudioRecorder } from 'expo-audio';
import { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';
import { cn } from '@/components/ui/cn';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useTexts } from '@/hooks/use-texts';
import { messageTexts } from '@/locales/messages';
import { limits } from '@shared/limits';

const bars = 32;
const silenceDb = -60;
/** A second short of the limit, so that a take that runs out is not then refused as too long. */
const longestMs = (limits.messageSec - 1) * 1000;

/** The last few seconds of the microphone's level, and the time recorded. */
export function LevelMeter({ recorder, onFull }: { recorder: AudioRecorder; onFull: () => unknown }) {
  const t = useTexts(messageTexts);
  const f = useFormat();
  const { metering = silenceDb, durationMillis } = useAudioRecorderState(recorder, 100);
  const level = Math.min(1, Math.max(0, 1 - metering / silenceDb));
  const [trail, setTrail] = useState({ until: durationMillis, levels: Array<number>(bars).fill(0) });
  if (trail.until !== durationMillis) setTrail({ until: durationMillis, levels: [...trail.levels.slice(1), level] });

  const isFull = durationMillis >= longestMs;
  const finish = useEffectEvent(onFull);
  useEffect(() => {
    if (isFull) finish();
  }, [isFull]);

  return (
    <View className="items-center gap-1">
      <View
        role="meter"
        accessible
        aria-label={t('level')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(level * 100)}
        className="h-10 flex-row items-center gap-[3px]"
      >
        {trail.levels.map((height, index) => (
          <View
            key={index}
            style={{ height: 4 + height * 36 }}
            className={cn('w-1 rounded-full', height > 0 ? 'bg-danger' : 'bg-border')}
          />
        ))}
      </View>
      <Text variant="heading" tabular>
        {f.timer(Math.floor(durationMillis / 1000))}
      </Text>
    </View>
  );
}
