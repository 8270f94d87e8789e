import { seededChance } from '@transit/core/chance';
import Papa from 'papaparse';

/** A feed's text files, by name. */
export type FeedText = Record<string, string>;

const eachText = (rewrite: (text: string) => string) => (feed: FeedText) =>
  Object.fromEntries(Object.entries(feed).map(([name, text]) => [name, rewrite(text)]));

const eachTable = (rewrite: (rows: string[][]) => string[][], config?: Papa.UnparseConfig) =>
  eachText((text) => {
    const { data } = Papa.parse<string[]>(text, { delimiter: ',', skipEmptyLines: true });
    return Papa.unparse(rewrite(data), { newline: '\n', ...config });
  });

const eachCell = (rewrite: (cell: string) => string) =>
  eachTable((rows) => rows.map((row) => row.map(rewrite)));

function shuffled([header = [], ...rows]: string[][]): string[][] {
  const chance = seededChance(rows.length);
  const keyed = rows.map((row) => ({ row, key: chance.next() }));
  return [header, ...keyed.sort((a, b) => a.key - b.key).map(({ row }) => row)];
}

/** Ways of saving a feed again that leave its meaning alone. */
export const RESAVES: Record<string, (feed: FeedText) => FeedText> = {
  'a byte-order mark': eachText((text) => `\uFEFF${text}`),
  CRLF: eachText((text) => text.replace(/\r?\n/g, '\r\n')),
  // Papa would quote a cell that has spaces around it, so a mark stands in for them.
  'padded cells': (feed) =>
    eachText((text) => text.replaceAll('\0', ' '))(eachCell((cell) => `\0${cell}\0`)(feed)),
  'reordered columns': eachTable((rows) =>
    rows.map((row) => rows[0].map((_, column) => row[column] ?? '').reverse()),
  ),
  'every cell quoted': eachTable((rows) => rows, { quotes: true, newline: '\r\n' }),
  'blank rows': eachTable((rows) =>
    rows.flatMap((row, index) => (index % 7 === 0 ? [[''], row, row.map(() => '')] : [row])),
  ),
  'H:MM:SS': eachCell((cell) => cell.replace(/^0(?=\d:\d\d:\d\d$)/, '')),
  'unsorted rows': eachTable(shuffled),
  'a folder inside the zip': (feed) =>
    Object.fromEntries(
      Object.entries(feed).flatMap(([name, text]) => [
        [`Our feed/${name}`, text],
        [`__MACOSX/Our feed/._${name}`, '\0\x05\x16\x07'],
      ]),
    ),
};
