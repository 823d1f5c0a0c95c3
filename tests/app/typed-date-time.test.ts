import { createFormat } from '@/lib/format/format';
import { readDay, readTime } from '@/lib/format/typed-date-time';
import { languages } from '@shared/language';
import { expect, test } from 'vitest';

const formatIn = (language) => createFormat(language, 'Europe/Helsinki', 'FI', () => Date.parse('2027-01-08T10:00Z'));

test('a time is read however it is typed, and nothing else is', () => {
  expect(['830', '0830', '8.30', '8,30', ' 08:30 '].map(readTime)).toEqual(Array(5).fill('08:30'));
  expect(['8', '16', '24', '23:59'].map(readTime)).toEqual(['08:00', '16:00', '00:00', '23:59']);
  expect(['', '25', '24:01', '8.3', '8:60', '4 pm'].map(readTime)).toEqual(Array(6).fill(null));
});

test('a day is read with the day before the month, and one that no calendar has is refused', () => {
  const read = (typed) => readDay(typed, formatIn('en'));
  expect(['3.5.', '3.5.27', '03/05/2027', '3 may', '2027-05-03'].map(read)).toEqual(Array(5).fill('2027-05-03'));
  const wrong = ['', '3', '29.2.2027', '31.4.', '5/13/2027', '3.5.202', '3 moo 2027', '3.5.2027 8', '1.1.1900'];
  expect(wrong.map(read)).toEqual(wrong.map(() => null));
});

test.each(languages)('what the app writes in %s reads back the same', (language) => {
  const f = formatIn(language);
  const days = Array.from({ length: 12 }, (_, month) => new Date(Date.UTC(2028, month, 29)).toISOString().slice(0, 10));
  expect(days.map((day) => readDay(f.day(day), f))).toEqual(days);
  expect(readTime(f.clock('07:05'))).toBe('07:05');
});
