import type { Wording } from '@shared/language';
import { limits } from '@shared/limits';

/** Why a row, or one number of it, is left out. */
export const reasons = {
  noName: { en: 'No name or company.', fi: 'Nimi ja yritys puuttuvat.', sv: 'Namn och företag saknas.' },
  noNumber: { en: 'No phone number.', fi: 'Puhelinnumero puuttuu.', sv: 'Telefonnummer saknas.' },
  extraCells: {
    en: 'The row has more cells than the header. Put a text that contains the separator in quotation marks.',
    fi: 'Rivillä on enemmän soluja kuin otsikkorivillä. Laita erotinmerkin sisältävä teksti lainausmerkkeihin.',
    sv: 'Raden har fler celler än rubrikraden. Sätt text som innehåller avgränsaren inom citattecken.',
  },
  longName: {
    en: `The name or company is over ${limits.nameLength} characters long.`,
    fi: `Nimessä tai yrityksen nimessä on yli ${limits.nameLength} merkkiä.`,
    sv: `Namnet eller företaget har fler än ${limits.nameLength} tecken.`,
  },
  manyNumbers: {
    en: `A contact can have at most ${limits.contactNumbers} numbers.`,
    fi: `Yhteystiedolla voi olla enintään ${limits.contactNumbers} numeroa.`,
    sv: `En kontakt kan ha högst ${limits.contactNumbers} nummer.`,
  },
  notANumber: (cell: string): Wording => ({
    en: `“${cell}” is not a phone number of 8–15 digits.`,
    fi: `”${cell}” ei ole 8–15 numeron puhelinnumero.`,
    sv: `”${cell}” är inte ett telefonnummer med 8–15 siffror.`,
  }),
  rounded: (cell: string): Wording => ({
    en: `The spreadsheet has rounded this number to “${cell}”. Format the column as text and enter it again.`,
    fi: `Taulukko-ohjelma on pyöristänyt numeron muotoon ”${cell}”. Muotoile sarake tekstiksi ja kirjoita numero uudelleen.`,
    sv: `Kalkylprogrammet har avrundat numret till ”${cell}”. Formatera kolumnen som text och skriv in numret igen.`,
  }),
  eitherCountry: (cell: string): Wording => ({
    en: `“${cell}” could be a domestic or a foreign number. Start it with 0 or +.`,
    fi: `”${cell}” voi olla kotimainen tai ulkomainen numero. Lisää alkuun 0 tai +.`,
    sv: `”${cell}” kan vara ett inrikes eller ett utländskt nummer. Börja det med 0 eller +.`,
  }),
  noCountry: (cell: string): Wording => ({
    en: `“${cell}” is not a domestic number. Add its country code, such as +46.`,
    fi: `”${cell}” ei ole kotimainen numero. Lisää maatunnus, esimerkiksi +46.`,
    sv: `”${cell}” är inget inrikes nummer. Lägg till landsnumret, till exempel +47.`,
  }),
};
