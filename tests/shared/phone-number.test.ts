import { barOn } from '@/server/phone/allowed-number';
import { displayNumberOf } from '@shared/phone/display-number';
import { formatPhoneNumber, isShortNumber, readPhoneNumber } from '@shared/phone/phone-number';
import { expect, test } from 'vitest';

test.each([
  '+358401234567',
  '040 123 4567',
  '040-1234567',
  '040/123 4567',
  '(040) 123.4567',
  '+358 (0)40-123 4567',
  '+358 040 123 4567',
  '(+358) 40 123 4567',
  '00358 40 123 4567',
  '00358 (0) 40 123 4567',
  '358401234567',
  '401234567',
  'tel:+358-40-123-4567',
  '\u202a+358\u00a040\u2011123\u20134567\u202c',
  '＋３５８４０１２３４５６７',
])('%j is the same Finnish mobile', (typed) => {
  expect(readPhoneNumber(typed, 'FI')).toEqual({ e164: '+358401234567' });
});

test.each([
  ['', 'not_a_number'],
  ['call me', 'not_a_number'],
  ['040 123 4567 or 8', 'not_a_number'],
  ['+999 1234 5678', 'not_a_number'],
  ['112', 'too_short'],
  ['040 12', 'too_short'],
  ['+358 040 12', 'not_a_number'],
  ['+358 4012', 'too_short'],
  ['+358 4012 3456 7890 1', 'too_long'],
])('%j is refused as %s', (typed, problem) => {
  expect(readPhoneNumber(typed, 'FI')).toEqual({ problem });
});

test('an Italian number keeps its zero', () => {
  expect(readPhoneNumber('+39 02 1234 5678', 'FI')).toEqual({ e164: '+390212345678' });
});

test('domestic numbers are shown as they are dialled, and foreign ones with their code', () => {
  expect(formatPhoneNumber('+358401234567', 'FI')).toBe('040 1234567');
  expect(formatPhoneNumber('+46701234567', 'FI')).toBe('+46 70 123 45 67');
  expect(formatPhoneNumber('+46701234567', 'SE')).toBe('070-123 45 67');
});

test('emergency and service numbers are short, and subscriber numbers are not', () => {
  expect(['112', '1 1 2', '116 117', '16100', '1177', '*21#'].filter((typed) => !isShortNumber(typed))).toEqual([]);
  expect(['09 1234', '020 202', '040 123 4567', '+3589123'].filter(isShortNumber)).toEqual([]);
});

test.each([
  ['+358401234567', {}, null],
  ['+358181234567', {}, null],
  ['+358800123456', {}, null],
  ['+358600123456', {}, 'premium_rate'],
  ['+358700123456', {}, 'premium_rate'],
  ['+358600123456', { allowPremiumRate: true }, null],
  ['+3586001234560000', {}, 'premium_rate'],
  ['+46701234567', {}, 'foreign'],
  ['+46701234567', { allowForeign: true }, null],
  ['+469001234567', { allowForeign: true }, 'premium_rate'],
  ['+18765551234', { country: 'US' }, 'foreign'],
])('%s with %j is barred as %s', (e164, settings, bar) => {
  expect(barOn(e164, { country: 'FI', allowForeign: false, allowPremiumRate: false, ...settings })).toBe(bar);
});

test('a display number that is gone or not allowed gives way to the first business number', () => {
  const numbers = [
    { id: 'local', kind: 'local', externalDisplayAllowed: true },
    { id: 'hidden', kind: 'business', externalDisplayAllowed: false },
    { id: 'first', kind: 'business', externalDisplayAllowed: true },
    { id: 'second', kind: 'business', externalDisplayAllowed: true },
  ] as const;
  const shown = ['local', 'hidden', 'removed', null].map((chosen) => displayNumberOf(numbers, chosen).id);
  expect(shown).toEqual(['local', 'first', 'first', 'first']);
});
