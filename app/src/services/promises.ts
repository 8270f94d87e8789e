/** The promise's value, or `fallback` once it fails or takes too long. */
export function within<T>(limitMs: number, promise: Promise<T>, fallback: T): Promise<T> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(fallback), limitMs);
    promise.then(resolve, () => resolve(fallback)).finally(() => clearTimeout(timer));
  });
}

/** Makes a line for tasks: each starts when the one before has ended, well or badly. */
export function oneAtATime(first: Promise<unknown> = Promise.resolve()) {
  let last = first;
  return <T>(task: () => Promise<T>): Promise<T> => {
    const result = last.then(task);
    last = result.catch(() => undefined);
    return result;
  };
}
