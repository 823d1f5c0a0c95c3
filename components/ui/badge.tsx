import { View } from 'react-native';
import { cn } from './cn';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { tones, type Tone } from './tones';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
  dot?: boolean;
  className?: string;
}

export function Badge({ label, tone = 'muted', icon, dot, className }: Props) {
  return (
    <View className={cn('max-w-full shrink flex-row', className)}>
      <View className={cn('shrink flex-row items-center gap-1 rounded-full px-2 py-0.5', tones[tone].tint)}>
        {dot && <View className={cn('h-1.5 w-1.5 rounded-full', tones[tone].fill)} />}
        {icon && <Icon name={icon} tone={tone} size={13} />}
        <Text tone={tone} numberOfLines={1} className="shrink font-semibold text-[11px] leading-[16px]">
          {label}
        </Text>
      </View>
    </View>
  );
}

/** Draws nothing for zero. */
export function CountBadge({ count, tone = 'danger' }: { count: number; tone?: Tone }) {
  if (count === 0) return null;
  return (
    <View className={cn('h-[18px] min-w-[18px] items-center justify-center rounded-full px-1', tones[tone].solid)}>
      <Text
        tabular
        tone={tones[tone].onSolid}
        allowFontScaling={false}
        className="font-bold text-[11px] leading-[14px]"
      >
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}
