import { FeedFault, shown } from './feed-fault.ts';
import { MAX_TRIP_SECONDS } from './limits.ts';

export const NO_TIME = -1;

const CLOCK = /^(\d{1,3}):([0-5]\d)(?::([0-5]\d))?$/;
const DECIMAL = /^[-+]?(\d+\.?\d*|\.\d+)(e[-+]?\d+)?$/i;
/** Spreadsheets and data frames write 3 as 3.0. */
const WHOLE = /^\d+(\.0*)?$/;

/** The row being read. Cells are asked for by column index, where -1 is a column left out. */
export class Row {
  cells: string[] = [];
  line = 0;
  header: string[] = [];
  readonly file: string;
  // A feed has a few thousand distinct times and a million cells that hold them.
  private readonly knownTimes = new Map<string, number>();

  constructor(file: string) {
    this.file = file;
  }

  fault(cause: string): FeedFault {
    return new FeedFault(`${this.file} line ${this.line}: ${cause}`);
  }

  /** Says what is wrong with a cell: `stops.txt line 7: stop_lat "x" is not a number`. */
  complaint(column: number, problem: string): string {
    const value = this.text(column);
    const cause = value ? `${shown(value)} ${problem}` : 'is empty';
    return `${this.file} line ${this.line}: ${this.header[column]} ${cause}`;
  }

  cellFault(column: number, problem: string): FeedFault {
    return new FeedFault(this.complaint(column, problem));
  }

  text(column: number): string {
    const cell = column < 0 ? undefined : this.cells[column];
    if (!cell) return '';
    const text = cell.trim();
    // The parser leaves the quotes on a cell that has padding in front of them.
    const isPaddedQuote = text !== cell && cell[0] !== '"' && /^".*"$/.test(text);
    return isPaddedQuote ? text.slice(1, -1).replaceAll('""', '"').trim() : text;
  }

  /** Text that riders will see: one line, with single spaces. */
  name(column: number): string {
    return this.text(column)
      .normalize()
      .replace(/[\s\p{Cc}]+/gu, ' ')
      .trim();
  }

  id(column: number): string {
    const id = this.text(column);
    if (!id) throw this.cellFault(column, 'is empty');
    return id;
  }

  /** An id that no earlier row has. */
  newId(column: number, known: { has(id: string): boolean }): string {
    const id = this.id(column);
    if (known.has(id)) throw this.cellFault(column, 'is used twice');
    return id;
  }

  /** An empty cell is a fault unless it has a default. */
  whole(column: number, max: number, ifEmpty?: number): number {
    const text = this.text(column);
    if (!text && ifEmpty !== undefined) return ifEmpty;
    const value = WHOLE.test(text) ? Number(text) : NaN;
    if (!(value <= max)) throw this.cellFault(column, `is not a whole number from 0 to ${max}`);
    return value;
  }

  degrees(column: number, max: number): number {
    const text = this.text(column);
    const value = DECIMAL.test(text) ? Number(text) : NaN;
    if (Math.abs(value) <= max) return value;
    throw this.cellFault(column, `is not a number from -${max} to ${max}`);
  }

  /** Seconds from the service day's origin, or NO_TIME for an empty cell. */
  time(column: number): number {
    const text = this.text(column);
    if (!text) return NO_TIME;
    let seconds = this.knownTimes.get(text);
    if (seconds === undefined) {
      const [, hours, minutes, rest = 0] = CLOCK.exec(text) ?? [];
      seconds = Number(hours) * 3600 + Number(minutes) * 60 + Number(rest);
      if (!(seconds <= MAX_TRIP_SECONDS)) throw this.cellFault(column, 'is not a time (HH:MM:SS)');
      this.knownTimes.set(text, seconds);
    }
    return seconds;
  }
}
