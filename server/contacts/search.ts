import { contacts } from '@/drizzle/schema';
import { dialledDigits } from '@shared/phone/phone-number';
import { searchText } from '@shared/search-text';
import { and, like } from 'drizzle-orm';

/** Contacts that hold every word of the search, or the part of a number that it spells. */
export function matchingContacts(search: string) {
  // Numbers are stored with their country code, so the zeros that are dialled first are no part of them.
  const digits = /^(?:\+|0*)(\d+)$/.exec(dialledDigits(search))?.[1];
  const words = digits ? [digits] : searchText(search).split(/\s+/);
  return and(...words.map((word) => like(contacts.searchText, `%${word.replace(/[\\%_]/g, '\\$&')}%`)));
}
