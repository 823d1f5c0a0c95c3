import type { Wording } from '@shared/language';
import { limits } from '@shared/limits';
import { numbersInCell } from './cell-numbers';
import { csvEntries } from './csv';
import type { FileEntry } from './entry';
import { inTurns } from '../in-turns';
import { reasons } from './reasons';
import { emptyFile, notUtf8, tooManyContacts } from './refusals';
import { isVCard, vCardEntries } from './vcard';

export interface FileContact {
  row: number;
  name: string;
  company: string | null;
  numbers: string[];
}

export interface Remark {
  row: number;
  name: string;
  reason: Wording;
  skipped: boolean;
}

function decode(bytes: Buffer): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw notUtf8();
  }
}

const tidy = (text: string) =>
  text
    .replace(/[\s\p{Cc}\u200B]+/gu, ' ')
    .trim()
    .normalize();

function judge(entry: FileEntry, country: string): { contact?: FileContact; remarks: Remark[] } {
  const { row } = entry;
  const company = tidy(entry.company);
  const name = tidy(entry.name) || company;
  const remark = (reason: Wording, skipped: boolean) => ({
    row,
    name: name.slice(0, limits.nameLength),
    reason,
    skipped,
  });
  const skip = (reason: Wording) => ({ remarks: [remark(reason, true)] });
  if (entry.overflows) return skip(reasons.extraCells);
  if (!name) return skip(reasons.noName);
  if (Math.max(name.length, company.length) > limits.nameLength) return skip(reasons.longName);
  const cells = entry.numbers.filter(Boolean);
  if (cells.length > limits.contactNumbers) return skip(reasons.manyNumbers);

  const readings = cells.flatMap((cell) => numbersInCell(cell, country, entry.callingCode));
  const numbers = [...new Set(readings.flatMap(({ e164 }) => e164 ?? []))];
  const leftOut = readings.flatMap(({ reason }) => reason ?? []);
  if (numbers.length === 0) return skip(leftOut[0] ?? reasons.noNumber);
  return {
    contact: { row, name, company: company && company !== name ? company : null, numbers },
    remarks: leftOut.map((reason) => remark(reason, false)),
  };
}

/** The rows of a CSV file, or the cards of a vCard file. */
export async function readEntries(bytes: Buffer): Promise<FileEntry[]> {
  const text = decode(bytes);
  if (!text.trim()) throw emptyFile();
  const entries: FileEntry[] = [];
  await inTurns(isVCard(text) ? vCardEntries(text) : csvEntries(text), (entry) => {
    if (entries.push(entry) > limits.importContacts) throw tooManyContacts();
  });
  return entries;
}

/** The contacts that the entries hold, and what was left out of them. */
export async function contactsIn(entries: FileEntry[], country: string) {
  const contacts: FileContact[] = [];
  const remarks: Remark[] = [];
  await inTurns(entries, (entry) => {
    const judged = judge(entry, country);
    if (judged.contact) contacts.push(judged.contact);
    remarks.push(...judged.remarks);
  });
  return { contacts, remarks };
}
