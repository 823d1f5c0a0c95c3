import type { Wording } from '@shared/language';

/** What the switchboard says by itself. `npm run assets:audio` speaks these into `assets/prompts`. */
export const prompts = {
  accept_call: {
    en: 'Switchboard call. Press 1 to accept.',
    fi: 'Vaihdepuhelu. Hyväksy painamalla 1.',
    sv: 'Växelsamtal. Tryck 1 för att svara.',
  },
  call_taken: {
    en: 'A colleague took the call.',
    fi: 'Kollega vastasi puheluun.',
    sv: 'En kollega tog samtalet.',
  },
  caller_left: {
    en: 'The caller has hung up.',
    fi: 'Soittaja lopetti puhelun.',
    sv: 'Den som ringde har lagt på.',
  },
  unreachable: {
    en: 'The person you are calling cannot be reached right now.',
    fi: 'Tavoittelemasi henkilö ei ole juuri nyt tavoitettavissa.',
    sv: 'Personen du söker kan inte nås just nu.',
  },
  voicemail: {
    en: 'We cannot take your call right now. Please leave a message after the tone.',
    fi: 'Emme pääse juuri nyt vastaamaan. Jätä viesti äänimerkin jälkeen.',
    sv: 'Vi kan inte ta ditt samtal just nu. Lämna ett meddelande efter tonen.',
  },
  recording_notice: {
    en: 'This call is recorded.',
    fi: 'Tämä puhelu tallennetaan.',
    sv: 'Det här samtalet spelas in.',
  },
} as const satisfies Record<string, Wording>;

export type PromptName = keyof typeof prompts;
