import { posix } from 'node:path';
import { crc32 } from 'node:zlib';
import type { Entry, ZipFile } from 'yauzl';
import { causeOf } from '../../faults.ts';
import type { ReportProgress } from '../../progress.ts';
import { FeedFault, shown } from './feed-fault.ts';
import { counted, FEED_LIMITS } from './limits.ts';
import { openZip } from './open-zip.ts';

/** Nothing else in a feed is opened, so nothing else can stop an import. */
const FEED_FILES = [
  'agency.txt',
  'calendar.txt',
  'calendar_dates.txt',
  'frequencies.txt',
  'routes.txt',
  'shapes.txt',
  'stop_times.txt',
  'stops.txt',
  'transfers.txt',
  'trips.txt',
] as const;
export type FeedFile = (typeof FEED_FILES)[number];

export interface FeedArchive {
  has(file: FeedFile): boolean;
  bytes(file: FeedFile): AsyncIterable<Uint8Array>;
  close(): void;
}

async function findFeedFiles(zip: ZipFile): Promise<Map<FeedFile, Entry>> {
  if (zip.entryCount > FEED_LIMITS.zipEntries) {
    throw new FeedFault(`holds more than ${counted(FEED_LIMITS.zipEntries)} files`);
  }
  const found: { file: FeedFile; folder: string; entry: Entry }[] = [];
  for await (const entry of zip.eachEntry()) {
    const { dir: folder, base } = posix.parse(entry.fileName);
    const file = FEED_FILES.find((name) => name === base.toLowerCase());
    if (file && !folder.includes('__MACOSX')) found.push({ file, folder, entry });
  }
  const [feed, secondFeed] = found.filter(({ file }) => file === 'stop_times.txt');
  if (!feed) throw new FeedFault('stop_times.txt is missing');
  if (secondFeed) {
    const names = [feed, secondFeed].map(({ entry }) => shown(entry.fileName)).join(' and ');
    throw new FeedFault(`holds more than one feed: ${names}`);
  }
  const inFolder = found.filter(({ folder }) => folder === feed.folder);
  return new Map(inFolder.map(({ file, entry }) => [file, entry]));
}

export async function openFeedArchive(
  zipPath: string,
  progress?: ReportProgress,
): Promise<FeedArchive> {
  let zip: ZipFile | undefined;
  try {
    zip = await openZip(zipPath);
    return archiveOf(zip, await findFeedFiles(zip), progress);
  } catch (error) {
    zip?.close();
    if (error instanceof FeedFault) throw error;
    throw new FeedFault(`cannot be read as a zip: ${causeOf(error).replace(/\p{Cc}/gu, ' ')}`);
  }
}

function archiveOf(
  zip: ZipFile,
  entries: Map<FeedFile, Entry>,
  progress?: ReportProgress,
): FeedArchive {
  // yauzl stops an entry that unpacks to more than it declares, so this sum can be trusted.
  const totalBytes = [...entries.values()].reduce((sum, entry) => sum + entry.uncompressedSize, 0);
  if (totalBytes > FEED_LIMITS.unpackedBytes) {
    throw new FeedFault(`unpacks to more than ${FEED_LIMITS.unpackedBytes / 1024 ** 3} GB`);
  }
  let readBytes = 0;

  async function* bytes(file: FeedFile): AsyncIterable<Uint8Array> {
    const entry = entries.get(file);
    if (!entry) throw new FeedFault(`${file} is missing`);
    let checksum = 0;
    try {
      for await (const chunk of await zip.openReadStreamPromise(entry)) {
        checksum = crc32(chunk, checksum);
        readBytes += chunk.length;
        progress?.('Reading the timetable', readBytes / totalBytes);
        yield chunk;
      }
    } catch (error) {
      throw new FeedFault(`${file} cannot be unpacked (${causeOf(error)})`);
    }
    if (checksum !== entry.crc32) throw new FeedFault(`${file} is damaged: its checksum is wrong`);
  }

  return { has: (file) => entries.has(file), bytes, close: () => zip.close() };
}
