import { organisations } from '@/drizzle/schema';
import { ne, sql } from 'drizzle-orm';
import type { Queries } from '../database/database';

/** Refuses a prefix that overlaps another organisation's, and keeps others from taking one until `tx` ends. */
export async function claimPrefixes(tx: Queries, orgId: string, prefixes: string[]): Promise<void> {
  if (prefixes.length === 0) return;
  await tx.execute(sql`select pg_advisory_xact_lock(hashtext('luuri number prefixes'))`);
  for (const other of await tx.select().from(organisations).where(ne(organisations.id, orgId))) {
    for (const taken of other.numberPrefixes) {
      const clash = prefixes.find((prefix) => prefix.startsWith(taken) || taken.startsWith(prefix));
      if (clash) throw new Error(`The prefix ${clash} overlaps ${taken}, which belongs to ${other.name}.`);
    }
  }
}
