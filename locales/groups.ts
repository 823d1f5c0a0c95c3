import { defineTexts } from '@/lib/i18n/define-texts';

export const groupTexts = defineTexts({
  title: { en: 'Groups', fi: 'Ryhmät', sv: 'Grupper' },
  emptyTitle: { en: 'No groups yet', fi: 'Ei vielä ryhmiä', sv: 'Inga grupper ännu' },
  emptyMessage: {
    en: 'A group rings those of its members who are available, all at once or one at a time.',
    fi: 'Ryhmän puhelu hälyttää tavoitettavissa oleville jäsenille joko yhtä aikaa tai yksi kerrallaan.',
    sv: 'Ett samtal till en grupp ringer hos de medlemmar som är tillgängliga, samtidigt eller hos en i taget.',
  },
  hint: {
    en: 'Choose a group to see who rings and how.',
    fi: 'Valitse ryhmä, niin näet, kenelle puhelu hälyttää ja miten.',
    sv: 'Välj en grupp för att se hos vem det ringer och hur.',
  },
  namePlaceholder: { en: 'For example, Sales', fi: 'Esimerkiksi Myynti', sv: 'Till exempel Försäljning' },
  members: { en: 'Members', fi: 'Jäsenet', sv: 'Medlemmar' },
  noMembers: {
    en: 'The group has no members, so its calls ring nobody.',
    fi: 'Ryhmässä ei ole jäseniä, joten sen puhelut eivät hälytä kenellekään.',
    sv: 'Gruppen har inga medlemmar, så det ringer inte hos någon.',
  },
  addMembers: { en: 'Add members', fi: 'Lisää jäseniä', sv: 'Lägg till medlemmar' },
  changeMembers: { en: 'Add or remove members', fi: 'Lisää tai poista jäseniä', sv: 'Lägg till eller ta bort' },
  moveUp: { en: 'Move %{name} up', fi: 'Siirrä ylemmäs: %{name}', sv: 'Flytta upp %{name}' },
  moveDown: { en: 'Move %{name} down', fi: 'Siirrä alemmas: %{name}', sv: 'Flytta ner %{name}' },
  ringing: { en: 'Ringing', fi: 'Hälytystapa', sv: 'Ringordning' },
  simultaneous: { en: 'All at once', fi: 'Yhtä aikaa', sv: 'Samtidigt' },
  in_order: { en: 'In order', fi: 'Peräkkäin', sv: 'I turordning' },
  round_robin: { en: 'Round robin', fi: 'Kiertävä', sv: 'Roterande' },
  how_simultaneous: {
    en: 'Every available member rings, and the first to answer gets the call.',
    fi: 'Puhelu hälyttää kaikille tavoitettavissa oleville, ja ensimmäisenä vastannut saa sen.',
    sv: 'Det ringer hos alla tillgängliga, och den som svarar först får samtalet.',
  },
  how_in_order: {
    en: 'Available members ring one at a time, always from the top of the list.',
    fi: 'Puhelu hälyttää tavoitettavissa oleville yksi kerrallaan, aina luettelon alusta.',
    sv: 'Det ringer hos en tillgänglig i taget, alltid från början av listan.',
  },
  how_round_robin: {
    en: 'Available members ring one at a time, starting after whoever answered last.',
    fi: 'Puhelu hälyttää yhdelle kerrallaan. Vuoro siirtyy viimeksi vastanneelta seuraavalle.',
    sv: 'Det ringer hos en tillgänglig i taget, med början efter den som svarade senast.',
  },
  ringTimeout: { en: 'Ring timeout', fi: 'Hälytysaika', sv: 'Ringtid' },
  timeoutOfAll: {
    en: 'How long the group rings.',
    fi: 'Kuinka kauan puhelu hälyttää ryhmässä.',
    sv: 'Hur länge det ringer i gruppen.',
  },
  timeoutOfEach: {
    en: 'How long each member rings.',
    fi: 'Kuinka kauan puhelu hälyttää kullekin jäsenelle.',
    sv: 'Hur länge det ringer hos varje medlem.',
  },
  wait: {
    en: 'Wait while members are in calls',
    fi: 'Jonotus, kun jäsenet ovat puhelussa',
    sv: 'Kötid när alla är i samtal',
  },
  noWait: { en: 'No waiting', fi: 'Ei jonotusta', sv: 'Ingen kö' },
  waitUpTo: { en: 'Up to %{time}', fi: 'Enintään %{time}', sv: 'Högst %{time}' },
  unanswered: { en: 'If nobody answers', fi: 'Jos kukaan ei vastaa', sv: 'Om ingen svarar' },
  overflowTarget: { en: 'Overflow target', fi: 'Ylivuodon kohde', sv: 'Koppla vidare till' },
  overflow: { en: 'Overflow', fi: 'Ylivuoto', sv: 'Vidare till' },
  overflowHint: {
    en: 'The call goes here when nobody is available, or the time runs out.',
    fi: 'Puhelu ohjataan tänne, jos kukaan ei ole tavoitettavissa tai aika loppuu.',
    sv: 'Samtalet går hit när ingen är tillgänglig eller när tiden tar slut.',
  },
});
