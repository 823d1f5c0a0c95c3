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
const phone = /phone|mobil|^cell|^tel|^gsm|^tfn|puhelin|^puh|kannykka|vaihde|vaxel/;
/** Beside a phone column, this is the customer's or the row's number. */
const plainNumber = /^(number|numero|nummer)\d*$/;
const countryCode = /(country|calling|dial(l?ing)?)code$|maatunnus$|landsnummer$/;
const aboutPhone = /(type|label|tyyppi|tunniste|typ|etikett)$/;
const notTheirPhone = /phonetic|telex|teleksi|ttytdd|assist[ae]nt|avustaja|sihteeri/;
export const fax = /fax|faksi/i;

/** Beside only a first or only a last name, "Name" is the other half, unless it already has both. */
function wholeName(full: string, first: string, middle: string, last: string) {
  const wordsOf = (name: string) => searchText(name).split(/[\s,]+/);
  const half = first && last ? '' : first || last;
  const isWhole = full && (!half || wordsOf(half).some((word) => wordsOf(full).includes(word)));
  return isWhole ? full : [first || full, middle, last || full].join(' ');
}

/** Reads a header row. It is one when it has a column of numbers and one that names them. */
export function readHeader(cells: string[]) {
  const keys = cells.map((cell) => searchText(cell).replace(/[^a-z0-9]/g, ''));
  const [first, middle, last, full, company] = Object.values(headers).map((header) =>
    keys.findIndex((key) => header.test(key)),
  );
  const columnsOf = (kind: RegExp) =>
    keys.flatMap((key, column) =>
      kind.test(key) && ![aboutPhone, notTheirPhone, fax, countryCode].some((other) => other.test(key)) ? [column] : [],
    );
  const phones = columnsOf(columnsOf(phone).length > 0 ? phone : plainNumber);
  const callingCode = keys.findIndex((key) => countryCode.test(key));
  if (phones.length === 0 || [first, last, full, company].every((column) => column === -1)) return undefined;

  // Google's export says what kind each number is in the column before it.
  const labelled = new Set(phones.filter((column) => aboutPhone.test(keys[column - 1] ?? '')));
  return (row: string[]) => {
    const cell = (column = -1) => row[column]?.trim() ?? '';
    return {
      name: wholeName(cell(full), cell(first), cell(middle), cell(last)),
      callingCode: /^(?:\+|00)?([1-9]\d{0,2})$/.exec(cell(callingCode))?.[1],
      company: cell(company),
      numbers: phones
        .filter((column) => !(labelled.has(column) && fax.test(cell(column - 1))))
        .map((column) => cell(column)),
    };
  };
}
