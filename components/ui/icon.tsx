import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { useColors } from './theme-scope';
import { isTone, type Ink } from './tones';

export type IconName = keyof typeof MaterialIcons.glyphMap;

export const useInk = (ink: Ink) => useColors()[isTone(ink) ? (`${ink}-text` as const) : ink];

interface Props {
  name: IconName;
  size?: number;
  tone?: Ink;
}

/** Decoration only: the control or text beside it carries the meaning. */
export function Icon({ name, size = 20, tone = 'foreground' }: Props) {
  return <MaterialIcons name={name} size={size} color={useInk(tone)} aria-hidden />;
}
