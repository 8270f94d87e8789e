import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { MINUTE_MS, SECOND_MS } from '@transit/core/time';
import { causeOf, InputFault } from './faults.ts';

const MEGABYTE = 1024 * 1024;
const CATALOGUE_LIMITS: DownloadLimits = { maxMegabytes: 10, deadlineMs: MINUTE_MS };

export interface DownloadLimits {
  maxMegabytes: number;
  /** For the whole transfer, since a server may stall or trickle. */
  deadlineMs: number;
  signal?: AbortSignal;
}

export const isWebAddress = (source: string): boolean => /^https?:\/\//i.test(source);

/** An address as messages show it: a query or user name may hold a key. */
export function shownAddress(url: string): string {
  const parsed = URL.parse(url);
  return parsed ? parsed.origin + parsed.pathname : url;
}

async function* bodyOf(url: string, limits: DownloadLimits, report?: (fraction: number) => void) {
  const maxBytes = limits.maxMegabytes * MEGABYTE;
  const tooLarge = `it is over the limit of ${limits.maxMegabytes} MB`;
  const deadline = AbortSignal.timeout(limits.deadlineMs);
  const signal = AbortSignal.any(limits.signal ? [deadline, limits.signal] : [deadline]);
  try {
    const response = await fetch(url, { signal });
    const expectedBytes = Number(response.headers.get('content-length'));
    if (!response.ok || expectedBytes > maxBytes) {
      await response.body?.cancel();
      throw new Error(response.ok ? tooLarge : `the server answered ${response.status}`);
    }
    let bytes = 0;
    for await (const chunk of response.body ?? []) {
      bytes += chunk.length;
      if (bytes > maxBytes) throw new Error(tooLarge);
      if (expectedBytes > 0) report?.(Math.min(1, bytes / expectedBytes));
      yield chunk;
    }
  } catch (error) {
    // fetch says only "fetch failed" or "terminated", and keeps the reason in `cause`.
    const cause = deadline.aborted
      ? `it did not finish in ${limits.deadlineMs / SECOND_MS} s`
      : causeOf((error instanceof Error && error.cause) || error);
    // The reason can quote the whole address, and /health shows it to anyone.
    const shown = shownAddress(url);
    throw new InputFault(`${shown}: the download failed: ${cause.split(url).join(shown)}`);
  }
}

export const download = (
  url: string,
  file: string,
  limits: DownloadLimits,
  report?: (fraction: number) => void,
): Promise<void> => pipeline(bodyOf(url, limits, report), createWriteStream(file));

export async function downloadBytes(url: string, limits: DownloadLimits): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  for await (const chunk of bodyOf(url, limits)) chunks.push(chunk);
  return Buffer.concat(chunks);
}

export async function downloadJson(url: string): Promise<unknown> {
  const text = (await downloadBytes(url, CATALOGUE_LIMITS)).toString();
  try {
    return JSON.parse(text);
  } catch {
    throw new InputFault(`${shownAddress(url)}: the answer is not JSON`);
  }
}
