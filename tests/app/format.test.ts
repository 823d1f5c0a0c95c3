import { createFormat } from '@/lib/format/format';
import { expect, test } from 'vitest';

const halfPastMidnight = () => Date.parse('2027-03-27T22:30:00Z');
const [en, fi] = ['en', 'fi'].map((language) => createFormat(language, 'Europe/Helsinki', 'FI', halfPastMidnight));

test("days and times are the organisation's, also across a clock change", () => {
  expect(en.today()).toBe('2027-03-28');
  expect(en.instant('2027-03-28', '08:00')).toBe('2027-03-28T05:00:00.000Z');
  expect(['2027-03-27T21:59Z', '2027-03-27T22:00Z', '2027-05-03T05:00Z', '2026-12-31T10:00Z'].map(en.when)).toEqual([
    'Yesterday 23:59',
    '00:00',
    '3 May 08:00',
    '31 Dec 2026 12:00',
  ]);
});

test('a time that the clocks skip falls after the jump, and one that they repeat is the first of the two', () => {
  expect(en.instant('2027-03-28', '03:30')).toBe('2027-03-28T01:30:00.000Z');
  expect(en.instant('2027-10-31', '03:30')).toBe('2027-10-31T00:30:00.000Z');
  expect(en.instant('2027-10-31', '04:00')).toBe('2027-10-31T02:00:00.000Z');
});

test('values follow the language', () => {
  expect([fi.when('2027-03-29T05:05Z'), fi.dayHeading('2027-03-22')]).toEqual(['Huomenna 8.05', 'Maanantai 22.3.']);
  expect([en.percent(80, 1), fi.percent(80, 1)]).toEqual(['80.0%', '80,0\u00a0%']);
  expect([en.clock('24:00'), fi.list(['A', 'B', 'C'])]).toEqual(['24:00', 'A, B ja C']);
});

test('a moment reads as part of a sentence', () => {
  const moments = ['2027-03-28T11:05Z', '2027-03-29T05:00Z', '2027-05-03T05:00Z'];
  expect(moments.map(en.at)).toEqual(['at 14:05', 'tomorrow at 08:00', 'on 3 May at 08:00']);
  expect(moments.map(fi.at)).toEqual(['klo\u00a014.05', 'huomenna klo\u00a08.00', '3.5. klo\u00a08.00']);
});

test('durations leave out what does not matter', () => {
  expect([0, 59.6, 264, 3725].map(en.duration)).toEqual(['0 s', '1 min', '4 min 24 s', '1 h 2 min']);
  expect([-2, 65, 3725].map(en.timer)).toEqual(['0:00', '1:05', '1:02:05']);
});
