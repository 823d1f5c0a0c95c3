import { contactImportEndpoints } from '@shared/contracts/contact-import';
import type { SQL } from 'drizzle-orm';
import { publish } from '../../events/topics';
import { route } from '../../http/route';
import type { Services } from '../../services';
import { allContacts, changeContacts, saving } from '../store';
import { startMerge } from './merge';
import { readEntries } from './read-file';

const batchSize = 2000;
const sampleSize = 20;

export const contactImportRoutes = (services: Services) => [
  route(contactImportEndpoints.run, async ({ actor, body, query, language }) => {
    const { orgId, member, organisation } = actor;
    const entries = await readEntries(body);

    // It goes outside the import's transaction, which would hold it back until the end.
    function tellProgress(saved: number, total: number) {
      const at = new Date(services.clock.now()).toISOString();
      publish(services.db, orgId, { type: 'import_progress', memberId: member.id, saved, total, at }).catch(
        (error: unknown) => services.log.warn({ err: error }, 'import progress not sent'),
      );
    }

    return changeContacts(services, actor, async ({ tx, record }) => {
      const { added, updated, remarks, take } = await startMerge(allContacts(tx, orgId), organisation.country);

      async function readBatch(done: number) {
        if (!query.preview) tellProgress(done, entries.length);
        const batch = await take(entries.slice(done, done + batchSize));
        return query.preview ? undefined : saving(orgId, batch);
      }

      // PostgreSQL saves one batch while the next one's numbers are read.
      let statement: SQL | undefined;
      for (let done = 0; done < entries.length; done += batchSize)
        [, statement] = await Promise.all([statement && tx.execute(statement), readBatch(done)]);
      if (statement) await tx.execute(statement);

      const changed = [...added, ...updated];
      if (!query.preview && changed.length > 0) {
        const changes = Object.entries({ added, updated }).map(([field, { size }]) => ({
          field,
          from: null,
          to: size,
        }));
        await record(
          { action: 'imported', subjectId: null, subjectName: '', changes },
          changed.flatMap(({ numbers }) => numbers),
        );
      }

      const skipped = remarks.filter((remark) => remark.skipped).length;
      return {
        added: added.size,
        updated: updated.size,
        unchanged: entries.length - changed.length - skipped,
        skipped,
        remarks: remarks
          .sort((a, b) => a.row - b.row)
          .map((remark) => ({ ...remark, reason: remark.reason[language] })),
        sample: changed.slice(0, sampleSize).map(({ id: _id, ...contact }) => contact),
      };
    });
  }),
];
