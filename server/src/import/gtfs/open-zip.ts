import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import yauzl, { type ZipFile } from 'yauzl';

const END_RECORD = 'PK\x05\x06';
const END_RECORD_BYTES = 22;
const COMMENT_LENGTH_OFFSET = 20;
const MAX_COMMENT_BYTES = 0xffff;

class FileReader extends yauzl.RandomAccessReader {
  private readonly path: string;

  constructor(path: string) {
    super();
    this.path = path;
  }

  override _readStreamForRange(start: number, end: number) {
    return createReadStream(this.path, { start, end: end - 1 });
  }
}

/** Some agencies' servers append a web page to the zip. yauzl refuses that, so it isn't shown it. */
export async function openZip(path: string): Promise<ZipFile> {
  const { size } = await stat(path);
  const start = Math.max(0, size - END_RECORD_BYTES - MAX_COMMENT_BYTES);
  const tail = await buffer(createReadStream(path, { start }));
  const record = tail.lastIndexOf(END_RECORD);
  if (record < 0 || record + END_RECORD_BYTES > tail.length) {
    throw new Error('it is cut short, or is another kind of file');
  }
  const end = start + record + END_RECORD_BYTES + tail.readUInt16LE(record + COMMENT_LENGTH_OFFSET);
  return yauzl.fromRandomAccessReaderPromise(new FileReader(path), Math.min(end, size), {
    autoClose: false,
  });
}
