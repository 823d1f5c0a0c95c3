import { defineTexts } from '@/lib/i18n/define-texts';

export const testCallTexts = defineTexts({
  harmless: {
    en: 'Rings nobody, logs nothing',
    fi: 'Ei hälytä eikä näy lokissa',
    sv: 'Stör ingen och loggas inte',
  },
  intro: {
    en: 'Be your own caller: hear the greetings, press keys and see whose phone would ring.',
    fi: 'Kokeile soittajana: kuuntele tervehdykset, paina näppäimiä ja katso, kenen puhelin soisi.',
    sv: 'Prova själv: hör hälsningarna, tryck på knapparna och se vems telefon som skulle ringa.',
  },
  callTo: { en: 'Number or menu', fi: 'Numero tai valikko', sv: 'Nummer eller meny' },
  when: { en: 'Time of the call', fi: 'Puhelun ajankohta', sv: 'Tidpunkt för samtalet' },
  statesThen: {
    en: 'Members are taken to keep their present state, apart from return times and working hours.',
    fi: 'Jäsenten tilojen oletetaan pysyvän ennallaan paluu- ja työaikoja lukuun ottamatta.',
    sv: 'Medlemmarna antas behålla sin status, bortsett från återkomsttider och arbetstider.',
  },
  call: { en: 'Call', fi: 'Soita', sv: 'Ring' },
  again: { en: 'Call again', fi: 'Soita uudelleen', sv: 'Ring igen' },
  change: { en: 'Change the number or time', fi: 'Vaihda numeroa tai aikaa', sv: 'Byt nummer eller tid' },
  hangUp: { en: 'Hang up', fi: 'Lopeta', sv: 'Lägg på' },
  wait: { en: 'Press nothing', fi: 'Älä paina mitään', sv: 'Gör inget val' },
  answer: { en: '%{name} answers', fi: '%{name} vastaa', sv: '%{name} svarar' },
  noAnswer: { en: 'Nobody answers', fi: 'Kukaan ei vastaa', sv: 'Ingen svarar' },
  soundOff: { en: 'Turn the sound off', fi: 'Mykistä ääni', sv: 'Stäng av ljudet' },
  soundOn: { en: 'Turn the sound on', fi: 'Palauta ääni', sv: 'Slå på ljudet' },
  nothingTitle: { en: 'Nothing to call yet', fi: 'Ei vielä testattavaa', sv: 'Inget att ringa till ännu' },
  nothingMessage: {
    en: 'Add a number or a voice menu, and try it here.',
    fi: 'Lisää numero tai äänivalikko ja kokeile sitä täällä.',
    sv: 'Lägg till ett nummer eller en talmeny och prova här.',
  },
  open: { en: 'The number is open', fi: 'Numero on avoinna', sv: 'Numret är öppet' },
  closed: { en: 'The number is closed', fi: 'Numero on suljettu', sv: 'Numret är stängt' },
  pressed: { en: 'You press %{digit}', fi: 'Painat näppäintä %{digit}', sv: 'Du trycker %{digit}' },
  pressedWrong: {
    en: 'You press %{digit}, which is not in the menu',
    fi: 'Painat näppäintä %{digit}, jota ei ole valikossa',
    sv: 'Du trycker %{digit}, som inte finns i menyn',
  },
  pressedNothing: { en: 'You press nothing', fi: 'Et paina mitään', sv: 'Du gör inget val' },
  skipped: { en: 'Not rung', fi: 'Ohitetaan', sv: 'Hoppas över' },
  ring: { en: 'Would ring: %{names}', fi: 'Puhelin soisi: %{names}', sv: 'Skulle ringa hos %{names}' },
  ringFor: {
    en: 'Available · rings for up to %{time}',
    fi: 'Tavoitettavissa · soi enintään %{time}',
    sv: 'Tillgänglig · ringer i högst %{time}',
  },
  queue: {
    en: 'You wait up to %{time} for someone to be free',
    fi: 'Odotat enintään %{time}, että joku vapautuu',
    sv: 'Du väntar högst %{time} på att någon blir ledig',
  },
  answered: {
    en: 'You would be talking to %{name}',
    fi: '%{name} vastaisi puheluusi',
    sv: 'Du skulle tala med %{name}',
  },
  recorded: { en: 'The call would be recorded', fi: 'Puhelu tallennettaisiin', sv: 'Samtalet skulle spelas in' },
  voicemail: {
    en: 'You could leave a voicemail after the tone',
    fi: 'Voisit jättää viestin äänimerkin jälkeen',
    sv: 'Du skulle kunna lämna ett meddelande efter tonen',
  },
  hungUp: { en: 'The call ends here', fi: 'Puhelu päättyy tähän', sv: 'Samtalet avslutas här' },
});
