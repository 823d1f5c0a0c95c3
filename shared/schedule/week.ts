import type { WeeklySpan } from '../contracts/schedules';
import type { Hours } from './spans';

export const daysFromMonday = [1, 2, 3, 4, 5, 6, 0];
export const dayBefore = (day: number) => (day + 6) % 7;
export const officeDay: Hours = { open: '08:00', close: '16:00' };
export const wholeDay: Hours = { open: '00:00', close: '24:00' };

export const hoursOfDay = (weekly: readonly WeeklySpan[], day: number): Hours[] =>
  weekly
    .filter((span) => span.day === day)
    .map(({ open, close }) => ({ open, close }))
    .sort((a, b) => a.open.localeCompare(b.open));

/** The week with these days' hours replaced. */
export const withHours = (weekly: readonly WeeklySpan[], days: number[], hours: Hours[]): WeeklySpan[] =>
  daysFromMonday.flatMap((day) =>
    (days.includes(day) ? hours : hoursOfDay(weekly, day)).map((span) => ({ day, ...span })),
  );

export const officeHours = withHours([], [1, 2, 3, 4, 5], [officeDay]);

/** Open days that follow each other with the same hours, such as Monday to Friday. */
export function runsOfDays(weekly: readonly WeeklySpan[]) {
  const runs: { first: number; last: number; hours: Hours[] }[] = [];
  for (const day of daysFromMonday) {
    const hours = hoursOfDay(weekly, day);
    const run = runs.at(-1);
    if (run && JSON.stringify(run.hours) === JSON.stringify(hours)) run.last = day;
    else runs.push({ first: day, last: day, hours });
  }
  return runs.filter(({ hours }) => hours.length > 0);
}
