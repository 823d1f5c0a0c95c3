import type { Named } from './contracts/fields';
import type { Language } from './language';

/** The order of the language's alphabet, with "Line 2" before "Line 10". */
export function byName(language: Language) {
  const collator = new Intl.Collator(language, { numeric: true });
  return (a: Named, b: Named) => collator.compare(a.name, b.name) || collator.compare(a.id, b.id);
}
