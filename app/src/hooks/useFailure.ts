import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

export type Request = Pick<
  UseQueryResult,
  'error' | 'errorUpdatedAt' | 'dataUpdatedAt' | 'isFetching' | 'refetch'
>;

/** A request's error until it next succeeds. react-query forgets it at the start of each retry. */
export function useFailure({ error, errorUpdatedAt, dataUpdatedAt }: Request): Error | null {
  const [last, setLast] = useState(error);
  if (error && error !== last) setLast(error);
  return error ?? (errorUpdatedAt > dataUpdatedAt ? last : null);
}
