import { defineTexts } from '@/lib/i18n/define-texts';

export const memberTexts = defineTexts({
  title: { en: 'Members', fi: 'Jäsenet', sv: 'Medlemmar' },
  addMember: { en: 'Add a member', fi: 'Lisää jäsen', sv: 'Lägg till en medlem' },
  newMember: { en: 'New member', fi: 'Uusi jäsen', sv: 'Ny medlem' },
  search: { en: 'Search members', fi: 'Hae jäsentä', sv: 'Sök medlemmar' },
  chooseHint: { en: 'Choose a member to edit.', fi: 'Valitse muokattava jäsen.', sv: 'Välj en medlem att redigera.' },
  email: { en: 'E-mail', fi: 'Sähköposti', sv: 'E-post' },
  emailHint: {
    en: 'They get an invitation, and sign in with this address.',
    fi: 'Hän saa kutsun ja kirjautuu tällä osoitteella.',
    sv: 'Personen får en inbjudan och loggar in med den här adressen.',
  },
  nameHint: {
    en: 'Left empty, it is taken from the address.',
    fi: 'Jos jätät nimen tyhjäksi, se päätellään osoitteesta.',
    sv: 'Lämnas namnet tomt tas det från adressen.',
  },
  mobile: { en: 'Mobile number', fi: 'Matkapuhelinnumero', sv: 'Mobilnummer' },
  mobileHint: {
    en: 'Calls ring on this SIM, from any operator.',
    fi: 'Puhelut ohjataan tähän numeroon. Minkä tahansa operaattorin liittymä käy.',
    sv: 'Samtalen kommer till det här numret, oavsett operatör.',
  },
  role: { en: 'Role', fi: 'Rooli', sv: 'Roll' },
  agent: { en: 'Agent', fi: 'Käyttäjä', sv: 'Användare' },
  admin: { en: 'Administrator', fi: 'Pääkäyttäjä', sv: 'Administratör' },
  agentHint: {
    en: 'Answers and transfers calls, and sees the log.',
    fi: 'Voi vastata puheluihin, siirtää niitä ja lukea lokia.',
    sv: 'Kan besvara och koppla samtal och läsa loggen.',
  },
  adminHint: {
    en: 'Also changes the set-up and reads reports.',
    fi: 'Voi lisäksi muuttaa määrityksiä ja lukea raportteja.',
    sv: 'Kan också ändra konfigurationen och läsa rapporter.',
  },
  removeMessage: {
    en: 'They lose access at once and their licence is freed. Their name stays in the log.',
    fi: 'Hänen käyttöoikeutensa päättyy heti ja lisenssi vapautuu. Nimi säilyy lokissa.',
    sv: 'Åtkomsten upphör direkt och licensen frigörs. Namnet finns kvar i loggen.',
  },

  licences: { en: 'Licences', fi: 'Lisenssit', sv: 'Licenser' },
  licence: { en: 'Licence', fi: 'Lisenssi', sv: 'Licens' },
  noLicence: { en: 'No licence', fi: 'Ei lisenssiä', sv: 'Ingen licens' },
  usedAndFree: {
    en: '%{used} in use, %{free} free',
    fi: '%{used} käytössä, %{free}\u00a0vapaana',
    sv: '%{used} används, %{free}\u00a0kvar',
  },
  until: { en: 'Valid until %{day}', fi: 'Voimassa %{day} asti', sv: 'Gäller till %{day}' },
  validUntil: {
    en: 'Valid until %{day}. Your operator renews it.',
    fi: 'Voimassa %{day} asti. Operaattorisi voi jatkaa sitä.',
    sv: 'Gäller till %{day}. Din operatör förnyar den.',
  },
  expired: {
    en: 'Their licence ended on %{day}.',
    fi: 'Jäsenen lisenssi päättyi %{day}.',
    sv: 'Medlemmens licens gick ut %{day}.',
  },
  suspended: {
    en: 'Your operator has suspended their licence.',
    fi: 'Operaattori on keskeyttänyt jäsenen lisenssin.',
    sv: 'Operatören har spärrat medlemmens licens.',
  },
  freeCount: {
    en: { one: 'Using Luuri takes a licence. 1 is free.', other: 'Using Luuri takes a licence. %{count} are free.' },
    fi: {
      one: 'Luurin käyttö vaatii lisenssin. Vapaana on 1.',
      other: 'Luurin käyttö vaatii lisenssin. Vapaana on %{count}.',
    },
    sv: { one: 'Luuri kräver en licens. 1 är ledig.', other: 'Luuri kräver en licens. %{count} är lediga.' },
  },
  noneFree: {
    en: 'None is free. Take one back from another member, or ask your operator for more.',
    fi: 'Vapaita lisenssejä ei ole. Vapauta toisen jäsenen lisenssi tai pyydä lisää operaattoriltasi.',
    sv: 'Ingen är ledig. Frigör en annan medlems licens eller be din operatör om fler.',
  },
  swap: {
    en: 'Change to a licence that lasts longer',
    fi: 'Vaihda pidempään voimassa olevaan lisenssiin',
    sv: 'Byt till en licens som gäller längre',
  },
  swapHint: {
    en: 'A free one is valid until %{day}.',
    fi: 'Vapaa lisenssi on voimassa %{day} asti.',
    sv: 'En ledig licens gäller till %{day}.',
  },
});
