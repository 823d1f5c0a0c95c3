import { defineTexts } from '@/lib/i18n/define-texts';

export const adminTexts = defineTexts({
  title: { en: 'Admin', fi: 'Hallinta', sv: 'Administration' },
  setUp: { en: 'Set-up', fi: 'Määritykset', sv: 'Konfiguration' },
  Numbers: { en: 'Numbers', fi: 'Numerot', sv: 'Nummer' },
  Members: { en: 'Members', fi: 'Jäsenet', sv: 'Medlemmar' },
  Groups: { en: 'Groups', fi: 'Ryhmät', sv: 'Grupper' },
  Menus: { en: 'Voice menus', fi: 'Äänivalikot', sv: 'Talmenyer' },
  Messages: { en: 'Voice messages', fi: 'Tiedotteet', sv: 'Tal­meddelanden' },
  Schedules: { en: 'Schedules', fi: 'Aukioloajat', sv: 'Öppettider' },
  Contacts: { en: 'Shared contacts', fi: 'Yhteystiedot', sv: 'Kontakter' },
  Organisation: { en: 'Organisation', fi: 'Organisaatio', sv: 'Organisation' },
  Audit: { en: 'Audit trail', fi: 'Muutosloki', sv: 'Ändringslogg' },

  linesUp: { en: 'The phone lines are up', fi: 'Puhelinlinjat toimivat', sv: 'Telefonlinjerna fungerar' },
  linesDown: { en: 'The phone lines are down', fi: 'Puhelinlinjoissa on häiriö', sv: 'Telefonlinjerna ligger nere' },
  linesUnknown: {
    en: 'Checking the phone lines…',
    fi: 'Tarkistetaan puhelinlinjoja…',
    sv: 'Kontrollerar telefonlinjerna…',
  },
  phone_system_down: {
    en: 'The phone system does not answer, so calls are not coming through Luuri. Tell your operator.',
    fi: 'Puhelinjärjestelmä ei vastaa, joten puhelut eivät kulje Luurin kautta. Ilmoita asiasta operaattorillesi.',
    sv: 'Telefonsystemet svarar inte, så inga samtal går genom Luuri. Kontakta din operatör.',
  },
  trunk_down: {
    en: 'The link to the phone network is broken, so calls may not get through. Tell your operator.',
    fi: 'Yhteys puhelinverkkoon on poikki, joten puhelut eivät välttämättä yhdisty. Ilmoita asiasta operaattorillesi.',
    sv: 'Förbindelsen till telefonnätet är bruten, så samtal kanske inte kommer fram. Kontakta din operatör.',
  },

  liveCalls: { en: 'Calls now', fi: 'Puheluita nyt', sv: 'Samtal nu' },
  waiting: { en: '%{count} waiting', fi: '%{count} odottaa', sv: '%{count} väntar' },
  available: { en: 'Available now', fi: 'Tavoitettavissa nyt', sv: 'Tillgängliga nu' },
  ofMembers: {
    en: { one: 'of 1 member', other: 'of %{count} members' },
    fi: '%{count} jäsenestä',
    sv: { one: 'av 1 medlem', other: 'av %{count} medlemmar' },
  },
  callsToday: { en: 'Incoming today', fi: 'Saapuneita tänään', sv: 'Inkommande i dag' },
  answered: { en: '%{percent} answered', fi: '%{percent} vastattu', sv: '%{percent} besvarade' },
  missedToday: { en: 'Missed today', fi: 'Vastaamatta tänään', sv: 'Missade i dag' },
  voicemails: { en: 'and %{count} to voicemail', fi: 'ja %{count} vastaajaan', sv: 'och %{count} till röstbrevlådan' },
  testCallHint: {
    en: 'Hear what your callers hear',
    fi: 'Kokeile, mitä soittaja kuulee',
    sv: 'Prova hur det är att ringa er',
  },

  attention: { en: 'Needs attention', fi: 'Vaatii huomiota', sv: 'Behöver åtgärdas' },
  missingAudio: {
    en: 'The audio is missing, so callers do not hear it.',
    fi: 'Ääni puuttuu, joten soittajat eivät kuule tiedotetta.',
    sv: 'Ljudet saknas, så de som ringer hör inte meddelandet.',
  },
  outdatedGreeting: {
    en: 'The keys have changed. Check the greeting.',
    fi: 'Näppäimet ovat muuttuneet. Tarkista tervehdys.',
    sv: 'Knapparna har ändrats. Kontrollera hälsningen.',
  },
  emptyGroup: { en: 'The group has no members.', fi: 'Ryhmässä ei ole jäseniä.', sv: 'Gruppen har inga medlemmar.' },
  noMobile: {
    en: 'No mobile number, so they cannot be rung.',
    fi: 'Matkapuhelinnumero puuttuu, joten puhelut eivät hälytä.',
    sv: 'Mobilnummer saknas, så inga samtal kan kopplas fram.',
  },
  noLicence: { en: 'No active licence.', fi: 'Ei voimassa olevaa lisenssiä.', sv: 'Ingen giltig licens.' },
  licenceEnding: { en: 'The licence ends on %{day}.', fi: 'Lisenssi päättyy %{day}.', sv: 'Licensen går ut %{day}.' },

  firstNumberHint: {
    en: 'Calls start to arrive as soon as a number leads to a person, a group or a menu.',
    fi: 'Puhelut alkavat saapua heti, kun numero on ohjattu henkilölle, ryhmälle tai valikkoon.',
    sv: 'Samtalen börjar komma så snart ett nummer leder till en person, en grupp eller en meny.',
  },
  checklist: { en: 'To get phones ringing', fi: 'Näin saat puhelimet soimaan', sv: 'Så får du telefonerna att ringa' },
  promptLanguage: {
    en: 'Check the switchboard’s language',
    fi: 'Tarkista vaihteen kieli',
    sv: 'Kontrollera växelns språk',
  },
  promptLanguageHint: {
    en: 'It now speaks %{language} to callers.',
    fi: 'Soittajien kuulema kieli on nyt %{language}.',
    sv: 'Nu talar den %{language} med dem som ringer.',
  },
  ownMobile: { en: 'Give your mobile number', fi: 'Anna matkapuhelinnumerosi', sv: 'Ange ditt mobilnummer' },
  ownMobileHint: {
    en: 'Calls ring on your ordinary SIM.',
    fi: 'Puhelut hälyttävät tavallisessa liittymässäsi.',
    sv: 'Samtalen kommer till ditt vanliga abonnemang.',
  },
  colleagues: { en: 'Invite your colleagues', fi: 'Kutsu kollegasi', sv: 'Bjud in dina kollegor' },
  colleaguesHint: {
    en: 'Each gets an invitation by e-mail.',
    fi: 'Jokainen saa kutsun sähköpostiinsa.',
    sv: 'Var och en får en inbjudan per e-post.',
  },
  firstGroup: { en: 'Make a group', fi: 'Luo ryhmä', sv: 'Skapa en grupp' },
  firstGroupHint: {
    en: 'One number can then ring several people.',
    fi: 'Silloin sama puhelu voi hälyttää usealle henkilölle.',
    sv: 'Då kan ett nummer ringa hos flera.',
  },
});
