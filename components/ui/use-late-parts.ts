import { useEffect } from 'react';
import { createStore, useStore } from 'zustand';
import { useMemberService } from '@/hooks/use-member-service';
import { useOnline } from '@/hooks/use-online';
import { defineMemberService } from '@/lib/auth/member-scope';
import type { lateParts } from './late-parts';

const arrived = defineMemberService(() => createStore<Partial<typeof lateParts>>(() => ({})));

/** The parts that are fetched once the first screen shows. Each is missing until it has come. */
export function useLateParts() {
  const store = useMemberService(arrived);
  const online = useOnline();
  useEffect(() => {
    if (store.getState().SlidingPanel) return;
    import('./late-parts').then(
      ({ lateParts }) => store.setState(lateParts, true),
      // Tried again when the connection is back.
      () => {},
    );
  }, [store, online]);
  return useStore(store);
}
