import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { commonTexts } from '@/locales/common';
import { useServices } from './use-services';
import { useTexts } from './use-texts';

/** As a query it is read again whenever the app comes to the front, as it does from the system's settings. */
export function usePermission(kind: 'contacts' | 'push' | 'microphone') {
  const t = useTexts(commonTexts);
  const { device, feedback, queryClient } = useServices();
  const { data: state = 'undetermined' } = useQuery({
    queryKey: ['permission', kind],
    queryFn: () => device[kind].permission(),
    staleTime: Infinity,
    meta: { persist: false },
  });

  const request = useCallback(async () => {
    const answer = await device[kind].request();
    // Coming back from the system's question starts a reading, which may be older than the answer.
    await queryClient.cancelQueries({ queryKey: ['permission', kind] });
    queryClient.setQueryData(['permission', kind], answer);
    return answer;
  }, [device, kind, queryClient]);

  async function openSettings() {
    if (await device.openSettings()) return;
    await feedback.confirm({ title: t('browserSettings'), message: t('browserSettingsHow') });
    await queryClient.invalidateQueries({ queryKey: ['permission'] });
  }

  return { state, request, openSettings };
}
