/** What is wrong with a feed. `readTimetable` puts the zip's name in front. */
export class FeedFault extends Error {}

const MAX_SHOWN_LENGTH = 60;

/** A feed's text as it may stand in a one-line message. */
export const shown = (text: string): string =>
  JSON.stringify(text.length > MAX_SHOWN_LENGTH ? `${text.slice(0, MAX_SHOWN_LENGTH)}…` : text);
