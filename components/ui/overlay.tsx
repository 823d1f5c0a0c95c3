import { NavigationRouteContext } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useContext, useId, useLayoutEffect, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, Modal, Platform, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { useStore } from 'zustand';
import { useServices } from '@/hooks/use-services';
import { ThemeScope, type Scheme } from './theme-scope';
import { Toast } from './toast';

interface Props {
  label: string;
  scheme: Scheme;
  /** Escape in a browser, and Back on Android. */
  onRequestClose: () => void;
  children: ReactNode;
}

/** A layer over the whole app that holds the focus until it is unmounted. The newest is on top. */
export function Overlay({ label, scheme, onRequestClose, children }: Props) {
  const { feedback } = useServices();
  const id = useId();
  const layers = useStore(feedback.store, (state) => state.layers);
  // iOS drops a modal while another one or the share sheet is open. What belongs to no screen, as an incoming call,
  // can come at any moment, so it is laid over the window instead.
  const overWindow = !useContext(NavigationRouteContext) && Platform.OS === 'ios';
  useLayoutEffect(() => {
    if (overWindow) Keyboard.dismiss();
    return feedback.addLayer(id);
  }, [feedback, id, overWindow]);
  if (!layers.includes(id)) return null;

  const content = (
    <ThemeScope scheme={scheme}>
      <StatusBar style="light" />
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        <View className="flex-1" onAccessibilityEscape={onRequestClose}>
          {children}
          <Toast layer={id} />
        </View>
      </KeyboardAvoidingView>
    </ThemeScope>
  );
  if (overWindow) return <FullWindowOverlay>{content}</FullWindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      aria-hidden={Platform.OS === 'web' && layers.at(-1) !== id}
      onRequestClose={onRequestClose}
    >
      {content}
    </Modal>
  );
}
