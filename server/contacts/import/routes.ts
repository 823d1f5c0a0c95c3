import { contactImportEndpoints } from '@shared/contracts/contact-import';
import { publish } from '../../events/topics';
import { route } from '../../http/route';
import type { Services } from '../../services';
import { allContacts, changeContacts, saveContacts } from '../store';
import { mergeContacts } from './merge';
import { readContactFile } from './read-file';

const batchSize = 500;
const batchesPerProgress = 4;
const sampleSize = 20;

export const contactImportRoutes = (services: Services) => [
  route(contactImportEndpoints.run, async ({ actor, body, query, language }) => {
    const { orgId, member, organisation } = actor;
    const file = await readContactFile(body, organisation.country);

    // It goes outside the import's transaction, which would hold it back until the end.
    function tellProgress(saved: number, total: number) {
      const at = new Date(services.clock.now()).toISOString();
      publish(services.db, orgId, { type: 'import_progress', memberId: member.id, saved, total, at }).catch(
        (error: unknown) => services.log.warn({ err: error }, 'import progress not sent'),
      );
    }

    return changeContacts(services, actor, async ({ tx, record }) => {
      const { added, updated, remarks: mergeRemarks } = await mergeContacts(allContacts(tx, orgId), file.contacts);
      const changed = [...added, ...updated];
      if (!query.preview && changed.length > 0) {
        for (let saved = 0; saved < changed.length; saved += batchSize) {
          if (saved % (batchSize * batchesPerProgress) === 0) tellProgress(saved, changed.length);
          await saveContacts(tx, orgId, changed.slice(saved, saved + batchSize));
        }
        const changes = Object.entries({ added, updated }).map(([field, { length }]) => ({
          field,
          from: null,
          to: length,
        }));
        await record(
          { action: 'imported', subjectId: null, subjectName: '', changes },
          changed.flatMap(({ numbers }) => numbers),
        );
      }

      const remarks = [...file.remarks, ...mergeRemarks].sort((a, b) => a.row - b.row);
      return {
        added: added.length,
        updated: updated.length,
        unchanged: file.contacts.length - changed.length - mergeRemarks.length,
        skipped: remarks.filter((remark) => remark.skipped).length,
        remarks: remarks.map((remark) => ({ ...remark, reason: remark.reason[language] })),
        sample: changed.slice(0, sampleSize).map(({ id: _id, ...contact }) => contact),
      };
    });
  }),
];
