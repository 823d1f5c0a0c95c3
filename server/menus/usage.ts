import { callEvents, isAboutMenu } from '@/drizzle/schema';
import { digits, type MenuUsage } from '@shared/contracts/menus';
import type { TimelineEntry } from '@shared/contracts/timeline';
import { dayMs } from '@shared/schedule/wall-clock';
import { and, count, eq, gte, sql } from 'drizzle-orm';
import type { Queries } from '../database/database';

const periodMs = 30 * dayMs;

const { entry } = callEvents;
const kindOfEntry = {
  menuId: sql<string>`coalesce(${entry} #>> '{menu,id}', ${entry} #>> '{target,id}')`,
  type: sql<TimelineEntry['type']>`${entry} ->> 'type'`,
  validDigit: sql<string | null>`case when ${entry} -> 'valid' = 'true' then ${entry} ->> 'digit' end`,
};

export async function menuUsage(db: Queries, orgId: string, menuIds: string[], now: number): Promise<MenuUsage[]> {
  const rows = await db
    .select({ ...kindOfEntry, times: count() })
    .from(callEvents)
    .where(and(eq(callEvents.orgId, orgId), gte(callEvents.at, new Date(now - periodMs)), isAboutMenu(entry)))
    .groupBy(sql`1, 2, 3`);
  const counts = new Map(rows.map(({ menuId, type, validDigit, times }) => [`${menuId} ${type} ${validDigit}`, times]));

  return menuIds.map((menuId) => {
    const times = (type: TimelineEntry['type'], validDigit: string | null = null) =>
      counts.get(`${menuId} ${type} ${validDigit}`) ?? 0;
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
