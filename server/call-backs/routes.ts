import { callBacks } from '@/drizzle/schema';
import { callBackEndpoints } from '@shared/contracts/call-backs';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { Refusal } from '../http/refusal';
import { found } from '../http/refusals';
import { route } from '../http/route';
import { pageOf, pastCursor } from '../http/time-pages';
import type { Services } from '../services';
import { announceCallBack, clearCallBack, countCallBacks, findCallBacks } from './entries';

const takenBy = (name: string) =>
  new Refusal(409, 'call_back_taken', {
    en: `${name} is already calling back.`,
    fi: `${name} hoitaa jo tämän takaisinsoiton.`,
    sv: `${name} ringer redan tillbaka.`,
  });

export function callBackRoutes({ db, clock }: Services) {
  const now = () => new Date(clock.now()).toISOString();

  const setTaker = (orgId: string, id: string, takenById: SQL | null) =>
    db.transaction(async (tx) => {
      const entry = eq(callBacks.id, id);
      await tx
        .update(callBacks)
        .set({ takenById })
        .where(and(eq(callBacks.orgId, orgId), entry));
      return found(await announceCallBack(tx, orgId, entry, now()));
    });

  return [
    route(callBackEndpoints.list, async ({ actor: { orgId }, query: { cursor, limit } }) => {
      const [entries, total] = await Promise.all([
        findCallBacks(db, orgId, pastCursor(cursor, callBacks.lastAt, callBacks.id), limit + 1),
        countCallBacks(db, orgId),
      ]);
      return { ...pageOf(entries, limit, ({ call }) => call.startedAt), total };
    }),

    route(callBackEndpoints.take, async ({ actor: { orgId, member }, id }) => {
      const entry = await setTaker(orgId, id, sql`coalesce(${callBacks.takenById}, ${member.id})`);
      if (entry.takenBy && entry.takenBy.id !== member.id) throw takenBy(entry.takenBy.name);
      return entry;
    }),

    route(callBackEndpoints.release, ({ actor, id }) => setTaker(actor.orgId, id, null)),

    route(callBackEndpoints.clear, async ({ actor, id }) => {
      found(await db.transaction((tx) => clearCallBack(tx, actor.orgId, eq(callBacks.id, id), now())));
    }),
  ];
}
