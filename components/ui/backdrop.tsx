import { View } from 'react-native';

/** Not a Pressable, which would take the focus from the dialog in front of it. */
export function Backdrop({ onPress }: { onPress: () => void }) {
  return (
    <View
      aria-hidden
      className="absolute inset-0 bg-scrim/60"
      onStartShouldSetResponder={() => true}
      onResponderRelease={(event) => {
        // Keeps a browser from also clicking on what the closing dialog uncovers.
        event.preventDefault();
        onPress();
      }}
    />
  );
}
