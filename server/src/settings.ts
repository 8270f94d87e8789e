import path from 'node:path';
import { z } from 'zod';
import { InputFault } from './faults.ts';
import { WEB_BUILD_DIR } from './paths.ts';

const folder = (fallback: string) =>
  z
    .string()
    .default(fallback)
    .transform((name) => path.resolve(name));

const environmentSchema = z.object({
  PORT: z.coerce.number().int().min(0).max(65535).default(8080),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: folder('data'),
  WEB_DIR: folder(WEB_BUILD_DIR),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).optional(),
  // A rider asks a few times a minute, but a carrier puts hundreds behind one address.
  RATE_LIMIT: z.coerce.number().int().positive().default(3000),
  TRUST_PROXY: z.string().default('loopback'),
  REFRESH_HOURS: z.coerce.number().min(0).default(24),
});

export type ServerSettings = ReturnType<typeof readSettings>;

export function readSettings(environment: Record<string, string | undefined>) {
  const given = Object.entries(environment).filter(([, value]) => value?.trim());
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(given));
  if (error) {
    const [{ path: name, message }] = error.issues;
    throw new InputFault(`${name.join()}=${environment[name.join()]}: ${message}`);
  }
  return {
    port: data.PORT,
    host: data.HOST,
    dataDir: data.DATA_DIR,
    webDir: data.WEB_DIR,
    publicUrl: data.PUBLIC_URL?.replace(/\/+$/, ''),
    rateLimit: data.RATE_LIMIT,
    trustProxy: data.TRUST_PROXY,
    refreshHours: data.REFRESH_HOURS,
  };
}
