import { callDirections, callStatuses, missReasons } from '@shared/contracts/call-records';
import type { TimelineEntry } from '@shared/contracts/timeline';
import { sql, type SQLWrapper } from 'drizzle-orm';
import { boolean, index, integer, jsonb, pgEnum, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { moment, primaryId } from './columns';
import { orgId } from './organisations';

export const callDirection = pgEnum('call_direction', callDirections);
export const callStatus = pgEnum('call_status', callStatuses);
export const missReason = pgEnum('miss_reason', missReasons);

/** The log. It keeps names and ids without references, so that a row outlives the set-up that it passed through. */
export const calls = pgTable(
  'calls',
  {
    id: primaryId(),
    orgId: orgId(),
    providerCallId: text().notNull(),
    direction: callDirection().notNull(),
    fromE164: text('from_e164').notNull(),
    toE164: text('to_e164').notNull(),
    /** The other party. Null when withheld or internal. */
    outsideE164: text('outside_e164'),
    numberId: uuid(),
    callerName: text(),
    fromMemberId: uuid(),
    status: callStatus().notNull(),
    missReason: missReason(),
    handlerMemberId: uuid(),
    handlerName: text(),
    memberIds: uuid().array().notNull().default([]),
    groupId: uuid(),
    groupName: text(),
    startedAt: moment().notNull(),
    answeredAt: moment(),
    endedAt: moment(),
    waitSec: integer().notNull().default(0),
    talkSec: integer().notNull().default(0),
    hasRecording: boolean().notNull().default(false),
    hasVoicemail: boolean().notNull().default(false),
    note: text(),
  },
  (table) => [
    index('calls_by_time').on(table.orgId, table.startedAt, table.id),
    index('calls_by_outside_party').on(table.orgId, table.outsideE164, table.startedAt),
  ],
);
export type CallRow = typeof calls.$inferSelect;

export const callId = () =>
  uuid()
    .notNull()
    .references(() => calls.id);

export const isAboutMenu = (entry: SQLWrapper) =>
  sql`(${entry} #>> '{menu,id}' is not null or ${entry} #>> '{target,type}' = 'menu')`;

export const callEvents = pgTable(
  'call_events',
  {
    callId: callId(),
    position: integer().notNull(),
    orgId: uuid().notNull(),
    at: moment().notNull(),
    entry: jsonb().$type<TimelineEntry>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.callId, table.position] }),
    index('call_events_in_menus').on(table.orgId, table.at).where(isAboutMenu(table.entry)),
  ],
);

/** Each member's share of an ended call. */
export const callParts = pgTable(
  'call_parts',
  {
    callId: callId(),
    memberId: uuid().notNull(),
    orgId: uuid().notNull(),
    startedAt: moment().notNull(),
    talkSec: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.callId, table.memberId] }),
    index('call_parts_by_member').on(table.memberId, table.startedAt, table.callId),
  ],
);
