import type { Format } from './format';

const twoDigits = (value: string | number) => String(value).padStart(2, '0');
const months = Array.from({ length: 12 }, (_, index) => twoDigits(index + 1));

/** "8", "830", "8.30" or "08:30" as HH:MM. Null for what is no time. */
export function readTime(typed: string): string | null {
  const [, hour, minute = '00'] = /^(\d\d?)(?:[.:, ]?([0-5]\d))?$/.exec(typed.trim()) ?? [];
  if (hour === '24' && minute === '00') return '00:00';
  return hour && Number(hour) < 24 ? `${twoDigits(hour)}:${minute}` : null;
}

/** "3.5.", "3/5/27", "3 May 2027" or "2027-05-03" as YYYY-MM-DD. Null for what is no day. */
export function readDay(typed: string, f: Pick<Format, 'day' | 'today'>): string | null {
  const parts = typed.toLowerCase().match(/\d+|\p{L}+/gu) ?? [];
  const [date = '', month = '', year = f.today().slice(0, 4)] = parts[0]?.length === 4 ? [...parts].reverse() : parts;
  const named = (each: string) => f.day(`2000-${each}-01`).toLowerCase().includes(month.slice(0, 3));
  const monthNumber = /^\p{L}{3}/u.test(month) ? months.find(named) : twoDigits(month);
  const day = `${year.length === 2 ? `20${year}` : year}-${monthNumber}-${twoDigits(date)}`;
  const isReal = /^(19[7-9]\d|2[01]\d\d)-\d\d-\d\d$/.test(day) && new Date(day).getUTCDate() === Number(date);
  return isReal && parts.length <= 3 ? day : null;
}
