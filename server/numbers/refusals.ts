import { Refusal } from '../http/refusal';
import { invalidField } from '../http/refusals';

export function numberTaken() {
  const wording = {
    en: 'This number is already in use.',
    fi: 'Tämä numero on jo käytössä.',
    sv: 'Det här numret används redan.',
  };
  return new Refusal(409, 'number_taken', wording, { fields: { e164: wording } });
}

export const membersOwnNumber = (name: string) =>
  invalidField('e164', {
    en: `This is the mobile number of ${name}. As a company number it could not ring their phone.`,
    fi: `Tämä on jäsenen ${name} matkapuhelinnumero. Vaihdenumerona se ei voisi hälyttää hänen puhelimessaan.`,
    sv: `Det här är mobilnumret till ${name}. Som företagsnummer skulle det inte kunna ringa i den telefonen.`,
  });

export const isOutageNumber = () =>
  invalidField('e164', {
    en: 'This is the organisation’s outage number. Change that first, under Organisation.',
    fi: 'Tämä on organisaation varanumero. Vaihda se ensin Organisaatio-sivulla.',
    sv: 'Det här är organisationens reservnummer. Ändra det först under Organisation.',
  });
