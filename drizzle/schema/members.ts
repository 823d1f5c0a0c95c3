import { chosenStates } from '@shared/contracts/chosen-states';
import type { WeeklySpan } from '@shared/contracts/schedules';
import { sql } from 'drizzle-orm';
import { boolean, date, index, integer, jsonb, pgEnum, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { isE164, moment, primaryId, version } from './columns';
import { language, orgId } from './organisations';

export const role = pgEnum('role', ['agent', 'admin']);
export const chosenState = pgEnum('chosen_state', chosenStates);
export const fallbackTargetType = pgEnum('fallback_target_type', ['member', 'group']);

export const members = pgTable(
  'members',
  {
    id: primaryId(),
    orgId: orgId(),
    email: text().notNull(),
    name: text().notNull(),
    mobileNumber: text(),
    role: role().notNull().default('agent'),
    displayNumberId: uuid(),
    language: language(),
    connectOnPickup: boolean().notNull().default(false),
    workingHours: jsonb().$type<WeeklySpan[]>(),
    fallbackTargetType: fallbackTargetType(),
    fallbackTargetId: uuid(),
    chosenState: chosenState().notNull().default('available'),
    stateUntil: moment(),
    stateNote: text(),
    /** The start of 1970 until the first choice. */
    stateChangedAt: moment()
      .notNull()
      .default(sql`'epoch'`),
    stateSetById: uuid(),
    /** When the return time passes or the working hours turn, and devices must be told. */
    stateDueAt: moment(),
    stateRevision: integer().notNull().default(0),
    /** The one call that is ringing this member or that they are in. */
    reservedCallId: uuid(),
    inCall: boolean().notNull().default(false),
    version: version(),
    updatedAt: moment().notNull(),
    /** A removed member's row stays, for their name in the log and the reports. */
    removedAt: moment(),
  },
  (table) => [
    uniqueIndex('members_email')
      .on(table.email)
      .where(sql`${table.removedAt} is null`),
    index('members_state_due').on(table.stateDueAt),
    index('members_org').on(table.orgId),
    isE164('members_mobile_number', table.mobileNumber),
  ],
);
export type MemberRow = typeof members.$inferSelect;

export const licences = pgTable(
  'licences',
  {
    id: primaryId(),
    orgId: orgId(),
    memberId: uuid().references(() => members.id),
    suspended: boolean().notNull().default(false),
    validUntil: date().notNull(),
  },
  (table) => [uniqueIndex('licences_member').on(table.memberId), index('licences_org').on(table.orgId)],
);
export type LicenceRow = typeof licences.$inferSelect;
