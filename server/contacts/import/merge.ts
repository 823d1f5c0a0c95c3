import { limits } from '@shared/limits';
import { searchText } from '@shared/search-text';
import { randomUUID } from 'node:crypto';
import type { StoredContact } from '../store';
import type { FileEntry } from './entry';
import { inTurns } from '../in-turns';
import { contactsIn, type FileContact, type Remark } from './read-file';
import { reasons } from './reasons';

/**
 * Two entries are one contact when they have the same name and share a number or a company. A number alone is not
 * enough, since colleagues share their firm's, and a name alone is not, since strangers share those.
 */
function identitiesOf({ name, company, numbers }: Omit<StoredContact, 'id'>) {
  const who = searchText(name);
  return [...numbers, ...(company ? [searchText(company)] : [])].map((shared) => `${who}\n${shared}`);
}

/** Works out what to save so that the stored contacts hold all that a file does. */
export async function startMerge(stored: AsyncIterable<StoredContact>, country: string) {
  const known = new Map<string, StoredContact>();
  const remember = (contact: StoredContact, identities = identitiesOf(contact)) =>
    identities.forEach((identity) => known.set(identity, contact));
  await inTurns(stored, remember);

  const added = new Set<StoredContact>();
  const updated = new Set<StoredContact>();
  const remarks: Remark[] = [];

  function mergeOne(entry: FileContact, changed: Set<StoredContact>) {
    const { row, name, company } = entry;
    const identities = identitiesOf(entry);
    const matches = identities.map((identity) => known.get(identity));
    const match = matches.find(Boolean);
    const newNumbers = entry.numbers.filter((_, index) => !matches[index]);
    if (match && newNumbers.length === 0 && (match.company || !company)) return;

    const contact = match ?? { id: randomUUID(), name, company, numbers: [] };
    if (contact.numbers.length + newNumbers.length > limits.contactNumbers) {
      remarks.push({ row, name, reason: reasons.manyNumbers, skipped: true });
      return;
    }
    contact.numbers = [...contact.numbers, ...newNumbers];
    contact.company ??= company;
    remember(contact, match ? identitiesOf(contact) : identities);
    (match && !added.has(match) ? updated : added).add(contact);
    changed.add(contact);
  }

  /** Takes in the file's next entries, and gives the contacts that they changed. */
  async function take(entries: FileEntry[]) {
    const read = await contactsIn(entries, country);
    const changed = new Set<StoredContact>();
    remarks.push(...read.remarks);
    await inTurns(read.contacts, (contact) => mergeOne(contact, changed));
    return [...changed];
  }

  return { added, updated, remarks, take };
}
