import { addMonths, weeksAround } from '@/lib/format/calendar';
import { createFormat } from '@/lib/format/format';
import { languages } from '@shared/language';
import { expect, test } from 'vitest';

test('a month is laid out from Monday in six weeks, with each of its days once', () => {
  const august = weeksAround('2027-08-15');
  expect(august[0]).toEqual([...Array(6).fill(null), '2027-08-01']);
  expect(august[5]).toEqual(['2027-08-30', '2027-08-31', ...Array(5).fill(null)]);
  expect(weeksAround('2027-02-28')[0][0]).toBe('2027-02-01');
  expect(weeksAround('2028-02-01').flat().filter(Boolean)).toHaveLength(29);
});

test('paging keeps the day of the month, and never skips a short month', () => {
  expect([1, 13, -1].map((months) => addMonths('2027-01-31', months))).toEqual([
    '2027-02-28',
    '2028-02-29',
    '2026-12-31',
  ]);
});

test('a month is named in the app’s language', () => {
  const names = languages.map((language) => createFormat(language, 'Europe/Helsinki', 'FI').month('2027-05-01'));
  expect(names).toEqual(['May 2027', 'Toukokuu 2027', 'Maj 2027']);
});
