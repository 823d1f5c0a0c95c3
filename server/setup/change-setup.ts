import { auditEntries, organisations, type OrganisationRow } from '@/drizzle/schema';
import type { AuditEntry } from '@shared/contracts/audit';
import type { SetupResource } from '@shared/contracts/events';
import type { Named } from '@shared/contracts/fields';
import { eq } from 'drizzle-orm';
import type { Clock } from '../clock';
import type { Queries } from '../database/database';
import { queuedTransaction } from '../database/queued-transaction';
import { publish } from '../events/topics';
import { found } from '../http/refusals';

/** `member` is null for the operator and for the switchboard itself. */
interface Author {
  orgId: string;
  member: Named | null;
}

type Audited = Pick<AuditEntry, 'action' | 'subjectType' | 'subjectId' | 'subjectName'> &
  Partial<Pick<AuditEntry, 'changes'>>;

export async function audit(db: Queries, { orgId, member }: Author, now: number, entry: Audited): Promise<void> {
  await db
    .insert(auditEntries)
    .values({ changes: [], ...entry, orgId, at: new Date(now), actorId: member?.id, actorName: member?.name });
}

export interface SetupChange {
  tx: Queries;
  organisation: OrganisationRow;
  now: number;
  audit(entry: Audited): Promise<void>;
  /** Tells devices and switchboards, once the change is committed. */
  announce(resource: SetupResource, id: string | null): Promise<void>;
}

/**
 * An organisation's set-up changes one transaction at a time. So a rule that spans records (no cycle, nothing deleted
 * while in use, one administrator left) can be checked by reading, even when two administrators save at once.
 */
export function changeSetup<Result>(
  { db, clock }: { db: Queries; clock: Clock },
  author: Author,
  change: (change: SetupChange) => Promise<Result>,
): Promise<Result> {
  return queuedTransaction(db, `set-up ${author.orgId}`, async (tx) => {
    // This lock mode lets calls go on inserting rows that refer to the organisation.
    const [organisation] = await tx
      .select()
      .from(organisations)
      .where(eq(organisations.id, author.orgId))
      .for('no key update');
    const now = clock.now();
    return change({
      tx,
      organisation: found(organisation),
      now,
      audit: (entry) => audit(tx, author, now, entry),
      announce: (resource, id) =>
        publish(tx, author.orgId, { type: 'setup', resource, id, at: new Date(now).toISOString() }),
    });
  });
}
