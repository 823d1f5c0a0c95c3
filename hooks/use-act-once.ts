import { ApiError } from '@/lib/api/api-error';
import { callTexts } from '@/locales/calls';
import { getRandomBytes } from 'expo-crypto';
import { useRef, useState } from 'react';
import { useToast } from './use-feedback';
import { useOnline } from './use-online';
import { useTexts } from './use-texts';

/** Most answers come sooner, and a spinner for those would only flicker. */
const slowAfterMs = 200;

/** Runs one request at a time. One that got no answer keeps its key, so that trying it again cannot act twice. */
export function useActOnce<Name extends string>() {
  const t = useTexts(callTexts);
  const wasOnline = useOnline();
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
    const slow = setTimeout(() => setActing(name), slowAfterMs);
    try {
      await send(key);
      return true;
    } catch (error) {
      const lost = error instanceof ApiError && error.status === null;
      if (lost) unanswered.current = { request, key };
      if (lost && wasOnline) toast(t('unconfirmed'), 'warning');
      else toast((error as Error).message, 'danger');
      return false;
    } finally {
      busy.current = false;
      clearTimeout(slow);
      setActing(null);
    }
  }

  return { actOnce, acting };
}
