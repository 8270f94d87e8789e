/** Joins the parts that are there with commas. */
export const sentence = (...parts: (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(', ');
