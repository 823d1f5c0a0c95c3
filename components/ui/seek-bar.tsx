import { useState, type KeyboardEvent } from 'react';
import { Platform, View, type GestureResponderEvent } from 'react-native';

interface Props {
  label: string;
  spokenValue: string;
  positionSec: number;
  durationSec: number;
  onSeek: (positionSec: number) => void;
}

const steps: Partial<Record<string, number>> = { increment: 5, decrement: -5, ArrowRight: 5, ArrowLeft: -5 };

export function SeekBar({ label, spokenValue, positionSec, durationSec, onSeek }: Props) {
  const [width, setWidth] = useState(1);
  const seek = (seconds: number) => onSeek(Math.min(durationSec, Math.max(0, seconds)));
  const follow = (event: GestureResponderEvent) => seek((event.nativeEvent.locationX / width) * durationSec);
  const played = `${durationSec ? Math.min(100, (positionSec / durationSec) * 100) : 0}%` as const;

  function step(command: string) {
    const seconds = steps[command];
    if (seconds) seek(positionSec + seconds);
  }

  return (
    <View
      accessible
      tabIndex={0}
      role="slider"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={Math.round(durationSec)}
      aria-valuenow={Math.round(positionSec)}
      aria-valuetext={spokenValue}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={(event) => step(event.nativeEvent.actionName)}
      {...(Platform.OS === 'web' && { onKeyDown: (event: KeyboardEvent) => step(event.key) })}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width || 1)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={follow}
      onResponderMove={follow}
      className="h-11 flex-1 justify-center rounded-lg web:cursor-pointer"
    >
      <View className="h-1 justify-center rounded-full bg-outline" style={{ pointerEvents: 'none' }}>
        <View className="h-1 rounded-full bg-primary" style={{ width: played }} />
        <View className="absolute -ml-1.5 h-3 w-3 rounded-full bg-primary" style={{ left: played }} />
      </View>
    </View>
  );
}
