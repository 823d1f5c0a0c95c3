import { callEvents, menus, menuTallies } from '@/drizzle/schema';
import { digits, type MenuUsage } from '@shared/contracts/menus';
import type { TimelineEntry } from '@shared/contracts/timeline';
import { dateOfWallTime, dayMs } from '@shared/schedule/wall-clock';
import { and, eq, gt, sql, sum, type SQL } from 'drizzle-orm';
import type { Queries } from '../database/database';
import type { Services } from '../services';

const periodMs = 30 * dayMs;

/** Adds these timeline entries to the tallies. Rows are locked in one order, so calls that end together cannot deadlock. */
export const tallyMenuUse = (db: Queries, entries: SQL) =>
  db.execute(sql`
    insert into ${menuTallies} (org_id, day, menu_id, entry_type, valid_digit, times)
    select org_id, (at at time zone 'UTC')::date, coalesce(entry #>> '{menu,id}', entry #>> '{target,id}')::uuid,
      entry ->> 'type', case when entry -> 'valid' = 'true' then entry ->> 'digit' else '' end, count(*)
    from ${callEvents}
    where ${entries} and (entry #>> '{menu,id}' is not null or entry #>> '{target,type}' = 'menu')
    group by 1, 2, 3, 4, 5
    order by 1, 2, 3, 4, 5
    on conflict (org_id, day, menu_id, entry_type, valid_digit) do update set times = menu_tallies.times + excluded.times`);

export const menuTallying = ({ switchboard }: Services) =>
  switchboard.join({ callEnded: (tx, { call }) => tallyMenuUse(tx, eq(callEvents.callId, call.id)) });

export async function menuUsage(db: Queries, orgId: string, now: number): Promise<MenuUsage[]> {
  const { menuId, entryType, validDigit } = menuTallies;
  const [present, rows] = await Promise.all([
    db.select({ id: menus.id }).from(menus).where(eq(menus.orgId, orgId)),
    db
      .select({ menuId, entryType, validDigit, times: sum(menuTallies.times).mapWith(Number) })
      .from(menuTallies)
      .where(and(eq(menuTallies.orgId, orgId), gt(menuTallies.day, dateOfWallTime(now - periodMs))))
      .groupBy(menuId, entryType, validDigit),
  ]);
  const rowsByMenu = new Map<string, typeof rows>(present.map(({ id }) => [id, []]));
  for (const row of rows) rowsByMenu.get(row.menuId)?.push(row);

  return [...rowsByMenu].map(([menuId, own]) => {
    const times = (type: TimelineEntry['type'], digit = '') =>
      own.find((row) => row.entryType === type && row.validDigit === digit)?.times ?? 0;
    return {
      menuId,
      visits: times('route'),
      keys: digits.map((digit) => ({ digit, presses: times('menu_digit', digit) })).filter(({ presses }) => presses),
      timeouts: times('menu_timeout'),
      wrongKeys: times('menu_digit'),
      hangUps: times('hangup'),
    };
  });
}
