import { ActivityIndicator } from 'react-native';
import { useInk } from './icon';
import type { Ink } from './tones';

export function Spinner({ tone = 'primary', large }: { tone?: Ink; large?: boolean }) {
  return <ActivityIndicator aria-hidden color={useInk(tone)} size={large ? 'large' : 'small'} />;
}
