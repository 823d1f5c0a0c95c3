import { liveCalls } from '@/drizzle/schema';
import { and, eq, isNotNull, isNull, ne, or, sql, type SQL } from 'drizzle-orm';
import type { Logger } from 'pino';
import type { Call } from '../call-flow/call';
import type { LineCommand } from '../call-flow/lines';
import type { Queries } from '../database/database';

export interface SavedCall {
  node: string;
  call: Call;
  /** What the last step may not have got to do. */
  effects: LineCommand[] | null;
}

const savedCalls = (db: Queries, ...conditions: (SQL | undefined)[]) =>
  db
    .select({ node: liveCalls.node, call: liveCalls.state, effects: liveCalls.effects })
    .from(liveCalls)
    .where(and(...conditions)) as Promise<SavedCall[]>;

const goesOn = isNull(liveCalls.endedAt);

export const savedCall = async (db: Queries, orgId: string, id: string) =>
  (await savedCalls(db, eq(liveCalls.orgId, orgId), eq(liveCalls.id, id)))[0];

export const callsOfOrganisation = (db: Queries, orgId: string) => savedCalls(db, eq(liveCalls.orgId, orgId), goesOn);

export const unfinishedCallsOn = (db: Queries, node: string) =>
  savedCalls(db, eq(liveCalls.node, node), or(goesOn, isNotNull(liveCalls.effects)));

export const callsOnOtherNodes = (db: Queries, node: string) => savedCalls(db, ne(liveCalls.node, node), goesOn);

const receiptDelayMs = 100;

/** Notes which steps' effects were performed, for many calls at a time. A lost note only repeats harmless commands. */
export function createReceipts(db: Queries, log: Logger) {
  const revisions = new Map<string, number>();
  let timer: NodeJS.Timeout | undefined;
  let writing: Promise<unknown> = Promise.resolve();

  function flush() {
    clearTimeout(timer);
    timer = undefined;
    if (revisions.size === 0) return writing;
    const ids = sql.param([...revisions.keys()]);
    const byId = JSON.stringify(Object.fromEntries(revisions));
    revisions.clear();
    const performed = sql`${liveCalls.id} = any(${ids}::uuid[])
      and ${liveCalls.revision} = (${byId}::jsonb ->> ${liveCalls.id}::text)::integer`;
    return (writing = writing
      .then(() => db.update(liveCalls).set({ effects: null }).where(performed))
      .catch((error: unknown) => log.warn({ err: error }, 'performed effects not noted')));
  }

  return {
    flush,
    note({ id, revision }: Call) {
      revisions.set(id, revision);
      timer ??= setTimeout(flush, receiptDelayMs);
    },
  };
}
