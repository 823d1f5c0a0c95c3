import { defineTexts } from '@/lib/i18n/define-texts';

export const contactTexts = defineTexts({
  title: { en: 'Shared contacts', fi: 'Yhteiset yhteystiedot', sv: 'Gemensamma kontakter' },
  newContact: { en: 'New contact', fi: 'Uusi yhteystieto', sv: 'Ny kontakt' },
  addContact: { en: 'Add a contact', fi: 'Lisää yhteystieto', sv: 'Lägg till en kontakt' },
  search: { en: 'Search name or number', fi: 'Hae nimellä tai numerolla', sv: 'Sök namn eller nummer' },
  importFile: { en: 'Import a file', fi: 'Tuo tiedosto', sv: 'Importera fil' },
  fromDevice: { en: 'Share from this phone', fi: 'Jaa tästä puhelimesta', sv: 'Dela från telefonen' },
  fromDeviceShort: { en: 'From this phone', fi: 'Puhelimesta', sv: 'Från telefonen' },
  emptyTitle: {
    en: 'No shared contacts yet',
    fi: 'Ei vielä yhteisiä yhteystietoja',
    sv: 'Inga gemensamma kontakter ännu',
  },
  emptyMessage: {
    en: 'Add or import your customers, and everyone sees who is calling.',
    fi: 'Lisää tai tuo asiakkaasi, niin kaikki näkevät, kuka soittaa.',
    sv: 'Lägg till eller importera era kunder, så ser alla vem som ringer.',
  },
  chooseHint: {
    en: 'Choose a contact to edit.',
    fi: 'Valitse muokattava yhteystieto.',
    sv: 'Välj en kontakt att redigera.',
  },
  company: { en: 'Company', fi: 'Yritys', sv: 'Företag' },
  number: { en: 'Phone number', fi: 'Puhelinnumero', sv: 'Telefonnummer' },
  furtherNumber: { en: 'Phone number %{place}', fi: 'Puhelinnumero %{place}', sv: 'Telefonnummer %{place}' },
  addNumber: { en: 'Add a number', fi: 'Lisää numero', sv: 'Lägg till ett nummer' },
  share: {
    en: 'Add to shared contacts',
    fi: 'Lisää yhteisiin yhteystietoihin',
    sv: 'Lägg till i gemensamma kontakter',
  },
  shareHint: {
    en: 'Everyone in the organisation will see this name when they call.',
    fi: 'Kaikki organisaatiossa näkevät tämän nimen, kun numerosta soitetaan.',
    sv: 'Alla i organisationen ser namnet när personen ringer.',
  },
  shared: {
    en: '%{name} is now a shared contact',
    fi: '%{name} on nyt yhteisissä yhteystiedoissa',
    sv: '%{name} är nu en gemensam kontakt',
  },
  allow: { en: 'Allow contacts', fi: 'Salli yhteystiedot', sv: 'Tillåt kontakter' },
  allowTitle: { en: 'Luuri needs your permission', fi: 'Luuri tarvitsee luvan', sv: 'Luuri behöver din tillåtelse' },
  deniedTitle: {
    en: 'Contact access is turned off',
    fi: 'Yhteystietojen käyttö on estetty',
    sv: 'Åtkomsten till kontakter är avstängd',
  },
  noneTitle: { en: 'No contacts to share', fi: 'Ei jaettavia yhteystietoja', sv: 'Inga kontakter att dela' },
  noneMessage: {
    en: 'Luuri sees no contact with a phone number on this phone. Add one, or give Luuri access to more.',
    fi: 'Luuri ei näe puhelimessa yhtään yhteystietoa, jossa on numero. Lisää yhteystieto tai laajenna Luurin käyttölupaa.',
    sv: 'Luuri ser ingen kontakt med telefonnummer i telefonen. Lägg till en, eller ge Luuri åtkomst till fler.',
  },
  notRead: {
    en: 'The phone’s contacts could not be read.',
    fi: 'Puhelimen yhteystietoja ei voitu lukea.',
    sv: 'Telefonens kontakter kunde inte läsas.',
  },
  allowHint: {
    en: 'Your phone’s contacts stay on this phone, unless you choose to share one.',
    fi: 'Puhelimesi yhteystiedot pysyvät puhelimessa, ellet itse jaa jotakin niistä.',
    sv: 'Telefonens kontakter stannar i telefonen, om du inte själv delar någon av dem.',
  },
});
