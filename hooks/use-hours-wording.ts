import { useFormat } from './use-format';
import { useMe } from './use-me';
import { useNow } from './use-now';
import { useLanguage, useTexts } from './use-texts';
import { commonTexts } from '@/locales/common';
import { hoursTexts } from '@/locales/opening-hours';
import type { WeeklySpan } from '@shared/contracts/schedules';
import { isOpenAt, nextChange, type OpeningHours } from '@shared/schedule/opening-hours';
import { isWholeDay, type Hours } from '@shared/schedule/spans';
import { addDays } from '@shared/schedule/wall-clock';
import { runsOfDays } from '@shared/schedule/week';

const refreshMs = 10_000;

/** Opening hours in words, in the organisation's timezone. */
export function useHoursWording() {
  const t = useTexts(hoursTexts);
  const common = useTexts(commonTexts);
  const f = useFormat();
  const language = useLanguage();
  const { timezone } = useMe().organisation;
  const now = useNow(refreshMs);

  const shortDay = (day: number) => f.weekday(day, 'short');
  const dayInSentence = (day: number) => (language === 'en' ? shortDay(day) : shortDay(day).toLowerCase());

  const spans = (hours: Hours[]) =>
    hours.some(isWholeDay)
      ? t('allDay')
      : hours.map(({ open, close }) => `${f.clock(open)}–${f.clock(close)}`).join(', ');

  function when(change: number, closing: boolean) {
    const [today, date] = [f.dayOf(now), f.dayOf(change)];
    const at = (time: string) => common('clockTime', { time });
    if (date === today) return at(f.time(change));
    if (date > addDays(today, 6)) return f.dateTime(change);
    if (closing && f.dayOf(change - 1) === today) return at(f.clock('24:00'));
    const day = date === addDays(today, 1) ? t('tomorrow') : dayInSentence(new Date(date).getUTCDay());
    return `${day} ${at(f.time(change))}`;
  }

  return {
    /** Empty without hours. */
    spans,
    /** "Mon–Fri 08:00–16:00 · Sat 10:00–14:00" */
    week: (weekly: WeeklySpan[], separator = ' · ') =>
      runsOfDays(weekly)
        .map(({ first, last, hours }) => {
          const days = first === last ? shortDay(first) : `${shortDay(first)}–${dayInSentence(last)}`;
          return `${days} ${spans(hours).toLowerCase()}`;
        })
        .join(separator) || t('closed'),
    /** "Open now, closes 16:00". Without a schedule it is always open. */
    status(schedule: OpeningHours | null | undefined) {
      const open = !schedule || isOpenAt(schedule, now, timezone);
      const change = schedule && nextChange(schedule, now, timezone);
      const text = change
        ? t(open ? 'openNow' : 'closedNow', { when: when(change, open) })
        : t(open ? 'alwaysOpen' : 'alwaysClosed');
      const changesToday = Boolean(change && f.dayOf(change) === f.dayOf(now));
      return { open, changesToday, text, tone: open ? ('success' as const) : ('muted' as const) };
    },
  };
}
