import { cn } from '@/components/ui/cn';
import { Icon, type IconName } from '@/components/ui/icon';
import { Spinner } from '@/components/ui/spinner';
import { pinnedTextScale, Text } from '@/components/ui/text';
import { tones, type Tone } from '@/components/ui/tones';
import { Touchable } from '@/components/ui/touchable';
import { useOnline } from '@/hooks/use-online';
import { useSingleTap } from '@/hooks/use-single-tap';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useLowWindow } from './call-layout';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  /** Fills the circle, for a control that is switched on or that ends something. */
  tone?: Tone | false;
  busy?: boolean;
  disabled?: boolean;
  /** For a label that can change to a longer one, which would move every control. */
  twoLines?: boolean;
}

const RoundButton = memo(function RoundButton({ icon, label, onPress, tone, busy, disabled, twoLines }: Props) {
  const size = useLowWindow() ? 56 : 80;
  const online = useOnline();
  const ink = tone ? tones[tone].onSolid : 'foreground';
  return (
    <Touchable
      haptic
      aria-busy={busy}
      disabled={disabled || !online}
      onPress={onPress}
      className="w-1/3 items-center gap-1.5 rounded-2xl"
    >
      <View
        style={{ width: size, height: size }}
        className={cn('items-center justify-center rounded-full', tone ? tones[tone].solid : 'bg-raised')}
      >
        {busy ? <Spinner tone={ink} /> : <Icon name={icon} tone={ink} size={size === 80 ? 30 : 24} />}
      </View>
      <Text
        variant="detail"
        tone="foreground"
        maxFontSizeMultiplier={pinnedTextScale}
        className={cn('text-center', twoLines && 'min-h-9')}
      >
        {label}
      </Text>
    </Touchable>
  );
});

export function ControlButton({ onPress, ...look }: Props) {
  return <RoundButton {...look} onPress={useSingleTap(onPress)} />;
}

export function ControlGrid({ children }: { children: ReactNode }) {
  return (
    <View className={cn('flex-row flex-wrap justify-center', useLowWindow() ? 'gap-y-2' : 'gap-y-4')}>{children}</View>
  );
}
