import { callEndpoints } from '@shared/contracts/live-calls';
import { useQuery } from '@tanstack/react-query';
import { useServices } from './use-services';

/** How often the member has transferred to each colleague and group. */
export function useTransferUses() {
  const { api } = useServices();
  return useQuery({
    queryKey: ['transfer-uses'],
    queryFn: async ({ signal }) => (await api.call(callEndpoints.transferTargets, { signal })).items,
    // Fetching it as the picker opens would move the rows under the member's finger.
    staleTime: Infinity,
  });
}
