import { index, integer, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { moment, primaryId } from './columns';

/** An address has one code at a time. The row outlives its code, to count how many were asked for. */
export const signInCodes = pgTable('sign_in_codes', {
  email: text().primaryKey(),
  codeHash: text(),
  expiresAt: moment().notNull(),
  attempts: integer().notNull().default(0),
  sentSince: moment().notNull(),
  sentCount: integer().notNull().default(1),
});

/** One device's sign-in. Its tokens are signed, and never stored. */
export const signIns = pgTable(
  'sign_ins',
  {
    id: primaryId(),
    email: text().notNull(),
    /** Each refresh issues the next generation of tokens. This is the newest that the device has used. */
    receivedGeneration: integer().notNull().default(1),
    deviceToken: text(),
    expiresAt: moment().notNull(),
  },
  (table) => [index('sign_ins_email').on(table.email), uniqueIndex('sign_ins_device_token').on(table.deviceToken)],
);
export type SignInRow = typeof signIns.$inferSelect;
