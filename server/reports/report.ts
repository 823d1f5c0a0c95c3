import { groups } from '@/drizzle/schema';
import type { Period } from '@shared/contracts/period';
import { unansweredReasons, type Report } from '@shared/contracts/reports';
import { eq } from 'drizzle-orm';
import pLimit from 'p-limit';
import type { Queries } from '../database/database';
import { findCalls } from '../log/find-calls';
import type { Firm } from '../log/local-time';
import { figuresOf, ratio, sumOf, totalsOf } from './figures';
import { periodBefore } from './period-before';
import { tallyCalls, tallyHours, tallyMembers, type Tally } from './tallies';

/** Each query keeps a core busy. However many reports are asked for, the other cores are left to calls. */
const inTurn = pLimit(2);

async function groupRows(db: Queries, firm: Firm, period: Period, inbound: Tally[]): Promise<Report['byGroup']> {
  const present = await db.select({ id: groups.id, name: groups.name }).from(groups).where(eq(groups.orgId, firm.id));
  const names = new Map(present.map(({ id, name }) => [id, name]));
  const lastNameOf = async (group: string) => (await findCalls(db, firm, { ...period, group, limit: 1 }))[0]?.groupName;

  const rows: Report['byGroup'] = [];
  for (const groupId of new Set(inbound.flatMap((tally) => tally.groupId ?? []))) {
    const name = names.get(groupId) ?? (await lastNameOf(groupId)) ?? '';
    rows.push({ groupId, name, ...figuresOf(inbound.filter((tally) => tally.groupId === groupId)) });
  }
  return rows.sort((a, b) => b.inbound - a.inbound || a.name.localeCompare(b.name));
}

export async function reportOf(db: Queries, firm: Firm, period: Period, now: number): Promise<Report> {
  const { before, cutAt } = periodBefore(period, firm.timezone, now);
  const [members, tallies, previous, hours] = await Promise.all([
    inTurn(() => tallyMembers(db, firm, period)),
    inTurn(() => tallyCalls(db, firm, period, { inDetail: true })),
    inTurn(() => tallyCalls(db, firm, before, { cutAt })),
    inTurn(() => tallyHours(db, firm, period)),
  ]);
  const inbound = tallies.filter(({ direction }) => direction === 'inbound');
  return {
    ...period,
    totals: totalsOf(tallies),
    previous: { ...before, totals: totalsOf(previous) },
    byHour: Array.from({ length: 24 }, (_, hour) => ({
      hour,
      answered: sumOf(hours, 'calls', { hour, outcome: 'answered' }),
      missed: sumOf(hours, 'calls', { hour, outcome: 'missed' }),
      voicemail: sumOf(hours, 'calls', { hour, outcome: 'voicemail' }),
    })),
    byMember: members.map((member) => ({ ...member, averageTalkSec: ratio(member.talkSec, member.answered) })),
    byGroup: await groupRows(db, firm, period, inbound),
    unanswered: Object.fromEntries(
      unansweredReasons.map((missReason) => [missReason, sumOf(inbound, 'calls', { missReason })]),
    ) as Report['unanswered'],
  };
}
