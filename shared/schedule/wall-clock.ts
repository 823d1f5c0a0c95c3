export const minuteMs = 60_000;
export const dayMinutes = 24 * 60;
export const dayMs = dayMinutes * minuteMs;

// Making a formatter costs far more than using one, and every call asks for the time.
const formatters = new Map<string, Intl.DateTimeFormat>();

function formatterFor(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formatters.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  formatters.set(timeZone, formatter);
  return formatter;
}

/** What a clock on the wall shows at that moment, as the epoch ms at which a UTC clock shows the same. */
export function wallTime(timeMs: number, timezone: string): number {
  const [month = 1, day, year = 0, hour, minute] = formatterFor(timezone).format(timeMs).split(/\D+/).map(Number);
  return Date.UTC(year, month - 1, day, hour, minute) + (timeMs % minuteMs);
}

/** The moment at which the wall clock shows that: the first if it does so twice, and after the jump if it skips it. */
export function momentOf(wall: number, timezone: string): number {
  const withOffsetAt = (timeMs: number) => wall - (wallTime(timeMs, timezone) - timeMs);
  const early = withOffsetAt(wall - dayMs);
  if (wallTime(early, timezone) === wall) return early;
  const late = withOffsetAt(wall + dayMs);
  return wallTime(late, timezone) === wall ? late : early;
}

export const dateOfWallTime = (wall: number) => new Date(wall).toISOString().slice(0, 10);

/** The date in that timezone, as year-month-day. */
export const localDate = (timeMs: number, timezone: string) => dateOfWallTime(wallTime(timeMs, timezone));

export const addDays = (date: string, days: number) => dateOfWallTime(Date.parse(date) + days * dayMs);

/** The moment in (from, to] at which the clocks are turned, for two moments at most a day apart. */
export function clockChangeBetween(from: number, to: number, timezone: string): number | null {
  const offsetAt = (timeMs: number) => wallTime(timeMs, timezone) - timeMs;
  const offset = offsetAt(from);
  if (offsetAt(to) === offset) return null;
  let [before, after] = [from, to];
  while (after - before > 1) {
    const middle = Math.floor((before + after) / 2);
    if (offsetAt(middle) === offset) before = middle;
    else after = middle;
  }
  return after;
}
