import type { AuditEntry } from '@shared/contracts/audit';
import { isDeepStrictEqual } from 'node:util';
import { Refusal } from '../http/refusal';

/** Refuses a save that was based on an older version of the record. */
export function assertVersion(stored: { version: number }, basedOn: number | undefined): void {
  if (basedOn === undefined || basedOn === stored.version) return;
  throw new Refusal(409, 'edit_conflict', {
    en: 'Someone else changed this while you were editing it.',
    fi: 'Joku muu muutti tätä sillä aikaa, kun muokkasit sitä.',
    sv: 'Någon annan ändrade det här medan du redigerade.',
  });
}

/** The fields of `edit` that differ from the record, for the audit trail. */
export function changesIn<Stored extends object>(stored: Stored, edit: Partial<Stored>): AuditEntry['changes'] {
  return Object.entries(edit)
    .map(([field, to]) => ({ field, from: stored[field as keyof Stored], to }))
    .filter(({ field, from, to }) => field !== 'version' && to !== undefined && !isDeepStrictEqual(from, to));
}
