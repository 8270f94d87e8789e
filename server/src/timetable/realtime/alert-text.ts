import type { Language } from '@transit/core/model';
import { compile } from 'html-to-text';
import type { AlertRecord } from '../types.ts';
import { gtfs, type Gtfs } from './message.ts';

/** Markup past this is not read: converting it would hold up requests. */
const MAX_HTML_LENGTH = 20_000;
const MAX_HEADER_LENGTH = 300;
const MAX_BODY_LENGTH = 4000;

const { Effect } = gtfs.Alert;

/** Sofia's alerts have no header, so one is made from the effect. */
const EFFECT_HEADERS = new Map<number, Record<Language, string>>([
  [Effect.NO_SERVICE, { en: 'No service', bg: 'Спряно движение' }],
  [Effect.REDUCED_SERVICE, { en: 'Fewer departures', bg: 'По-малко курсове' }],
  [Effect.SIGNIFICANT_DELAYS, { en: 'Long delays', bg: 'Големи закъснения' }],
  [Effect.DETOUR, { en: 'Route changed', bg: 'Променен маршрут' }],
  [Effect.ADDITIONAL_SERVICE, { en: 'Extra departures', bg: 'Допълнителни курсове' }],
  [Effect.MODIFIED_SERVICE, { en: 'Service changed', bg: 'Промяна в движението' }],
  [Effect.STOP_MOVED, { en: 'Stop moved or closed', bg: 'Преместена или закрита спирка' }],
  [Effect.ACCESSIBILITY_ISSUE, { en: 'Access problem', bg: 'Затруднен достъп' }],
]);
const PLAIN_HEADER: Record<Language, string> = {
  en: 'Service notice',
  bg: 'Съобщение за пътниците',
};

const htmlToText = compile({
  wordwrap: false,
  preserveNewlines: true,
  limits: { maxDepth: 50, ellipsis: '…' },
  selectors: [
    { selector: 'a', options: { ignoreHref: true } },
    { selector: 'img', format: 'skip' },
    { selector: 'hr', format: 'skip' },
    { selector: 'ul', options: { itemPrefix: '• ' } },
    { selector: 'tr', format: 'block' },
    ...['td', 'th'].map((selector) => ({
      selector,
      format: 'inlineSurround',
      options: { suffix: ' ' },
    })),
    // A voice may spell out capitals.
    ...[1, 2, 3, 4, 5, 6].map((level) => ({
      selector: `h${level}`,
      options: { uppercase: false },
    })),
  ],
});

const plainText = (html: string): string =>
  htmlToText(html.slice(0, MAX_HTML_LENGTH))
    .split('\n')
    .map((line) => line.replace(/[\s\p{Cc}]+/gu, ' ').trim())
    .filter(Boolean)
    .join('\n');

const cut = (text: string, length: number): string =>
  text.length > length ? `${text.slice(0, length - 1).toWellFormed()}…` : text;

/** Each language gets its own text, or else the one with no language, or else the city's. */
function translations(
  string: Gtfs.ITranslatedString | null | undefined,
  feedLanguage: string,
): Record<Language, string> {
  const written = (string?.translation ?? []).filter(({ text }) => text.trim());
  const taggedAs = (code: string) =>
    written.find(({ language }) => (language ?? '').slice(0, 2).toLowerCase() === code);
  const textIn = (lang: Language) =>
    plainText((taggedAs(lang) ?? taggedAs('') ?? taggedAs(feedLanguage) ?? written[0])?.text ?? '');
  return { bg: textIn('bg'), en: textIn('en') };
}

export function alertText(alert: Gtfs.IAlert, feedLanguage: string): AlertRecord['text'] {
  const headers = translations(alert.headerText, feedLanguage);
  const bodies = translations(alert.descriptionText, feedLanguage);
  const madeHeader = EFFECT_HEADERS.get(alert.effect ?? Effect.UNKNOWN_EFFECT) ?? PLAIN_HEADER;
  const textIn = (lang: Language) => ({
    header: cut(headers[lang].replaceAll('\n', ' '), MAX_HEADER_LENGTH) || madeHeader[lang],
    body: cut(bodies[lang], MAX_BODY_LENGTH),
  });
  return { bg: textIn('bg'), en: textIn('en') };
}
