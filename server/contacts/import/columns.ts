import { searchText } from '@shared/search-text';

// Headers are matched without case, accents, spaces or punctuation.
const headers = {
  firstName: /^(firstname|givenname|forename|first|etunim[ie]t?|kutsumanimi|fornamn|tilltalsnamn)$/,
  middleName: /^(middlename|additionalname|toinennimi|toinenetunimi|mellannamn)$/,
  lastName: /^(lastname|familyname|surname|last|sukunimi|efternamn)$/,
  fullName:
    /^((full|display|contact|customer)?name|contact(person)?|(koko|naytto|asiakkaan|yhteyshenkilon)?nimi|yhteyshenkilo|(fullstandigt|visnings|kund|kontakt)?namn|kontakt(person)?)$/,
  company:
    /^(company(name)?|organi[sz]ation\d*(name)?|account(name)?|customer|yritys|yrityksennimi|organisaatio(nnimi)?|asiakas|firma|foretag(snamn)?|organisationsnamn|kund)$/,
};
const phone = /phone|mobil|^cell|^tel|^gsm|^tfn|puhelin|^puh|kannykka|vaihde|vaxel|^(number|numero|nummer)\d*$/;
const aboutPhone = /(type|label|tyyppi|tunniste|typ|etikett)$/;
const notTheirPhone = /phonetic|telex|teleksi|ttytdd|assist[ae]nt|avustaja|sihteeri/;
export const fax = /fax|faksi/i;

/** Reads a header row. It is one when it has a column of numbers and one that names them. */
export function readHeader(cells: string[]) {
  const keys = cells.map((cell) => searchText(cell).replace(/[^a-z0-9]/g, ''));
  const [first, middle, last, full, company] = Object.values(headers).map((header) =>
    keys.findIndex((key) => header.test(key)),
  );
  const phones = keys.flatMap((key, column) =>
    phone.test(key) && ![aboutPhone, notTheirPhone, fax].some((other) => other.test(key)) ? [column] : [],
  );
  if (phones.length === 0 || [first, last, full, company].every((column) => column === -1)) return undefined;

  // Google's export says what kind each number is in the column before it.
  const labelled = new Set(phones.filter((column) => aboutPhone.test(keys[column - 1] ?? '')));
  return (row: string[]) => {
    const cell = (column = -1) => row[column]?.trim() ?? '';
    return {
      name: cell(full) || [first, middle, last].map((column) => cell(column)).join(' '),
      company: cell(company),
      numbers: phones
        .filter((column) => !(labelled.has(column) && fax.test(cell(column - 1))))
        .map((column) => cell(column)),
    };
  };
}
