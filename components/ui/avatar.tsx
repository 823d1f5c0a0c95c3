import { View } from 'react-native';
import { cn } from './cn';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { tones, type Tone } from './tones';

interface Props {
  name?: string | null;
  /** Instead of initials. A name without letters gets a person. */
  icon?: IconName;
  size?: number;
  tone?: Tone;
  dot?: Tone;
}

const initialsOf = (name: string) =>
  name
    .split(/\s+/)
    .flatMap((word) => word.match(/^\p{L}/u) ?? [])
    .slice(0, 2)
    .join('')
    .toUpperCase();

export function Avatar({ name, icon, size = 44, tone = 'primary', dot }: Props) {
  const initials = icon ? '' : initialsOf(name ?? '');
  const dotSize = Math.max(14, Math.round(size * 0.27) + 4);
  return (
    <View
      aria-hidden
      style={{ width: size, height: size }}
      className={cn('items-center justify-center rounded-full', tones[tone].tint)}
    >
      {initials ? (
        <Text
          variant="name"
          tone={tone}
          allowFontScaling={false}
          style={{ fontSize: Math.round(size * 0.36), lineHeight: Math.round(size * 0.5) }}
        >
          {initials}
        </Text>
      ) : (
        <Icon name={icon ?? 'person'} tone={tone} size={Math.round(size / 2)} />
      )}
      {dot && (
        <View
          style={{ width: dotSize, height: dotSize }}
          className={cn('absolute -bottom-px -right-px rounded-full border-2 border-surface', tones[dot].fill)}
        />
      )}
    </View>
  );
}
