import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

/** Equal columns. A child with `grow` fills its row's height. */
export function TileGrid({ columns = 2, children }: { columns?: number; children: ReactNode }) {
  const share = Math.floor(10_000 / columns) / 100;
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
