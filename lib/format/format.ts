import { commonTexts } from '@/locales/common';
import type { Language } from '@shared/language';
import { formatPhoneNumber } from '@shared/phone/phone-number';
import { addDays, momentOf, wallTime } from '@shared/schedule/wall-clock';

type Instant = string | number | Date;

const locales = { en: 'en-GB', fi: 'fi-FI', sv: 'sv-FI' };
const aSunday = '2023-01-01';
/** A day (YYYY-MM-DD) as an instant that reads as that day in UTC. */
const noonOf = (day: string) => new Date(`${day}T12:00:00Z`);
const twoDigits = (value: number) => String(value).padStart(2, '0');
const capitalised = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);

function split(totalSec: number) {
  const whole = Math.max(0, Math.floor(totalSec));
  return { hours: Math.floor(whole / 3600), minutes: Math.floor(whole / 60) % 60, seconds: whole % 60 };
}

/** "4 min 24 s". The units read the same in all three languages. */
function duration(totalSec: number) {
  const { hours, minutes, seconds } = split(Math.round(totalSec));
  const parts = [hours && `${hours} h`, minutes && `${minutes} min`, !hours && seconds && `${seconds} s`];
  return parts.filter(Boolean).join(' ') || '0 s';
}

/** "4:24" */
function timer(totalSec: number) {
  const { hours, minutes, seconds } = split(totalSec);
  return `${hours ? `${hours}:${twoDigits(minutes)}` : minutes}:${twoDigits(seconds)}`;
}

export type Format = ReturnType<typeof createFormat>;

/** Writes values as the language does, in the organisation's timezone whatever the device's. */
export function createFormat(language: Language, timeZone: string, country: string, now: () => number = Date.now) {
  const locale = locales[language];
  const t = commonTexts[language];

  // Making a formatter costs far more than using one, so each is made at its first use.
  function dayWriter(options: Intl.DateTimeFormatOptions) {
    let formatter: Intl.DateTimeFormat | undefined;
    return (value: string) =>
      (formatter ??= new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' })).format(noonOf(value));
  }
  const month = language === 'fi' ? 'numeric' : 'short';
  const day = dayWriter({ day: 'numeric', month, year: 'numeric' });
  const withoutYear = dayWriter({ day: 'numeric', month });
  const monthAndYear = dayWriter({ month: 'long', year: 'numeric' });
  const weekdays = { short: dayWriter({ weekday: 'short' }), long: dayWriter({ weekday: 'long' }) };
  const phoneNumbers: Record<string, string> = Object.create(null);
  const numberFormats: Intl.NumberFormat[] = [];

  const local = (instant: Instant) => new Date(wallTime(new Date(instant).getTime(), timeZone)).toISOString();
  const dayOf = (instant: Instant) => local(instant).slice(0, 10);
  const timeOfDay = (instant: Instant) => local(instant).slice(11, 16);
  const today = () => dayOf(now());

  /** "08:05" in English, and "8.05" in Finnish and Swedish. */
  const clock = (value: string) => (language === 'en' ? value : value.replace(/^0/, '').replace(':', '.'));
  const time = (instant: Instant) => clock(timeOfDay(instant));
  const shortDay = (value: string) => (value.slice(0, 4) === today().slice(0, 4) ? withoutYear(value) : day(value));

  function dayName(value: string) {
    const present = today();
    return { [present]: t('today'), [addDays(present, -1)]: t('yesterday'), [addDays(present, 1)]: t('tomorrow') }[
      value
    ];
  }

  function number(value: number, decimals = 0) {
    const digits = { minimumFractionDigits: decimals, maximumFractionDigits: decimals };
    return (numberFormats[decimals] ??= new Intl.NumberFormat(locale, digits)).format(value);
  }

  return {
    locale,
    today,
    dayOf,
    timeOfDay,
    instant: (onDay: string, at: string) =>
      new Date(momentOf(Date.parse(`${onDay}T${at}:00Z`), timeZone)).toISOString(),
    day,
    clock,
    time,
    date: (instant: Instant) => day(dayOf(instant)),
    dateTime: (instant: Instant) => `${day(dayOf(instant))} ${t('clockTime', { time: time(instant) })}`,
    /** As short as it can be: "14:05", "Tomorrow 08:00", "3 May 08:00". */
    when(instant: Instant) {
      const on = dayOf(instant);
      return on === today() ? time(instant) : `${dayName(on) ?? shortDay(on)} ${time(instant)}`;
    },
    /** The same inside a sentence: "at 14:05", "tomorrow at 08:00", "on 3 May at 08:00". */
    at(instant: Instant) {
      const on = dayOf(instant);
      const atTime = t('atTime', { time: time(instant) });
      return on === today() ? atTime : `${dayName(on)?.toLowerCase() ?? t('onDay', { day: shortDay(on) })} ${atTime}`;
    },
    dayHeading: (value: string) => dayName(value) ?? `${capitalised(weekdays.long(value))} ${shortDay(value)}`,
    fullDay: dayWriter({ dateStyle: 'full' }),
    month: (value: string) => capitalised(monthAndYear(value)),
    /** 0 is Sunday. */
    weekday: (index: number, length: 'short' | 'long' = 'long') =>
      capitalised(weekdays[length](addDays(aSunday, index))),
    duration,
    timer,
    number,
    percent: (value: number, decimals = 0) => `${number(value, decimals)}${language === 'en' ? '' : '\u00a0'}%`,
    // Hermes has no Intl.ListFormat.
    list: (items: readonly string[]) =>
      items.length > 1 ? `${items.slice(0, -1).join(', ')} ${t('and')} ${items.at(-1)}` : items.join(''),
    phone: (e164: string) => (phoneNumbers[e164] ??= formatPhoneNumber(e164, country)),
  };
}
