import { defineTexts } from '@/lib/i18n/define-texts';

export const routeMapTexts = defineTexts({
  number: { en: 'Number', fi: 'Numero', sv: 'Nummer' },
  open: { en: 'When open', fi: 'Aukioloaikana', sv: 'När det är öppet' },
  closed: { en: 'When closed', fi: 'Suljettuna', sv: 'När det är stängt' },
  now: { en: 'Now', fi: 'Nyt', sv: 'Nu' },
  timeout: { en: 'No key', fi: 'Ei valintaa', sv: 'Inget val' },
  invalid: { en: 'Too many wrong keys', fi: 'Liikaa vääriä valintoja', sv: 'För många felaktiga val' },
  no_choice: { en: 'No key, or wrong keys', fi: 'Ei valintaa tai väärä valinta', sv: 'Inget eller felaktigt val' },
  unanswered: { en: 'No answer', fi: 'Ei vastausta', sv: 'Inget svar' },
  toVoicemail: { en: 'No answer: voicemail', fi: 'Ei vastausta: vastaaja', sv: 'Inget svar: röstbrevlåda' },
  nobody: { en: 'Nobody available', fi: 'Ei ketään tavoitettavissa', sv: 'Ingen tillgänglig' },
  nobodyIn: {
    en: 'Nobody is available right now in %{names}.',
    fi: 'Juuri nyt kukaan ei ole tavoitettavissa: %{names}.',
    sv: 'Just nu är ingen tillgänglig i %{names}.',
  },
  repeated: {
    en: 'Goes on as elsewhere on this map',
    fi: 'Jatko näkyy muualla kartalla',
    sv: 'Fortsätter på annat håll på kartan',
  },
  deeper: { en: 'Follow on from here', fi: 'Jatka tästä', sv: 'Fortsätt härifrån' },
  higher: { en: 'Back up the map', fi: 'Takaisin ylemmäs', sv: 'Tillbaka uppåt på kartan' },
  unreached: {
    en: 'Menus that no number leads to',
    fi: 'Valikot, joihin mikään numero ei ohjaa',
    sv: 'Menyer som inget nummer leder till',
  },
  gone: { en: 'This no longer exists', fi: 'Tätä ei enää ole', sv: 'Det här finns inte längre' },
  goneHow: {
    en: 'Go back and choose another number or menu.',
    fi: 'Palaa takaisin ja valitse toinen numero tai valikko.',
    sv: 'Gå tillbaka och välj ett annat nummer eller en annan meny.',
  },
});
