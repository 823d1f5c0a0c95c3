import ICAL from 'ical.js';
import libqp from 'libqp';
import { fax } from './columns';
import type { FileEntry } from './entry';
import { brokenCard } from './refusals';

type Value = string | Value[];
type Property = [name: string, parameters: Partial<Record<string, Value>>, type: string, value: Value];

export const isVCard = (text: string) => /^\s*BEGIN:VCARD/i.test(text);

/** Only these lines are parsed, so that a photo or an odd field cannot spoil a card. */
const wanted = /^(?:[\w-]+\.)?((?:FN|N|ORG|TEL)(?:;(?:[^:"\n]|"[^"\n]*")*)?):(.*)$/i;

/** The card's lines in the form of vCard 3. Outlook and Android still write 2.1, which the parser does not know. */
function* linesOf(card: string) {
  const lines = card
    .replace(/\r+\n?/g, '\n')
    .replace(/\n[ \t]/g, '')
    .split('\n')
    .reverse();
  while (lines.length > 0) {
    const [, head, first = ''] = wanted.exec(lines.pop() ?? '') ?? [];
    if (!head) continue;
    const parts = [first];
    if (/QUOTED-PRINTABLE/i.test(head)) {
      while (parts.at(-1)?.endsWith('=')) parts.push(lines.pop() ?? '');
      const charset = /CHARSET=([\w-]+)/i.exec(head)?.[1];
      parts[0] = new TextDecoder(charset, { fatal: true }).decode(libqp.decode(parts.join('\n')));
    }
    yield `${head.replace(/;(?=[\w-]+(;|$))/g, ';TYPE=')}:${parts[0]}`;
  }
}

const words = (value: Value | undefined): string => (Array.isArray(value) ? value.map(words).join(' ') : (value ?? ''));

function readCard(card: string): Omit<FileEntry, 'row'> {
  const properties = [...linesOf(card)].map((line) => ICAL.parse.property(line, ICAL.design.vcard3) as Property);
  const partsOf = (wantedName: string) => [properties.find(([name]) => name === wantedName)?.[3] ?? []].flat();
  const [last = '', first = '', middle = ''] = partsOf('n');
  return {
    name: words(partsOf('fn')).trim() || words([first, middle, last]),
    company: words(partsOf('org')[0]),
    numbers: properties
      .filter(([name, { type }]) => name === 'tel' && !fax.test(words(type)))
      .map((tel) => words(tel[3])),
  };
}

export function* vCardEntries(text: string): Generator<FileEntry> {
  for (const [row, card] of text.split(/BEGIN:VCARD/i).entries()) {
    if (row === 0) continue;
    // A card without its end was cut off, perhaps in the middle of a number.
    if (!/END:VCARD/i.test(card)) throw brokenCard(row);
    try {
      yield { row, ...readCard(card) };
    } catch {
      throw brokenCard(row);
    }
  }
}
