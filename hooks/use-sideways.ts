import { useWindowDimensions } from 'react-native';
import { useWide } from './use-wide';

/** A phone's browser held sideways, or a zoomed one: too low to stack two parts, and wide enough to pair them. */
export function useSideways() {
  const { width, height } = useWindowDimensions();
  return !useWide() && width >= 600 && height < 520;
}
