import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { useRef, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardShown } from '@/hooks/use-keyboard-shown';
import { FittedPanel } from './fitted-panel';

export type SheetSize = 'fit' | 'tall' | 'full';

const handleHeight = 20;
const gapAbove = 24;
/** Fastest at first, so that the frame after a tap already answers it. */
const motion = { duration: 240, easing: Easing.out(Easing.exp) };

function Handle() {
  return (
    <View
      style={{ height: handleHeight + 1 }}
      className="-mb-px items-center rounded-t-[20px] border-t border-outline/60 bg-background pt-2"
    >
      <View className="h-1 w-10 rounded-full bg-outline" />
    </View>
  );
}

interface Props {
  size: SheetSize;
  backdrop: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** Only the handle drags, so ordinary lists and fields work inside. */
export function SlidingPanel({ size, backdrop, onClose, children }: Props) {
  const sheet = useRef<BottomSheet>(null);
  const insets = useSafeAreaInsets();
  const [room, setRoom] = useState(useWindowDimensions().height);
  const typing = useKeyboardShown();
  const full = size === 'full';
  const most = full ? room : room - insets.top - gapAbove - handleHeight;

  function draggedAway() {
    // The owner may keep it, to ask about unsaved changes.
    sheet.current?.expand();
    onClose();
  }

  const content = (
    <View
      className="bg-background"
      style={{
        [size === 'fit' ? 'maxHeight' : 'height']: most,
        paddingTop: full ? insets.top : 0,
        paddingBottom: typing ? 0 : insets.bottom,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      {children}
    </View>
  );

  return (
    <GestureHandlerRootView
      style={StyleSheet.absoluteFill}
      onLayout={(event) => setRoom(event.nativeEvent.layout.height)}
    >
      {backdrop}
      {size === 'fit' ? (
        <FittedPanel handle={<Handle />} motion={motion} onClose={onClose}>
          {content}
        </FittedPanel>
      ) : (
        <BottomSheet
          ref={sheet}
          // Otherwise a browser scrolls the sheet's clipped container to the focused control while it slides in.
          detached={Platform.OS === 'web'}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animationConfigs={motion}
          // A height that is known need not be measured before the slide can start.
          enableDynamicSizing={false}
          snapPoints={[full ? most : most + handleHeight]}
          backgroundComponent={null}
          handleComponent={full ? null : Handle}
          enablePanDownToClose={!full}
          enableContentPanningGesture={false}
          enableOverDrag={false}
          onClose={draggedAway}
        >
          <BottomSheetView>{content}</BottomSheetView>
        </BottomSheet>
      )}
    </GestureHandlerRootView>
  );
}
