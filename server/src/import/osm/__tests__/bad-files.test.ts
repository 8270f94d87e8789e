import fs from 'node:fs';
import path from 'node:path';
import { deflateSync, inflateSync } from 'node:zlib';
import { seededChance } from '@transit/core/chance';
import { OSMTransform } from 'osm-pbf-parser-node';
import { describe, expect, it } from 'vitest';
import { inScratchDir } from '../../../__tests__/support/index.ts';
import { InputFault } from '../../../faults.ts';
import { readStreets } from '../index.ts';

const GOOD_PATH = path.join(import.meta.dirname, '../../../../assets/sample-streets.osm.pbf');
const GOOD = fs.readFileSync(GOOD_PATH);
const WORLD = { south: -90, west: -180, north: 90, east: 180 };

/** "read", or the one-line fault. Any other error fails the test. */
const outcomeOf = (bytes: Uint8Array | string | undefined, bounds = WORLD) =>
  inScratchDir(async (dir) => {
    const file = path.join(dir, 'city.pbf');
    if (bytes !== undefined) fs.writeFileSync(file, bytes);
    try {
      await readStreets(file, { bounds });
      return 'read';
    } catch (error) {
      if (!(error instanceof InputFault)) throw error;
      return error.message.replace(dir + path.sep, '');
    }
  });

const varint = (n: number): number[] => (n < 128 ? [n] : [(n & 127) | 128, ...varint(n >> 7)]);
const field = (number: number, bytes: ArrayLike<number>) =>
  Buffer.concat([Buffer.from([number * 8 + 2, ...varint(bytes.length)]), Uint8Array.from(bytes)]);

/** A file whose checksums hold, whatever is in its blocks. */
function packed(blocks: Buffer[]): Buffer {
  const framed = [Buffer.alloc(0), ...blocks].flatMap((block, i) => {
    const blob = field(3, deflateSync(block));
    const type = field(1, Buffer.from(i === 0 ? 'OSMHeader' : 'OSMData'));
    const header = Buffer.from([...type, 3 * 8, ...varint(blob.length)]);
    return [Buffer.from([0, 0, 0, header.length]), header, blob];
  });
  return Buffer.concat(framed);
}

async function goodBlocks(): Promise<Buffer[]> {
  const parts = await new OSMTransform({ writeRaw: true }).end(GOOD).toArray();
  return parts.filter(Buffer.isBuffer).map((block) => inflateSync(block));
}

describe('a street file that cannot be used', () => {
  it.each([
    ['missing', undefined, 'does not exist'],
    ['empty', '', 'is empty'],
    [
      'XML',
      '<?xml version="1.0"?><osm version="0.6"></osm>',
      'is not an OpenStreetMap PBF file (convert XML with "osmium cat")',
    ],
    ['cut', GOOD.subarray(0, -20), 'is cut short'],
    ['garbled', Buffer.from(GOOD).fill(7, 400, 420), 'is damaged'],
    ['a zip bomb', packed([Buffer.alloc(33 * 2 ** 20)]), 'is damaged'],
  ])('is named with its cause when it is %s', async (_, bytes, cause) => {
    expect(await outcomeOf(bytes)).toBe(`city.pbf: ${cause}`);
  });

  it('is named with the area when it is of another city', async () => {
    expect(await outcomeOf(GOOD, { south: 10, west: 10, north: 11, east: 11 })).toBe(
      "city.pbf: has no streets in the city's area, 10.00,10.00 to 11.00,11.00",
    );
  });

  it('is refused when its nodes come after its ways', async () => {
    const blocks = await goodBlocks();
    expect(await outcomeOf(packed(blocks))).toBe('read');
    expect(await outcomeOf(packed(blocks.toReversed()))).toContain('osmium sort');
  });

  it('does not hang on a list of tags that never ends', async () => {
    const nodes = Buffer.concat([field(1, [2]), field(8, [0]), field(9, [0]), field(10, [1, 1])]);
    const strings = Buffer.concat([field(1, []), field(1, Buffer.from('name'))]);
    const block = Buffer.concat([field(1, strings), field(2, field(2, nodes))]);
    expect(await outcomeOf(packed([block]))).toBe('city.pbf: is damaged');
  });

  it('is read or refused in one line, whatever bytes are changed', async () => {
    const chance = seededChance(7);
    const upTo = (limit: number) => Math.floor(chance.between(0, limit));
    const garbled = (bytes: Buffer) => {
      const copy = Buffer.from(bytes);
      for (let left = upTo(3); left > 0; left--) copy[upTo(copy.length)] = upTo(256);
      return copy;
    };
    const blocks = await goodBlocks();
    const outcomes = new Set<string>();
    for (let round = 0; round < 40; round++) {
      for (const bytes of [
        garbled(GOOD),
        GOOD.subarray(0, upTo(GOOD.length)),
        packed(blocks.map(garbled)),
      ]) {
        outcomes.add(await outcomeOf(bytes));
      }
    }
    for (const outcome of outcomes) expect(outcome).toMatch(/^(read|city\.pbf: .+)$/);
    expect([...outcomes]).toEqual(expect.arrayContaining(['read', 'city.pbf: is damaged']));
  });
});
