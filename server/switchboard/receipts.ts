import { liveCalls } from '@/drizzle/schema';
import { sql } from 'drizzle-orm';
import type { Logger } from 'pino';
import type { Call } from '../call-flow/call';
import type { Queries } from '../database/database';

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
