import { dialledDigits } from './phone/phone-number';
import { searchText } from './search-text';

interface Searched {
  name: string;
  company?: string | null;
  numbers: string[];
}

/** Name, company and E.164 numbers as searches compare them. */
export const contactSearchText = ({ name, company, numbers }: Searched) =>
  searchText([name, company ?? [], numbers].flat().join(' '));

/** What must all stand in a contact's search text: the words typed, or the part of a number that they spell. */
export function contactSearchTerms(search: string): string[] {
  // Numbers are kept with their country code, so the zeros that are dialled first are no part of them.
  const digits = /^(?:\+|0*)(\d+)$/.exec(dialledDigits(search))?.[1];
  return digits ? [digits] : searchText(search).split(/\s+/);
}

export function matchesContact(contact: Searched, search: string): boolean {
  const text = contactSearchText(contact);
  return contactSearchTerms(search).every((term) => text.includes(term));
}
