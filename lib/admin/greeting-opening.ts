const namesKey = /\b(press(ing)?|dial(l?ing)?|paina(malla|kaa)?|valitse(malla)?|trycka?|välja?)\b/i;

/**
 * A greeting's words before its first sentence about a key, such as a welcome. They hold whatever the keys become.
 * A full stop inside one of `names`, as in "Dr. Smith", ends no sentence.
 */
export function openingOf(greeting: string, names: string[]) {
  const masked = names.reduce((text, name) => text.split(name).join(name.replace(/[.!?](?=\s)/g, '_')), greeting);
  const sentences = masked.match(/.*?(?:[.!?]\s+|\n|$)/g) ?? [];
  const first = sentences.findIndex((sentence) => namesKey.test(sentence));
  return (first < 0 ? greeting : greeting.slice(0, sentences.slice(0, first).join('').length)).trim();
}
