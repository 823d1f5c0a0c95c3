import { defineTexts } from '@/lib/i18n/define-texts';

export const hoursTexts = defineTexts({
  closed: { en: 'Closed', fi: 'Suljettu', sv: 'Stängt' },
  closedFrom: { en: '%{closed} from %{time}', fi: '%{closed} klo %{time} alkaen', sv: '%{closed} från %{time}' },
  allDay: { en: 'All day', fi: 'Koko päivä', sv: 'Hela dygnet' },
  setHours: { en: 'Set hours', fi: 'Kellonajat', sv: 'Vissa tider' },
  alwaysOpen: { en: 'Always open', fi: 'Aina avoinna', sv: 'Alltid öppet' },
  alwaysClosed: { en: 'Always closed', fi: 'Aina suljettu', sv: 'Alltid stängt' },
  openNow: { en: 'Open now, closes %{when}', fi: 'Avoinna, sulkeutuu %{when}', sv: 'Öppet nu, stänger %{when}' },
  closedNow: { en: 'Closed now, opens %{when}', fi: 'Suljettu, avautuu %{when}', sv: 'Stängt nu, öppnar %{when}' },
  tomorrow: { en: 'tomorrow', fi: 'huomenna', sv: 'i morgon' },
  hours: { en: 'Hours', fi: 'Ajat', sv: 'Tider' },
  from: { en: 'From', fi: 'Alkaa', sv: 'Från' },
  until: { en: 'Until', fi: 'Päättyy', sv: 'Till' },
  overnight: {
    en: 'Runs past midnight, until %{time} the next day.',
    fi: 'Jatkuu yli keskiyön ja päättyy seuraavana päivänä klo %{time}.',
    sv: 'Fortsätter över midnatt till kl. %{time} nästa dag.',
  },
  addHours: { en: 'Add more hours', fi: 'Lisää aikaväli', sv: 'Lägg till fler tider' },
  weekdays: { en: 'Mon–Fri', fi: 'Ma–pe', sv: 'Mån–fre' },
  copyTo: { en: 'Copy to other days', fi: 'Kopioi muille päiville', sv: 'Kopiera till andra dagar' },
});
