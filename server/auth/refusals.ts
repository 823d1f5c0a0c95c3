import { Refusal } from '../http/refusal';

export const unauthenticated = () =>
  new Refusal(401, 'unauthenticated', {
    en: 'Sign in to continue.',
    fi: 'Jatka kirjautumalla sisään.',
    sv: 'Logga in för att fortsätta.',
  });

export const wrongCode = () =>
  new Refusal(401, 'wrong_code', {
    en: 'That code is wrong. Check the newest e-mail and try again.',
    fi: 'Koodi on väärä. Tarkista uusin sähköposti ja yritä uudelleen.',
    sv: 'Koden är fel. Titta i det senaste mejlet och försök igen.',
  });

export const spentCode = () =>
  new Refusal(401, 'code_expired', {
    en: 'That code no longer works. Ask for a new one.',
    fi: 'Koodi ei ole enää voimassa. Pyydä uusi koodi.',
    sv: 'Koden gäller inte längre. Be om en ny.',
  });

export const mailDown = () =>
  new Refusal(503, 'mail_down', {
    en: 'The code could not be sent. Check the address, and try again in a moment.',
    fi: 'Koodia ei voitu lähettää. Tarkista osoite ja yritä hetken kuluttua uudelleen.',
    sv: 'Koden kunde inte skickas. Kontrollera adressen och försök igen om en stund.',
  });

export const notMember = () =>
  new Refusal(403, 'not_member', {
    en: 'Not a member of any organisation',
    fi: 'Et ole minkään organisaation jäsen',
    sv: 'Du är inte medlem i någon organisation',
  });

export const noLicence = () =>
  new Refusal(403, 'licence', { en: 'Licence required', fi: 'Lisenssi vaaditaan', sv: 'Licens krävs' });

export const notAdmin = () =>
  new Refusal(403, 'forbidden', {
    en: 'Only an administrator can do this.',
    fi: 'Vain pääkäyttäjä voi tehdä tämän.',
    sv: 'Bara en administratör kan göra det här.',
  });
