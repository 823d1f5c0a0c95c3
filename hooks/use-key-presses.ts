import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

/** Hears a browser's keyboard, except for typing in a field, a held key and the browser's own shortcuts. */
export function useKeyPresses(handler: (event: KeyboardEvent) => void) {
  const hear = useEffectEvent((event: KeyboardEvent) => {
    const typing = event.target instanceof Element && event.target.matches('input, textarea');
    if (!typing && !event.repeat && !event.ctrlKey && !event.metaKey) handler(event);
  });
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const listener = (event: KeyboardEvent) => hear(event);
    document.addEventListener('keydown', listener);
    return () => document.removeEventListener('keydown', listener);
  }, []);
}
