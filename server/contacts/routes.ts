import { contacts } from '@/drizzle/schema';
import { contactEndpoints, type Contact } from '@shared/contracts/contacts';
import { id as idField } from '@shared/contracts/fields';
import { and, eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { Queries } from '../database/database';
import { found } from '../http/refusals';
import { route } from '../http/route';
import { toE164 } from '../phone/allowed-number';
import type { Services } from '../services';
import { assertVersion, changesIn } from '../setup/edits';
import { findContacts } from './find-contacts';
import { changeContacts, saveContacts } from './store';

const idLength = 36;

const toContact = ({ searchText: _searchText, ...contact }: typeof contacts.$inferSelect): Contact => contact;
const one = (orgId: string, id: string) => and(eq(contacts.orgId, orgId), eq(contacts.id, id));

async function findContact(db: Queries, orgId: string, id: string) {
  const [row] = await db.select().from(contacts).where(one(orgId, id));
  return toContact(found(row));
}

const readNumbers = (typed: string[], country: string) => [
  ...new Set(typed.map((number, index) => toE164(number, country, `numbers.${index}`))),
];

export const contactRoutes = (services: Services) => [
  route(contactEndpoints.list, async ({ actor, query: { search, cursor, limit } }) => {
    const after = cursor
      ? { id: found(idField.safeParse(cursor.slice(0, idLength)).data), searchText: cursor.slice(idLength) }
      : undefined;
    const rows = await findContacts(services.db, actor.orgId, { after, search, limit: limit + 1 });
    const last = rows.length > limit ? rows[limit - 1] : undefined;
    return { items: rows.slice(0, limit).map(toContact), nextCursor: last ? last.id + last.searchText : null };
  }),

  route(contactEndpoints.get, ({ actor, id }) => findContact(services.db, actor.orgId, id)),

  route(contactEndpoints.create, ({ actor, body }) =>
    changeContacts(services, actor, async ({ tx, record }) => {
      const numbers = readNumbers(body.numbers, actor.organisation.country);
      const contact = { ...body, numbers, id: randomUUID(), orgId: actor.orgId, version: 1 };
      await saveContacts(tx, actor.orgId, [contact]);
      await record({ action: 'created', subjectId: contact.id, subjectName: contact.name, changes: [] }, numbers);
      return contact;
    }),
  ),

  route(contactEndpoints.update, ({ actor, id, body }) =>
    changeContacts(services, actor, async ({ tx, record }) => {
      const stored = await findContact(tx, actor.orgId, id);
      assertVersion(stored, body.version);
      const numbers = body.numbers ? readNumbers(body.numbers, actor.organisation.country) : stored.numbers;
      const contact = { ...stored, ...body, numbers, version: stored.version + 1 };
      const changes = changesIn(stored, contact);
      if (changes.length === 0) return stored;
      await saveContacts(tx, actor.orgId, [contact]);
      await record({ action: 'changed', subjectId: id, subjectName: contact.name, changes }, [
        ...stored.numbers,
        ...numbers,
      ]);
      return contact;
    }),
  ),

  route(contactEndpoints.remove, ({ actor, id }) =>
    changeContacts(services, actor, async ({ tx, record }) => {
      const [row] = await tx.delete(contacts).where(one(actor.orgId, id)).returning();
      const { name, numbers } = found(row);
      await record({ action: 'deleted', subjectId: id, subjectName: name, changes: [] }, numbers);
    }),
  ),
];
