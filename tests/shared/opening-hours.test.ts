import { isOpenAt, nextChange, previousChange } from '@shared/schedule/opening-hours';
import fc from 'fast-check';
import { DateTime } from 'luxon';
import { describe, expect, test } from 'vitest';

const helsinki = 'Europe/Helsinki';
const at = (time, zone = helsinki) => DateTime.fromISO(time, { zone }).toMillis();
const on = (days, open, close) => days.map((day) => ({ day, open, close }));
const office = on([1, 2, 3, 4, 5], '08:00', '16:00');
const fridayNight = on([5], '22:00', '06:00');
const always = on([0, 1, 2, 3, 4, 5, 6], '00:00', '24:00');
const openness = (weekly, exceptions, ...times) =>
  times.map((time) => (isOpenAt({ weekly, exceptions }, at(time), helsinki) ? 'open' : 'closed')).join(' ');

describe('isOpenAt', () => {
  test('opening is inclusive and closing exclusive', () => {
    const times = ['07:59:59.999', '08:00', '15:59:59.999', '16:00'].map((time) => `2027-03-22T${time}`);
    expect(openness(office, [], ...times)).toBe('closed open open closed');
  });

  test('a range across a month’s end closes only its own dates', () => {
    const closure = [{ date: '2027-04-29', endDate: '2027-05-05', closed: true }];
    expect(openness(office, closure, '2027-04-05T10', '2027-05-03T10', '2027-05-31T10')).toBe('open closed open');
    expect(openness(office, closure, '2027-04-29T10', '2027-05-05T10', '2027-05-06T10')).toBe('closed closed open');
  });

  test('a span runs past midnight', () => {
    const times = ['2027-03-20T05:59', '2027-03-20T06:00', '2027-03-19T05:59'];
    expect(openness(fridayNight, [], ...times)).toBe('open closed closed');
  });

  test('hours are the organisation’s on both sides of summer time', () => {
    const times = ['2027-03-22T05:30Z', '2027-03-30T05:30Z', '2027-11-01T05:30Z'];
    expect(openness(office, [], ...times)).toBe('closed open closed');
  });

  test('a closed date takes its own night with it, and ends the night before at midnight', () => {
    const night = ['2027-03-19T23:00', '2027-03-20T01:00'];
    expect(openness(fridayNight, [{ date: '2027-03-19', closed: true }], ...night)).toBe('closed closed');
    expect(openness(fridayNight, [{ date: '2027-03-20', closed: true }], ...night)).toBe('open closed');
  });

  test('exceptions for one date add up, the narrowest decides, and closed wins a tie', () => {
    const exceptions = [
      { date: '2027-07-01', endDate: '2027-07-31', closed: true },
      { date: '2027-07-15', closed: false, open: '09:00', close: '11:00' },
      { date: '2027-07-15', closed: false, open: '17:00', close: '19:00' },
    ];
    const times = ['2027-07-15T10', '2027-07-15T12', '2027-07-15T18'];
    expect(openness(office, exceptions, ...times)).toBe('open closed open');
    expect(openness(office, [...exceptions, { date: '2027-07-15', closed: true }], times[0])).toBe('closed');
  });
});

describe('nextChange and previousChange', () => {
  const changes = (weekly, exceptions, time) =>
    [previousChange, nextChange].map((change) => change({ weekly, exceptions }, at(time), helsinki));

  test('spans that touch are one opening', () => {
    const weekly = [...on([1], '08:00', '12:00'), ...on([1], '12:00', '24:00'), ...on([2], '00:00', '02:00')];
    expect(changes(weekly, [], '2027-03-22T13:00')).toEqual([at('2027-03-22T08:00'), at('2027-03-23T02:00')]);
  });

  test('hours that never change have no change', () => {
    expect(changes(always, [], '2027-03-22T13:00')).toEqual([null, null]);
    expect(changes([], [], '2027-03-22T13:00')).toEqual([null, null]);
  });

  test('a closure of many months is seen to its ends', () => {
    const closure = [{ date: '2027-02-01', endDate: '2027-11-30', closed: true }];
    expect(changes(office, closure, '2027-06-15T12:00')).toEqual([at('2027-01-29T16:00'), at('2027-12-01T08:00')]);
  });
});

describe.each([
  [helsinki, '2027-03-28'],
  [helsinki, '2027-10-31'],
  ['America/Santiago', '2027-04-04'],
  ['America/Santiago', '2027-09-05'],
  ['Australia/Lord_Howe', '2027-10-03'],
])('around the clock change in %s on %s', (zone, changeDate) => {
  const stepMs = 30 * 60_000;
  const dateAt = (days) => DateTime.fromISO(changeDate).plus({ days }).toISODate();
  const moments = Array.from({ length: 4 * 48 }, (_, step) => {
    const local = DateTime.fromMillis(at(dateAt(-2), zone) + step * stepMs, { zone });
    const dayOf = (time) => ({ date: time.toISODate(), day: time.weekday % 7 });
    const yesterday = DateTime.fromISO(local.toISODate(), { zone: 'utc' }).minus({ days: 1 });
    return { ms: local.toMillis(), time: local.toFormat('HH:mm'), today: dayOf(local), yesterday: dayOf(yesterday) };
  });

  function readsOpen({ weekly, exceptions }, { time, today, yesterday }) {
    const rowsOf = ({ date, day }) => {
      const special = exceptions.filter((exception) => exception.date === date);
      return special.length > 0 ? special : weekly.filter((span) => span.day === day);
    };
    const isShut = (day) => rowsOf(day).some(({ closed }) => closed);
    if (isShut(today)) return false;
    return (
      rowsOf(today).some(({ open, close }) => open <= time && (time < close || close <= open)) ||
      (!isShut(yesterday) && rowsOf(yesterday).some(({ open, close }) => close <= open && time < close))
    );
  }

  const time = fc
    .tuple(fc.constantFrom('00', '01', '02', '03', '04', '08', '16', '23'), fc.constantFrom('00', '30'))
    .map((parts) => parts.join(':'));
  const date = fc.constantFrom(-1, 0, 1).map(dateAt);
  const schedules = fc.record({
    weekly: fc.array(fc.record({ day: fc.constantFrom(5, 6, 0, 1), open: time, close: time }), { maxLength: 5 }),
    exceptions: fc.array(fc.record({ date, closed: fc.boolean(), open: time, close: time }), { maxLength: 2 }),
  });

  test('any schedule follows the clock on the wall, and changes exactly when it says', () => {
    const holds = (schedule) => {
      const open = moments.map((moment) => readsOpen(schedule, moment));
      expect(moments.map(({ ms }) => isOpenAt(schedule, ms, zone))).toEqual(open);
      const changes = moments.filter((_, step) => step > 0 && open[step] !== open[step - 1]).map(({ ms }) => ms);
      for (const [index, next] of changes.slice(1).entries()) {
        for (const now of [changes[index], next - 1]) {
          expect([previousChange(schedule, now, zone), nextChange(schedule, now, zone)]).toEqual([
            changes[index],
            next,
          ]);
        }
      }
    };
    fc.assert(fc.property(schedules, holds), { seed: 2027, numRuns: 100 });
  });
});
