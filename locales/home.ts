import { defineTexts } from '@/lib/i18n/define-texts';

export const homeTexts = defineTexts({
  rings: { en: 'Calls ring on your phone', fi: 'Puhelut tulevat puhelimeesi', sv: 'Samtalen kommer till din telefon' },
  inGroups: {
    en: {
      zero: 'You get only direct calls, as you are in no group',
      one: 'You get calls from %{groups}',
      other: 'You get calls from %{groups}',
    },
    fi: {
      zero: 'Saat vain suorat puhelut, koska et kuulu ryhmiin',
      one: 'Saat puheluita ryhmästä %{groups}',
      other: 'Saat puheluita ryhmistä %{groups}',
    },
    sv: {
      zero: 'Du får bara direktsamtal, inga gruppsamtal',
      one: 'Du får samtal från %{groups}',
      other: 'Du får samtal från %{groups}',
    },
  },
  inManyGroups: {
    en: 'You get calls from %{count} groups',
    fi: 'Saat puheluita %{count} ryhmästä',
    sv: 'Du får samtal från %{count} grupper',
  },
  notAvailable: {
    en: 'You get no calls until you are Available again',
    fi: 'Et saa puheluita toistaiseksi',
    sv: 'Du får inga samtal tills vidare',
  },
  notUntil: { en: 'You get calls again %{when}', fi: 'Saat puheluita taas %{when}', sv: 'Du får samtal igen %{when}' },
  still: { en: 'You are still %{state}', fi: 'Tilasi on yhä %{state}', sv: 'Din status är fortfarande %{state}' },
  linesDown: { en: 'The phone lines are down', fi: 'Puhelinlinjoissa on häiriö', sv: 'Telefonlinjerna ligger nere' },
  linesDownHint: {
    en: 'Calls may not reach you, whatever your state.',
    fi: 'Puhelut eivät ehkä tule perille, vaikka olisit tavoitettavissa.',
    sv: 'Samtalen kommer kanske inte fram, oavsett din status.',
  },
  inCall: {
    en: 'You are in a call, so you get no other calls',
    fi: 'Olet puhelussa, joten muut puhelut eivät hälytä',
    sv: 'Du sitter i samtal och får inga fler just nu',
  },
  outsideHours: {
    en: 'You get no calls outside your working hours, unless you tap Available',
    fi: 'Et saa puheluita työaikasi ulkopuolella, ellet valitse tilaa Tavoitettavissa',
    sv: 'Du får inga samtal utanför din arbetstid, om du inte väljer Tillgänglig',
  },
  noMobile: {
    en: 'You get no calls, as Luuri has no mobile number to ring',
    fi: 'Et saa puheluita, koska matkapuhelinnumerosi puuttuu',
    sv: 'Du får inga samtal, eftersom ditt mobilnummer saknas',
  },
  addMobile: { en: 'Add your mobile number', fi: 'Lisää matkapuhelinnumerosi', sv: 'Lägg till ditt mobilnummer' },
  pending: { en: 'Waiting to be sent', fi: 'Odottaa lähetystä', sv: 'Väntar på att skickas' },
  lost: {
    en: 'Your change to %{state} was not saved',
    fi: 'Tila ”%{state}” jäi tallentamatta',
    sv: 'Din ändring till %{state} sparades inte',
  },
  overtaken: {
    en: 'A newer choice was made while this device was offline.',
    fi: 'Tilaasi ehdittiin muuttaa muualla yhteyskatkon aikana.',
    sv: 'Din status ändrades på annat håll medan du var offline.',
  },
  setBy: {
    en: '%{name} set you to %{state} %{when}.',
    fi: '%{name} asetti %{when} tilaksesi ”%{state}”.',
    sv: '%{name} ändrade din status till %{state} %{when}.',
  },
  anAdministrator: { en: 'An administrator', fi: 'Pääkäyttäjä', sv: 'En administratör' },

  pushDenied: {
    en: 'Incoming calls won’t ring when the app is closed',
    fi: 'Saapuvat puhelut eivät hälytä sovelluksessa, kun se on suljettu',
    sv: 'Inkommande samtal ringer inte i appen när den är stängd',
  },
  pushDeniedHint: {
    en: 'Notifications are turned off. Your mobile still gets the call, but without the caller’s name.',
    fi: 'Ilmoitukset on estetty. Puhelu tulee silti puhelimeesi, mutta ilman soittajan nimeä.',
    sv: 'Aviseringar är avstängda. Samtalet kommer ändå till din mobil, men utan uppringarens namn.',
  },
  notSetUp: {
    en: 'Your switchboard has no number yet',
    fi: 'Vaihteellasi ei ole vielä numeroa',
    sv: 'Din växel har inget nummer ännu',
  },
  notSetUpHint: {
    en: 'It takes about five minutes to get it ringing.',
    fi: 'Käyttöönotto vie noin viisi minuuttia.',
    sv: 'Det tar ungefär fem minuter att komma igång.',
  },
  setUp: { en: 'Set it up', fi: 'Aloita käyttöönotto', sv: 'Kom igång' },

  groups: { en: 'Groups', fi: 'Ryhmät', sv: 'Grupper' },
  availableOf: {
    en: '%{available} of %{all} available',
    fi: '%{available}/%{all} tavoitettavissa',
    sv: '%{available} av %{all} tillgängliga',
  },
  nobodyAvailable: { en: 'Nobody available', fi: 'Ei ketään tavoitettavissa', sv: 'Ingen tillgänglig' },
  leftEmpty: {
    en: 'Nobody is available in %{name} now',
    fi: 'Ryhmässä %{name} ei ole nyt ketään tavoitettavissa',
    sv: 'Nu är ingen tillgänglig i %{name}',
  },
  noGroups: { en: 'No groups yet', fi: 'Ei vielä ryhmiä', sv: 'Inga grupper ännu' },
  noGroupsHint: {
    en: 'You can join them here once they have been set up.',
    fi: 'Voit liittyä ryhmiin tästä, kun niitä on luotu.',
    sv: 'Här kan du gå med i grupper när de har skapats.',
  },

  team: { en: 'Team', fi: 'Tiimi', sv: 'Teamet' },
  findColleague: { en: 'Find or call a colleague', fi: 'Etsi kollega ja soita', sv: 'Sök eller ring en kollega' },
  searchTeam: { en: 'Search colleagues', fi: 'Hae kollegaa', sv: 'Sök kollegor' },
  noColleagues: {
    en: 'Your colleagues show here once they have been added.',
    fi: 'Kollegasi näkyvät tässä, kun heidät on lisätty.',
    sv: 'Dina kollegor visas här när de har lagts till.',
  },
  addColleague: { en: 'Add a colleague', fi: 'Lisää kollega', sv: 'Lägg till en kollega' },
  setForColleague: {
    en: 'A tap saves at once, and they see that you set it.',
    fi: 'Tila vaihtuu heti, ja kollega näkee, kuka sen vaihtoi.',
    sv: 'Statusen ändras direkt, och kollegan ser vem som ändrade den.',
  },
});
