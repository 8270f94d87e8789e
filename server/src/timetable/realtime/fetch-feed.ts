import type { DownloadLimits } from '../../import/download.ts';

export type { DownloadLimits };

export async function downloadBytes(
  url: string,
  limits: DownloadLimits & { signal: AbortSignal },
): Promise<Buffer> {
  const deadline = AbortSignal.timeout(limits.deadlineMs);
  const response = await fetch(url, { signal: AbortSignal.any([deadline, limits.signal]) });
  const chunks: Uint8Array[] = [];
  let bytes = 0;
  for await (const chunk of response.body ?? []) {
    bytes += chunk.length;
    if (bytes > limits.maxMegabytes * 1024 ** 2) throw new Error('it is over the limit');
    chunks.push(chunk);
  }
  if (!response.ok) throw new Error(`the server answered ${response.status}`);
  return Buffer.concat(chunks);
}
