import { infiniteQueryOptions } from '@tanstack/react-query';
import type { Api } from '@/lib/auth/api';
import { callBackEndpoints } from '@shared/contracts/call-backs';
import { logEndpoints, logFilter, type LogFilter } from '@shared/contracts/call-records';
import { paging } from './pages';

export const logKey = ['log'];
export const callKey = (id?: string) => (id ? ['call', id] : ['call']);
export const reportKey = ['report'];

export const isFiltered = (filter: LogFilter) => Object.values(filter).some((value) => value !== undefined);

/** Sharing by position would give every row below a new one another identity, and redraw them all. */
const livePages = { ...paging, structuralSharing: false };

export const logQuery = (api: Api, filter: LogFilter) =>
  infiniteQueryOptions({
    queryKey: [...logKey, filter],
    queryFn: ({ pageParam: cursor, signal }) =>
      api.call(logEndpoints.list, { query: { ...filter, cursor, limit: cursor ? 200 : 50 }, signal }),
    ...livePages,
    ...(isFiltered(filter) && { gcTime: 5 * 60_000, meta: { persist: false } }),
  });

export const callBacksQuery = (api: Api) =>
  infiniteQueryOptions({
    queryKey: ['call-backs'],
    // Events keep it fresh for as long as the member is signed in.
    staleTime: Infinity,
    queryFn: ({ pageParam: cursor, signal }) =>
      api.call(callBackEndpoints.list, { query: { cursor, limit: 100 }, signal }),
    ...livePages,
  });

/** The filter in a screen's parameters. Whatever in them is no filter is left out. */
export const filterOf = (params: Record<string, string | undefined> = {}): LogFilter =>
  Object.fromEntries(
    Object.entries(logFilter.shape)
      .map(([key, field]) => [key, field.safeParse(params[key]?.trim() || undefined).data])
      .filter(([, value]) => value !== undefined),
  );

export const paramsOf = (filter: LogFilter) =>
  Object.fromEntries(Object.entries(filter).map(([key, value]) => [key, value?.toString()]));
