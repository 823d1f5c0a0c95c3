import type { Member } from '@shared/contracts/members';
import type { MemberState } from '@shared/contracts/presence';

/** Whether the member's phone will ring, or the first reason why not. */
export function outlookOf({ state, chosenState, mobileNumber }: Member, groupCount: number) {
  if (!mobileNumber) return 'noMobile';
  if (state === 'in_call') return 'inCall';
  if (state !== 'available') return chosenState === 'available' ? 'outsideHours' : 'notAvailable';
  return groupCount > 0 ? 'inGroups' : 'noGroup';
}

const order: MemberState[] = ['available', 'in_call', 'busy', 'away', 'off_duty'];
const rankOf = ({ state, licensed, mobileNumber }: Member) =>
  licensed && mobileNumber ? order.indexOf(state) : order.length;

/** The available first, and then those who are likely to be free soonest. */
export const byAvailability = (a: Member, b: Member) => rankOf(a) - rankOf(b);
