import { auditEntries } from '@/drizzle/schema';
import { auditEndpoints } from '@shared/contracts/audit';
import { and, desc, eq, lt } from 'drizzle-orm';
import { route } from '../http/route';
import type { Services } from '../services';

export const auditRoutes = ({ db }: Services) => [
  route(auditEndpoints.list, async ({ actor, query: { cursor, limit } }) => {
    const rows = await db
      .select()
      .from(auditEntries)
      .where(and(eq(auditEntries.orgId, actor.orgId), cursor ? lt(auditEntries.id, Number(cursor)) : undefined))
      .orderBy(desc(auditEntries.id))
      .limit(limit + 1);
    const items = rows.slice(0, limit).map(({ id, at, orgId: _orgId, actorId: _actorId, ...entry }) => ({
      ...entry,
      id: `${id}`,
      at: at.toISOString(),
    }));
    return { items, nextCursor: rows.length > limit ? (items.at(-1)?.id ?? null) : null };
  }),
];
