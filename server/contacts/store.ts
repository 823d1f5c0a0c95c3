import { contactNumbers, contacts } from '@/drizzle/schema';
import type { AuditEntry } from '@shared/contracts/audit';
import type { Contact } from '@shared/contracts/contacts';
import { contactSearchText } from '@shared/contact-search';
import { sql, type SQL } from 'drizzle-orm';
import type { Queries } from '../database/database';
import { queuedTransaction } from '../database/queued-transaction';
import { publish } from '../events/topics';
import type { Actor } from '../http/route';
import { renameLoggedCallers } from '../log/caller-names';
import type { Services } from '../services';
import { audit } from '../setup/change-setup';
import { findContacts, type Place } from './find-contacts';
import { inTurns } from './in-turns';

export type StoredContact = Pick<Contact, 'id' | 'name' | 'company' | 'numbers'> & Partial<Pick<Contact, 'source'>>;

/** In small pages, so that reading them all never holds up a call. */
export async function* allContacts(db: Queries, orgId: string): AsyncGenerator<StoredContact> {
  let after: Place | undefined;
  do {
    const page = await findContacts(db, orgId, { after, limit: 250 });
    yield* page.map(({ id, name, company, numbers }) => ({ id, name, company, numbers }));
    after = page.at(-1);
  } while (after);
}

/** The statement that adds the new ones and overwrites the known ones. */
export async function saving(orgId: string, saved: StoredContact[]): Promise<SQL> {
  const rows: string[] = [];
  await inTurns(saved, (contact) => rows.push(JSON.stringify({ search_text: contactSearchText(contact), ...contact })));
  // One JSON parameter instead of thousands keeps a large import from tying up the process.
  return sql`
    with given as (
      select * from json_to_recordset(${`[${rows.join()}]`})
        as given (id uuid, name text, company text, numbers text[], source contact_source, search_text text)
    ), saved as (
      insert into ${contacts} (id, org_id, name, company, numbers, source, search_text)
      select id, ${orgId}, name, company, numbers, coalesce(source, 'shared'), search_text from given
      on conflict (id) do update
        set name = excluded.name, company = excluded.company, numbers = excluded.numbers,
          search_text = excluded.search_text, version = contacts.version + 1
    ), dropped as (
      delete from ${contactNumbers} using given
      where contact_id = any(array(select id from given)) and contact_id = given.id and e164 <> all(given.numbers)
    )
    insert into ${contactNumbers} (org_id, e164, contact_id)
    select ${orgId}, unnest(numbers), id from given
    on conflict do nothing`;
}

export async function saveContacts(tx: Queries, orgId: string, saved: StoredContact[]): Promise<void> {
  await tx.execute(await saving(orgId, saved));
}

type Audited = Pick<AuditEntry, 'action' | 'subjectId' | 'subjectName' | 'changes'>;

interface ContactChange {
  tx: Queries;
  /** Audits the change and tells the devices. `numbers` are those whose owner it may have changed. */
  record(entry: Audited, numbers: string[]): Promise<void>;
}

/** Contacts have a lock of their own, so that a long import keeps nobody from changing the rest of the set-up. */
export function changeContacts<Result>(
  { db, clock }: Services,
  actor: Actor,
  change: (change: ContactChange) => Promise<Result>,
) {
  return queuedTransaction(db, `contacts ${actor.orgId}`, async (tx) => {
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext('luuri contacts'), hashtext(${actor.orgId}))`);
    return change({
      tx,
      async record(entry, numbers) {
        await renameLoggedCallers(tx, actor.orgId, numbers);
        const now = clock.now();
        await audit(tx, actor, now, { ...entry, subjectType: 'contact' });
        await publish(tx, actor.orgId, {
          type: 'setup',
          resource: 'contacts',
          id: entry.subjectId,
          at: new Date(now).toISOString(),
        });
      },
    });
  });
}
