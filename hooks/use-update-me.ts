import { meKey } from '@/lib/auth/me';
import type { Me } from '@shared/contracts/auth';
import type { InputOf } from '@shared/contracts/endpoint';
import { memberEndpoints } from '@shared/contracts/members';
import { useServices } from './use-services';

export function useUpdateMe() {
  const { api, queryClient } = useServices();
  return async (body: InputOf<typeof memberEndpoints.updateMe, 'body'>) => {
    const saved = await api.call(memberEndpoints.updateMe, { body });
    queryClient.setQueryData<Me>(meKey, (me) => me && { ...me, member: { ...me.member, ...saved } });
  };
}
