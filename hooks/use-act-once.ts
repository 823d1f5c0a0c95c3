import { ApiError } from '@/lib/api/api-error';
import { getRandomBytes } from 'expo-crypto';
import { useRef, useState } from 'react';
import { useToast } from './use-feedback';

/** A second tap this soon is part of a double tap, and would land on whatever the first one put in its place. */
const doubleTapMs = 350;

/** Runs one request at a time. One that got no answer keeps its key, so that trying it again cannot act twice. */
export function useActOnce<Name extends string>() {
  const toast = useToast();
  const [acting, setActing] = useState<Name | null>(null);
  const busy = useRef(false);
  const unanswered = useRef<{ request: string; key: string }>(undefined);

  async function actOnce(name: Name, details: unknown, send: (idempotencyKey: string) => Promise<void>) {
    if (busy.current) return false;
    const request = JSON.stringify([name, details]);
    const key = unanswered.current?.request === request ? unanswered.current.key : getRandomBytes(12).join('-');
    unanswered.current = undefined;
    busy.current = true;
    setActing(name);
    try {
      await send(key);
      return true;
    } catch (error) {
      if (error instanceof ApiError && error.status === null) unanswered.current = { request, key };
      toast((error as Error).message, 'danger');
      return false;
    } finally {
      busy.current = false;
      setActing(null);
    }
  }

  return { actOnce, acting };
}

/** Wraps a toggle, whose double tap would otherwise undo itself. */
export function useSingleTap(onPress: () => unknown) {
  const lastTap = useRef(0);
  return () => {
    const now = Date.now();
    if (now - lastTap.current > doubleTapMs) onPress();
    lastTap.current = now;
  };
}
