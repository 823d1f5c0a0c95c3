import { openingOf } from '@/lib/admin/greeting-opening';
import { expect, test } from 'vitest';

test.each([
  ['Welcome to Halla. For sales, press 1. Thank you!', 'Welcome to Halla.'],
  ['Tervetuloa!\nPalvelemme klo 8.30–16.\nMyynti, paina 1.', 'Tervetuloa!\nPalvelemme klo 8.30–16.'],
  ['Välkommen\nTryck 1 för försäljning.', 'Välkommen'],
  ['This is Express Couriers. ', 'This is Express Couriers.'],
  ['For Sales, press 1.\nFor Service, press 2.', ''],
  ['Tervetuloa Painatus Oy:lle.\nMyyntiin pääset painamalla 1.', 'Tervetuloa Painatus Oy:lle.'],
  ['This is Dialog. Pressbyrån is next door.\nFor Sales, press 1.', 'This is Dialog. Pressbyrån is next door.'],
  ['For Dr. Smith, press 1.', ''],
  ['Dr. Smith is away. Tekn. tuki, paina 1.', 'Dr. Smith is away.'],
  ['', ''],
])('the opening of %j is %j', (greeting, opening) => {
  expect(openingOf(greeting, ['Sales', 'Dr. Smith', 'Tekn. tuki'])).toBe(opening);
});
