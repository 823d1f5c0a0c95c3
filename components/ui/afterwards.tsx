import { useDeferredValue, type ReactNode } from 'react';

/** Lets what is around it show first, and then builds its children in slices that hold up no tap or animation. */
export function Afterwards({ children }: { children: ReactNode }) {
  return useDeferredValue(true, false) ? children : null;
}
