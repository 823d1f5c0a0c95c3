import type { Wording } from '@shared/language';

export const unansweredWording = {
  closed: { en: 'Closed', fi: 'Suljettu', sv: 'Stängt' },
  left_in_menu: { en: 'Left in the menu', fi: 'Lopetti valikossa', sv: 'Lade på i menyn' },
  nobody_available: { en: 'Nobody available', fi: 'Ei ketään tavoitettavissa', sv: 'Ingen tillgänglig' },
  nobody_answered: { en: 'Nobody answered', fi: 'Kukaan ei vastannut', sv: 'Ingen svarade' },
} satisfies Record<string, Wording>;

/** A report's figures have the same names on the screen and in the CSV file. */
export const reportWording = {
  calls: { en: 'Calls', fi: 'Puhelut', sv: 'Samtal' },
  inbound: { en: 'Incoming', fi: 'Saapuneet', sv: 'Inkommande' },
  outbound: { en: 'Outgoing', fi: 'Soitetut', sv: 'Utgående' },
  internal: { en: 'Internal', fi: 'Sisäiset', sv: 'Interna' },
  answered: { en: 'Answered', fi: 'Vastatut', sv: 'Besvarade' },
  missed: { en: 'Missed', fi: 'Vastaamattomat', sv: 'Missade' },
  voicemail: { en: 'Voicemail', fi: 'Vastaajaan', sv: 'Röstbrevlåda' },
  answeredPercent: { en: 'Answered %', fi: 'Vastausprosentti', sv: 'Svarsandel' },
  averageWaitSec: { en: 'Average wait', fi: 'Odotus keskimäärin', sv: 'Väntetid i snitt' },
  averageTalkSec: { en: 'Average talk', fi: 'Puheaika keskimäärin', sv: 'Samtalstid i snitt' },
  talkSec: { en: 'Talk time', fi: 'Puheaika', sv: 'Samtalstid' },
  member: { en: 'Member', fi: 'Jäsen', sv: 'Medlem' },
  group: { en: 'Group', fi: 'Ryhmä', sv: 'Grupp' },
  ...unansweredWording,
} satisfies Record<string, Wording>;
