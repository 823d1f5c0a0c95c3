import { meKey } from '@/lib/auth/me';
import { defineMemberService } from '@/lib/auth/member-scope';
import type { Me } from '@shared/contracts/auth';
import { presenceEndpoints } from '@shared/contracts/presence';
import { followPresence } from './live-presence';
import { createStateQueue } from './state-queue';

export const presenceService = defineMemberService(({ api, link, queryClient, storage }) => {
  const { heard, receive } = followPresence(queryClient);
  const ownId = queryClient.getQueryData<Me>(meKey)?.member.id ?? '';
  const queue = createStateQueue({
    storage,
    now: Date.now,
    async send(body) {
      const result = await api.call(presenceEndpoints.choose, { body });
      receive(ownId, result);
      return result;
    },
  });

  link.subscribe('state', ({ memberId, presence }) => receive(memberId, presence));
  link.subscribe('ready', queue.flush);
  // A request can fail while the socket stays up.
  link.subscribe('heartbeat', queue.flush);
  void queue.flush();
  return { heard, receive, queue };
});
