const namesKey = /\b(press|dial|paina|valitse|tryck|välj)/i;

/** A greeting's words before its first sentence about a key, such as a welcome. They hold whatever the keys become. */
export function openingOf(greeting: string) {
  const sentences = greeting.match(/.*?(?:[.!?]\s+|\n|$)/g) ?? [];
  const first = sentences.findIndex((sentence) => namesKey.test(sentence));
  return (first < 0 ? greeting : sentences.slice(0, first).join('')).trim();
}
