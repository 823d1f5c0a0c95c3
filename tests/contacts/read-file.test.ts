import { contactsIn, readEntries } from '@/server/contacts/import/read-file';
import { expect, test } from 'vitest';

async function read(text, country = 'FI') {
  const { contacts, remarks } = await contactsIn(await readEntries(Buffer.from(text)), country);
  return [...contacts.flatMap(({ name, numbers }) => [name, ...numbers]), ...remarks.map(({ reason }) => reason.en)];
}

test.each([
  ['a name beside a surname', 'Name,Surname,Phone\nAino,Aalto,0401234567'],
  ['a name beside a first name', 'Förnamn;Namn;Tel\nAino;Aalto;0401234567'],
  ['a whole name beside a surname', 'Nimi;Sukunimi;Puhelin\nAino Aalto;Aalto;0401234567'],
  ['a customer number', 'Numero;Nimi;Puhelin\n20012345;Aino Aalto;0401234567'],
  ['a phone column called only “number”', 'Nimi;Numero\nAino Aalto;0401234567'],
  ['hours after the number', 'Nimi;Puhelin\nAino Aalto;040 123 4567 (8-16)'],
  ['a note after the number', 'Nimi;Puhelin\nAino Aalto;(040) 123 4567 (työ 2)'],
  ['empty cells past the header', 'Nimi;Puhelin\nAino Aalto;0401234567;;'],
])('%s does not change the contact', async (_kind, file) => {
  expect(await read(file)).toEqual(['Aino Aalto', '+358401234567']);
});

test('a column of country codes counts for the numbers that have none', async () => {
  const rows = ['Sven,+46,070 123 45 67', 'Ola,47,41234567', 'Aino,46,+358401234567', 'Eva,FI,0501234567'];
  expect((await read(['Name,Country code,Phone', ...rows].join('\n'))).join(' ')).toBe(
    'Sven +46701234567 Ola +4741234567 Aino +358401234567 Eva +358501234567',
  );
});

test.each([
  ['Name,Company,Phone\nAalto, Aino,Puu Oy,0401234567', [expect.stringContaining('more cells than the header')]],
  ['Name,Phone\nAino,4520123456', [expect.stringContaining('domestic or a foreign number')]],
  ['Name,Phone\nAino,09 123 456 / 457', ['Aino', '+3589123456', expect.stringContaining('“457”')]],
])('%j is not guessed at', async (file, expected) => {
  expect(await read(file)).toEqual(expected);
});
