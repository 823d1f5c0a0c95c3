import { spokenReturnTime } from '@/server/call-flow/return-time';
import { expect, test } from 'vitest';

// Monday noon in Helsinki, in the week before the clocks go forward.
const now = Date.parse('2027-03-22T10:00:00Z');

test.each([
  ['2027-03-22T12:30Z', 'en', 'They will be back today at 2:30 PM.'],
  ['2027-03-22T12:30Z', 'fi', 'Hän palaa tänään kello 14 30.'],
  ['2027-03-22T12:05Z', 'sv', 'Personen är tillbaka i dag klockan 14 05.'],
  ['2027-03-22T23:00Z', 'en', 'They will be back tomorrow at 1 AM.'],
  ['2027-03-23T06:00Z', 'fi', 'Hän palaa huomenna kello 8.'],
  ['2027-03-24T06:00Z', 'fi', 'Hän palaa keskiviikkona kello 8.'],
  ['2027-03-28T06:00Z', 'en', 'They will be back on Sunday at 9 AM.'],
  ['2027-03-28T06:00Z', 'sv', 'Personen är tillbaka på söndag klockan 9.'],
  ['2027-03-29T05:00Z', 'en', 'They will be back on March 29th at 8 AM.'],
  ['2027-03-29T05:00Z', 'fi', 'Hän palaa kahdeskymmenesyhdeksäs maaliskuuta kello 8.'],
  ['2027-04-13T05:00Z', 'fi', 'Hän palaa kolmastoista huhtikuuta kello 8.'],
  ['2027-04-30T05:00Z', 'fi', 'Hän palaa kolmaskymmenes huhtikuuta kello 8.'],
  ['2027-04-22T05:00Z', 'sv', 'Personen är tillbaka den 22:a april klockan 8.'],
  ['2028-08-01T05:00Z', 'en', 'They will be back on August 1st 2028 at 8 AM.'],
])('%s in %s is "%s"', (time, language, sentence) => {
  expect(spokenReturnTime(Date.parse(time), now, 'Europe/Helsinki', language)).toBe(sentence);
});
