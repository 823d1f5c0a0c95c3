import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming, type WithTimingConfig } from 'react-native-reanimated';
import { PanArea } from './pan-area';

const risesBy = 96;
const closingDrag = 72;

interface Props {
  handle: ReactNode;
  motion: WithTimingConfig;
  onClose: () => void;
  children: ReactNode;
}

/** Stands on the bottom edge by its layout, so it shows at once. A BottomSheet first takes five frames to measure. */
export function FittedPanel({ handle, motion, onClose, children }: Props) {
  const offset = useSharedValue(risesBy);
  const slid = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  useEffect(() => offset.set(withTiming(0, motion)), [offset, motion]);
  return (
    <Animated.View style={[{ marginTop: 'auto' }, slid]}>
      <PanArea
        onDrag={(distance) => offset.set(distance === null ? withTiming(0, motion) : Math.max(0, distance))}
        onDrop={(distance) => distance > closingDrag && onClose()}
      >
        <View collapsable={false}>{handle}</View>
      </PanArea>
      {children}
    </Animated.View>
  );
}
