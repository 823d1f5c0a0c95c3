import { languages } from '@shared/language';
import { boolean, integer, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { isE164, moment, primaryId, version } from './columns';

export const language = pgEnum('language', languages);
export const handsetShows = pgEnum('handset_shows', ['company_number', 'caller_number']);

export const organisations = pgTable(
  'organisations',
  {
    id: primaryId(),
    name: text().notNull(),
    country: text().notNull(),
    timezone: text().notNull(),
    language: language().notNull(),
    numberPrefixes: text().array().notNull(),
    allowPremiumRate: boolean().notNull().default(false),
    allowForeign: boolean().notNull().default(false),
    handsetShows: handsetShows().notNull().default('company_number'),
    recordingRetentionDays: integer(),
    outageNumber: text(),
    voicemailMessageId: uuid().notNull(),
    version: version(),
    createdAt: moment().notNull(),
  },
  (table) => [isE164('organisations_outage_number', table.outageNumber)],
);
export type OrganisationRow = typeof organisations.$inferSelect;

export const orgId = () =>
  uuid()
    .notNull()
    .references(() => organisations.id);
