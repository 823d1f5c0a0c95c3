import { stateLooks } from '@/components/presence/state-looks';
import type { Tone } from '@/components/ui/tones';
import { useResourceList } from '@/hooks/use-resource';
import { useTexts } from '@/hooks/use-texts';
import { byId } from '@/lib/admin/by-id';
import { standingOf } from '@/lib/presence/standing';
import { stateTexts } from '@/locales/states';
import { targetTexts } from '@/locales/targets';
import { canBeRung } from '@shared/availability/can-be-rung';
import type { Group } from '@shared/contracts/groups';
import type { Member } from '@shared/contracts/members';

interface Reach {
  text: string;
  tone: Tone;
}

/** Whether a call would reach a member or a group right now, in words and in colour. */
export function useReachability() {
  const t = useTexts(targetTexts);
  const states = useTexts(stateTexts);
  const query = useResourceList('members');

  function ofMember(member: Member): Reach {
    const standing = standingOf(member);
    return { text: states(standing), tone: stateLooks[standing].tone };
  }

  function ofGroup({ memberIds }: Pick<Group, 'memberIds'>): Reach & { members: Member[] } {
    const members = memberIds.flatMap((id) => byId(query.data).get(id) ?? []);
    const [available, all] = [members.filter(canBeRung).length, memberIds.length];
    if (all === 0) return { members, text: t('noMembers'), tone: 'warning' };
    if (!query.data) return { members, text: t('members', { count: all }), tone: 'muted' };
    return { members, text: t('available', { available, all }), tone: available > 0 ? 'success' : 'warning' };
  }

  return { query, members: query.data ?? [], ofMember, ofGroup };
}
