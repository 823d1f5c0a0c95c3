import { useInfiniteQuery, useQuery, type InfiniteData } from '@tanstack/react-query';
import { itemsOf, type Page } from '@/lib/log/pages';
import { callKey, logKey, logQuery } from '@/lib/log/queries';
import { logEndpoints, type CallDetail, type CallRecord, type LogFilter } from '@shared/contracts/call-records';
import { recordingLinkSec } from '@shared/contracts/recordings';
import { useServices } from './use-services';

export const useLog = (filter: LogFilter) => useInfiniteQuery(logQuery(useServices().api, filter));

const linkRenewalMs = (recordingLinkSec * 1000) / 2;

/** Starts from the call's row in a list, so that it opens at once and offline too. */
export function useCallDetail(id: string) {
  const { api, queryClient } = useServices();

  function listed(): CallDetail | undefined {
    const lists = queryClient.getQueriesData<InfiniteData<Page<CallRecord>>>({ queryKey: logKey });
    const row = lists.flatMap(([, data]) => itemsOf(data)).find((call) => call.id === id);
    return row && { ...row, events: [], recordings: [], recordingUrl: null };
  }

  return useQuery({
    queryKey: callKey(id),
    queryFn: ({ signal }) => api.call(logEndpoints.get, { id, signal }),
    initialData: listed,
    initialDataUpdatedAt: () => queryClient.getQueryState(logQuery(api, {}).queryKey)?.dataUpdatedAt,
    staleTime: 0,
    gcTime: linkRenewalMs,
    refetchInterval: ({ state }) => (state.data?.recordings.length ? linkRenewalMs : false),
    meta: { persist: false },
  });
}
