import { TileGrid } from '@/components/ui/tile-grid';
import { expect, test } from '@jest/globals';
import { render, screen } from '@testing-library/react-native';
import { Dimensions, View } from 'react-native';

test.each([
  [320, 1, '33.33%'],
  [390, 1.3, '50%'],
  [390, 2, '100%'],
])('on a phone %d wide with text at %d times its size, a launcher tile takes %s', (width, fontScale, share) => {
  Dimensions.set({ window: { ...Dimensions.get('window'), width, fontScale } });
  render(
    <TileGrid columns={3} leastWidth={105}>
      <View />
    </TileGrid>,
  );
  expect(screen.root.findAll(({ props }) => props.style?.width)[0]).toHaveProperty('props.style.width', share);
});
