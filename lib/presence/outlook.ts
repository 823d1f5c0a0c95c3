import type { Member } from '@shared/contracts/members';

/** Whether the member's phone will ring, or the first reason why not. */
export function outlookOf({ state, chosenState, mobileNumber }: Member, linesDown: boolean) {
  if (linesDown) return 'linesDown';
  if (!mobileNumber) return 'noMobile';
  if (state === 'in_call') return 'inCall';
  if (state !== 'available') return chosenState === 'available' ? 'outsideHours' : 'notAvailable';
  return 'rings';
}
