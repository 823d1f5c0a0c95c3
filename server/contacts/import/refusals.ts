import type { Wording } from '@shared/language';
import { limits } from '@shared/limits';
import { Refusal } from '../../http/refusal';
import { invalidField } from '../../http/refusals';

const badFile = (code: string, wording: Wording) => invalidField('file', wording, code);

export const emptyFile = () =>
  badFile('empty_file', { en: 'The file is empty.', fi: 'Tiedosto on tyhjä.', sv: 'Filen är tom.' });

export const notUtf8 = () =>
  badFile('not_utf8', {
    en: 'The file is not UTF-8 text, so names would come out garbled. In Excel, choose Save As and “CSV UTF-8”. For a vCard, open it in a text editor and save it with the encoding UTF-8.',
    fi: 'Tiedosto ei ole UTF-8-tekstiä, joten nimet menisivät sekaisin. Valitse Excelissä Tallenna nimellä ja ”CSV UTF-8”. Avaa vCard-tiedosto tekstieditorissa ja tallenna se UTF-8-koodauksella.',
    sv: 'Filen är inte UTF-8-text, så namnen skulle bli fel. Välj Spara som och ”CSV UTF-8” i Excel. Öppna en vCard-fil i en textredigerare och spara den med kodningen UTF-8.',
  });

export const noHeader = () =>
  badFile('no_header', {
    en: 'The file needs a header row with a name column and a phone column, such as “Name” and “Phone”.',
    fi: 'Tiedostossa on oltava otsikkorivi, jolla on nimi- ja puhelinsarake, esimerkiksi ”Nimi” ja ”Puhelin”.',
    sv: 'Filen behöver en rubrikrad med en namnkolumn och en telefonkolumn, till exempel ”Namn” och ”Telefon”.',
  });

export const unclosedQuote = (row: number) =>
  badFile('broken_file', {
    en: `Row ${row} opens a quotation mark that is never closed.`,
    fi: `Rivillä ${row} on lainausmerkki, jolta puuttuu pari.`,
    sv: `På rad ${row} finns ett citattecken som aldrig avslutas.`,
  });

export const brokenCard = (card: number) =>
  badFile('broken_file', {
    en: `Card ${card} of the file is damaged or cut short. Export the contacts again.`,
    fi: `Tiedoston ${card}. kortti on vioittunut tai katkennut. Vie yhteystiedot uudelleen.`,
    sv: `Kort ${card} i filen är skadat eller ofullständigt. Exportera kontakterna igen.`,
  });

export function tooManyContacts() {
  const most = (language: string) => limits.importContacts.toLocaleString(language);
  return new Refusal(413, 'too_many_contacts', {
    en: `The file has more than ${most('en')} contacts. Split it and import the parts.`,
    fi: `Tiedostossa on yli ${most('fi')} yhteystietoa. Jaa se osiin ja tuo ne erikseen.`,
    sv: `Filen har fler än ${most('sv')} kontakter. Dela upp den och importera delarna.`,
  });
}
