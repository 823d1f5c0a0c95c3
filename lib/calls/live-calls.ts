import type { LiveCall } from '@shared/contracts/live-calls';
import { createStore } from 'zustand/vanilla';

interface LiveCallState {
  /** Undefined until the first fetch has answered. */
  calls: ReadonlyMap<string, LiveCall> | undefined;
  /** False from when events may have been missed until the next fetch. Nothing rings meanwhile. */
  upToDate: boolean;
  fetching: boolean;
  error: Error | null;
  /** The ring whose sheet the member has put away on this device. */
  silencedRing: string | null;
}

/** Longer than any request, so that no late answer brings an ended call back. */
const rememberEndedMs = 60_000;

/** The organisation's live calls. Fetches, events and replies may come in any order: the highest revision stands. */
export function createLiveCalls(fetchCalls: () => Promise<LiveCall[]>) {
  const store = createStore<LiveCallState>(() => ({
    calls: undefined,
    upToDate: false,
    fetching: false,
    error: null,
    silencedRing: null,
  }));
  const known = new Map<string, LiveCall>();
  const endedAt = new Map<string, number>();
  const watchers = new Set<(call: LiveCall, before: LiveCall | undefined) => void>();
  let latestFetch = { heardMeanwhile: new Set<string>(), done: Promise.resolve() };

  function keep(call: LiveCall): boolean {
    const before = known.get(call.id);
    if (endedAt.has(call.id) || (before && before.revision >= call.revision)) return false;
    if (call.endedAt) {
      known.delete(call.id);
      for (const [id, at] of endedAt) if (at < Date.now() - rememberEndedMs) endedAt.delete(id);
      endedAt.set(call.id, Date.now());
    } else {
      known.set(call.id, call);
    }
    return true;
  }

  function takeIn(calls: LiveCall[], state?: Partial<LiveCallState>) {
    const changes = calls.map((call) => ({ call, before: known.get(call.id) })).filter(({ call }) => keep(call));
    if (state || (changes.length > 0 && store.getState().calls)) store.setState({ ...state, calls: new Map(known) });
    for (const { call, before } of changes) watchers.forEach((watch) => watch(call, before));
  }

  async function fetchInto(heardMeanwhile: Set<string>) {
    const superseded = () => latestFetch.heardMeanwhile !== heardMeanwhile;
    try {
      const fetched = await fetchCalls();
      if (superseded()) return latestFetch.done;
      const stillLive = new Set([...heardMeanwhile, ...fetched.map((call) => call.id)]);
      for (const id of known.keys()) if (!stillLive.has(id)) known.delete(id);
      takeIn(fetched, { upToDate: true, fetching: false, error: null });
    } catch (error) {
      if (superseded()) return latestFetch.done;
      store.setState({ fetching: false, error: error as Error });
    }
  }

  return {
    store,
    receive(call: LiveCall) {
      if (store.getState().fetching) latestFetch.heardMeanwhile.add(call.id);
      takeIn([call]);
    },
    refresh(): Promise<void> {
      const heardMeanwhile = new Set<string>();
      store.setState({ fetching: true });
      latestFetch = { heardMeanwhile, done: fetchInto(heardMeanwhile) };
      return latestFetch.done;
    },
    doubt: () => store.setState({ upToDate: false }),
    silence: (silencedRing: string | null) => store.setState({ silencedRing }),
    /** Sees each call's every change, its end included. */
    watch(watcher: (call: LiveCall, before: LiveCall | undefined) => void) {
      watchers.add(watcher);
      return () => void watchers.delete(watcher);
    },
  };
}
