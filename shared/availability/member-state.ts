import type { MemberState, Presence } from '../contracts/presence';
import type { WeeklySpan } from '../contracts/schedules';

type Choice = Omit<Presence, 'state' | 'stateRevision'>;

/** The choice as it stands now: one whose return time has passed has given way to Available. */
export const standingChoice = (choice: Choice, now: number): Choice =>
  choice.stateUntil !== null && Date.parse(choice.stateUntil) <= now
    ? { chosenState: 'available', stateUntil: null, note: null, changedAt: choice.changedAt, setByMemberId: null }
    : choice;

export function stateOf(
  member: Choice & { inCall: boolean; workingHours: WeeklySpan[] | null },
  _timezone: string,
  now: number,
): MemberState {
  return member.inCall ? 'in_call' : standingChoice(member, now).chosenState;
}
