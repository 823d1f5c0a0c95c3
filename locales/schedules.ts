import { defineTexts } from '@/lib/i18n/define-texts';

export const scheduleTexts = defineTexts({
  title: { en: 'Schedules', fi: 'Aukioloajat', sv: 'Öppettider' },
  emptyTitle: { en: 'No schedules yet', fi: 'Ei vielä aukioloaikoja', sv: 'Inga öppettider ännu' },
  emptyMessage: {
    en: 'A schedule says when a number is open. At other times its calls go elsewhere, such as to voicemail.',
    fi: 'Aukioloajat kertovat, milloin numero on avoinna. Muulloin puhelut ohjataan muualle, esimerkiksi vastaajaan.',
    sv: 'Öppettiderna anger när ett nummer är öppet. Övrig tid går samtalen vidare, till exempel till röstbrevlådan.',
  },
  hint: {
    en: 'Choose a schedule to see its week and exceptions.',
    fi: 'Valitse aukioloajat, niin näet viikon ja poikkeukset.',
    sv: 'Välj öppettider för att se veckan och undantagen.',
  },
  namePlaceholder: { en: 'For example, Office hours', fi: 'Esimerkiksi Toimistoaika', sv: 'Till exempel Kontorstid' },
  usedBy: { en: 'Used by %{names}', fi: 'Käytössä: %{names}', sv: 'Används av %{names}' },
  unused: { en: 'No number uses it', fi: 'Ei käytössä missään numerossa', sv: 'Används inte av något nummer' },
  week: { en: 'Weekly hours', fi: 'Viikon aukiolo', sv: 'Veckans tider' },
  timezone: {
    en: 'Tap a day to change it. Times are in the timezone %{timezone}.',
    fi: 'Muuta päivän aikoja napauttamalla sitä. Aikavyöhyke on %{timezone}.',
    sv: 'Tryck på en dag för att ändra den. Tidszonen är %{timezone}.',
  },
  closeToday: { en: 'Close for the rest of today', fi: 'Sulje loppupäiväksi', sv: 'Stäng för resten av dagen' },
  reopenToday: { en: 'Restore today’s hours', fi: 'Palauta tämän päivän ajat', sv: 'Återställ dagens tider' },
  whenSaved: {
    en: 'Takes effect when you save.',
    fi: 'Tulee voimaan, kun tallennat.',
    sv: 'Börjar gälla när du sparar.',
  },
  exceptions: { en: 'Exceptions', fi: 'Poikkeukset', sv: 'Undantag' },
  exception: { en: 'Exception', fi: 'Poikkeus', sv: 'Undantag' },
  addException: { en: 'Add an exception', fi: 'Lisää poikkeus', sv: 'Lägg till undantag' },
  exceptionDetail: {
    en: 'A date or a range, closed or with other hours',
    fi: 'Esimerkiksi loma tai lyhyempi päivä',
    sv: 'Till exempel semester eller en kortare dag',
  },
  addHolidays: { en: 'Add public holidays', fi: 'Lisää pyhäpäivät', sv: 'Lägg till helgdagar' },
  holidayCount: {
    en: { one: '1 closed day, in %{year}', other: '%{count} closed days, up to the end of %{year}' },
    fi: { one: '1 suljettu päivä vuonna %{year}', other: '%{count} suljettua päivää vuoden %{year} loppuun' },
    sv: { one: '1 stängd dag år %{year}', other: '%{count} stängda dagar till slutet av %{year}' },
  },
  holidaysAdded: { en: 'Public holidays are included', fi: 'Pyhäpäivät ovat mukana', sv: 'Helgdagarna är med' },
  over: { en: 'Past', fi: 'Mennyt', sv: 'Passerat' },
  firstDay: { en: 'First day', fi: 'Ensimmäinen päivä', sv: 'Första dagen' },
  lastDay: { en: 'Last day', fi: 'Viimeinen päivä', sv: 'Sista dagen' },
  reason: { en: 'Reason (optional)', fi: 'Syy (valinnainen)', sv: 'Orsak (valfritt)' },
  reasonPlaceholder: { en: 'For example, Summer break', fi: 'Esimerkiksi Kesätauko', sv: 'Till exempel Sommarstängt' },
  removeException: { en: 'Remove the exception', fi: 'Poista poikkeus', sv: 'Ta bort undantaget' },
});
