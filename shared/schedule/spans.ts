import { dayMinutes } from './wall-clock';

export interface Hours {
  open: string;
  close: string;
}

/** Minutes from a day's midnight. `from` is inside the span and `to` is not. */
interface MinuteSpan {
  from: number;
  to: number;
}

const minutesOf = (time: string) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

/** Hours that run past midnight end beyond 1440. */
function toMinuteSpan({ open, close }: Hours): MinuteSpan {
  const [from, to] = [minutesOf(open), minutesOf(close)];
  return { from, to: to > from ? to : to + dayMinutes };
}

/** When one day is open between its midnights, given its own hours and those of the day before. */
export const spansWithinDay = (today: readonly Hours[], yesterday: readonly Hours[]): MinuteSpan[] =>
  [
    ...yesterday.map(toMinuteSpan).map(({ to }) => ({ from: 0, to: to - dayMinutes })),
    ...today.map(toMinuteSpan).map(({ from, to }) => ({ from, to: Math.min(to, dayMinutes) })),
  ].filter(({ from, to }) => from < to);

export const isWholeDay = (hours: Hours) => hours.open === '00:00' && toMinuteSpan(hours).to === dayMinutes;

export const runsPastMidnight = (hours: Hours) => toMinuteSpan(hours).to > dayMinutes;
