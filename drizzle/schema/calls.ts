import { callDirections, callOutcomes, callStatuses, missReasons } from '@shared/contracts/call-records';
import type { TimelineEntry } from '@shared/contracts/timeline';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, jsonb, pgEnum, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { tagsOf } from './call-tags';
import { moment, primaryId } from './columns';
import { orgId } from './organisations';

export const callDirection = pgEnum('call_direction', callDirections);
export const callStatus = pgEnum('call_status', callStatuses);
export const missReason = pgEnum('miss_reason', missReasons);
export const callOutcome = pgEnum('call_outcome', callOutcomes);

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
    calledName: text(),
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
    outcome: callOutcome()
      .notNull()
      .generatedAlwaysAs(
        sql`case when answered_at is not null then 'answered'::call_outcome when status = 'voicemail' then 'voicemail' when status = 'failed' then 'failed' else 'missed' end`,
      ),
    /** Names and numbers as searches compare them, each word between spaces. Members' own numbers are left out. */
    searchText: text()
      .notNull()
      .generatedAlwaysAs(
        sql`' ' || lower(regexp_replace(normalize(coalesce(caller_name, '') || ' ' || coalesce(handler_name, ''), nfd), '[\\u0300-\\u036f]', '', 'g') collate "und-x-icu") || ' ' || case when direction = 'internal' then '' else from_e164 || ' ' || to_e164 || ' ' end`,
      ),
  },
  (table) => [
    // Only a call's last step pays for these two. A report reads the first alone, without visiting the rows.
    index('calls_by_time')
      .on(
        table.orgId,
        table.startedAt,
        table.id,
        table.groupId,
        table.direction,
        table.outcome,
        table.missReason,
        table.waitSec,
        table.talkSec,
      )
      .where(sql`${table.endedAt} is not null`),
    index('calls_by_tags')
      .using('gin', tagsOf(table), table.memberIds)
      .with({ fastupdate: false })
      .where(sql`${table.endedAt} is not null`),
    index('calls_by_outside_party').on(table.orgId, table.outsideE164, table.startedAt),
  ],
);
export type CallRow = typeof calls.$inferSelect;

export const callId = () =>
  uuid()
    .notNull()
    .references(() => calls.id);

export const callEvents = pgTable(
  'call_events',
  {
    callId: callId(),
    position: integer().notNull(),
    orgId: uuid().notNull(),
    at: moment().notNull(),
    entry: jsonb().$type<TimelineEntry>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.callId, table.position] })],
);

/** Each member's share of an answered call that has ended. One who was only consulted has no talk time. */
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
    index('call_parts_by_time').on(table.orgId, table.startedAt, table.memberId, table.talkSec),
  ],
);
