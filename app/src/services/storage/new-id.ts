/** A version 4 UUID. It guards no secret, and browsers withhold `randomUUID` from plain HTTP. */
export const newId = (): string =>
  '########-####-4###-8###-############'.replace(/#/g, () =>
    Math.floor(Math.random() * 16).toString(16),
  );
