import type { UseQueryResult } from '@tanstack/react-query';

/** Several queries as one, which has data once all of them have. */
export const asOneQuery = <Data>(queries: UseQueryResult[], dataOf: () => Data) => ({
  data: queries.every((query) => query.data) ? dataOf() : undefined,
  error: queries.find((query) => query.error)?.error ?? null,
  isFetching: queries.some((query) => query.isFetching),
  dataUpdatedAt: Math.min(...queries.map((query) => query.dataUpdatedAt)),
  refetch: () => Promise.all(queries.map((query) => query.refetch())),
});
