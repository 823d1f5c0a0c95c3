import { defineTexts } from '@/lib/i18n/define-texts';

export const dialerTexts = defineTexts({
  title: { en: 'Dialer', fi: 'Soita', sv: 'Ring' },
  source: { en: 'Choose a number', fi: 'Valitse numero', sv: 'Välj nummer' },
  keypad: { en: 'Keypad', fi: 'Näppäimet', sv: 'Knappsats' },
  contacts: { en: 'Contacts', fi: 'Nimet', sv: 'Kontakter' },
  recent: { en: 'Recent', fi: 'Viimeisimmät', sv: 'Senaste' },
  number: { en: 'Phone number', fi: 'Puhelinnumero', sv: 'Telefonnummer' },
  paste: { en: 'Paste', fi: 'Liitä', sv: 'Klistra in' },
  nothingToPaste: {
    en: 'Copy a phone number first.',
    fi: 'Kopioi ensin puhelinnumero.',
    sv: 'Kopiera ett telefonnummer först.',
  },
  erase: { en: 'Delete last digit', fi: 'Poista viimeinen numero', sv: 'Radera sista siffran' },
  call: { en: 'Call', fi: 'Soita', sv: 'Ring' },
  callNamed: { en: 'Call %{name}', fi: 'Soita: %{name}', sv: 'Ring %{name}' },
  shortNumber: {
    en: 'Opens your phone’s own dialer',
    fi: 'Avaa puhelimen oman soittosovelluksen',
    sv: 'Öppnar mobilens egen telefonapp',
  },
  cannotDial: {
    en: "This device can't dial %{number}. Use a phone.",
    fi: 'Tällä laitteella ei voi soittaa numeroon %{number}. Käytä puhelinta.',
    sv: 'Den här enheten kan inte ringa %{number}. Använd en telefon.',
  },
  displayNumber: { en: 'Display number', fi: 'Näkyvä numero', sv: 'Visningsnummer' },
  displayNumberHint: {
    en: 'What people see when you call them through Luuri.',
    fi: 'Tämä näkyy vastaanottajalle, kun soitat Luurilla.',
    sv: 'Det nummer som visas när du ringer via Luuri.',
  },
  noDisplayNumber: {
    en: 'Outside calls need a company number that may be shown. An administrator can allow one in its settings.',
    fi: 'Ulkopuheluihin tarvitaan yrityksen numero, jonka saa näyttää. Pääkäyttäjä voi sallia sen numeron asetuksista.',
    sv: 'Externa samtal kräver ett företagsnummer som får visas. En administratör kan tillåta det i numrets inställningar.',
  },
  microphoneDenied: { en: 'Calling is turned off', fi: 'Soittaminen ei ole käytössä', sv: 'Det går inte att ringa' },
  microphoneHint: {
    en: 'Allow Luuri to use the microphone.',
    fi: 'Salli Luurille mikrofonin käyttö.',
    sv: 'Ge Luuri åtkomst till mikrofonen.',
  },
  colleagues: { en: 'Colleagues', fi: 'Kollegat', sv: 'Kollegor' },
  shared: { en: 'Shared contacts', fi: 'Yhteiset yhteystiedot', sv: 'Gemensamma kontakter' },
  device: { en: 'On this phone', fi: 'Tässä puhelimessa', sv: 'I den här telefonen' },
  shareNamed: {
    en: 'Add %{name} to shared contacts',
    fi: 'Lisää yhteisiin yhteystietoihin: %{name}',
    sv: 'Lägg till %{name} i gemensamma kontakter',
  },
  noMatches: {
    en: 'Nobody matches. Try part of a name or a number.',
    fi: 'Ei osumia. Kokeile nimen tai numeron osaa.',
    sv: 'Inga träffar. Prova en del av ett namn eller nummer.',
  },
  noContacts: {
    en: 'Colleagues and shared contacts show here once they are added.',
    fi: 'Kollegat ja yhteiset yhteystiedot näkyvät tässä, kun niitä on lisätty.',
    sv: 'Kollegor och gemensamma kontakter visas här när de har lagts till.',
  },
  noRecent: {
    en: 'The numbers from your recent calls show here.',
    fi: 'Viimeisimpien puheluidesi numerot näkyvät tässä.',
    sv: 'Här visas numren från dina senaste samtal.',
  },
});
