import { healthEndpoints } from '@shared/contracts/health';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useOnline } from './use-online';
import { useServices } from './use-services';

/** The state of the phone lines, asked at this interval while the screen is in front. Undefined when not known. */
export function useLines(intervalMs: number) {
  const { api } = useServices();
  const online = useOnline();
  const { data, isError } = useQuery({
    queryKey: ['lines'],
    queryFn: ({ signal }) => api.call(healthEndpoints.lines, { signal }),
    // As a stale answer it waits for an opening socket, like the cached ones.
    initialData: null,
    initialDataUpdatedAt: 0,
    enabled: useIsFocused() && online,
    refetchInterval: intervalMs,
    refetchOnWindowFocus: true,
    staleTime: intervalMs,
    meta: { persist: false },
  });
  return online && !isError ? data?.state : undefined;
}
