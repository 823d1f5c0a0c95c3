import { licenceEndpoints } from '@shared/contracts/licences';
import { useQuery } from '@tanstack/react-query';
import { useServices } from './use-services';

/** The organisation's licences, those that end first at the front. */
export function useLicences() {
  const { api } = useServices();
  const { data: all = [] } = useQuery({
    queryKey: ['licences'],
    queryFn: async ({ signal }) => (await api.call(licenceEndpoints.list, { signal })).items,
  });
  const active = all.filter(({ state }) => state === 'active');
  return { all, active, free: active.filter(({ memberId }) => !memberId) };
}
