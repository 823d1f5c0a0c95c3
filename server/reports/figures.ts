import type { Figures, Totals } from '@shared/contracts/reports';
import type { Tally } from './tallies';

/** To one decimal place, and 0 when there is nothing to divide by. */
export const ratio = (amount: number, count: number) => (count === 0 ? 0 : Math.round((amount * 10) / count) / 10);

/** Adds up a column over the rows that have the given values. */
export function sumOf<Key extends string, Row extends Record<Key, number>>(
  rows: Row[],
  column: Key,
  having: Partial<Row> = {},
) {
  const wanted = Object.entries(having) as [keyof Row, unknown][];
  return rows.reduce((sum, row) => (wanted.every(([key, value]) => row[key] === value) ? sum + row[column] : sum), 0);
}

export function figuresOf(tallies: Tally[]): Figures {
  const inbound = tallies.filter(({ direction }) => direction === 'inbound');
  const talked = tallies.filter(({ outcome }) => outcome === 'answered');
  const answered = sumOf(inbound, 'calls', { outcome: 'answered' });
  const missed = sumOf(inbound, 'calls', { outcome: 'missed' });
  const voicemail = sumOf(inbound, 'calls', { outcome: 'voicemail' });
  return {
    inbound: sumOf(inbound, 'calls'),
    answered,
    missed,
    voicemail,
    answeredPercent: ratio(answered * 100, answered + missed + voicemail),
    averageWaitSec: ratio(sumOf(inbound, 'waitSec'), sumOf(inbound, 'calls')),
    averageTalkSec: ratio(sumOf(talked, 'talkSec'), sumOf(talked, 'calls')),
  };
}

export const totalsOf = (tallies: Tally[]): Totals => ({
  calls: sumOf(tallies, 'calls'),
  outbound: sumOf(tallies, 'calls', { direction: 'outbound' }),
  internal: sumOf(tallies, 'calls', { direction: 'internal' }),
  ...figuresOf(tallies),
});
