import { id } from '@shared/contracts/fields';
import { sql, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';
import { invalidField } from './refusals';

const place = z.tuple([z.string().regex(/^\d{1,13}$/), id]);

/** Rows past the cursor, in a list that runs from newest to oldest by `time` and then by `rowId`. */
export function pastCursor(cursor: string | undefined, time: SQLWrapper, rowId: SQLWrapper) {
  if (!cursor) return undefined;
  const { data } = place.safeParse(cursor.split('_'));
  if (data) return sql`(${time}, ${rowId}) < (${new Date(Number(data[0])).toISOString()}, ${data[1]})`;
  throw invalidField('cursor', {
    en: 'This is not a cursor that the list gave.',
    fi: 'Tämä ei ole luettelon antama kursori.',
    sv: 'Det här är ingen markör som listan har gett.',
  });
}

/** Takes one row more than `limit`, which tells that there is a next page. */
export function pageOf<Item extends { id: string }>(rows: Item[], limit: number, timeOf: (item: Item) => string) {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return { items: rows.slice(0, limit), nextCursor: last ? `${Date.parse(timeOf(last))}_${last.id}` : null };
}
