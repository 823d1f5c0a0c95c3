import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { Text } from 'react-native';
import { inkClass, type Ink } from './tones';

export type IconName = keyof typeof MaterialIcons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  tone?: Ink;
}

/**
 * Decoration only: the control or text beside it carries the meaning. It writes the glyph itself, since the set's own
 * component is three deep and asks after the font for every icon.
 */
export function Icon({ name, size = 20, tone = 'foreground' }: Props) {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      className={`font-icons web:h-[1em] web:w-[1em] web:select-none web:leading-none ${inkClass(tone)}`}
      style={{ fontSize: size }}
    >
      {String.fromCodePoint(Number(MaterialIcons.glyphMap[name]))}
    </Text>
  );
}
