import { defineTexts } from '@/lib/i18n/define-texts';

export const editingTexts = defineTexts({
  checkFields: {
    en: 'Check the marked fields.',
    fi: 'Tarkista merkityt kentät.',
    sv: 'Kontrollera de markerade fälten.',
  },
  showMore: { en: 'Show more (%{rest})', fi: 'Näytä lisää (%{rest})', sv: 'Visa fler (%{rest})' },
  fileNotRead: {
    en: 'The file could not be read. Choose it again.',
    fi: 'Tiedostoa ei voitu lukea. Valitse se uudelleen.',
    sv: 'Filen kunde inte läsas. Välj den på nytt.',
  },
  not_date: {
    en: '“%{text}” is not a date. Write it like %{example}.',
    fi: '”%{text}” ei ole päivämäärä. Kirjoita esimerkiksi %{example}.',
    sv: '”%{text}” är inget datum. Skriv till exempel %{example}.',
  },
  not_time: {
    en: '“%{text}” is not a time. Write it like %{example}.',
    fi: '”%{text}” ei ole kellonaika. Kirjoita esimerkiksi %{example}.',
    sv: '”%{text}” är inget klockslag. Skriv till exempel %{example}.',
  },
  calendar: { en: 'Choose from a calendar', fi: 'Valitse kalenterista', sv: 'Välj i kalendern' },
  previousMonth: { en: 'Previous month', fi: 'Edellinen kuukausi', sv: 'Föregående månad' },
  nextMonth: { en: 'Next month', fi: 'Seuraava kuukausi', sv: 'Nästa månad' },
  savedNamed: { en: '%{name} was saved', fi: '%{name} tallennettiin', sv: '%{name} har sparats' },
  invited: {
    en: 'An invitation is on its way to %{email}',
    fi: 'Kutsu lähetetään osoitteeseen %{email}',
    sv: 'En inbjudan skickas till %{email}',
  },
  madeFor: { en: 'For “%{field}”', fi: 'Kohtaan ”%{field}”', sv: 'För ”%{field}”' },
  discardTitle: { en: 'Discard your changes?', fi: 'Hylätäänkö muutokset?', sv: 'Vill du förkasta ändringarna?' },
  discardMessage: {
    en: 'What you changed here has not been saved.',
    fi: 'Tekemiäsi muutoksia ei ole tallennettu.',
    sv: 'Det du har ändrat här är inte sparat.',
  },
  discard: { en: 'Discard', fi: 'Hylkää', sv: 'Förkasta' },
  keepEditing: { en: 'Keep editing', fi: 'Jatka muokkausta', sv: 'Fortsätt redigera' },
  conflictTitle: {
    en: 'Someone else saved this first',
    fi: 'Joku muu ehti tallentaa ensin',
    sv: 'Någon annan hann spara först',
  },
  conflictMessage: {
    en: 'It changed while you were editing. What you typed is still here, and saving it replaces their changes.',
    fi: 'Tietoja muutettiin sillä aikaa, kun muokkasit niitä. Omat muutoksesi ovat tallella, ja niiden tallentaminen korvaa toisen tekemät.',
    sv: 'Uppgifterna ändrades medan du redigerade. Det du skrev finns kvar, och om du sparar ersätts den andras ändringar.',
  },
  saveOver: { en: 'Save mine', fi: 'Tallenna omani', sv: 'Spara mina' },
  deleteTitle: { en: 'Delete %{name}?', fi: 'Poistetaanko %{name}?', sv: 'Vill du radera %{name}?' },
  removeTitle: { en: 'Remove %{name}?', fi: 'Poistetaanko %{name}?', sv: 'Vill du ta bort %{name}?' },
  irreversible: { en: 'This can’t be undone.', fi: 'Tätä ei voi perua.', sv: 'Det går inte att ångra.' },
  deleteDone: { en: '%{name} was deleted', fi: '%{name} poistettiin', sv: '%{name} har raderats' },
  removeDone: { en: '%{name} was removed', fi: '%{name} poistettiin', sv: '%{name} har tagits bort' },
  inUseTitle: { en: '%{name} is still in use', fi: '%{name} on yhä käytössä', sv: '%{name} används fortfarande' },
  inUseMessage: {
    en: 'Change these first, so that no caller is left without a destination.',
    fi: 'Muuta ensin nämä, jotta jokainen puhelu ohjautuu yhä perille.',
    sv: 'Ändra de här först, så att alla samtal fortfarande kommer fram.',
  },
});

/** How a record that cannot be deleted is used. */
export const usageTexts = defineTexts({
  entry: { en: 'Takes the calls to this number', fi: 'Numeron puheluiden kohde', sv: 'Tar emot numrets samtal' },
  closed: {
    en: 'Takes calls when closed',
    fi: 'Kohde aukioloajan ulkopuolella',
    sv: 'Tar emot samtal när det är stängt',
  },
  schedule: { en: 'Schedule', fi: 'Aukioloajat', sv: 'Öppettider' },
  announcement: { en: 'Recording announcement', fi: 'Tallennusilmoitus', sv: 'Meddelande om inspelning' },
  overflow: { en: 'The group’s overflow', fi: 'Ryhmän ylivuoto', sv: 'Gruppens vidarekoppling' },
  greeting: { en: 'The menu’s greeting', fi: 'Valikon tervehdys', sv: 'Menyns hälsning' },
  key: { en: 'Menu key %{digit}', fi: 'Valikon näppäin %{digit}', sv: 'Knapp %{digit} i menyn' },
  timeout: { en: 'When no key is pressed', fi: 'Kun mitään ei paineta', sv: 'När inget val görs' },
  invalid: { en: 'After wrong keys', fi: 'Väärien valintojen jälkeen', sv: 'Efter felaktiga val' },
  fallback: {
    en: 'Their unanswered direct calls',
    fi: 'Jäsenen vastaamattomat suorat puhelut',
    sv: 'Medlemmens obesvarade direktsamtal',
  },
  voicemail: { en: 'Standard voicemail', fi: 'Vakiovastaaja', sv: 'Standardröstbrevlåda' },
});
