/** Text as searches compare it: without case or accents. */
export const searchText = (text: string) => text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase().trim();

/** Whether every word of the search stands somewhere in the text. */
export function matchesSearch(text: string, search: string): boolean {
  const searched = searchText(text);
  return searchText(search)
    .split(/\s+/)
    .every((word) => searched.includes(word));
}
