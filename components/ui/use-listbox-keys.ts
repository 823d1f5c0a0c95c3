import { useEffect } from 'react';
import { Platform } from 'react-native';

const steps: Partial<Record<string, number>> = { ArrowDown: 1, ArrowUp: -1 };

/** In a browser, lets the arrow keys walk an open list, starting from the chosen option. */
export function useListboxKeys(listId: string, open: boolean) {
  useEffect(() => {
    if (!open || Platform.OS !== 'web') return;
    function move(event: KeyboardEvent) {
      const step = steps[event.key];
      const list = document.getElementById(listId);
      if (!step || !list) return;
      event.preventDefault();
      const options = [...list.querySelectorAll<HTMLElement>('[role=option]:not([aria-disabled])')];
      const focused = options.findIndex((option) => option === document.activeElement);
      const chosen = options.findIndex((option) => option.ariaSelected === 'true');
      options[focused < 0 ? Math.max(chosen, 0) : focused + step]?.focus();
    }
    document.addEventListener('keydown', move, true);
    return () => document.removeEventListener('keydown', move, true);
  }, [listId, open]);
}
