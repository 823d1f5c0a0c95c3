import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { logoStrokes } from '@/constants/logo';
import { palettes } from '@/theme.config';

const { primary: blue, 'on-solid': white } = palettes.light;

/** `inverted` is for a blue ground. */
export function Logo({ size, inverted }: { size: number; inverted?: boolean }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-8 -8 116 116">
        <Rect x={-8} y={-8} width={116} height={116} rx={30} fill={inverted ? white : blue} />
        {logoStrokes.map(({ d, width }) => (
          <Path key={d} d={d} strokeWidth={width} strokeLinecap="round" fill="none" stroke={inverted ? blue : white} />
        ))}
      </Svg>
    </View>
  );
}
