import { MemberRow } from '@/components/presence/member-row';
import { stateLooks } from '@/components/presence/state-looks';
import { Badge } from '@/components/ui/badge';
import { useTexts } from '@/hooks/use-texts';
import { standingOf } from '@/lib/presence/standing';
import { memberTexts } from '@/locales/members';
import { stateTexts } from '@/locales/states';
import type { Member } from '@shared/contracts/members';

/** A member as an administrator lists them: role, address and whatever keeps them from being rung. */
export function MemberListRow({ member, ...row }: { member: Member; selected: boolean; onPress: () => unknown }) {
  const t = useTexts(memberTexts);
  const states = useTexts(stateTexts);
  const standing = standingOf(member);
  return (
    <MemberRow
      member={member}
      badge={standing !== 'available' && <Badge {...stateLooks[standing]} label={states(standing)} />}
      detail={member.role === 'admin' ? `${t('admin')} · ${member.email}` : member.email}
      {...row}
    />
  );
}
