import type { Wording } from '../language';

/** Why an organisation with these prefixes cannot take the number, if it cannot. */
export function allotmentProblem(e164: string, prefixes: string[]): Wording | undefined {
  if (prefixes.some((prefix) => e164.startsWith(prefix))) return undefined;
  const allotted = prefixes.join(', ');
  return allotted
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
}
