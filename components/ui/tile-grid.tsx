import { Children, isValidElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

interface Props {
  columns?: number;
  /** The share of the window's width that a tile needs with text of the usual size. */
  leastWidth?: number;
  children: ReactNode;
}

/** Equal columns, fewer with large text. A child with `grow` fills its row's height. */
export function TileGrid({ columns = 2, leastWidth = 130, children }: Props) {
  const { width, fontScale } = useWindowDimensions();
  const shown = Math.max(1, Math.min(columns, Math.floor(width / fontScale / leastWidth)));
  const share = Math.floor(10_000 / shown) / 100;
  return (
    <View className="-m-[5px] flex-row flex-wrap">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((tile) => (
          <View key={tile.key} className="p-[5px]" style={{ width: `${share}%` }}>
            {tile}
          </View>
        ))}
    </View>
  );
}
