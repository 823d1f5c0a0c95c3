import type { Language } from '@shared/language';
import { DateTime } from 'luxon';

// Spelled for the speech engine, which reads "14.30" as a decimal and Finnish "5." as a plain five.

const finnishOrdinals = [
  '',
  'ensimmäinen',
  'toinen',
  'kolmas',
  'neljäs',
  'viides',
  'kuudes',
  'seitsemäs',
  'kahdeksas',
  'yhdeksäs',
  'kymmenes',
  'yhdestoista',
  'kahdestoista',
];

function finnishOrdinal(day: number) {
  if (day <= 12) return finnishOrdinals[day];
  const units = finnishOrdinals[day % 10];
  return day < 20 ? `${units}toista` : `${day < 30 ? 'kahdes' : 'kolmas'}kymmenes${units}`;
}

function suffixed(day: number, language: Language, suffixes: Partial<Record<Intl.LDMLPluralRule, string>>) {
  return `${day}${suffixes[new Intl.PluralRules(language, { type: 'ordinal' }).select(day)]}`;
}

const clockTime = (time: DateTime) => time.toFormat(time.minute ? 'H mm' : 'H');

interface Phrasing {
  nearDays: [today: string, tomorrow: string];
  weekday(time: DateTime): string;
  date(time: DateTime): string;
  sentence(day: string, time: DateTime): string;
}

const phrasings: Record<Language, Phrasing> = {
  en: {
    nearDays: ['today', 'tomorrow'],
    weekday: (time) => `on ${time.weekdayLong}`,
    date: (time) =>
      `on ${time.monthLong} ${suffixed(time.day, 'en', { one: 'st', two: 'nd', few: 'rd', other: 'th' })}`,
    sentence: (day, time) => `They will be back ${day} at ${time.toFormat(time.minute ? 'h:mm a' : 'h a')}.`,
  },
  fi: {
    nearDays: ['tänään', 'huomenna'],
    weekday: (time) => `${time.toFormat('cccc')}na`,
    date: (time) => `${finnishOrdinal(time.day)} ${time.toFormat('LLLL')}ta`,
    sentence: (day, time) => `Hän palaa ${day} kello ${clockTime(time)}.`,
  },
  sv: {
    nearDays: ['i dag', 'i morgon'],
    weekday: (time) => `på ${time.weekdayLong}`,
    date: (time) => `den ${suffixed(time.day, 'sv', { one: ':a', other: ':e' })} ${time.monthLong}`,
    sentence: (day, time) => `Personen är tillbaka ${day} klockan ${clockTime(time)}.`,
  },
};

export function spokenReturnTime(returnsAt: number, now: number, zone: string, language: Language): string {
  const phrasing = phrasings[language];
  const time = DateTime.fromMillis(returnsAt, { zone, locale: language });
  const { days } = time.startOf('day').diff(DateTime.fromMillis(now, { zone }).startOf('day'), 'days');
  const day = phrasing.nearDays[days] ?? (days < 7 ? phrasing.weekday(time) : phrasing.date(time));
  return phrasing.sentence(days < 365 ? day : `${day} ${time.year}`, time);
}
