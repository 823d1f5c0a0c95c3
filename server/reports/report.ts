import { groups } from '@/drizzle/schema';
import type { Period } from '@shared/contracts/period';
import { unansweredReasons, type Report } from '@shared/contracts/reports';
import { addDays, dayMs } from '@shared/schedule/wall-clock';
import { eq } from 'drizzle-orm';
import type { Queries } from '../database/database';
import { findCalls } from '../log/find-calls';
import type { Firm } from '../log/local-time';
import { figuresOf, ratio, sumOf, totalsOf } from './figures';
import { tallyCalls, tallyHours, tallyMembers, type Tally } from './tallies';

function periodBefore({ from, to }: Period): Period {
  const days = (Date.parse(to) - Date.parse(from)) / dayMs + 1;
  return { from: addDays(from, -days), to: addDays(from, -1) };
}

const periodTotals = async (db: Queries, firm: Firm, period: Period) => totalsOf(await tallyCalls(db, firm, period));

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

export async function reportOf(db: Queries, firm: Firm, period: Period): Promise<Report> {
  const before = periodBefore(period);
  const [tallies, previousTotals, hours, members] = await Promise.all([
    tallyCalls(db, firm, period, { inDetail: true }),
    periodTotals(db, firm, before),
    tallyHours(db, firm, period),
    tallyMembers(db, firm, period),
  ]);
  const inbound = tallies.filter(({ direction }) => direction === 'inbound');
  return {
    ...period,
    totals: totalsOf(tallies),
    previous: { ...before, totals: previousTotals },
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
