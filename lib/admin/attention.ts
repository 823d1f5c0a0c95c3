import type { Group } from '@shared/contracts/groups';
import type { Licence } from '@shared/contracts/licences';
import type { Member } from '@shared/contracts/members';
import type { VoiceMessage } from '@shared/contracts/messages';
import { addDays } from '@shared/schedule/wall-clock';

interface Setup {
  members: Member[];
  licences: Licence[];
  groups: Group[];
  messages: VoiceMessage[];
}

export interface Concern {
  kind: 'missingAudio' | 'emptyGroup' | 'noMobile' | 'noLicence' | 'licenceEnding';
  /** The editor in which it is put right. */
  page: 'Message' | 'Group' | 'Member';
  id: string;
  name: string;
  lastDay?: string;
}

const licenceWarningDays = 30;

/** What an administrator should put right, with what callers notice first. */
export function concernsOf({ members, licences, groups, messages }: Setup, today: string): Concern[] {
  const about = (kind: Concern['kind'], page: Concern['page'], items: Pick<Concern, 'id' | 'name' | 'lastDay'>[]) =>
    items.map(({ id, name, lastDay }) => ({ kind, page, id, name, lastDay }));
  const soon = addDays(today, licenceWarningDays);
  const lastDays = new Map(licences.map(({ memberId, validUntil }) => [memberId, validUntil]));
  const ending = members
    .map((member) => ({ ...member, lastDay: lastDays.get(member.id) }))
    .filter(({ licensed, lastDay }) => licensed && lastDay && lastDay <= soon);

  return [
    ...about(
      'missingAudio',
      'Message',
      messages.filter((message) => !message.audioUrl),
    ),
    ...about(
      'emptyGroup',
      'Group',
      groups.filter((group) => group.memberIds.length === 0),
    ),
    ...about(
      'noMobile',
      'Member',
      members.filter((member) => !member.mobileNumber),
    ),
    ...about(
      'noLicence',
      'Member',
      members.filter((member) => !member.licensed),
    ),
    ...about('licenceEnding', 'Member', ending),
  ];
}
