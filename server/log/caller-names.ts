import { calls, contactNumbers, contacts, pendingCallerNames } from '@/drizzle/schema';
import { inArray, sql, type SQLWrapper } from 'drizzle-orm';
import type { Queries } from '../database/database';
import { afterGap, send, type Topic } from '../events/bus';
import { publish } from '../events/topics';
import { recurringJob } from '../recurring-job';
import type { Services } from '../services';
import type { EndedCall } from '../switchboard/hooks';
import { shareRuns } from '../share-runs';

const namesPending: Topic<null> = { name: 'caller_names_pending' };
const batchSize = 50;
const retryMs = 5 * 60_000;

const contactName = (orgId: SQLWrapper | string, e164: SQLWrapper | string) => sql`(
  select min(name) from ${contacts}
  where id = any(array(select contact_id from ${contactNumbers} where org_id = ${orgId} and e164 = ${e164})))`;

/** Has the logged calls of these numbers take their names anew from the shared contacts, soon after `tx` commits. */
export async function renameLoggedCallers(tx: Queries, orgId: string, e164s: string[]): Promise<void> {
  await tx.execute(
    sql`insert into ${pendingCallerNames} (org_id, e164) select distinct ${orgId}::uuid, string_to_table(${e164s.join()}, ',')`,
  );
  await send(tx, namesPending, null);
}

/** A live call keeps the name that it began with, though the caller may be saved as a contact while they talk. */
export async function renameIfSavedMeanwhile(tx: Queries, { call, outsideE164 }: EndedCall): Promise<void> {
  if (!outsideE164) return;
  const { rows } = await tx.execute(sql`select ${contactName(call.orgId, outsideE164)} as name`);
  if (rows[0]?.name !== call.callerName) await renameLoggedCallers(tx, call.orgId, [outsideE164]);
}

/** An import can touch most of the log, so it is renamed a few numbers at a time. False when none were left. */
function renameBatch({ db, clock }: Services): Promise<boolean> {
  return db.transaction(async (tx) => {
    // Servers take turns, so that an older name never overwrites a newer one.
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext('luuri caller names'))`);
    const next = tx.select({ id: pendingCallerNames.id }).from(pendingCallerNames).limit(batchSize);
    const batch = await tx.delete(pendingCallerNames).where(inArray(pendingCallerNames.id, next)).returning();

    for (const orgId of new Set(batch.map((pending) => pending.orgId))) {
      const e164s = batch.flatMap((pending) => (pending.orgId === orgId ? pending.e164 : []));
      const { rows } = await tx.execute<{ number: string; name: string | null }>(sql`
        with named as materialized (
          select number, ${contactName(orgId, sql`number`)} as name from unnest(${sql.param(e164s)}::text[]) as number
        ), renamed as (
          update ${calls} set caller_name = name from named
          where org_id = ${orgId} and outside_e164 = number and caller_name is distinct from name and ended_at is not null
          returning number, name
        )
        select distinct number, name from renamed`);
      if (rows.length === 0) continue;
      const names = Object.fromEntries(rows.map(({ number, name }) => [number, name]));
      await publish(tx, orgId, { type: 'caller_names', names, at: new Date(clock.now()).toISOString() });
    }
    return batch.length > 0;
  });
}

export function callerRenaming(services: Services) {
  let stopped = false;
  const renameAll = shareRuns(async () => {
    while (!stopped && (await renameBatch(services)));
  });
  const stops = [
    services.bus.listen(namesPending, renameAll),
    services.bus.listen(afterGap, renameAll),
    recurringJob(retryMs, renameAll)(services),
  ];
  return async () => {
    stopped = true;
    await Promise.allSettled([...stops.map((stop) => stop()), renameAll()]);
  };
}
