import { addDays, dateOfWallTime } from '@shared/schedule/wall-clock';
import { daysFromMonday } from '@shared/schedule/week';

const placeInWeek = (day: string) => daysFromMonday.indexOf(new Date(day).getUTCDay());

export const monthOf = (day: string) => day.slice(0, 7);

/** The same day of another month, or its last if it is shorter. */
export function addMonths(day: string, months: number) {
  const date = new Date(day);
  const [year, month] = [date.getUTCFullYear(), date.getUTCMonth() + months];
  return dateOfWallTime(Math.min(Date.UTC(year, month, date.getUTCDate()), Date.UTC(year, month + 1, 0)));
}

/** The day's month from Monday, with null for its neighbours' days. Always six weeks, so that paging moves nothing. */
export function weeksAround(day: string): (string | null)[][] {
  const first = `${monthOf(day)}-01`;
  return Array.from({ length: 6 }, (_, week) =>
    daysFromMonday.map((_, place) => {
      const each = addDays(first, week * 7 + place - placeInWeek(first));
      return monthOf(each) === monthOf(day) ? each : null;
    }),
  );
}

/** Where each key leads from a day. */
export const calendarKeys: Partial<Record<string, (day: string) => string>> = {
  ArrowLeft: (day) => addDays(day, -1),
  ArrowRight: (day) => addDays(day, 1),
  ArrowUp: (day) => addDays(day, -7),
  ArrowDown: (day) => addDays(day, 7),
  PageUp: (day) => addMonths(day, -1),
  PageDown: (day) => addMonths(day, 1),
};
