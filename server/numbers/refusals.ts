import { Refusal } from '../http/refusal';
import { invalidField } from '../http/refusals';

export function outsidePrefixes(prefixes: string[]) {
  const allotted = prefixes.join(', ');
  const wording = allotted
    ? {
        en: `This number has not been allotted to your organisation. Your numbers start with ${allotted}.`,
        fi: `Numeroa ei ole varattu organisaatiollesi. Numeronne alkavat näin: ${allotted}.`,
        sv: `Numret har inte tilldelats din organisation. Era nummer börjar med ${allotted}.`,
      }
    : {
        en: 'No numbers have been allotted to your organisation yet. Ask your operator for some.',
        fi: 'Organisaatiollesi ei ole vielä varattu numeroita. Pyydä niitä operaattoriltasi.',
        sv: 'Din organisation har inte tilldelats några nummer än. Kontakta din operatör.',
      };
  return invalidField('e164', wording, 'number_not_allotted');
}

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
