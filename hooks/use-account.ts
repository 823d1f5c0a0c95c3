import { useQuery } from '@tanstack/react-query';
import { useLayoutEffect } from 'react';
import { useStore } from 'zustand';
import { meKey } from '@/lib/auth/me';
import { deviceLanguage } from '@/lib/i18n/device-language';
import { authEndpoints } from '@shared/contracts/auth';
import { useServices } from './use-services';

/** Looks up who has signed in and whether they are let in, and switches to their language. */
export function useAccount() {
  const { api, session, preferences } = useServices();
  const refusal = useStore(session.store, (state) => state.refusal);
  const query = useQuery({
    queryKey: meKey,
    // Someone who is not let in gets no socket to prompt it.
    refetchOnMount: true,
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
