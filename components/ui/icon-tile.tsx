import { View } from 'react-native';
import { cn } from './cn';
import { Icon, type IconName } from './icon';
import { tones, type Tone } from './tones';

interface Props {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'primary', size = 36 }: Props) {
  return (
    <View
      className={cn('items-center justify-center', tones[tone].tint)}
      style={{ width: size, height: size, borderRadius: Math.round(size * 0.28) }}
    >
      <Icon name={icon} tone={tone} size={Math.round(size * 0.55)} />
    </View>
  );
}
