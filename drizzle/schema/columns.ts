import { sql } from 'drizzle-orm';
import { check, integer, timestamp, uuid, type AnyPgColumn } from 'drizzle-orm/pg-core';

export const primaryId = () => uuid().primaryKey().defaultRandom();
export const moment = () => timestamp({ withTimezone: true, precision: 3 });
export const version = () => integer().notNull().default(1);

export const isE164 = (name: string, column: AnyPgColumn) => check(name, sql`${column} ~ '^[+][1-9][0-9]{7,14}$'`);

export const isBetween = (name: string, column: AnyPgColumn, least: number, most: number) =>
  check(name, sql`${column} between ${least} and ${most}`.inlineParams());
