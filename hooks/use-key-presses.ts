import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

/** Hears a browser's keyboard, except for what is typed into a field and for a key that is held down. */
export function useKeyPresses(handler: (event: KeyboardEvent) => void) {
  const hear = useEffectEvent((event: KeyboardEvent) => {
    const typing = event.target instanceof Element && event.target.matches('input, textarea');
    if (!typing && !event.repeat) handler(event);
  });
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const listener = (event: KeyboardEvent) => hear(event);
    document.addEventListener('keydown', listener);
    return () => document.removeEventListener('keydown', listener);
  }, []);
}
