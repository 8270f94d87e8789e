import { spawn, type ChildProcess } from 'node:child_process';
import { COMMAND_FILE } from '../../paths.ts';

export interface RunningCommand {
  child: ChildProcess;
  /** All that it has printed, errors included. */
  output(): string;
  /** The first match of a pattern in its output, once there is one. */
  printed(pattern: RegExp): Promise<string>;
  exited: Promise<number | null>;
}

/** Runs the command line in a process of its own, after an optional wrapper command. */
export function runCommand(
  args: string[],
  env: Record<string, string> = {},
  wrapper: string[] = [],
): RunningCommand {
  const [program, ...rest] = [...wrapper, process.execPath, COMMAND_FILE, ...args];
  const child = spawn(program, rest, { env: { ...process.env, ...env } });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => (output += text));
  }
  const exited = new Promise<number | null>((resolve) => child.on('close', resolve));
  const printed = (pattern: RegExp) =>
    new Promise<string>((resolve, reject) => {
      const look = () => {
        const match = pattern.exec(output);
        if (match) resolve(match[0]);
      };
      child.stdout.on('data', look);
      look();
      void exited.then(() => reject(new Error(`It ended without printing ${pattern}: ${output}`)));
    });
  return { child, output: () => output, printed, exited };
}

export async function serveCommand(dataDir: string, env: Record<string, string> = {}) {
  const command = runCommand(['serve'], { PORT: '0', DATA_DIR: dataDir, ...env });
  return { ...command, url: await command.printed(/http:\/\/127\.0\.0\.1:\d+(?= )/) };
}

export const postJson = (url: string, body: unknown, headers = {}): Promise<Response> =>
  fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
