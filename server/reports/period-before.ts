import type { Period } from '@shared/contracts/period';
import { addDays, dateOfWallTime, dayMs, minuteMs, momentOf, wallTime } from '@shared/schedule/wall-clock';

/** As many days before. While the period is still going on, only as much of them counts as has passed of it. */
export function periodBefore({ from, to }: Period, timezone: string, now: number) {
  const days = (Date.parse(to) - Date.parse(from)) / dayMs + 1;
  const before = { from: addDays(from, -days), to: addDays(from, -1), until: null };
  const wallNow = wallTime(now - (now % minuteMs), timezone);
  const today = dateOfWallTime(wallNow);
  if (today < from || today > to) return { before };

  const wallThen = wallNow - days * dayMs;
  return {
    before: { ...before, to: dateOfWallTime(wallThen), until: new Date(wallThen).toISOString().slice(11, 16) },
    cutAt: momentOf(wallThen, timezone),
  };
}
