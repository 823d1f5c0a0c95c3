import type { Wording } from '@shared/language';
import type { CallRefusal } from './events';

const conflict = (code: string, wording: Wording): CallRefusal => ({ status: 409, code, wording });

export const refusals = {
  ended: conflict('call_ended', { en: 'The call has ended.', fi: 'Puhelu on päättynyt.', sv: 'Samtalet är avslutat.' }),
  taken: conflict('call_taken', {
    en: 'A colleague took the call.',
    fi: 'Kollega ehti vastata puheluun.',
    sv: 'En kollega hann ta samtalet.',
  }),
  notWaiting: conflict('not_waiting', {
    en: 'The call is not waiting for an answer right now.',
    fi: 'Puhelu ei juuri nyt odota vastausta.',
    sv: 'Samtalet väntar inte på svar just nu.',
  }),
  notYours: {
    status: 403,
    code: 'not_your_call',
    wording: {
      en: 'Only the member who has the call can do this.',
      fi: 'Tämän voi tehdä vain puhelua hoitava jäsen.',
      sv: 'Bara den som har samtalet kan göra det här.',
    },
  },
  notConnected: conflict('not_connected', {
    en: 'The call is not connected yet.',
    fi: 'Puhelua ei ole vielä yhdistetty.',
    sv: 'Samtalet är inte uppkopplat än.',
  }),
  onHold: conflict('on_hold', {
    en: 'Resume the call first.',
    fi: 'Ota puhelu ensin pois pidosta.',
    sv: 'Återuppta samtalet först.',
  }),
  heldByColleague: conflict('held_by_colleague', {
    en: 'Your colleague has put the call on hold.',
    fi: 'Kollegasi on asettanut puhelun pitoon.',
    sv: 'Din kollega har parkerat samtalet.',
  }),
  notRecorded: conflict('recording_not_allowed', {
    en: 'This call cannot be recorded.',
    fi: 'Tätä puhelua ei voi tallentaa.',
    sv: 'Det här samtalet kan inte spelas in.',
  }),
  ownMobileMissing: conflict('no_mobile', {
    en: 'Add a mobile number that the switchboard may call in Settings first.',
    fi: 'Lisää ensin asetuksissa matkapuhelinnumero, johon vaihde saa soittaa.',
    sv: 'Lägg först till ett mobilnummer som växeln får ringa under Inställningar.',
  }),
  alreadyInCall: conflict('already_in_call', {
    en: 'Finish your own call first.',
    fi: 'Lopeta ensin oma puhelusi.',
    sv: 'Avsluta ditt eget samtal först.',
  }),
  alreadyRung: conflict('being_rung', {
    en: 'Another call is ringing you. Answer or decline it first.',
    fi: 'Sinulle soi toinen puhelu. Vastaa siihen tai hylkää se ensin.',
    sv: 'Ett annat samtal ringer hos dig. Svara på eller avvisa det först.',
  }),
  noDisplayNumber: conflict('no_display_number', {
    en: 'The organisation has no number that may be shown to outsiders.',
    fi: 'Organisaatiolla ei ole numeroa, jonka saa näyttää ulkopuolisille.',
    sv: 'Organisationen har inget nummer som får visas utåt.',
  }),
  unknownTarget: {
    status: 404,
    code: 'not_found',
    wording: {
      en: 'There is no such member or group.',
      fi: 'Jäsentä tai ryhmää ei löydy.',
      sv: 'Medlemmen eller gruppen finns inte.',
    },
  },
  callToSelf: conflict('own_target', {
    en: 'You cannot call yourself.',
    fi: 'Et voi soittaa itsellesi.',
    sv: 'Du kan inte ringa dig själv.',
  }),
  transferToAgent: conflict('own_target', {
    en: 'A call cannot be transferred to the member who has it.',
    fi: 'Puhelua ei voi siirtää sitä hoitavalle jäsenelle.',
    sv: 'Ett samtal kan inte kopplas till den som redan har det.',
  }),
  transferUnderWay: conflict('transfer_under_way', {
    en: 'The call is being transferred.',
    fi: 'Puhelun siirto on kesken.',
    sv: 'Samtalet håller på att kopplas.',
  }),
  noTransfer: conflict('no_transfer', {
    en: 'No announced transfer is under way.',
    fi: 'Välipuhelua ei ole käynnissä.',
    sv: 'Ingen koppling med förfrågan pågår.',
  }),
  notConsulting: conflict('not_consulting', {
    en: 'Your colleague has not answered yet.',
    fi: 'Kollegasi ei ole vielä vastannut.',
    sv: 'Din kollega har inte svarat än.',
  }),
  callerLeft: conflict('caller_left', {
    en: 'The caller has already hung up.',
    fi: 'Soittaja on jo lopettanut puhelun.',
    sv: 'Den som ringde har redan lagt på.',
  }),
  onlyBlind: conflict('only_blind', {
    en: 'Only the member who is in the call can announce a transfer. Choose Blind.',
    fi: 'Välipuhelun voi soittaa vain puhelussa oleva jäsen. Valitse Suora.',
    sv: 'Bara den som är i samtalet kan koppla med förfrågan. Välj Direkt.',
  }),
} satisfies Record<string, CallRefusal>;

const hindrances = {
  busy: { en: 'is busy', fi: 'on varattu', sv: 'är upptagen' },
  away: { en: 'is away', fi: 'on poissa', sv: 'är frånvarande' },
  off_duty: { en: 'is off duty', fi: 'ei ole töissä', sv: 'är inte i tjänst' },
  in_call: { en: 'is in a call', fi: 'on puhelussa', sv: 'är i ett samtal' },
  no_licence: { en: 'has no active licence', fi: 'on ilman voimassa olevaa lisenssiä', sv: 'saknar aktiv licens' },
  no_mobile: { en: 'has no mobile number', fi: 'ei ole antanut matkapuhelinnumeroa', sv: 'saknar mobilnummer' },
} satisfies Record<string, Wording>;

export function memberUnavailable(name: string, reason: keyof typeof hindrances): CallRefusal {
  const { en, fi, sv } = hindrances[reason];
  return conflict('target_unavailable', { en: `${name} ${en}.`, fi: `${name} ${fi}.`, sv: `${name} ${sv}.` });
}

export const groupUnavailable = (name: string) =>
  conflict('target_unavailable', {
    en: `Nobody in ${name} is available.`,
    fi: `Ryhmässä ${name} ei ole ketään tavoitettavissa.`,
    sv: `Ingen i ${name} är tillgänglig.`,
  });
