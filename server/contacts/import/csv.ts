import { CsvError, parse } from 'csv-parse';
import { parse as parseAtOnce } from 'csv-parse/sync';
import { Readable } from 'node:stream';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { readHeader } from './columns';
import type { FileEntry } from './entry';
import { noHeader, unclosedQuote } from './refusals';

const lenient = { relax_column_count: true, relax_quotes: true, ltrim: true, record_delimiter: ['\r\n', '\n', '\r'] };
const headerWithinChars = 16_384;
const sliceBytes = 2048;

/** The separator is the one with which a row near the top reads as a header. */
const separatorOf = (text: string) =>
  [';', ',', '\t', '|'].find((delimiter) =>
    parseAtOnce(text.slice(0, headerWithinChars), {
      ...lenient,
      delimiter,
      skip_records_with_error: true,
      to: 50,
    }).some((cells) => readHeader(cells)),
  );

async function* slices(bytes: Buffer) {
  for (let start = 0; start < bytes.length; start += sliceBytes) {
    yield bytes.subarray(start, start + sliceBytes);
    await nextTurn();
  }
}

export async function* csvEntries(text: string): AsyncGenerator<FileEntry> {
  const delimiter = separatorOf(text);
  if (!delimiter) throw noHeader();
  const parser = parse({ ...lenient, delimiter });
  let header: { cells: string; width: number; read: NonNullable<ReturnType<typeof readHeader>> } | undefined;
  let row = 0;
  try {
    for await (const cells of Readable.from(slices(Buffer.from(text))).pipe(parser) as AsyncIterable<string[]>) {
      row += 1;
      if (!header) {
        const read = readHeader(cells);
        header = read && { cells: cells.join(), width: cells.length, read };
      } else if (cells.some((cell) => cell.trim()) && cells.join() !== header.cells) {
        const entry = header.read(cells);
        // A stray quotation mark runs on to the next one, and takes the rows between into its cell.
        if (
          [entry.name, entry.company].some(
            (cell) => /[\r\n]/.test(cell) && cell.includes(delimiter) && cell.includes('"'),
          )
        )
          throw unclosedQuote(row);
        yield { row, ...entry, overflows: cells.slice(header.width).some((cell) => cell.trim()) };
      }
    }
  } catch (error) {
    throw error instanceof CsvError ? unclosedQuote(parser.info.records + 1) : error;
  }
}
