import type { LogFilter } from '../contracts/call-records';
import type { Totals } from '../contracts/reports';

/** With a report's period, the Log filter that lists the calls which each figure counts or averages. */
export const figureFilters = {
  calls: {},
  inbound: { direction: 'inbound' },
  outbound: { direction: 'outbound' },
  internal: { direction: 'internal' },
  answered: { direction: 'inbound', outcome: 'answered' },
  missed: { direction: 'inbound', outcome: 'missed' },
  voicemail: { direction: 'inbound', outcome: 'voicemail' },
  answeredPercent: { direction: 'inbound', outcome: 'answered' },
  averageWaitSec: { direction: 'inbound' },
  averageTalkSec: { outcome: 'answered' },
} as const satisfies Record<keyof Totals, LogFilter>;

/** The same for the rows of a report's breakdowns. */
export const rowFilters = {
  member: (member: string): LogFilter => ({ member, outcome: 'answered' }),
  group: (group: string): LogFilter => ({ direction: 'inbound', group }),
  reason: (reason: LogFilter['reason']): LogFilter => ({ direction: 'inbound', reason }),
};
