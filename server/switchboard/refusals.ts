import { limits } from '@shared/limits';
import type { CallRefusal } from '../call-flow/events';
import { Refusal } from '../http/refusal';

export const asRefusal = ({ status, code, wording }: Omit<CallRefusal, 'status'> & { status: number }) =>
  new Refusal(status, code, wording);

export const linesDown = () =>
  new Refusal(503, 'lines_down', {
    en: 'The phone lines are down. Try again in a moment.',
    fi: 'Puhelinlinjat eivät toimi. Yritä hetken kuluttua uudelleen.',
    sv: 'Telefonlinjerna ligger nere. Försök igen om en stund.',
  });

const most = limits.concurrentCallsPerOrganisation;

export const tooManyCalls = () =>
  new Refusal(429, 'too_many_calls', {
    en: `All lines are in use. An organisation can have ${most} calls at once.`,
    fi: `Kaikki linjat ovat käytössä. Organisaatiolla voi olla ${most} puhelua kerrallaan.`,
    sv: `Alla linjer är upptagna. En organisation kan ha ${most} samtal samtidigt.`,
  });
