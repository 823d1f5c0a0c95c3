import { useRef } from 'react';
import { useStableCallback } from './use-stable-callback';

/** A second tap this soon is part of a double tap, and would land on whatever the first one put in its place. */
export const doubleTapMs = 350;

/** Wraps a toggle, whose double tap would otherwise undo itself. */
export function useSingleTap(onPress: () => unknown) {
  const lastTap = useRef(0);
  return useStableCallback(() => {
    const now = Date.now();
    if (now - lastTap.current > doubleTapMs) onPress();
    lastTap.current = now;
  });
}
