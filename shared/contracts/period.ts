import { z } from 'zod';
import { limits } from '../limits';
import { because } from '../validation/field-errors';
import { day } from './fields';

/** Days in the organisation's timezone, both included. */
export interface Period {
  from: string;
  to: string;
}

export const periodInOrder = z.refine<Partial<Period>>(({ from, to }) => !from || !to || from <= to, {
  ...because(
    {
      en: 'The period ends before it starts.',
      fi: 'Ajanjakso päättyy ennen kuin se alkaa.',
      sv: 'Perioden slutar innan den börjar.',
    },
    ['to'],
  ),
  when: ({ issues }) => issues.length === 0,
});

const years = limits.reportYears;

const periodWithinLimit = z.refine<Period>(
  ({ from, to }) => to < `${Number(from.slice(0, 4)) + years}${from.slice(4)}`,
  {
    ...because(
      {
        en: `A report can cover at most ${years} years.`,
        fi: `Raportti voi kattaa enintään ${years} vuotta.`,
        sv: `En rapport kan omfatta högst ${years} år.`,
      },
      ['to'],
    ),
    when: ({ issues }) => issues.length === 0,
  },
);

export const anyPeriod = z.object({ from: day, to: day }).check(periodInOrder);
export const reportPeriod = anyPeriod.check(periodWithinLimit);
