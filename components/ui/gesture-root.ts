import { Fragment, lazy, type ComponentType, type PropsWithChildren } from 'react';
import { Platform } from 'react-native';

/** Gestures need this around them on a phone, where loading it costs no download. */
export const GestureRoot: ComponentType<PropsWithChildren> =
  Platform.OS === 'web'
    ? Fragment
    : lazy(async () => ({ default: (await import('./late-parts')).lateParts.GestureHandlerRootView }));
