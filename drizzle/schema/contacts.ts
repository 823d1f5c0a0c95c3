import { index, pgEnum, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { primaryId, version } from './columns';
import { orgId } from './organisations';

export const contactSource = pgEnum('contact_source', ['shared', 'device']);

export const contacts = pgTable(
  'contacts',
  {
    id: primaryId(),
    orgId: orgId(),
    name: text().notNull(),
    company: text(),
    numbers: text().array().notNull(),
    source: contactSource().notNull().default('shared'),
    /** Name, company and numbers as searches compare them. Lists are in this order. */
    searchText: text().notNull(),
    version: version(),
  },
  (table) => [
    index('contacts_order').on(table.orgId, table.searchText, table.id),
    index('contacts_search').using('gin', table.searchText.op('gin_trgm_ops')),
  ],
);

/** `contacts.numbers` turned round, to find a caller with one look-up. */
export const contactNumbers = pgTable(
  'contact_numbers',
  {
    orgId: uuid().notNull(),
    e164: text('e164').notNull(),
    contactId: uuid()
      .notNull()
      .references(() => contacts.id, { onDelete: 'cascade' }),
  },
  (table) => [
    primaryKey({ columns: [table.orgId, table.e164, table.contactId] }),
    index('contact_numbers_contact').on(table.contactId),
  ],
);
