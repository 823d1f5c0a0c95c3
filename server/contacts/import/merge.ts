import { limits } from '@shared/limits';
import { searchText } from '@shared/search-text';
import { randomUUID } from 'node:crypto';
import type { StoredContact } from '../store';
import { inTurns } from './in-turns';
import type { FileContact, Remark } from './read-file';
import { reasons } from './reasons';

/**
 * Two entries are one contact when they have the same name and share a number or a company. A number alone is not
 * enough, since colleagues share their firm's, and a name alone is not, since strangers share those.
 */
function identitiesOf({ name, company, numbers }: Omit<StoredContact, 'id'>) {
  const who = searchText(name);
  return [...numbers, ...(company ? [searchText(company)] : [])].map((shared) => `${who}\n${shared}`);
}

/** What to save so that the stored contacts hold all that the file does. */
export async function mergeContacts(stored: AsyncIterable<StoredContact>, fromFile: FileContact[]) {
  const known = new Map<string, StoredContact>();
  const remember = (contact: StoredContact) =>
    identitiesOf(contact).forEach((identity) => known.set(identity, contact));
  await inTurns(stored, remember);

  const added = new Set<StoredContact>();
  const updated = new Set<StoredContact>();
  const remarks: Remark[] = [];
  await inTurns(fromFile, ({ row, ...entry }) => {
    const matches = identitiesOf(entry).map((identity) => known.get(identity));
    const match = matches.find(Boolean);
    const newNumbers = entry.numbers.filter((_, index) => !matches[index]);
    if (match && newNumbers.length === 0 && (match.company || !entry.company)) return;

    const contact = match ?? { ...entry, id: randomUUID(), numbers: [] };
    if (contact.numbers.length + newNumbers.length > limits.contactNumbers) {
      remarks.push({ row, name: entry.name, reason: reasons.manyNumbers, skipped: true });
      return;
    }
    contact.numbers = [...contact.numbers, ...newNumbers];
    contact.company ??= entry.company;
    remember(contact);
    (match && !added.has(match) ? updated : added).add(contact);
  });
  return { added: [...added], updated: [...updated], remarks };
}
