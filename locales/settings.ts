import { defineTexts } from '@/lib/i18n/define-texts';

export const settingsTexts = defineTexts({
  title: { en: 'Settings', fi: 'Asetukset', sv: 'Inställningar' },
  admin: { en: 'Admin', fi: 'Hallinta', sv: 'Administration' },
  adminHint: {
    en: 'Numbers, members, groups, menus and more',
    fi: 'Numerot, jäsenet, ryhmät ja valikot',
    sv: 'Nummer, medlemmar, grupper, menyer med mera',
  },
  profile: { en: 'Profile', fi: 'Profiili', sv: 'Profil' },
  mobile: { en: 'Mobile number', fi: 'Matkapuhelinnumero', sv: 'Mobilnummer' },
  mobileHint: {
    en: 'Calls ring on this SIM. Nobody outside the company sees it.',
    fi: 'Puhelut hälyttävät tässä liittymässä. Numero ei näy yrityksen ulkopuolelle.',
    sv: 'Samtalen kommer till det här numret. Ingen utanför företaget ser det.',
  },
  noMobile: { en: 'Add your mobile number', fi: 'Lisää matkapuhelinnumerosi', sv: 'Lägg till ditt mobilnummer' },

  calls: { en: 'Calls', fi: 'Puhelut', sv: 'Samtal' },
  answering: { en: 'Answering', fi: 'Vastaaminen', sv: 'Svarssätt' },
  answeringHint: {
    en: 'How you accept calls, and where missed ones go',
    fi: 'Puhelun hyväksyminen ja vastaamattomien ohjaus',
    sv: 'Hur du tar emot samtal och vart obesvarade går',
  },
  connectOnPickup: {
    en: 'Connect as soon as I pick up',
    fi: 'Yhdistä heti, kun vastaan',
    sv: 'Koppla fram så fort jag svarar',
  },
  connectHint: {
    en: 'Otherwise you also tap Answer or press 1.',
    fi: 'Muuten hyväksyt puhelun Vastaa-painikkeella tai näppäimellä 1.',
    sv: 'Annars tar du emot samtalet med Svara eller genom att trycka 1.',
  },
  connectWarning: {
    en: 'Use this only if your SIM has no voicemail. When your phone is off, the voicemail would take the call from your colleagues.',
    fi: 'Käytä tätä vain, jos liittymässäsi ei ole vastaajaa. Muuten vastaaja vie puhelun kollegoiltasi, kun puhelimesi on kiinni.',
    sv: 'Använd det här bara om ditt abonnemang saknar mobilsvar. När telefonen är avstängd skulle mobilsvaret ta samtalet från dina kollegor.',
  },
  fallback: {
    en: 'Unanswered direct calls go to',
    fi: 'Vastaamattomien suorien puheluiden kohde',
    sv: 'Obesvarade direktsamtal går till',
  },
  fallbackHint: {
    en: 'The caller first hears that the person cannot be reached, and any return time.',
    fi: 'Soittaja kuulee ensin, ettei henkilö ole tavoitettavissa, sekä mahdollisen paluuajan.',
    sv: 'Den som ringer får först höra att personen inte kan nås, och eventuell återkomsttid.',
  },
  voicemail: { en: 'Voicemail', fi: 'Vastaaja', sv: 'Röstbrevlåda' },
  workingHours: { en: 'Working hours', fi: 'Työajat', sv: 'Arbetstider' },
  anyHour: {
    en: 'Calls can ring at any hour',
    fi: 'Puhelut hälyttävät kellon ympäri',
    sv: 'Samtal kan komma dygnet runt',
  },
  useHours: { en: 'Ring only in my working hours', fi: 'Puhelut vain työaikana', sv: 'Samtal bara under arbetstid' },
  useHoursHint: {
    en: 'Outside them you are Off duty, unless you tap Available.',
    fi: 'Muulloin tilasi on Ei töissä, ellet valitse Tavoitettavissa.',
    sv: 'Övrig tid är du Ej i tjänst, om du inte väljer Tillgänglig.',
  },
  dayOff: { en: 'Day off', fi: 'Vapaa', sv: 'Ledig' },

  app: { en: 'App', fi: 'Sovellus', sv: 'App' },
  language: { en: 'Language', fi: 'Kieli', sv: 'Språk' },
  deviceLanguage: { en: 'Same as the device', fi: 'Sama kuin laitteessa', sv: 'Samma som enheten' },
  appearance: { en: 'Appearance', fi: 'Ulkoasu', sv: 'Utseende' },
  system: { en: 'Automatic', fi: 'Automaattinen', sv: 'Automatiskt' },
  light: { en: 'Light', fi: 'Vaalea', sv: 'Ljust' },
  dark: { en: 'Dark', fi: 'Tumma', sv: 'Mörkt' },

  permissions: { en: 'Permissions', fi: 'Käyttöoikeudet', sv: 'Behörigheter' },
  granted: { en: 'Allowed', fi: 'Sallittu', sv: 'Tillåtet' },
  denied: { en: 'Denied', fi: 'Estetty', sv: 'Nekat' },
  undetermined: { en: 'Allow', fi: 'Salli', sv: 'Tillåt' },
  contacts: { en: 'Contact access', fi: 'Yhteystiedot', sv: 'Kontakter' },
  contactsUse: {
    en: 'Names callers from your own contacts, on this phone only.',
    fi: 'Tunnistaa soittajat omista yhteystiedoistasi vain tässä puhelimessa.',
    sv: 'Visar namn från dina egna kontakter, bara i den här telefonen.',
  },
  contactsDenied: {
    en: 'Callers are identified from shared contacts only. Allow access in the system settings to use your own too.',
    fi: 'Soittajat tunnistetaan vain yhteisistä yhteystiedoista. Salli käyttö järjestelmän asetuksista, niin myös omasi ovat käytössä.',
    sv: 'De som ringer identifieras bara med gemensamma kontakter. Tillåt åtkomst i systeminställningarna för att även använda dina egna.',
  },
  contactsUnavailable: {
    en: 'Not on this device. Callers are identified from shared contacts.',
    fi: 'Ei käytettävissä tällä laitteella. Soittajat tunnistetaan yhteisistä yhteystiedoista.',
    sv: 'Stöds inte på den här enheten. De som ringer identifieras med gemensamma kontakter.',
  },
  microphone: { en: 'Microphone', fi: 'Mikrofoni', sv: 'Mikrofon' },
  microphoneUse: {
    en: 'For calling from the app and recording messages.',
    fi: 'Sovelluksesta soittamiseen ja tiedotteiden äänittämiseen.',
    sv: 'För att ringa från appen och spela in meddelanden.',
  },
  microphoneDenied: {
    en: 'Calling from the app is turned off. Allow it in the system settings.',
    fi: 'Sovelluksesta ei voi soittaa. Salli käyttö järjestelmän asetuksista.',
    sv: 'Det går inte att ringa från appen. Tillåt åtkomst i systeminställningarna.',
  },
  microphoneUnavailable: {
    en: 'This device has none. You can still call.',
    fi: 'Tässä laitteessa ei ole mikrofonia. Voit silti soittaa.',
    sv: 'Enheten har ingen. Du kan ändå ringa.',
  },
  push: { en: 'Notifications', fi: 'Ilmoitukset', sv: 'Aviseringar' },
  pushUse: {
    en: 'Show who is calling when the app is closed.',
    fi: 'Näyttävät soittajan, kun sovellus on suljettu.',
    sv: 'Visar vem som ringer när appen är stängd.',
  },
  pushDenied: {
    en: 'The app won’t ring while it is closed. Allow them in the system settings.',
    fi: 'Sovellus ei hälytä suljettuna. Salli ilmoitukset järjestelmän asetuksista.',
    sv: 'Appen ringer inte när den är stängd. Tillåt dem i systeminställningarna.',
  },
  pushUnavailable: {
    en: 'Not on this device. Keep Luuri open to see calls here.',
    fi: 'Ei käytettävissä tällä laitteella. Pidä Luuri auki, niin näet puhelut.',
    sv: 'Stöds inte på den här enheten. Ha Luuri öppet för att se samtal här.',
  },

  signOutTitle: {
    en: 'Sign out of this device?',
    fi: 'Kirjaudutaanko ulos tältä laitteelta?',
    sv: 'Vill du logga ut från den här enheten?',
  },
  signOutMessage: {
    en: 'Your mobile goes on ringing for as long as you are Available.',
    fi: 'Puhelimesi hälyttää edelleen niin kauan kuin olet tavoitettavissa.',
    sv: 'Din mobil fortsätter att ringa så länge du är tillgänglig.',
  },
  signOutPending: {
    en: 'Your latest change of state has not been sent, and will be lost.',
    fi: 'Viimeisintä tilamuutostasi ei ole lähetetty, ja se menetetään.',
    sv: 'Din senaste statusändring har inte skickats och går förlorad.',
  },
  licensedUntil: {
    en: 'Licensed until %{day}',
    fi: 'Lisenssi voimassa %{day} asti',
    sv: 'Licensen gäller till %{day}',
  },
});
