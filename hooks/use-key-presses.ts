import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

/** The Dialer's entry needs no Alt, and at a desk it has the focus most of the day. */
const textFields = 'input:not([inputmode=none]), textarea';

/** Alt and a letter, except on a Mac, where they type another letter such as å. */
const typesNothing = ({ altKey, key }: KeyboardEvent) => altKey && /^[a-z]$/i.test(key);

/** Hears a browser's keyboard, except for typing in a field, a held key and the browser's own shortcuts. */
export function useKeyPresses(handler: (event: KeyboardEvent) => void) {
  const hear = useEffectEvent((event: KeyboardEvent) => {
    const typing = event.target instanceof Element && event.target.matches(textFields) && !typesNothing(event);
    if (!typing && !event.repeat && !event.ctrlKey && !event.metaKey) handler(event);
  });
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const listener = (event: KeyboardEvent) => hear(event);
    // On the way down, since a TextInput lets no key bubble.
    document.addEventListener('keydown', listener, true);
    return () => document.removeEventListener('keydown', listener, true);
  }, []);
}
