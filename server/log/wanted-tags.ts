import { callWords, fortnightSec } from '@/drizzle/schema';
import { callDirections, callOutcomes, missReasons, type LogFilter } from '@shared/contracts/call-records';
import { textCriteria } from '@shared/log/log-filter';
import { minuteMs, wallTime } from '@shared/schedule/wall-clock';
import { sql, type SQL } from 'drizzle-orm';
import type { Queries } from '../database/database';
import { containsAny } from '../database/like';
import type { Firm } from './local-time';

/** Text that stands in more words than this is common enough to be found sooner without them. */
const mostWords = 1000;

interface Fortnights {
  first: number;
  last: number;
}

/** A kind that no call is of costs next to nothing. */
function kindsOf({ direction, outcome, reason }: LogFilter) {
  const reasons = reason ? [`/${reason}`] : ['', ...missReasons.map((each) => `/${each}`)];
  return (direction ? [direction] : callDirections).flatMap((way) =>
    (outcome ? [outcome] : callOutcomes).flatMap((end) => reasons.map((why) => `/${way}/${end}${why}`)),
  );
}

/** The hours of UTC that a local hour overlaps at some time in those fortnights. */
function utcHours(hour: number, timezone: string, { first, last }: Fortnights) {
  const hours = new Set<number>();
  for (let fortnight = first; fortnight <= last + 1; fortnight++) {
    const time = fortnight * fortnightSec * 1000;
    const start = hour * 60 * minuteMs - (wallTime(time, timezone) - time);
    hours.add(new Date(start).getUTCHours()).add(new Date(start + 59 * minuteMs).getUTCHours());
  }
  return [...hours].map((each) => `/${each}`);
}

/** Nearly all numbers begin alike, so only the end of a long one is looked up. */
const tellingParts = (spellings: string[]) => [
  ...new Set(spellings.map((spelling) => /^[ +\d]*(\d{6} ?)$/.exec(spelling)?.[1] ?? spelling)),
];

const inAnyWord = (spellings: string[]) => containsAny(callWords.word, tellingParts(spellings));

/** Leaves out the words that begin with a plus and a digit, which are phone numbers. */
function inNames(spellings: string[]) {
  const unlikeNumbers = spellings.filter((spelling) => !/^\+\d/.test(spelling));
  return sql`${callWords.word} collate "C" not between ' +0' and ' +9~' and ${inAnyWord(unlikeNumbers)}`;
}

async function wordsWhere(db: Queries, orgId: string, conditions: SQL[]) {
  if (conditions.length === 0) return [];
  const lookUps = conditions.map(
    (condition) => sql`select array(
      select trim(${callWords.word}) from ${callWords}
      where ${callWords.orgId} = ${orgId} and ${condition}
      limit ${mostWords + 1}) as words`,
  );
  const { rows } = await db.execute<{ words: string[] }>(sql.join(lookUps, sql` union all `));
  return rows.map(({ words }) => words).filter((words) => words.length <= mostWords);
}

/** Sets of tags, spelt as `tagsOf` does. A call that matches the filter has a tag from each set. */
export async function wantedTags(db: Queries, firm: Firm, filter: LogFilter, fortnights: Fortnights) {
  const { direction, outcome, reason, hour, group } = filter;
  const { numberId, terms } = textCriteria(filter, firm.country);
  // Internal calls are searched by names alone, so digits that stand in every number are rare among them.
  const sets = await wordsWhere(db, firm.id, terms.map(direction === 'internal' ? inNames : inAnyWord));
  if (numberId) sets.push([numberId]);
  if (group) sets.push([group]);
  if (hour !== undefined) sets.push(utcHours(hour, firm.timezone, fortnights));
  if (direction || outcome || reason) sets.push(kindsOf(filter));
  return sets.length > 0 ? sets : [['']];
}
