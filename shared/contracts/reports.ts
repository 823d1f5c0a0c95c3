import { z } from 'zod';
import { endpoint } from './endpoint';
import { day, id } from './fields';
import { reportPeriod, type Period } from './period';

export const unansweredReasons = ['closed', 'left_in_menu', 'nobody_available', 'nobody_answered'] as const;

/** Of inbound calls, but for `averageTalkSec`. A percentage or an average of no calls is 0. */
const figures = z.object({
  inbound: z.int(),
  answered: z.int(),
  missed: z.int(),
  voicemail: z.int(),
  answeredPercent: z.number(),
  averageWaitSec: z.number(),
  averageTalkSec: z.number(),
});
export type Figures = z.infer<typeof figures>;

const totals = figures.extend({ calls: z.int(), outbound: z.int(), internal: z.int() });
export type Totals = z.infer<typeof totals>;

const report = z.object({
  from: day,
  to: day,
  totals,
  /** As many days before. If the period takes in today, they end at the matching day, at the time `until` (HH:MM). */
  previous: z.object({ from: day, to: day, until: z.string().nullable(), totals }),
  /** Inbound calls by the hour of the day in which they started: always 24 entries. */
  byHour: z.array(z.object({ hour: z.int(), answered: z.int(), missed: z.int(), voicemail: z.int() })),
  /** Answered calls in any direction that the member took part in, and their own share of the talking. */
  byMember: z.array(
    z.object({ memberId: id, name: z.string(), answered: z.int(), talkSec: z.int(), averageTalkSec: z.number() }),
  ),
  /** Inbound calls only. */
  byGroup: z.array(figures.extend({ groupId: id, name: z.string() })),
  /** Why inbound calls were missed or went to voicemail. */
  unanswered: z.record(z.enum(unansweredReasons), z.int()),
});
export type Report = z.infer<typeof report>;

export const reportFileName = ({ from, to }: Period) => `luuri-${from}-${to}.csv`;

export const reportEndpoints = {
  get: endpoint({ method: 'get', path: '/reports', access: 'admin', query: reportPeriod, reply: report }),
  /** Answers with a CSV file in the request's language. */
  csv: endpoint({ method: 'get', path: '/reports/csv', access: 'admin', query: reportPeriod, status: 200 }),
};
