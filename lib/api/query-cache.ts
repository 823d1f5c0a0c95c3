import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  hashKey,
  QueryClient,
  type DehydratedState,
  type InfiniteData,
  type Query,
  type QueryCacheNotifyEvent,
  type QueryKey,
} from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  removeOldestQuery,
  type AsyncStorage,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

const keptForMs = 14 * 24 * 60 * 60 * 1000;
const keptPages = 2;
const keptOfAKind = 10;
const saveDelayMs = 300;

interface Parts {
  onFailedChange: (error: Error) => void;
  /** The socket's opening fetches everything again, so what is cached need not be fetched just before it too. */
  socketIsOpening: () => boolean;
}

/** The library takes data for fresh once it is written to, but one change does not make up for others missed. */
function keepOutdatedUntilFetched(queryClient: QueryClient) {
  const outdated = new WeakMap<Query, boolean>();
  queryClient.getQueryCache().subscribe((event) => {
    const { query } = event;
    const written = event.type === 'updated' && event.action.type === 'success' && event.action.manual;
    if (written && outdated.get(query))
      void queryClient.invalidateQueries({ queryKey: query.queryKey, exact: true, refetchType: 'none' });
    else outdated.set(query, query.state.isInvalidated);
  });
}

export function createQueryClient({ onFailedChange, socketIsOpening }: Parts) {
  const queryClient = new QueryClient({
    defaultOptions: {
      // The socket tells when to fetch again, and a failure shows at once with its own Retry.
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnMount: () => !socketIsOpening(),
        refetchOnWindowFocus: false,
        staleTime: 30_000,
        gcTime: keptForMs,
      },
      mutations: { networkMode: 'always', gcTime: 0, onError: onFailedChange },
    },
  });
  keepOutdatedUntilFetched(queryClient);
  return queryClient;
}

/** Fetches again, also what is on its way for the first time, since that answer may be older than the news. */
export async function refetch(queryClient: QueryClient, queryKey?: QueryKey, { except }: { except?: QueryKey } = {}) {
  const wanted = ({ queryHash }: Query) => !except || queryHash !== hashKey(except);
  await queryClient.cancelQueries({
    queryKey,
    type: 'active',
    predicate: (query) => wanted(query) && query.state.data === undefined,
  });
  await queryClient.invalidateQueries({ queryKey, predicate: wanted });
}

const isKept = ({ state, meta }: Query) => state.data !== undefined && meta?.persist !== false;

const isPaged = (data: unknown): data is InfiniteData<unknown> => data instanceof Object && 'pageParams' in data;

const firstPages = (data: unknown) =>
  isPaged(data) ? { pages: data.pages.slice(0, keptPages), pageParams: data.pageParams.slice(0, keptPages) } : data;

function changesKeptData(event: QueryCacheNotifyEvent) {
  if (event.type !== 'updated' || event.action.type !== 'success') return event.type === 'removed';
  const { data, fetchMeta } = event.query.state;
  const addedPage = fetchMeta?.fetchMore && !event.action.manual;
  return !(addedPage && isPaged(data) && data.pages.length > keptPages);
}

/** Keeps filters and opened calls from piling up past what the storage holds. Short keys are the unfiltered views. */
function mostUseful(queries: DehydratedState['queries']) {
  const counts = new Map<unknown, number>();
  return [...queries]
    .sort((a, b) => a.queryHash.length - b.queryHash.length || b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter(({ queryKey: [kind] }) => {
      const count = (counts.get(kind) ?? 0) + 1;
      counts.set(kind, count);
      return count <= keptOfAKind;
    });
}

/** Fills the cache from the member's storage, and keeps saving it there until the returned function is called. */
export async function persistCache(queryClient: QueryClient, storage: AsyncStorage) {
  const persister = createAsyncStoragePersister({
    storage,
    key: 'cache',
    retry: removeOldestQuery,
    // What a failed refetch left in the cache is still the best there is, but its error is not worth keeping.
    serialize: (client) => {
      const queries = mostUseful(client.clientState.queries).map((query) => ({
        ...query,
        state: { ...query.state, status: 'success', error: null, fetchFailureReason: null, isInvalidated: true },
      }));
      return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
    },
  });
  const options = { queryClient, persister, buster: Constants.expoConfig?.version };
  // An unreadable cache is discarded, and the app starts without one.
  await persistQueryClientRestore({ ...options, maxAge: keptForMs }).catch(() => {});

  const dehydrateOptions = { shouldDehydrateQuery: isKept, serializeData: firstPages };
  let timer: ReturnType<typeof setTimeout> | undefined;
  function save() {
    timer = undefined;
    void persistQueryClientSave({ ...options, dehydrateOptions });
  }
  // Writing out a large firm takes a while, so it waits until the change that caused it has been drawn.
  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    if (isKept(event.query) && changesKeptData(event)) timer ??= setTimeout(save, saveDelayMs);
  });
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}
