import { importedCityIds } from '../city/city-file.ts';
import { InputFault } from '../faults.ts';
import { hasWebApp } from '../http/web-app.ts';
import { SAMPLE_CITY_ID } from '../sample/index.ts';
import { startServer } from '../server.ts';
import { readSettings } from '../settings.ts';
import { printLine } from './printing.ts';

export async function runServe(): Promise<void> {
  const settings = readSettings(process.env);
  const server = await startServer(settings, { now: Date.now, log: printLine });
  if (server.cities.all().length === 0) {
    await server.close();
    throw new InputFault(
      `${settings.dataDir}: there is no city to serve; import one, or use "start" for the sample town`,
    );
  }
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void server.close());
  const what = hasWebApp(settings.webDir) ? 'The app is' : 'The web app is not built. The API is';
  printLine(`${what} at ${server.url} (API reference: ${server.url}/docs)`);
}

export async function runStart(): Promise<void> {
  if (importedCityIds(readSettings(process.env).dataDir).length === 0) {
    const { runImport } = await import('./import.ts');
    await runImport(SAMPLE_CITY_ID, {});
  }
  await runServe();
}
