import { useWindowDimensions } from 'react-native';

/** On a small phone, or with large text, a row has room for its words only if it drops an ornament. */
export function useCramped() {
  const { width, fontScale } = useWindowDimensions();
  return width < 350 * fontScale;
}
