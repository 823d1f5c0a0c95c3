import type { Holiday, ScheduleException } from '@shared/contracts/schedules';
import { hoursOfExceptions, lastDateOf } from '@shared/schedule/opening-hours';
import type { Hours } from '@shared/schedule/spans';

/** The exceptions for one date or range, as the one thing that people see in them. Without hours it is closed. */
export interface SpecialDays {
  date: string;
  endDate: string;
  name: string;
  hours: Hours[];
}

type Dates = Pick<SpecialDays, 'date' | 'endDate'>;

const isFor = ({ date, endDate }: Dates, exception: ScheduleException) =>
  exception.date === date && lastDateOf(exception) === endDate;

/** Soonest first, and those that are over last. */
export function specialDaysOf(exceptions: ScheduleException[], today: string): SpecialDays[] {
  const isOver = ({ endDate }: Dates) => Number(endDate < today);
  return exceptions
    .flatMap((exception) => {
      const dates = { date: exception.date, endDate: lastDateOf(exception) };
      const together = exceptions.filter((other) => isFor(dates, other));
      if (together[0] !== exception) return [];
      return { ...dates, name: exception.name ?? '', hours: hoursOfExceptions(together) ?? [] };
    })
    .sort((a, b) => isOver(a) - isOver(b) || a.date.localeCompare(b.date));
}

export const withoutDays = (exceptions: ScheduleException[], dates: Dates) =>
  exceptions.filter((exception) => !isFor(dates, exception));

/** They take the place of whatever the same dates had. */
export function withDays(exceptions: ScheduleException[], days: SpecialDays): ScheduleException[] {
  const { date, endDate, name, hours } = days;
  const common = { date, ...(endDate !== date && { endDate }), ...(name && { name }) };
  const added = hours.map((span) => ({ ...common, closed: false, ...span }));
  return [...withoutDays(exceptions, days), ...(added.length > 0 ? added : [{ ...common, closed: true }])];
}

/** A holiday that has an exception of its own already keeps it. */
export const missingHolidays = (exceptions: ScheduleException[], holidays: Holiday[]): ScheduleException[] =>
  holidays
    .filter(({ date }) => !exceptions.some((exception) => isFor({ date, endDate: date }, exception)))
    .map((holiday) => ({ ...holiday, closed: true }));

/** What "Close for the rest of today" adds. It lies over the day's other hours, so taking it away brings them back. */
export const isEarlyClosing = (exception: ScheduleException, today: string) =>
  exception.closed && !exception.name && isFor({ date: today, endDate: today }, exception);
