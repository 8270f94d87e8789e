import { errorBodySchema } from '@transit/core/model';
import { SECOND_MS } from '@transit/core/time';
import axios, { type AxiosRequestConfig } from 'axios';
import type { z } from 'zod';
import { backendAddress } from './address';
import { BackendFailure } from './failure';

const DEADLINE_MS = 8 * SECOND_MS;

export const http = axios.create({ timeout: DEADLINE_MS, validateStatus: () => true });

/** Resolves with a checked answer, or rejects with a BackendFailure. */
export async function request<T>(
  schema: z.ZodType<T>,
  config: AxiosRequestConfig,
  signal?: AbortSignal,
): Promise<T> {
  // iOS restarts the native timeout at each byte, and locked Android runs no timers: use both.
  const controller = new AbortController();
  const abort = () => controller.abort();
  const deadline = setTimeout(abort, DEADLINE_MS);
  signal?.addEventListener('abort', abort);
  const response = await http
    .request({ ...config, baseURL: backendAddress(), signal: controller.signal })
    .catch(() => undefined);
  clearTimeout(deadline);
  signal?.removeEventListener('abort', abort);

  if (response && response.status < 300) {
    const answer = schema.safeParse(response.data);
    if (answer.success) return answer.data;
  }
  throw new BackendFailure(errorBodySchema.safeParse(response?.data).data?.code ?? 'noConnection');
}
