import { useQuery } from '@tanstack/react-query';
import { useLayoutEffect } from 'react';
import { useStore } from 'zustand';
import { meKey } from '@/lib/auth/me';
import { deviceLanguage } from '@/lib/i18n/device-language';
import { authEndpoints, type Me } from '@shared/contracts/auth';
import { useServices } from './use-services';

/** Looks up who has signed in and whether they are let in, and switches to their language. */
export function useAccount() {
  const { api, session, preferences } = useServices();
  const refusal = useStore(session.store, (state) => state.refusal);
  const query = useQuery<Me>({
    queryKey: meKey,
    // The socket's opening fetches it again, but someone without a licence gets no socket.
    refetchOnMount: ({ state }) => state.data?.licence?.state !== 'active',
    async queryFn({ signal }) {
      const me = await api.call(authEndpoints.me, { signal });
      session.setRefusal(me.licence?.state === 'active' ? null : 'licence');
      return me;
    },
  });

  const { refetch } = query;
  useLayoutEffect(() => {
    if (refusal === 'licence') void refetch({ cancelRefetch: false });
  }, [refusal, refetch]);

  const language = query.data?.member.language;
  useLayoutEffect(() => preferences.setState({ language: language ?? deviceLanguage() }), [language, preferences]);

  return { query, refusal };
}
