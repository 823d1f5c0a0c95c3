import { pgTable, text, uuid } from 'drizzle-orm/pg-core';

/** The server process that last controlled each phone system. */
export const nodeLocks = pgTable('node_locks', { node: text().primaryKey(), holder: uuid().notNull() });
