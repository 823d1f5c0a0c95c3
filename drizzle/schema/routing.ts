import type { MenuOption } from '@shared/contracts/menus';
import type { ScheduleException, WeeklySpan } from '@shared/contracts/schedules';
import { sql } from 'drizzle-orm';
import { boolean, check, index, integer, jsonb, pgEnum, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { isBetween, isE164, primaryId, version } from './columns';
import { language, orgId } from './organisations';

export const targetType = pgEnum('target_type', ['member', 'group', 'menu', 'message']);
export const numberKind = pgEnum('number_kind', ['local', 'business']);
export const ringStrategy = pgEnum('ring_strategy', ['simultaneous', 'in_order', 'round_robin']);
export const messageSource = pgEnum('message_source', ['recording', 'text']);

const setupRecord = () => ({ id: primaryId(), orgId: orgId(), version: version() });

export const schedules = pgTable(
  'schedules',
  {
    ...setupRecord(),
    name: text().notNull(),
    weekly: jsonb().$type<WeeklySpan[]>().notNull(),
    exceptions: jsonb().$type<ScheduleException[]>().notNull(),
  },
  (table) => [index('schedules_org').on(table.orgId)],
);

export const messages = pgTable(
  'messages',
  {
    ...setupRecord(),
    name: text().notNull(),
    source: messageSource().notNull(),
    text: text(),
    language: language().notNull(),
    /** Null while the standard voicemail message is unedited: it is the `voicemail` prompt in its language. */
    audioFile: text(),
    durationSec: integer().notNull(),
    takesVoicemail: boolean().notNull().default(true),
  },
  (table) => [index('messages_org').on(table.orgId)],
);

export const groups = pgTable(
  'groups',
  {
    ...setupRecord(),
    name: text().notNull(),
    /** Every place in ringing order, including those of members who have left for now. */
    placeIds: uuid().array().notNull(),
    leftIds: uuid().array().notNull().default([]),
    strategy: ringStrategy().notNull(),
    ringTimeoutSec: integer().notNull(),
    waitSec: integer().notNull().default(0),
    overflowTargetType: targetType().notNull(),
    overflowTargetId: uuid().notNull(),
    lastAnsweredMemberId: uuid(),
  },
  (table) => [
    index('groups_org').on(table.orgId),
    isBetween('groups_ring_timeout', table.ringTimeoutSec, 10, 60),
    check('groups_not_own_overflow', sql`${table.overflowTargetId} <> ${table.id}`),
  ],
);

export const menus = pgTable(
  'menus',
  {
    ...setupRecord(),
    name: text().notNull(),
    greetingMessageId: uuid()
      .notNull()
      .references(() => messages.id),
    options: jsonb().$type<MenuOption[]>().notNull(),
    greetingKeys: text(),
    timeoutSec: integer().notNull(),
    timeoutTargetType: targetType().notNull(),
    timeoutTargetId: uuid().notNull(),
    invalidTargetType: targetType().notNull(),
    invalidTargetId: uuid().notNull(),
    maxRetries: integer().notNull(),
  },
  (table) => [
    index('menus_org').on(table.orgId),
    isBetween('menus_timeout', table.timeoutSec, 3, 15),
    isBetween('menus_max_retries', table.maxRetries, 1, 3),
  ],
);

export const numbers = pgTable(
  'numbers',
  {
    ...setupRecord(),
    /** The order of adding, which says which business number is the first. */
    position: integer().generatedByDefaultAsIdentity(),
    e164: text('e164').notNull(),
    kind: numberKind().notNull(),
    label: text().notNull(),
    entryTargetType: targetType().$type<'member' | 'group' | 'menu'>().notNull(),
    entryTargetId: uuid().notNull(),
    scheduleId: uuid().references(() => schedules.id),
    closedTargetType: targetType().notNull(),
    closedTargetId: uuid().notNull(),
    recordCalls: boolean().notNull().default(false),
    announcementMessageId: uuid().references(() => messages.id),
    externalDisplayAllowed: boolean().notNull().default(true),
  },
  (table) => [
    uniqueIndex('numbers_e164').on(table.e164),
    index('numbers_org').on(table.orgId),
    isE164('numbers_e164_format', table.e164),
  ],
);
