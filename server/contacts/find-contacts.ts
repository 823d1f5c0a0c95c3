import { contacts } from '@/drizzle/schema';
import { contactSearchTerms } from '@shared/contact-search';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Queries } from '../database/database';
import { containsAny } from '../database/like';

export type Place = Pick<typeof contacts.$inferSelect, 'searchText' | 'id'>;

/** Reading this much of the index takes under a millisecond. */
const walkedContacts = 3000;

const inOrder = sql`${contacts.searchText}, ${contacts.id}`;
const hasTrigram = (term: string) => /[\p{L}\p{N}]{3}/u.test(term);
const mentions = (terms: string[]) => and(sql`true`, ...terms.map((term) => containsAny(contacts.searchText, [term])));

/**
 * Contacts in list order, from after a place in it. PostgreSQL would read the list in order for any common name, even
 * one whose bearers all stand at its end. So only its start is read that way, and then the text is looked up.
 */
export async function findContacts(
  db: Queries,
  orgId: string,
  { after, search, limit }: { after?: Place; search?: string; limit: number },
) {
  const terms = search ? contactSearchTerms(search) : [];
  const inRange = and(eq(contacts.orgId, orgId), after && sql`(${inOrder}) > (${after.searchText}, ${after.id})`);
  // Choosing the ids first lets a search read the index alone, without visiting each row that it passes over.
  const firstAmong = (candidates: SQL) =>
    db
      .select()
      .from(contacts)
      .where(
        sql`${contacts.id} = any(array(
          select id from (select ${inOrder} from ${contacts} where ${candidates}) as ${contacts}
          where ${mentions(terms)} order by ${inOrder} limit ${limit}))`,
      )
      .orderBy(inOrder);

  const indexed = terms.filter(hasTrigram);
  if (indexed.length === 0) return firstAmong(sql`${inRange}`);
  const walked = await firstAmong(sql`${inRange} order by ${inOrder} limit ${walkedContacts}`);
  return walked.length === limit ? walked : firstAmong(sql`${and(inRange, mentions(indexed))} offset 0`);
}
