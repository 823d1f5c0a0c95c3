import type { Group } from '@shared/contracts/groups';
import type { Licence } from '@shared/contracts/licences';
import type { Member } from '@shared/contracts/members';
import type { VoiceMenu } from '@shared/contracts/menus';
import type { VoiceMessage } from '@shared/contracts/messages';
import { isGreetingOutdated } from '@shared/routing/greeting';
import { addDays } from '@shared/schedule/wall-clock';

interface Setup {
  members: Member[];
  licences: Licence[];
  groups: Group[];
  menus: VoiceMenu[];
  messages: VoiceMessage[];
}

export interface Concern {
  kind: 'missingAudio' | 'outdatedGreeting' | 'emptyGroup' | 'noMobile' | 'noLicence' | 'licenceEnding';
  /** The editor in which it is put right. */
  page: 'Message' | 'Menu' | 'Group' | 'Member';
  id: string;
  name: string;
  lastDay?: string;
}

const licenceWarningDays = 30;

/** What an administrator should put right, with what callers notice first. */
export function concernsOf({ members, licences, groups, menus, messages }: Setup, today: string): Concern[] {
  const about = (kind: Concern['kind'], page: Concern['page'], items: Pick<Concern, 'id' | 'name' | 'lastDay'>[]) =>
    items.map(({ id, name, lastDay }) => ({ kind, page, id, name, lastDay }));
  const soon = addDays(today, licenceWarningDays);
  const lastDays = new Map(licences.map(({ memberId, validUntil }) => [memberId, validUntil]));
  const ending = members
    .map((member) => ({ ...member, lastDay: lastDays.get(member.id) }))
    .filter(({ licensed, lastDay }) => licensed && lastDay && lastDay <= soon);
  const silent = messages.filter((message) => !message.audioUrl);
  const empty = groups.filter((group) => group.memberIds.length === 0);
  const withoutMobile = members.filter((member) => !member.mobileNumber);
  const unlicensed = members.filter((member) => !member.licensed);

  return [
    ...about('missingAudio', 'Message', silent),
    ...about('outdatedGreeting', 'Menu', menus.filter(isGreetingOutdated)),
    ...about('emptyGroup', 'Group', empty),
    ...about('noMobile', 'Member', withoutMobile),
    ...about('noLicence', 'Member', unlicensed),
    ...about('licenceEnding', 'Member', ending),
  ];
}
