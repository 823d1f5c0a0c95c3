import { Platform, type ScrollViewProps } from 'react-native';

/** For whatever scrolls near a field: the first tap reaches its button, and a drag puts a phone's keyboard away. */
export const withKeyboard = {
  keyboardShouldPersistTaps: 'handled',
  // In a browser any scroll would take the focus from the field.
  keyboardDismissMode: Platform.OS === 'web' ? 'none' : 'on-drag',
} satisfies ScrollViewProps;
