import { Refusal } from '../http/refusal';
import { invalidField } from '../http/refusals';

export function emailTaken() {
  const wording = {
    en: 'This address already belongs to a member, here or in another organisation.',
    fi: 'Osoite kuuluu jo tämän tai toisen organisaation jäsenelle.',
    sv: 'Adressen tillhör redan en medlem, här eller i en annan organisation.',
  };
  return new Refusal(409, 'email_taken', wording, { fields: { email: wording } });
}

export const mobileTaken = (name: string) =>
  invalidField('mobileNumber', {
    en: `${name} already has this number.`,
    fi: `${name} käyttää jo tätä numeroa.`,
    sv: `${name} har redan det här numret.`,
  });

export const notDisplayable = () =>
  invalidField('displayNumberId', {
    en: 'Choose one of the company’s numbers that may be shown.',
    fi: 'Valitse yrityksen numero, jonka saa näyttää.',
    sv: 'Välj ett av företagets nummer som får visas.',
  });

export const ownFallback = () =>
  invalidField('fallbackTargetId', {
    en: 'Unanswered calls must go to someone else.',
    fi: 'Vastaamattomat puhelut on ohjattava jollekulle muulle.',
    sv: 'Obesvarade samtal måste gå till någon annan.',
  });
