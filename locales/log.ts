import { defineTexts } from '@/lib/i18n/define-texts';
import { unansweredWording } from '@shared/log/report-wording';

export const logTexts = defineTexts({
  title: { en: 'Log', fi: 'Loki', sv: 'Logg' },
  all: { en: 'All', fi: 'Kaikki', sv: 'Alla' },
  search: { en: 'Search by name or number', fi: 'Hae nimellä tai numerolla', sv: 'Sök namn eller nummer' },
  chooseCall: {
    en: 'The call that you choose opens here.',
    fi: 'Valitsemasi puhelu avautuu tähän.',
    sv: 'Samtalet du väljer öppnas här.',
  },
  empty: { en: 'No calls yet', fi: 'Ei vielä puheluita', sv: 'Inga samtal ännu' },
  emptyHint: {
    en: 'Every company call appears here as soon as it ends.',
    fi: 'Yrityksen puhelut näkyvät tässä heti, kun ne päättyvät.',
    sv: 'Företagets alla samtal visas här så fort de har avslutats.',
  },
  makeCall: { en: 'Make a call', fi: 'Soita puhelu', sv: 'Ring ett samtal' },
  noMatches: { en: 'No matching calls', fi: 'Puheluita ei löytynyt', sv: 'Inga samtal hittades' },
  noMatchesHint: {
    en: 'Try another search, or fewer filters.',
    fi: 'Kokeile toista hakua tai poista rajauksia.',
    sv: 'Prova en annan sökning eller färre filter.',
  },
  clearFilters: { en: 'Show all calls', fi: 'Näytä kaikki puhelut', sv: 'Visa alla samtal' },
  newCalls: {
    en: { one: '1 new call', other: '%{count} new calls' },
    fi: { one: '1 uusi puhelu', other: '%{count} uutta puhelua' },
    sv: { one: '1 nytt samtal', other: '%{count} nya samtal' },
  },
  recordedBadge: { en: 'REC', fi: 'REC', sv: 'REC' },
  recorded: { en: 'Recorded', fi: 'Tallenne', sv: 'Inspelat' },
  messageLeft: { en: 'Message', fi: 'Viesti', sv: 'Meddelande' },
  note: { en: 'Note', fi: 'Muistiinpano', sv: 'Anteckning' },

  dates: { en: 'Dates', fi: 'Aika', sv: 'Datum' },
  number: { en: 'Number', fi: 'Numero', sv: 'Nummer' },
  member: { en: 'Member', fi: 'Jäsen', sv: 'Medlem' },
  group: { en: 'Group', fi: 'Ryhmä', sv: 'Grupp' },
  direction: { en: 'Direction', fi: 'Suunta', sv: 'Riktning' },
  outcome: { en: 'Outcome', fi: 'Tulos', sv: 'Resultat' },
  reason: { en: 'Why unanswered', fi: 'Miksi ei vastattu', sv: 'Orsak' },
  hour: { en: 'Time of day', fi: 'Kellonaika', sv: 'Tid på dygnet' },
  formerMember: { en: 'Former member', fi: 'Entinen jäsen', sv: 'Tidigare medlem' },

  inbound: { en: 'Incoming', fi: 'Saapunut', sv: 'Inkommande' },
  outbound: { en: 'Outgoing', fi: 'Soitettu', sv: 'Utgående' },
  internal: { en: 'Internal', fi: 'Sisäinen', sv: 'Internt' },
  answered: { en: 'Answered', fi: 'Vastattu', sv: 'Besvarat' },
  missed: { en: 'Missed', fi: 'Vastaamaton', sv: 'Missat' },
  voicemail: { en: 'Voicemail', fi: 'Vastaaja', sv: 'Röstbrevlåda' },
  failed: { en: 'Failed', fi: 'Epäonnistui', sv: 'Misslyckades' },
  noAnswer: { en: 'No answer', fi: 'Ei vastausta', sv: 'Inget svar' },
  inProgress: { en: 'In progress', fi: 'Käynnissä', sv: 'Pågår' },

  ...unansweredWording,
  busy: { en: 'Busy', fi: 'Varattu', sv: 'Upptaget' },
  invalid_number: { en: 'Number not in use', fi: 'Numero ei käytössä', sv: 'Numret är inte i bruk' },
  cancelled: { en: 'Cancelled', fi: 'Peruttu', sv: 'Avbrutet' },
  lines_down: { en: 'Lines down', fi: 'Linjavika', sv: 'Linjefel' },
});

export const periodTexts = defineTexts({
  period: { en: 'Period', fi: 'Ajanjakso', sv: 'Period' },
  today: { en: 'Today', fi: 'Tänään', sv: 'I dag' },
  week: { en: '7 days', fi: '7 päivää', sv: '7 dagar' },
  month: { en: '30 days', fi: '30 päivää', sv: '30 dagar' },
  custom: { en: 'Custom', fi: 'Muu', sv: 'Annan' },
  from: { en: 'First day', fi: 'Ensimmäinen päivä', sv: 'Första dagen' },
  to: { en: 'Last day', fi: 'Viimeinen päivä', sv: 'Sista dagen' },
  show: { en: 'Show', fi: 'Näytä', sv: 'Visa' },
});

export const callBackTexts = defineTexts({
  title: { en: 'To call back', fi: 'Soitettavat', sv: 'Att ringa upp' },
  empty: { en: 'Nobody is waiting for a call', fi: 'Kukaan ei odota soittoa', sv: 'Ingen väntar på att bli uppringd' },
  emptyHint: {
    en: 'Missed calls and voicemails stay here until someone has reached the caller.',
    fi: 'Vastaamattomat puhelut ja vastaajaviestit pysyvät täällä, kunnes soittaja on tavoitettu.',
    sv: 'Missade samtal och röstmeddelanden ligger kvar här tills någon har nått uppringaren.',
  },
  times: { en: '%{count} calls', fi: '%{count} puhelua', sv: '%{count} samtal' },
  callBack: { en: 'Call back', fi: 'Soita', sv: 'Ring upp' },
  take: { en: 'Take', fi: 'Varaa', sv: 'Ta hand om' },
  release: { en: 'Release', fi: 'Vapauta', sv: 'Släpp' },
  clear: { en: 'Mark as handled', fi: 'Merkitse hoidetuksi', sv: 'Markera som hanterat' },
  clearTitle: { en: 'Mark as handled?', fi: 'Merkitäänkö hoidetuksi?', sv: 'Vill du markera som hanterat?' },
  clearMessage: {
    en: '%{name} leaves the list for everyone. The calls stay in the log.',
    fi: '%{name} poistuu kaikkien listalta. Puhelut jäävät lokiin.',
    sv: '%{name} försvinner från allas lista. Samtalen finns kvar i loggen.',
  },
  takenByMe: { en: 'You are calling back', fi: 'Sinä soitat takaisin', sv: 'Du ringer upp' },
  takenBy: { en: '%{name} is calling back', fi: '%{name} soittaa takaisin', sv: '%{name} ringer upp' },
  callAnyway: { en: 'Call anyway', fi: 'Soita silti', sv: 'Ring ändå' },
  callAnywayMessage: {
    en: 'The caller may get two calls.',
    fi: 'Samaan numeroon saatetaan soittaa kahdesti.',
    sv: 'Personen kan bli uppringd två gånger.',
  },
});
