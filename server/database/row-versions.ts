import { eq, sql } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Queries } from './database';

/** A digest that changes whenever one of the organisation's rows in these tables is added, changed or deleted. */
export async function rowVersions(db: Queries, orgId: string, ...tables: (PgTable & { orgId: PgColumn })[]) {
  // PostgreSQL keeps in xmin the transaction that last wrote the row.
  const writers = tables.map((table) => sql`array(select xmin from ${table} where ${eq(table.orgId, orgId)})`);
  const { rows } = await db.execute(sql`select md5(array_send(${sql.join(writers, sql` || `)})) as digest`);
  return rows[0]?.digest;
}
