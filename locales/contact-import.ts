import { defineTexts } from '@/lib/i18n/define-texts';

export const importTexts = defineTexts({
  title: { en: 'Import contacts', fi: 'Tuo yhteystiedot', sv: 'Importera kontakter' },
  startTitle: { en: 'A CSV or vCard file', fi: 'CSV- tai vCard-tiedosto', sv: 'En CSV- eller vCard-fil' },
  startMessage: {
    en: 'Export it from Google, Outlook, an iPhone or Excel, with up to %{contacts} contacts. You see a preview before anything is saved.',
    fi: 'Tiedosto voi olla Googlesta, Outlookista, iPhonesta tai Excelistä. Siinä voi olla enintään %{contacts} yhteystietoa. Näet esikatselun ennen tallennusta.',
    sv: 'Exportera den från Google, Outlook, en iPhone eller Excel, med högst %{contacts} kontakter. Du ser en förhandsvisning innan något sparas.',
  },
  choose: { en: 'Choose a file', fi: 'Valitse tiedosto', sv: 'Välj en fil' },
  chooseAnother: { en: 'Choose another file', fi: 'Valitse toinen tiedosto', sv: 'Välj en annan fil' },
  tooLarge: {
    en: 'The file is over %{megabytes} MB. Split it, or export it without photos.',
    fi: 'Tiedosto on yli %{megabytes} Mt. Jaa se osiin tai vie se ilman kuvia.',
    sv: 'Filen är större än %{megabytes} MB. Dela upp den eller exportera den utan foton.',
  },
  uploading: { en: 'Sending the file…', fi: 'Lähetetään tiedostoa…', sv: 'Skickar filen…' },
  reading: { en: 'Reading the file…', fi: 'Luetaan tiedostoa…', sv: 'Läser filen…' },
  saving: { en: 'Saving the contacts…', fi: 'Tallennetaan yhteystietoja…', sv: 'Sparar kontakterna…' },
  preview: {
    en: 'This is a preview. Nothing has been saved yet.',
    fi: 'Tämä on esikatselu. Mitään ei ole vielä tallennettu.',
    sv: 'Det här är en förhandsvisning. Inget har sparats ännu.',
  },
  nothingNew: {
    en: 'The file has nothing to add.',
    fi: 'Tiedostossa ei ole mitään lisättävää.',
    sv: 'Filen innehåller inget att lägga till.',
  },
  saved: { en: 'The contacts have been imported.', fi: 'Yhteystiedot on tuotu.', sv: 'Kontakterna har importerats.' },
  added: { en: 'New', fi: 'Uusia', sv: 'Nya' },
  updated: { en: 'Updated', fi: 'Päivitettyjä', sv: 'Uppdaterade' },
  unchanged: { en: 'Already there', fi: 'Ennallaan', sv: 'Oförändrade' },
  skipped: { en: 'Left out', fi: 'Pois jätettyjä', sv: 'Utelämnade' },
  leftOut: { en: 'Left out', fi: 'Pois jätetyt', sv: 'Utelämnade' },
  row: { en: 'Row %{row}', fi: 'Rivi %{row}', sv: 'Rad %{row}' },
  oneNumber: { en: 'Only this number', fi: 'Vain tämä numero', sv: 'Bara det här numret' },
  contacts: { en: 'Contacts', fi: 'Yhteystiedot', sv: 'Kontakter' },
  firstContacts: {
    en: 'The first %{count} contacts',
    fi: 'Ensimmäiset %{count} yhteystietoa',
    sv: 'De första %{count} kontakterna',
  },
  import: {
    en: { one: 'Import %{contacts} contact', other: 'Import %{contacts} contacts' },
    fi: { one: 'Tuo %{contacts} yhteystieto', other: 'Tuo %{contacts} yhteystietoa' },
    sv: { one: 'Importera %{contacts} kontakt', other: 'Importera %{contacts} kontakter' },
  },
});
