/** The promise's value, or `fallback` once it fails or takes too long. */
export function within<T>(limitMs: number, promise: Promise<T>, fallback: T): Promise<T> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(fallback), limitMs);
    promise.then(resolve, () => resolve(fallback)).finally(() => clearTimeout(timer));
  });
}
