import { launchBrowser, startBackend } from '../e2e/support/index.ts';
import type { Finding } from './finding.ts';
import { measureBadges } from './look/badges.ts';
import { measureResponse } from './look/response.ts';

/** The checks of every screen are `npm run gallery`; these need real feeds or a stopwatch. */
export async function measure(): Promise<Finding[]> {
  const [browser, backend] = await Promise.all([launchBrowser(), startBackend()]);
  try {
    return [await measureBadges(browser, backend), ...(await measureResponse(browser, backend))];
  } finally {
    await Promise.all([browser.close(), backend.close()]);
  }
}
