import { defineTexts } from '@/lib/i18n/define-texts';

export const callDetailTexts = defineTexts({
  call: { en: 'Call', fi: 'Puhelu', sv: 'Samtal' },
  inbound: { en: 'Incoming call', fi: 'Saapunut puhelu', sv: 'Inkommande samtal' },
  outbound: { en: 'Outgoing call', fi: 'Soitettu puhelu', sv: 'Utgående samtal' },
  internal: { en: 'Internal call', fi: 'Sisäpuhelu', sv: 'Internt samtal' },
  addContact: {
    en: 'Add to shared contacts',
    fi: 'Lisää yhteisiin yhteystietoihin',
    sv: 'Lägg till i gemensamma kontakter',
  },
  handler: { en: 'Handled by', fi: 'Käsittelijä', sv: 'Hanterat av' },
  dialledNumber: { en: 'Number called', fi: 'Soitettu numeroon', sv: 'Uppringt nummer' },
  shownNumber: { en: 'Display number', fi: 'Näkyvä numero', sv: 'Visningsnummer' },
  wait: { en: 'Wait', fi: 'Odotus', sv: 'Väntetid' },
  talk: { en: 'Talk time', fi: 'Puheaika', sv: 'Samtalstid' },

  closed: {
    en: 'The call came outside opening hours.',
    fi: 'Puhelu tuli aukioloaikojen ulkopuolella.',
    sv: 'Samtalet kom utanför öppettiderna.',
  },
  left_in_menu: {
    en: 'The caller got no further than the voice menu.',
    fi: 'Soittaja ei edennyt äänivalikkoa pidemmälle.',
    sv: 'Uppringaren kom inte längre än till talmenyn.',
  },
  nobody_available: {
    en: 'Nobody was available to take the call.',
    fi: 'Kukaan ei ollut tavoitettavissa.',
    sv: 'Ingen var tillgänglig för att ta samtalet.',
  },
  nobody_answered: {
    en: 'Nobody answered the call.',
    fi: 'Kukaan ei vastannut puheluun.',
    sv: 'Ingen svarade på samtalet.',
  },
  busy: { en: 'The number was busy.', fi: 'Numero oli varattu.', sv: 'Numret var upptaget.' },
  invalid_number: { en: 'The number is not in use.', fi: 'Numero ei ole käytössä.', sv: 'Numret är inte i bruk.' },
  cancelled: {
    en: 'The call was ended before it was answered.',
    fi: 'Puhelu lopetettiin ennen kuin siihen vastattiin.',
    sv: 'Samtalet avslutades innan någon svarade.',
  },
  lines_down: { en: 'The phone lines were down.', fi: 'Puhelinlinjat olivat poikki.', sv: 'Telefonlinjerna låg nere.' },
  noMessage: {
    en: 'There is no voicemail to play.',
    fi: 'Kuunneltavaa viestiä ei ole.',
    sv: 'Det finns inget röstmeddelande att lyssna på.',
  },

  conversation: { en: 'Recording', fi: 'Tallenne', sv: 'Inspelning' },
  voicemail: { en: 'Voicemail', fi: 'Vastaajaviesti', sv: 'Röstmeddelande' },
  export: { en: 'Export', fi: 'Lataa', sv: 'Exportera' },
  delete_conversation: {
    en: 'Delete the recording?',
    fi: 'Poistetaanko tallenne?',
    sv: 'Vill du radera inspelningen?',
  },
  delete_voicemail: {
    en: 'Delete the voicemail?',
    fi: 'Poistetaanko vastaajaviesti?',
    sv: 'Vill du radera röstmeddelandet?',
  },
  deleteMessage: {
    en: '%{name}, %{when}. The audio is deleted for everyone, for good. The call stays in the log.',
    fi: '%{name}, %{when}. Poisto on pysyvä ja koskee kaikkia. Puhelu jää lokiin.',
    sv: '%{name}, %{when}. Ljudet raderas permanent för alla. Samtalet finns kvar i loggen.',
  },

  note: { en: 'Shared note', fi: 'Yhteinen muistiinpano', sv: 'Gemensam anteckning' },
  notePlaceholder: { en: 'Write to your colleagues', fi: 'Kirjoita kollegoille', sv: 'Skriv till kollegorna' },
  saveNote: { en: 'Save note', fi: 'Tallenna', sv: 'Spara' },
  noteChanged: {
    en: 'A colleague has just changed the note',
    fi: 'Kollega muutti juuri muistiinpanoa',
    sv: 'En kollega har just ändrat anteckningen',
  },

  timeline: { en: 'Timeline', fi: 'Puhelun kulku', sv: 'Händelseförlopp' },
  earlier: { en: 'Earlier calls with this number', fi: 'Numeron aiemmat puhelut', sv: 'Tidigare samtal med numret' },
  later: { en: 'Later calls with this number', fi: 'Numeron myöhemmät puhelut', sv: 'Senare samtal med numret' },
  showAll: { en: 'All calls with this number', fi: 'Kaikki numeron puhelut', sv: 'Alla samtal med numret' },
});
