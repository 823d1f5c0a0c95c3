import type { Member } from '@shared/contracts/members';

const standings = ['available', 'in_call', 'busy', 'away', 'off_duty', 'noMobile', 'noLicence'] as const;
export type Standing = (typeof standings)[number];

/** A member's state, unless something keeps every call from them whatever their state. */
export const standingOf = ({ licensed, mobileNumber, state }: Member): Standing =>
  !licensed ? 'noLicence' : !mobileNumber ? 'noMobile' : state;

/** The available first, and then those who are likely to be free soonest. */
export const byAvailability = (a: Member, b: Member) =>
  standings.indexOf(standingOf(a)) - standings.indexOf(standingOf(b));
