import { index, integer, pgTable, uuid } from 'drizzle-orm/pg-core';
import { callDirection, callOutcome, missReason } from './calls';
import { moment } from './columns';

// The log's past days, added up for reports. Days are those of UTC, so that a firm can change its timezone.

const stretch = () => ({ orgId: uuid().notNull(), startedAt: moment().notNull() });

/** A day's calls of one kind. */
export const callSums = pgTable(
  'call_sums',
  {
    ...stretch(),
    groupId: uuid(),
    direction: callDirection().notNull(),
    outcome: callOutcome().notNull(),
    missReason: missReason(),
    calls: integer().notNull(),
    waitSec: integer().notNull(),
    talkSec: integer().notNull(),
  },
  (table) => [index('call_sums_by_time').on(table.orgId, table.startedAt)],
);

/** A quarter of an hour's inbound calls. Every timezone is whole quarters off UTC. */
export const quarterSums = pgTable(
  'quarter_sums',
  { ...stretch(), answered: integer().notNull(), missed: integer().notNull(), voicemail: integer().notNull() },
  (table) => [index('quarter_sums_by_time').on(table.orgId, table.startedAt)],
);

/** A member's share of a day's answered calls. */
export const memberSums = pgTable(
  'member_sums',
  { ...stretch(), memberId: uuid().notNull(), answered: integer().notNull(), talkSec: integer().notNull() },
  (table) => [index('member_sums_by_time').on(table.orgId, table.startedAt)],
);
