import { defineTexts } from '@/lib/i18n/define-texts';

// A name cannot be inflected, so the Finnish sentences leave each one in the nominative.
export const timelineTexts = defineTexts({
  route_member: {
    en: 'The call went to %{name}.',
    fi: 'Puhelu ohjattiin henkilölle %{name}.',
    sv: 'Samtalet gick till %{name}.',
  },
  route_group: {
    en: 'The call went to the group %{name}.',
    fi: 'Puhelu ohjattiin ryhmään %{name}.',
    sv: 'Samtalet gick till gruppen %{name}.',
  },
  route_menu: {
    en: 'The caller heard the menu “%{name}”.',
    fi: 'Soittaja kuuli valikon ”%{name}”.',
    sv: 'Uppringaren hörde menyn ”%{name}”.',
  },
  route_message: {
    en: 'The caller heard the message “%{name}”.',
    fi: 'Soittaja kuuli tiedotteen ”%{name}”.',
    sv: 'Uppringaren hörde meddelandet ”%{name}”.',
  },
  why_closed: { en: 'Outside opening hours', fi: 'Aukioloaikojen ulkopuolella', sv: 'Utanför öppettiderna' },
  why_invalid: {
    en: 'After too many wrong keys',
    fi: 'Liian monta väärää valintaa',
    sv: 'Efter för många felaktiga val',
  },
  why_overflow: { en: 'Overflow from the group', fi: 'Ylivuoto ryhmästä', sv: 'Vidare från gruppen' },
  why_fallback: {
    en: 'The member could not be reached',
    fi: 'Jäsentä ei tavoitettu',
    sv: 'Medlemmen gick inte att nå',
  },
  why_returned: {
    en: 'Back from an unanswered transfer',
    fi: 'Palautui, koska siirtoon ei vastattu',
    sv: 'Tillbaka efter en obesvarad koppling',
  },
  why_dead_end: {
    en: 'There was nowhere else to try',
    fi: 'Muita kohteita ei ollut jäljellä',
    sv: 'Det fanns inget annat att prova',
  },
  digit: {
    en: 'The caller pressed %{digit}.',
    fi: 'Soittaja painoi näppäintä %{digit}.',
    sv: 'Uppringaren tryckte %{digit}.',
  },
  wrongDigit: {
    en: 'The caller pressed %{digit}, which leads nowhere.',
    fi: 'Soittaja painoi näppäintä %{digit}, joka ei ole käytössä.',
    sv: 'Uppringaren tryckte %{digit}, som inte används.',
  },
  noDigit: {
    en: 'The caller pressed nothing.',
    fi: 'Soittaja ei valinnut mitään.',
    sv: 'Uppringaren gjorde inget val.',
  },
  memberUnavailable: {
    en: '%{name} was not available.',
    fi: '%{name} ei ollut tavoitettavissa.',
    sv: '%{name} var inte tillgänglig.',
  },
  groupUnavailable: {
    en: 'Nobody in %{name} was available.',
    fi: 'Ryhmässä %{name} ei ollut ketään tavoitettavissa.',
    sv: 'Ingen i %{name} var tillgänglig.',
  },
  queue: {
    en: 'The caller waited in line for %{name}.',
    fi: 'Soittaja jäi jonoon: %{name}.',
    sv: 'Uppringaren köade till %{name}.',
  },
  ring: { en: 'The call rang for %{name}.', fi: 'Puhelin soi: %{name}.', sv: 'Det ringde hos %{name}.' },
  others: { en: '%{count} others', fi: '%{count} muuta', sv: '%{count} andra' },
  declined: { en: '%{name} declined.', fi: '%{name} hylkäsi puhelun.', sv: '%{name} avvisade samtalet.' },
  busy: { en: '%{name} was busy.', fi: '%{name} oli varattu.', sv: '%{name} var upptagen.' },
  no_answer: {
    en: { one: '%{name} did not answer.', other: '%{name} did not answer.' },
    fi: { one: '%{name} ei vastannut.', other: '%{name} eivät vastanneet.' },
    sv: { one: '%{name} svarade inte.', other: '%{name} svarade inte.' },
  },
  not_accepted: {
    en: '%{name} did not accept the call.',
    fi: '%{name} ei hyväksynyt puhelua.',
    sv: '%{name} tog inte emot samtalet.',
  },
  notAcceptedWhy: {
    en: 'The phone picked up, perhaps by its own voicemail',
    fi: 'Puheluun saattoi vastata liittymän oma vastaaja',
    sv: 'Telefonen svarade, kanske med sin egen röstbrevlåda',
  },
  unreachable: {
    en: '%{name} could not be reached.',
    fi: '%{name}: puhelimeen ei saatu yhteyttä.',
    sv: '%{name} gick inte att nå.',
  },
  network: {
    en: 'The phone network refused to ring %{name}.',
    fi: '%{name}: puhelinverkko hylkäsi soiton.',
    sv: 'Telefonnätet avvisade samtalet till %{name}.',
  },
  cancelled: {
    en: 'The call stopped ringing for %{name}.',
    fi: 'Puhelin lakkasi soimasta: %{name}.',
    sv: 'Det slutade ringa hos %{name}.',
  },
  answer: { en: '%{name} answered.', fi: '%{name} vastasi.', sv: '%{name} svarade.' },
  caller: { en: 'The caller', fi: 'Soittaja', sv: 'Uppringaren' },
  called: { en: 'The other party', fi: 'Vastapuoli', sv: 'Motparten' },
  hold: {
    en: '%{name} put the call on hold.',
    fi: '%{name} asetti puhelun pitoon.',
    sv: '%{name} parkerade samtalet.',
  },
  resume: { en: '%{name} resumed the call.', fi: '%{name} jatkoi puhelua.', sv: '%{name} återupptog samtalet.' },
  toMember: { en: 'to %{name}', fi: 'henkilölle %{name}', sv: 'till %{name}' },
  toGroup: { en: 'to the group %{name}', fi: 'ryhmään %{name}', sv: 'till gruppen %{name}' },
  forwarded: {
    en: '%{name} forwarded the waiting call %{to}.',
    fi: '%{name} ohjasi odottavan puhelun %{to}.',
    sv: '%{name} styrde det väntande samtalet vidare %{to}.',
  },
  blind: {
    en: '%{name} transferred the call %{to}.',
    fi: '%{name} siirsi puhelun %{to}.',
    sv: '%{name} kopplade samtalet %{to}.',
  },
  announced: {
    en: '%{name} began an announced transfer %{to}.',
    fi: '%{name} soitti välipuhelun %{to}.',
    sv: '%{name} gjorde en förfrågan %{to}.',
  },
  takenOver: {
    en: '%{name} took over the call from %{from}.',
    fi: '%{name} sai puhelun henkilöltä %{from}.',
    sv: '%{name} tog över samtalet från %{from}.',
  },
  taken: { en: '%{name} took the call.', fi: '%{name} otti puhelun.', sv: '%{name} tog samtalet.' },
  transfer_cancelled: {
    en: 'The transfer %{to} was cancelled.',
    fi: 'Siirto %{to} peruttiin.',
    sv: 'Kopplingen %{to} avbröts.',
  },
  transfer_failed: {
    en: 'The transfer %{to} did not go through.',
    fi: 'Siirto %{to} ei onnistunut.',
    sv: 'Kopplingen %{to} lyckades inte.',
  },
  quoted: { en: '“%{text}”', fi: '”%{text}”', sv: '”%{text}”' },
  record_start: { en: 'Recording started.', fi: 'Tallennus alkoi.', sv: 'Inspelningen började.' },
  record_stop: { en: 'Recording stopped.', fi: 'Tallennus päättyi.', sv: 'Inspelningen avslutades.' },
  record_start_by: {
    en: '%{name} turned recording on.',
    fi: '%{name} käynnisti tallennuksen.',
    sv: '%{name} slog på inspelningen.',
  },
  record_stop_by: {
    en: '%{name} paused recording.',
    fi: '%{name} keskeytti tallennuksen.',
    sv: '%{name} pausade inspelningen.',
  },
  voicemail: {
    en: 'Voicemail began to record.',
    fi: 'Vastaaja alkoi äänittää.',
    sv: 'Röstbrevlådan började spela in.',
  },
  fault_missing_audio: {
    en: 'A voice message could not be played.',
    fi: 'Tiedotetta ei voitu toistaa.',
    sv: 'Ett talmeddelande gick inte att spela upp.',
  },
  fault_recording: { en: 'Recording failed.', fi: 'Tallennus epäonnistui.', sv: 'Inspelningen misslyckades.' },
  hangUp: { en: '%{name} hung up.', fi: '%{name} lopetti puhelun.', sv: '%{name} lade på.' },
  hangUpInMenu: {
    en: 'The caller hung up in the menu “%{name}”.',
    fi: 'Soittaja lopetti puhelun valikossa ”%{name}”.',
    sv: 'Uppringaren lade på i menyn ”%{name}”.',
  },
  end_member: { en: 'The call ended.', fi: 'Puhelu päättyi.', sv: 'Samtalet avslutades.' },
  end_switchboard: {
    en: 'The switchboard ended the call.',
    fi: 'Vaihde lopetti puhelun.',
    sv: 'Växeln avslutade samtalet.',
  },
  end_time_limit: {
    en: 'The call reached its longest allowed length.',
    fi: 'Puhelun enimmäiskesto täyttyi.',
    sv: 'Samtalet nådde sin längsta tillåtna tid.',
  },
  end_fault: {
    en: 'A fault in the phone system cut the call off.',
    fi: 'Puhelu katkesi puhelinjärjestelmän vikaan.',
    sv: 'Samtalet bröts av ett fel i telefonsystemet.',
  },
});
