import { Portal, PortalHost } from '@gorhom/portal';
import { createContext, useContext, useId, useLayoutEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Platform, View } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '@/hooks/use-services';
import { ThemeScope, type Scheme } from './theme-scope';
import { Toast } from './toast';

const EnclosingLayer = createContext<string | undefined>(undefined);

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
  const enclosing = useContext(EnclosingLayer);
  const layers = useStore(feedback.store, (state) => state.layers);
  useLayoutEffect(() => feedback.addLayer(id), [feedback, id]);
  if (!layers.includes(id)) return null;

  const modal = (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      aria-hidden={Platform.OS === 'web' && layers.at(-1) !== id}
      onRequestClose={onRequestClose}
    >
      <EnclosingLayer value={id}>
        <ThemeScope scheme={scheme}>
          <KeyboardAvoidingView behavior="padding" className="flex-1">
            <View className="flex-1">
              {children}
              <Toast layer={id} />
            </View>
          </KeyboardAvoidingView>
          <PortalHost name={id} />
        </ThemeScope>
      </EnclosingLayer>
    </Modal>
  );

  // iOS shows a second modal only from inside the first, and an incoming call must cover whatever is open.
  const below = layers[layers.indexOf(id) - 1];
  return Platform.OS === 'ios' && below && below !== enclosing ? <Portal hostName={below}>{modal}</Portal> : modal;
}
