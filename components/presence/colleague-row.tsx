import { IconButton } from '@/components/ui/icon-button';
import { useTexts } from '@/hooks/use-texts';
import { dialerTexts } from '@/locales/dialer';
import { canBeRung } from '@shared/availability/can-be-rung';
import type { Member } from '@shared/contracts/members';
import { memo } from 'react';
import { MemberRow } from './member-row';

interface Props {
  member: Member;
  calling?: boolean;
  onCall: (id: string) => unknown;
  onOpen?: (id: string) => void;
  className?: string;
}

/** A member's row, with a button that calls them when they can be rung. */
export const ColleagueRow = memo(function ColleagueRow({ member, calling, onCall, onOpen, className }: Props) {
  const t = useTexts(dialerTexts);
  const { id, name } = member;
  const callButton = canBeRung(member) && (
    <IconButton icon="call" tone="success" label={t('callNamed', { name })} busy={calling} onPress={() => onCall(id)} />
  );
  return <MemberRow member={member} onPress={onOpen && (() => onOpen(id))} action={callButton} className={className} />;
});
