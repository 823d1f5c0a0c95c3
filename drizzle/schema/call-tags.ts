import { callDirections, callOutcomes, missReasons } from '@shared/contracts/call-records';
import { sql, type SQLWrapper } from 'drizzle-orm';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

export const fortnightSec = 14 * 24 * 60 * 60;

type Tagged = 'orgId' | 'startedAt' | 'direction' | 'outcome' | 'missReason' | 'numberId' | 'groupId' | 'searchText';

/** An index cannot cast an enum to text, since its labels could be renamed. */
const labelOf = (column: SQLWrapper, labels: readonly string[]) =>
  sql`case ${column} ${sql.raw(labels.map((label) => `when '${label}' then '/${label}'`).join(' '))} else '' end`;

/** Every tag ends in this, so that a look-up meets only one fortnight's calls, and seldom another organisation's. */
export const shelfOf = (orgId: SQLWrapper | string, fortnight: SQLWrapper) =>
  sql`'@' || left(${orgId}::text, 6) || ${fortnight}::text`;

/**
 * What a Log filter can look a call up by: the empty tag, each word of its search text, its kind, such as
 * "/inbound/missed/closed", its hour of UTC, such as "/13", and the ids of its company number and group.
 */
export function tagsOf(call: Record<Tagged, SQLWrapper>) {
  const inUtc = sql`${call.startedAt} at time zone 'UTC'`;
  const shelf = shelfOf(
    call.orgId,
    sql`floor(date_part('epoch', ${inUtc}) / ${sql.raw(String(fortnightSec))})::integer`,
  );
  const tags = [
    sql`rtrim(${call.searchText})`,
    sql`${labelOf(call.direction, callDirections)} || ${labelOf(call.outcome, callOutcomes)} || ${labelOf(call.missReason, missReasons)}`,
    sql`'/' || date_part('hour', ${inUtc})::integer::text`,
    sql`coalesce(${call.numberId}::text, '')`,
    sql`coalesce(${call.groupId}::text, '')`,
  ];
  return sql`(string_to_array(replace(${sql.join(tags, sql` || ' ' || `)}, ' ', ${shelf} || ' ') || ${shelf}, ' ')) collate "C"`;
}

/**
 * The words of logged calls' search texts, each between spaces, so that a search for part of a word can find its tags.
 * A trigger on `calls` adds them (see the migrations). They are not unique, so that no call's end waits for another's.
 */
export const callWords = pgTable('call_words', { orgId: uuid().notNull(), word: text().notNull() }, (table) => [
  index('call_words_whole').on(table.word, table.orgId),
  index('call_words_in_part').using('gin', table.word.op('gin_trgm_ops')).with({ fastupdate: false }),
]);
