import { withNewer } from '@/lib/presence/live-presence';
import { presenceService } from '@/lib/presence/presence-service';
import type { Member } from '@shared/contracts/members';
import { useStore } from 'zustand';
import { useMe } from './use-me';
import { useMemberService } from './use-member-service';

/** The member as the server has them, and as they will be once their waiting choice, if any, has been sent. */
export function useOwnState() {
  const { member } = useMe();
  const { heard, queue } = useMemberService(presenceService);
  const saved = withNewer(
    member,
    useStore(heard, (all) => all[member.id]),
  );
  const { pending, lost, recentNotes } = useStore(queue.store);
  const me: Member = pending
    ? {
        ...saved,
        ...pending,
        chosenState: pending.state,
        state: saved.state === 'in_call' ? 'in_call' : pending.state,
        setByMemberId: null,
      }
    : saved;
  return {
    me,
    saved,
    pending: pending !== null,
    lost,
    recentNotes,
    choose: queue.choose,
    dismissLoss: queue.dismissLoss,
  };
}
