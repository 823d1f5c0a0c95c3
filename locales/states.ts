import { defineTexts } from '@/lib/i18n/define-texts';

export const stateTexts = defineTexts({
  state: { en: 'State', fi: 'Tila', sv: 'Status' },
  available: { en: 'Available', fi: 'Tavoitettavissa', sv: 'Tillgänglig' },
  busy: { en: 'Busy', fi: 'Varattu', sv: 'Upptagen' },
  away: { en: 'Away', fi: 'Poissa', sv: 'Frånvarande' },
  off_duty: { en: 'Off duty', fi: 'Ei töissä', sv: 'Ej i tjänst' },
  in_call: { en: 'In a call', fi: 'Puhelussa', sv: 'I samtal' },
  noLicence: { en: 'No licence', fi: 'Ei lisenssiä', sv: 'Ingen licens' },
  noMobile: { en: 'No mobile number', fi: 'Ei numeroa', sv: 'Inget mobilnummer' },
  back: { en: 'Back %{when}', fi: 'Palaa %{when}', sv: 'Åter %{when}' },

  returnTime: { en: 'Return time', fi: 'Paluuaika', sv: 'Åter' },
  tomorrowMorning: { en: 'Tomorrow morning', fi: 'Huomenaamulla', sv: 'I morgon bitti' },
  otherTime: { en: 'Date and time', fi: 'Muu aika', sv: 'Annan tid' },
  date: { en: 'Date', fi: 'Päivä', sv: 'Datum' },
  time: { en: 'Time', fi: 'Kellonaika', sv: 'Tid' },
  timePassed: {
    en: 'This time has already passed.',
    fi: 'Tämä aika on jo mennyt.',
    sv: 'Den tiden har redan passerat.',
  },
  noteTitle: { en: 'Note for colleagues', fi: 'Viesti kollegoille', sv: 'Meddelande till kollegor' },
  note: { en: 'Note', fi: 'Viesti', sv: 'Meddelande' },
  noteHint: {
    en: 'Colleagues see it. Callers never hear it.',
    fi: 'Kollegat näkevät viestin. Soittajat eivät kuule sitä.',
    sv: 'Kollegorna ser det. De som ringer hör det aldrig.',
  },
  writeNote: { en: 'Write a note', fi: 'Kirjoita viesti', sv: 'Skriv ett meddelande' },
});
