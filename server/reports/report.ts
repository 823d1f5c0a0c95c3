import { groups } from '@/drizzle/schema';
import type { Period } from '@shared/contracts/period';
import { unansweredReasons, type Report } from '@shared/contracts/reports';
import { eq } from 'drizzle-orm';
import type { Queries } from '../database/database';
import { findCalls } from '../log/find-calls';
import { endOfDay, startOfDay, type Firm } from '../log/local-time';
import { figuresOf, ratio, sumOf, totalsOf } from './figures';
import { periodBefore } from './period-before';
import { talliesOf, type DetailedTally } from './tallies';

async function groupRows(
  db: Queries,
  firm: Firm,
  period: Period,
  tallies: DetailedTally[],
): Promise<Report['byGroup']> {
  const inbound = tallies.filter(({ direction }) => direction === 'inbound');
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
  const { id: orgId, timezone } = firm;
  const { before, cutAt } = periodBefore(period, timezone, now);
  const span = { orgId, start: startOfDay(period.from, timezone), end: endOfDay(period.to, timezone) };
  const tally = await talliesOf(db, firm);
  const inDetail = tally.inDetail(span);
  const [tallies, byGroup, members, hours, previous] = await Promise.all([
    inDetail,
    inDetail.then((tallies) => groupRows(db, firm, period, tallies)),
    tally.byMember(span),
    tally.byHour(span),
    tally.byKind({ orgId, start: startOfDay(before.from, timezone), end: cutAt ?? span.start }),
  ]);
  return {
    ...period,
    totals: totalsOf(tallies),
    previous: { ...before, totals: totalsOf(previous) },
    byHour: Array.from(
      { length: 24 },
      (_, hour) => hours.find((row) => row.hour === hour) ?? { hour, answered: 0, missed: 0, voicemail: 0 },
    ),
    byMember: members.map((member) => ({ averageTalkSec: ratio(member.talkSec, member.answered), ...member })),
    byGroup,
    unanswered: Object.fromEntries(
      unansweredReasons.map((missReason) => [
        missReason,
        sumOf(tallies, 'calls', { direction: 'inbound', missReason }),
      ]),
    ) as Report['unanswered'],
  };
}
