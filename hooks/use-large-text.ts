import { useWindowDimensions } from 'react-native';

/** The phone's text is so large for its screen that what stands side by side has to stack. */
export function useLargeText() {
  const { width, fontScale } = useWindowDimensions();
  return width < 260 * fontScale;
}
