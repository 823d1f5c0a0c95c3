import type { Tone } from '@/components/ui/tones';
import { useResourceList } from '@/hooks/use-resource';
import { useTexts } from '@/hooks/use-texts';
import { targetTexts } from '@/locales/targets';
import type { Group } from '@shared/contracts/groups';
import type { Member } from '@shared/contracts/members';

/** Whether a call would reach a member or a group right now, in words and in colour. */
export function useReachability() {
  const t = useTexts(targetTexts);
  const { data: everyone = [] } = useResourceList('members');

  function ofMember({ licensed, mobileNumber, state }: Member): { rings: boolean; text: string; tone: Tone } {
    if (!licensed || !mobileNumber)
      return { rings: false, text: t(licensed ? 'noMobile' : 'noLicence'), tone: 'muted' };
    const rings = state === 'available';
    return { rings, text: t(rings ? 'isAvailable' : 'notAvailable'), tone: rings ? 'success' : 'muted' };
  }

  function ofGroup({ memberIds }: Pick<Group, 'memberIds'>): { members: Member[]; text: string; tone: Tone } {
    const members = memberIds.flatMap((id) => everyone.find((member) => member.id === id) ?? []);
    const available = members.filter((member) => ofMember(member).rings).length;
    return {
      members,
      text: memberIds.length > 0 ? t('available', { available, all: memberIds.length }) : t('noMembers'),
      tone: available > 0 ? 'success' : 'warning',
    };
  }

  return { members: everyone, ofMember, ofGroup };
}
