import { standInAnswer, type Answer, type StandInMode } from '../../../../stand-in/answers';
import { http } from '../request';

export { fault } from '../../../../stand-in/answers';
export { default as fixed } from '../../../../stand-in/fixed.json';

const overrides = new Map<string, Answer>();

/** The stand-in backend, in place of the network. Importing this module connects the app to it. */
export const standIn = {
  mode: 'fixed' as StandInMode,
  requests: [] as { method: string; path: string; query: object; body: unknown }[],
  /** Gives this answer at a path, such as `/stops/stand-in:101/alerts`. */
  override: (path: string, answer: Answer) => void overrides.set(path, answer),
  reset() {
    standIn.mode = 'fixed';
    standIn.requests = [];
    overrides.clear();
  },
};

http.defaults.adapter = (config) =>
  new Promise((resolve, reject) => {
    const url = new URL(http.getUri(config));
    const method = config.method?.toUpperCase() ?? 'GET';
    const path = decodeURIComponent(url.pathname);
    const query = Object.fromEntries(url.searchParams);
    standIn.requests.push({ method, path, query, body: config.data && JSON.parse(config.data) });

    const answer = overrides.get(path) ?? standInAnswer(standIn.mode, method, url);
    config.signal?.addEventListener?.('abort', () => reject(new Error('Aborted')));
    if (!answer) return;
    const data = JSON.stringify(answer.body);
    resolve({ status: answer.status, statusText: '', headers: {}, config, data });
  });
