import { recordingKinds } from '@shared/contracts/recordings';
import type { TimelineEntry } from '@shared/contracts/timeline';
import {
  boolean,
  date,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { callId } from './calls';
import { moment, primaryId } from './columns';
import { orgId } from './organisations';

/** Callers who are still owed a call. A cleared entry is deleted. */
export const callBacks = pgTable(
  'call_backs',
  {
    id: primaryId(),
    orgId: orgId(),
    e164: text('e164').notNull(),
    /** The caller's latest unanswered call, which started at `lastAt`. */
    callId: callId(),
    missedCount: integer().notNull().default(1),
    firstAt: moment().notNull(),
    lastAt: moment().notNull(),
    takenById: uuid(),
  },
  (table) => [
    uniqueIndex('call_backs_caller').on(table.orgId, table.e164),
    index('call_backs_by_time').on(table.orgId, table.lastAt, table.id),
  ],
);

/** Numbers whose shared contact has changed, and whose logged calls have yet to take the new name. */
export const pendingCallerNames = pgTable('pending_caller_names', {
  id: primaryId(),
  orgId: uuid().notNull(),
  e164: text('e164').notNull(),
});

/** How often ended calls did each thing in each menu, by the day of UTC. */
export const menuTallies = pgTable(
  'menu_tallies',
  {
    orgId: uuid().notNull(),
    day: date().notNull(),
    menuId: uuid().notNull(),
    entryType: text().$type<TimelineEntry['type']>().notNull(),
    /** Empty unless the entry is of a key that led somewhere. */
    validDigit: text().notNull(),
    times: integer().notNull(),
  },
  (table) => [
    primaryKey({
      name: 'menu_tallies_pkey',
      columns: [table.orgId, table.day, table.menuId, table.entryType, table.validDigit],
    }),
  ],
);

export const recordingKind = pgEnum('recording_kind', recordingKinds);

const recordingColumns = () => ({
  id: primaryId(),
  orgId: orgId(),
  callId: callId(),
  kind: recordingKind().notNull(),
  startedAt: moment().notNull(),
});

/** Audio that a phone system may hold. The row goes once nothing is left there. */
export const pendingRecordings = pgTable(
  'pending_recordings',
  {
    ...recordingColumns(),
    node: text().notNull(),
    /** Its name on the phone system. */
    sourceId: text().notNull(),
    /** Stored, or found to be empty. Only deleting it from the phone system remains. */
    collected: boolean().notNull().default(false),
  },
  (table) => [uniqueIndex('pending_recordings_source').on(table.node, table.sourceId)],
);
export type PendingRecordingRow = typeof pendingRecordings.$inferSelect;

export const recordings = pgTable(
  'recordings',
  { ...recordingColumns(), file: text().notNull(), durationSec: integer().notNull() },
  (table) => [index('recordings_call').on(table.callId), index('recordings_by_age').on(table.orgId, table.startedAt)],
);
export type RecordingRow = typeof recordings.$inferSelect;

/** When each member's listening last went into the audit trail. A player asks for one file many times. */
export const recordingListens = pgTable(
  'recording_listens',
  {
    recordingId: uuid()
      .notNull()
      .references(() => recordings.id, { onDelete: 'cascade' }),
    memberId: uuid().notNull(),
    at: moment().notNull(),
  },
  (table) => [primaryKey({ columns: [table.recordingId, table.memberId] })],
);
