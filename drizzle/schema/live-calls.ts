import { sql } from 'drizzle-orm';
import { index, integer, json, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { moment } from './columns';

/** What a server needs to carry a call on. A row stays a moment past the end, to answer a retried request. */
export const liveCalls = pgTable(
  'live_calls',
  {
    id: uuid().primaryKey(),
    orgId: uuid().notNull(),
    /** The phone system that carries the call. */
    node: text().notNull(),
    revision: integer().notNull(),
    state: json().notNull(),
    /** The last step's commands to the phone system, until they are known to have been sent. */
    effects: json(),
    endedAt: moment(),
  },
  (table) => [
    index('live_calls_going_on')
      .on(table.orgId)
      .where(sql`${table.endedAt} is null`),
  ],
);
