import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import type { TransformCallback } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { inflateSync } from 'node:zlib';
import { OSMTransform, parse } from 'osm-pbf-parser-node';
import { InputFault } from '../../faults.ts';
import { USED_KEYS, type Tags } from './tags.ts';

export type OsmElement = { id: number; tags?: Tags } & (
  | { type: 'node'; lat: number; lon: number }
  | { type: 'way'; refs: number[] }
  | { type: 'relation'; members: { type: string; ref: number }[] }
);

/** The format's own limit, packed or unpacked. */
const MAX_BLOCK_BYTES = 32 * 2 ** 20;
const READ_BYTES = 2 ** 20;

/** The parser loops for ever on a tag list with no end, asking for a key that is undefined. */
class KeyFilter extends Set<string> {
  override has(key: string | undefined): boolean {
    if (key === undefined) throw new RangeError('A tag has no key');
    return super.has(key);
  }
}

/** Splits the file into packed blocks. The parser throws where a stream should report an error. */
class BlockSplitter extends OSMTransform {
  declare with: { withTags: Record<OsmElement['type'], Set<string>> };
  /** The bytes that the parser is waiting for, however absurd their number. */
  declare needed: number;
  hasHeader = false;

  constructor() {
    super({ writeRaw: true });
    const keys = new KeyFilter(USED_KEYS);
    this.with.withTags = { node: keys, way: keys, relation: keys };
  }

  override push(block: unknown): boolean {
    if (!Array.isArray(block)) return super.push(block);
    this.hasHeader = true;
    return true;
  }

  override _transform(chunk: Buffer, encoding: BufferEncoding, next: TransformCallback): void {
    try {
      super._transform(chunk, encoding, () => {});
    } catch (error) {
      return next(error as Error);
    }
    next(this.needed > MAX_BLOCK_BYTES ? new RangeError('A block is too large') : null);
  }

  override _flush(done: TransformCallback): void {
    try {
      super._flush(done);
    } catch (error) {
      done(this.hasHeader ? new InputFault('is cut short') : (error as Error));
    }
  }
}

function causeIn(error: unknown, hasHeader: boolean): string {
  if (error instanceof InputFault) return error.message;
  const { syscall, code, message } = error as NodeJS.ErrnoException;
  if (syscall) return code === 'ENOENT' ? 'does not exist' : `cannot be read (${code})`;
  if (!hasHeader) return 'is not an OpenStreetMap PBF file (convert XML with "osmium cat")';
  if (/^inflating .* not implemented/.test(message)) return 'is damaged, or not packed with zlib';
  return 'is damaged';
}

/** Streams the file a block at a time. `take` may throw an InputFault with a cause of its own. */
export async function readElements(
  path: string,
  take: (elements: OsmElement[], shareRead: number) => void,
): Promise<void> {
  const splitter = new BlockSplitter();
  try {
    const { size } = await stat(path);
    if (size === 0) throw new InputFault('is empty');
    const file = createReadStream(path, { highWaterMark: READ_BYTES });
    await pipeline(file, splitter, async (blocks: AsyncIterable<Buffer>) => {
      // Leaving a stream's loop by a throw would report only that the stream was aborted.
      for await (const block of blocks) {
        try {
          const unpacked = inflateSync(block, { maxOutputLength: MAX_BLOCK_BYTES });
          take(parse(unpacked, splitter) as OsmElement[], file.bytesRead / size);
        } catch (error) {
          splitter.destroy(error as Error);
        }
      }
    });
  } catch (error) {
    throw new InputFault(`${path}: ${causeIn(error, splitter.hasHeader)}`, { cause: error });
  }
}
