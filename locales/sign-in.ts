import { defineTexts } from '@/lib/i18n/define-texts';

export const signInTexts = defineTexts({
  tagline: { en: 'The switchboard in your pocket', fi: 'Vaihde taskussasi', sv: 'Växeln i fickan' },
  welcome: { en: 'Welcome', fi: 'Tervetuloa', sv: 'Välkommen' },
  how: {
    en: 'Enter your work e-mail and we’ll send you a code. No password needed.',
    fi: 'Anna työsähköpostisi, niin lähetämme sinulle koodin. Salasanaa ei tarvita.',
    sv: 'Ange din e-postadress på jobbet, så skickar vi en kod. Inget lösenord behövs.',
  },
  email: { en: 'E-mail', fi: 'Sähköposti', sv: 'E-post' },
  emailExample: { en: 'name@company.com', fi: 'nimi@yritys.fi', sv: 'namn@foretag.fi' },
  signIn: { en: 'Sign in', fi: 'Kirjaudu sisään', sv: 'Logga in' },
  checkMail: { en: 'Check your mail', fi: 'Tarkista sähköpostisi', sv: 'Kolla din e-post' },
  codeSent: {
    en: 'We sent a six-digit code to %{email}.',
    fi: 'Lähetimme kuusinumeroisen koodin osoitteeseen %{email}.',
    sv: 'Vi har skickat en sexsiffrig kod till %{email}.',
  },
  code: { en: 'Code', fi: 'Koodi', sv: 'Kod' },
  sendAgain: { en: 'Send a new code', fi: 'Lähetä uusi koodi', sv: 'Skicka en ny kod' },
  sentAgain: { en: 'A new code is on its way', fi: 'Uusi koodi on tulossa', sv: 'En ny kod är på väg' },
  otherEmail: { en: 'Change e-mail', fi: 'Vaihda osoite', sv: 'Byt adress' },
  notMember: {
    en: 'Not a member of any organisation',
    fi: 'Et ole minkään organisaation jäsen',
    sv: 'Du tillhör ingen organisation',
  },
  notMemberHelp: {
    en: 'Ask your company’s administrator to add %{email}, or sign in with another address.',
    fi: 'Pyydä yrityksesi pääkäyttäjää lisäämään %{email} tai kirjaudu toisella osoitteella.',
    sv: 'Be företagets administratör lägga till %{email}, eller logga in med en annan adress.',
  },
  licenceRequired: { en: 'Licence required', fi: 'Tarvitset lisenssin', sv: 'Licens krävs' },
  licenceHelp: {
    en: 'Ask your administrator for an active licence, then try again.',
    fi: 'Pyydä pääkäyttäjältä voimassa oleva lisenssi ja yritä sitten uudelleen.',
    sv: 'Be din administratör om en giltig licens och försök sedan igen.',
  },
  licenceHelpForAdmin: {
    en: 'Ask your operator or another administrator for an active licence, then try again.',
    fi: 'Pyydä operaattorilta tai toiselta pääkäyttäjältä voimassa oleva lisenssi ja yritä sitten uudelleen.',
    sv: 'Be operatören eller en annan administratör om en giltig licens och försök sedan igen.',
  },
  licence: { en: 'Licence', fi: 'Lisenssi', sv: 'Licens' },
  lastDay: { en: 'Last day %{day}', fi: 'Päättyi %{day}', sv: 'Gällde till %{day}' },
  active: { en: 'Being checked', fi: 'Tarkistetaan', sv: 'Kontrolleras' },
  expired: { en: 'Expired', fi: 'Vanhentunut', sv: 'Har gått ut' },
  suspended: { en: 'Suspended', fi: 'Keskeytetty', sv: 'Spärrad' },
  none: { en: 'Not assigned', fi: 'Ei myönnetty', sv: 'Inte tilldelad' },
  unchanged: { en: 'Nothing has changed yet', fi: 'Tilanne ei ole vielä muuttunut', sv: 'Inget har ändrats ännu' },
});
