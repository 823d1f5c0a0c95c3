import type { MemberState, Presence } from '../contracts/presence';
import type { WeeklySpan } from '../contracts/schedules';
import { isOpenAt, nextChange, previousChange } from '../schedule/opening-hours';

type Choice = Omit<Presence, 'state' | 'stateRevision'>;

const hasLapsed = ({ stateUntil }: Choice, now: number) => stateUntil !== null && Date.parse(stateUntil) <= now;
const asSchedule = (weekly: WeeklySpan[]) => ({ weekly, exceptions: [] });

/** The choice as it stands now: one whose return time has passed has given way to Available. */
export const standingChoice = (choice: Choice, now: number): Choice =>
  hasLapsed(choice, now)
    ? { chosenState: 'available', stateUntil: null, note: null, changedAt: choice.changedAt, setByMemberId: null }
    : choice;

export function stateOf(
  member: Choice & { inCall: boolean; workingHours: WeeklySpan[] | null },
  timezone: string,
  now: number,
): MemberState {
  if (member.inCall) return 'in_call';
  const { chosenState } = standingChoice(member, now);
  if (chosenState !== 'available' || !member.workingHours) return chosenState;
  const hours = asSchedule(member.workingHours);
  if (isOpenAt(hours, now, timezone)) return 'available';
  // Only a tap counts as working late. A return time that passes in the night does not.
  const worksLate =
    member.chosenState === 'available' && Date.parse(member.changedAt) >= (previousChange(hours, now, timezone) ?? 1);
  return worksLate ? 'available' : 'off_duty';
}

/** When calls reach the member again. A return time outside their working hours leaves them Off duty until those start. */
export function backAt(stateUntil: string | null, workingHours: WeeklySpan[] | null, timezone: string): number | null {
  if (stateUntil === null) return null;
  const returnsAt = Date.parse(stateUntil);
  const hours = workingHours && asSchedule(workingHours);
  return hours && !isOpenAt(hours, returnsAt, timezone) ? nextChange(hours, returnsAt, timezone) : returnsAt;
}

/** When the state may next change with nobody doing anything. */
export function nextStateChange(
  returnsAt: number | undefined,
  workingHours: WeeklySpan[] | null,
  timezone: string,
  now: number,
) {
  const hoursTurn = workingHours && nextChange(asSchedule(workingHours), now, timezone);
  const next = Math.min(returnsAt && returnsAt > now ? returnsAt : Infinity, hoursTurn ?? Infinity);
  return next === Infinity ? null : next;
}
