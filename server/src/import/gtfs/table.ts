import { Readable } from 'node:stream';
import Papa from 'papaparse';
import type { FeedArchive, FeedFile } from './archive.ts';
import { FeedFault } from './feed-fault.ts';
import { counted, FEED_LIMITS } from './limits.ts';
import { Row } from './row.ts';

interface Table<Column extends string> {
  file: FeedFile;
  /** The file may be missing or have no rows. */
  isOptional?: boolean;
  required: readonly Column[];
  optional?: readonly Column[];
}

const LINE_ENDS_HINT = 'save the file with LF or CRLF';

const isBlank = (cells: string[]): boolean => cells.every((cell) => !cell.trim());

/** Padding in front of a quoted cell hides its quotes from the parser, which splits it at commas. */
function rejoinPaddedQuotes(pieces: string[]): string[] {
  const cells: string[] = [];
  let isOpen = false;
  for (const piece of pieces) {
    const hasOddQuotes = piece.split('"').length % 2 === 0;
    if (isOpen) cells[cells.length - 1] += `,${piece}`;
    else cells.push(piece);
    isOpen = isOpen ? !hasOddQuotes : hasOddQuotes && /^\s+"/.test(piece);
  }
  return isOpen ? pieces : cells;
}

function findColumns<Column extends string>(table: Table<Column>, row: Row) {
  row.header = row.cells.map((_, column) => row.text(column).toLowerCase());
  if (row.header.some((name) => name.includes('\r'))) {
    throw row.fault(`lines end in CR alone; ${LINE_ENDS_HINT}`);
  }
  const missing = table.required.find((name) => !row.header.includes(name));
  if (missing) {
    const hint = row.header.length === 1 ? ' (columns are separated by commas)' : '';
    throw row.fault(`the header has no ${missing}${hint}`);
  }
  const names = [...table.required, ...(table.optional ?? [])];
  const repeated = names.find((name) => row.header.indexOf(name) !== row.header.lastIndexOf(name));
  if (repeated) throw row.fault(`the header has ${repeated} twice`);
  const columns = Object.fromEntries(names.map((name) => [name, row.header.indexOf(name)]));
  return columns as Record<Column, number>;
}

async function* textOf(bytes: AsyncIterable<Uint8Array>, row: Row): AsyncIterable<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  try {
    for await (const chunk of bytes) yield decoder.decode(chunk, { stream: true });
    yield decoder.decode();
  } catch (error) {
    if (!(error instanceof TypeError)) throw error;
    throw new FeedFault(`${row.file} is not UTF-8 text; save it as UTF-8`);
  }
}

/** Fills `row` with each line in turn, blank ones too. */
function parseLines(text: Readable, row: Row, onLine: () => void): Promise<void> {
  let receivedCharacters = 0;
  text.on('data', (chunk: string) => (receivedCharacters += chunk.length));
  return new Promise((resolve, reject) => {
    Papa.parse<string[]>(text, {
      delimiter: ',',
      // Trimming takes the CR of a CRLF, so a file may mix its line ends.
      newline: '\n',
      chunk({ data, errors, meta }) {
        // An error past the last row is in a line that the next chunk completes.
        const badQuoteAt = errors[0]?.row;
        for (let index = 0; index < data.length; index++) {
          row.cells = data[index];
          row.line++;
          if (index === badQuoteAt) throw row.fault('a quotation mark is not closed');
          onLine();
        }
        if (receivedCharacters - meta.cursor > FEED_LIMITS.rowCharacters) {
          row.line++;
          if (row.line === 1) throw row.fault(`it has no end; ${LINE_ENDS_HINT}`);
          const limit = counted(FEED_LIMITS.rowCharacters);
          throw row.fault(`the row is over ${limit} characters, or a quotation mark is not closed`);
        }
      },
      complete: () => resolve(),
      error: reject,
    });
  });
}

/** Streams a file's rows. `row` is one object, reused, and `at` gives each column's index. */
export async function readTable<const Column extends string>(
  archive: FeedArchive,
  table: Table<Column>,
  onRow: (row: Row, at: Record<Column, number>) => void,
): Promise<void> {
  if (table.isOptional && !archive.has(table.file)) return;
  const row = new Row(table.file);
  let at: Record<Column, number> | undefined;
  let rowCount = 0;
  let previousWidth = 0;
  let cutLine = 0;

  const text = Readable.from(textOf(archive.bytes(table.file), row));
  try {
    await parseLines(text, row, () => {
      if (at && row.cells.length > row.header.length) row.cells = rejoinPaddedQuotes(row.cells);
      const { cells, header } = row;
      cutLine = 0;
      if (isBlank(cells)) return;
      if (!at) {
        at = findColumns(table, row);
        return;
      }
      if (cells.length > header.length && !isBlank(cells.slice(header.length))) {
        throw row.fault(`the row has ${cells.length} cells and the header has ${header.length}`);
      }
      // Some writers leave out empty cells at a row's end, but they do so from the start.
      if (cells.length < header.length && cells.length < previousWidth) cutLine = row.line;
      previousWidth = Math.min(previousWidth || Infinity, cells.length);
      rowCount++;
      onRow(row, at);
    });
  } finally {
    // The parser has stopped listening, and what the stream still reports no longer matters.
    text.on('error', () => {}).destroy();
  }
  if (cutLine) throw row.fault('the file ends in the middle of a row');
  if (rowCount === 0 && !table.isOptional) throw new FeedFault(`${table.file} has no rows`);
}
