import { ActivityIndicator } from 'react-native';
import { useColors } from './theme-scope';
import { isTone, type Ink } from './tones';

export function Spinner({ tone = 'primary', large }: { tone?: Ink; large?: boolean }) {
  const color = useColors()[isTone(tone) ? (`${tone}-text` as const) : tone];
  return <ActivityIndicator aria-hidden color={color} size={large ? 'large' : 'small'} />;
}
