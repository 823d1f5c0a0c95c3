import { View } from 'react-native';
import { useFormat } from '@/hooks/use-format';
import { usePlayback, type PlaybackOptions } from '@/hooks/use-playback';
import { useTexts } from '@/hooks/use-texts';
import { playerTexts } from '@/locales/player';
import { Button } from './button';
import { FieldError } from './field';
import { IconButton } from './icon-button';
import { SeekBar } from './seek-bar';
import { Text } from './text';

interface Props extends PlaybackOptions {
  /** What it plays, for screen readers. */
  label: string;
  /** Leaves out the speed. */
  compact?: boolean;
}

export function AudioPlayer({ label, compact, ...options }: Props) {
  const t = useTexts(playerTexts);
  const format = useFormat();
  const { playing, failed, positionSec, durationSec, speed, toggle, seek, nextSpeed } = usePlayback(options);
  const speedLabel = `${format.number(speed, speed % 1 ? 1 : 0)}×`;
  return (
    <View role="group" aria-label={label} className="gap-1">
      <View className="flex-row items-center gap-3">
        <IconButton
          variant="solid"
          size={44}
          icon={playing ? 'pause' : 'play-arrow'}
          label={t(playing ? 'pause' : 'play', { name: label })}
          onPress={toggle}
        />
        <SeekBar
          label={t('position')}
          spokenValue={`${format.duration(positionSec)} / ${format.duration(durationSec)}`}
          positionSec={positionSec}
          durationSec={durationSec}
          onSeek={seek}
        />
        <Text variant="caption" tabular>
          {format.timer(playing || positionSec ? positionSec : Math.round(durationSec))}
        </Text>
        {!compact && (
          <Button
            compact
            variant="tinted"
            label={speedLabel}
            spokenLabel={t('speed', { speed: speedLabel })}
            onPress={nextSpeed}
            className="min-w-12 px-1"
          />
        )}
      </View>
      <FieldError error={failed ? t('failed') : undefined} />
    </View>
  );
}
