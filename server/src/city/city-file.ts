import fs from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';
import { causeOf, InputFault } from '../faults.ts';
import type { Steps } from '../slices.ts';
import { CITY_ID, type CityData } from './city-data.ts';

/** Raise it when any section's layout changes: an older file is then refused, not misread. */
const FORMAT_VERSION = 1;

const CITY_FILE_SUFFIX = '.sqlite';

const ARRAY_TYPES = {
  Int8Array,
  Uint8Array,
  Int16Array,
  Uint16Array,
  Int32Array,
  Uint32Array,
  Float32Array,
  Float64Array,
};

interface FieldRow {
  field: string;
  type: keyof typeof ARRAY_TYPES | 'json';
  value: Buffer<ArrayBuffer>;
}

export const cityFilePath = (dataDir: string, cityId: string): string =>
  path.join(dataDir, cityId + CITY_FILE_SUFFIX);

/** Changes whenever the file is replaced. */
export function editionOf(file: string): string {
  const { ino, mtimeMs, size } = fs.statSync(file);
  return [ino, mtimeMs, size].join();
}

export const importedCityIds = (dataDir: string): string[] =>
  fs
    .globSync(`*${CITY_FILE_SUFFIX}`, { cwd: dataDir })
    .map((name) => path.basename(name, CITY_FILE_SUFFIX))
    .filter((id) => CITY_ID.test(id));

function encodeField(value: unknown): [type: string, bytes: Buffer] {
  return ArrayBuffer.isView(value)
    ? [value.constructor.name, Buffer.from(value.buffer, value.byteOffset, value.byteLength)]
    : ['json', Buffer.from(JSON.stringify(value))];
}

function decodeField({ type, value }: FieldRow): unknown {
  if (type === 'json') return JSON.parse(value.toString());
  const { buffer, byteOffset, byteLength } = value;
  const ArrayType = ARRAY_TYPES[type];
  return new ArrayType(buffer, byteOffset, byteLength / ArrayType.BYTES_PER_ELEMENT);
}

/** Writes a new file. It has no journal, because a file that is not finished is thrown away. */
export function writeCityFile(file: string, city: CityData): void {
  const db = new Database(file);
  try {
    db.pragma('page_size = 65536');
    db.pragma('journal_mode = MEMORY');
    db.transaction(() => {
      db.exec(`CREATE TABLE fields (
        section TEXT, field TEXT, type TEXT, value BLOB, PRIMARY KEY (section, field)
      ) STRICT`);
      const insert = db.prepare('INSERT INTO fields VALUES (?, ?, ?, ?)');
      for (const [section, fields] of Object.entries(city)) {
        for (const [field, value] of Object.entries(fields)) {
          if (value !== undefined) insert.run(section, field, ...encodeField(value));
        }
      }
      db.pragma(`user_version = ${FORMAT_VERSION}`);
    })();
  } finally {
    db.close();
  }
}

export function* readCityFile<Section extends keyof CityData>(
  file: string,
  sections: readonly Section[],
): Steps<Pick<CityData, Section>> {
  let db: Database.Database | undefined;
  try {
    db = new Database(file, { readonly: true, fileMustExist: true });
    if (db.pragma('user_version', { simple: true }) !== FORMAT_VERSION) {
      throw new Error('it is not in the format of this release');
    }
    // Each page is read once, so a page cache would only hold memory.
    db.pragma('cache_size = 4');
    const select = db.prepare<[string], FieldRow>(
      'SELECT field, type, value FROM fields WHERE section = ?',
    );
    const city: Partial<Record<Section, object>> = {};
    for (const section of sections) {
      const fields: [string, unknown][] = [];
      for (const row of select.iterate(section)) {
        fields.push([row.field, decodeField(row)]);
        yield;
      }
      city[section] = Object.fromEntries(fields);
    }
    return city as Pick<CityData, Section>;
  } catch (error) {
    throw new InputFault(`${file}: ${causeOf(error)}; import the city again`);
  } finally {
    db?.close();
  }
}
