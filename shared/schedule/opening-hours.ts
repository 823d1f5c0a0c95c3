import type { Schedule, ScheduleException } from '../contracts/schedules';
import { spansWithinDay, type Hours } from './spans';
import { clockChangeBetween, dateOfWallTime, dayMs, minuteMs, wallTime } from './wall-clock';

export type OpeningHours = Pick<Schedule, 'weekly' | 'exceptions'>;

/** Two weeks and a night, since a clock change can swallow one week's only span. */
const repeatsWithinMs = 16 * dayMs;
const furthestLookMs = 2 * 366 * dayMs;

export const lastDateOf = (exception: ScheduleException) => exception.endDate ?? exception.date;

const covers = (exception: ScheduleException, date: string) => exception.date <= date && date <= lastDateOf(exception);

/** The narrowest exceptions decide a date, so one day can be opened in a closed month or closed in summer hours. */
function exceptionsOn({ exceptions }: OpeningHours, midnight: number): ScheduleException[] {
  const date = dateOfWallTime(midnight);
  const lengthOf = (exception: ScheduleException) => Date.parse(lastDateOf(exception)) - Date.parse(exception.date);
  const covering = exceptions.filter((exception) => covers(exception, date));
  const narrowest = Math.min(...covering.map(lengthOf));
  return covering.filter((exception) => lengthOf(exception) === narrowest);
}

/** Null when one of them is a closure. */
export const hoursOfExceptions = (exceptions: ScheduleException[]): Hours[] | null =>
  exceptions.some(({ closed }) => closed)
    ? null
    : exceptions.map(({ open = '00:00', close = '24:00' }) => ({ open, close }));

/** The hours that start on a day, or null when an exception closes it. */
function hoursOn(schedule: OpeningHours, midnight: number): Hours[] | null {
  const exceptions = exceptionsOn(schedule, midnight);
  if (exceptions.length > 0) return hoursOfExceptions(exceptions);
  const weekday = new Date(midnight).getUTCDay();
  return schedule.weekly.filter(({ day }) => day === weekday);
}

/** Whether it is open, and for how long the clock on the wall runs each way before a span or the day ends. */
function stretchAround(schedule: OpeningHours, timeMs: number, timezone: string) {
  const wall = wallTime(timeMs, timezone);
  const midnight = Math.floor(wall / dayMs) * dayMs;
  const today = hoursOn(schedule, midnight);
  // A closed date is closed from midnight on, also to the night before it.
  const spans = today ? spansWithinDay(today, hoursOn(schedule, midnight - dayMs) ?? []) : [];
  const sinceMidnight = wall - midnight;
  const edges = [0, dayMs, ...spans.flatMap(({ from, to }) => [from * minuteMs, to * minuteMs])];
  const moments = edges.map((edge) => timeMs - sinceMidnight + edge);
  return {
    open: spans.some(({ from, to }) => from * minuteMs <= sinceMidnight && sinceMidnight < to * minuteMs),
    start: Math.max(...moments.filter((moment) => moment <= timeMs)),
    end: Math.min(...moments.filter((moment) => moment > timeMs)),
  };
}

/** Hours follow the clock on the wall, so an hour that is lived twice in autumn counts both times. */
export const isOpenAt = (schedule: OpeningHours, timeMs: number, timezone: string): boolean =>
  stretchAround(schedule, timeMs, timezone).open;

/** When it next opens or closes. Null when that is not within two years. */
export function nextChange(schedule: OpeningHours, timeMs: number, timezone: string): number | null {
  const lastException = Math.max(timeMs, ...schedule.exceptions.map((each) => Date.parse(lastDateOf(each))));
  const limit = Math.min(lastException + repeatsWithinMs, timeMs + furthestLookMs);
  const open = isOpenAt(schedule, timeMs, timezone);
  for (let moment = timeMs; moment <= limit;) {
    const stretch = stretchAround(schedule, moment, timezone);
    if (stretch.open !== open) return moment;
    moment = clockChangeBetween(moment, stretch.end, timezone) ?? stretch.end;
  }
  return null;
}

/** When it last opened or closed, which may be this very moment. Null when that was not within two years. */
export function previousChange(schedule: OpeningHours, timeMs: number, timezone: string): number | null {
  const firstException = Math.min(timeMs, ...schedule.exceptions.map(({ date }) => Date.parse(date)));
  const limit = Math.max(firstException - repeatsWithinMs, timeMs - furthestLookMs);
  const open = isOpenAt(schedule, timeMs, timezone);
  for (let moment = timeMs; moment >= limit;) {
    const stretch = stretchAround(schedule, moment, timezone);
    if (stretch.open !== open) return moment + 1;
    moment = (clockChangeBetween(stretch.start, moment, timezone) ?? stretch.start) - 1;
  }
  return null;
}
