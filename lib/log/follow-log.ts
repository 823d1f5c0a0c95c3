import type { InfiniteData, QueryKey } from '@tanstack/react-query';
import { refetch } from '@/lib/api/query-cache';
import type { Services } from '@/lib/services';
import type { CallBack } from '@shared/contracts/call-backs';
import { callRecord, type CallRecord, type LogFilter } from '@shared/contracts/call-records';
import { outsideNumberOf } from '@shared/log/call-facts';
import { matchesLogFilter } from '@shared/log/log-filter';
import { itemsOf, mapItems, withItem, without, type Page } from './pages';
import { callBacksQuery, callKey, logKey, reportKey } from './queries';

type Log = InfiniteData<Page<CallRecord>>;
type CallBacks = InfiniteData<Page<CallBack> & { total: number }>;

const counted = (data: CallBacks, by: number): CallBacks => ({
  ...data,
  pages: data.pages.map((page) => ({ ...page, total: page.total + by })),
});

/** Carries each event into the row that it concerns in every cached list, until the returned function is called. */
export function followLog(
  { api, link, queryClient }: Pick<Services, 'api' | 'link' | 'queryClient'>,
  organisation: { country: string; timezone: string },
) {
  const callBacksKey = callBacksQuery(api).queryKey;
  /** The event of a call's end knows nothing of a note or audio that the call got while it was live. */
  const addedWhileLive = new Map<string, Pick<CallRecord, 'note' | 'hasRecording' | 'hasVoicemail'>>();

  function patch<Data>(queryKey: QueryKey, change: (data: Data, filter: LogFilter) => Data) {
    for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
      // Setting only the data leaves a list that is due for a refetch still due.
      const apply = () => {
        const { data, error, dataUpdatedAt } = query.state;
        if (data)
          query.setState({
            data: change(data as Data, query.queryKey[1] as LogFilter),
            dataUpdatedAt: error ? dataUpdatedAt : Date.now(),
          });
      };
      apply();
      // An answer that is on its way may be older than the event, and replaces the pages when it comes.
      if (query.state.fetchStatus === 'fetching')
        query.promise?.then(
          () => setTimeout(apply),
          () => {},
        );
    }
  }

  const showCall = (call: CallRecord) =>
    patch<Log>(logKey, (data, filter) =>
      matchesLogFilter(call, filter, organisation) ? withItem(data, call, ({ startedAt }) => startedAt) : data,
    );

  const stops = [
    link.subscribe('call', ({ callId }) => refetch(queryClient, callKey(callId))),

    link.subscribe('call_ended', ({ call }) => {
      showCall(callRecord.parse({ ...call, ...addedWhileLive.get(call.id) }));
      addedWhileLive.delete(call.id);
      void refetch(queryClient, callKey(call.id));
      void queryClient.invalidateQueries({ queryKey: reportKey, refetchType: 'none' });
    }),

    link.subscribe('call_record', ({ call }) => {
      const { id, note, hasRecording, hasVoicemail } = call;
      if (call.endedAt) showCall(call);
      else addedWhileLive.set(id, { note, hasRecording, hasVoicemail });
      patch<CallBacks>(callBacksKey, (data) =>
        mapItems(data, (entries) => entries.map((entry) => (entry.call.id === id ? { ...entry, call } : entry))),
      );
      void refetch(queryClient, callKey(id));
    }),

    link.subscribe('caller_names', ({ names }) => {
      function renamed(call: CallRecord) {
        const callerName = names[outsideNumberOf(call) ?? ''];
        return callerName === undefined ? null : { ...call, callerName };
      }
      patch<Log>(logKey, (data) => mapItems(data, (calls) => calls.map((call) => renamed(call) ?? call)));
      patch<CallBacks>(callBacksKey, (data) =>
        mapItems(data, (entries) =>
          entries.map((entry) => {
            const call = renamed(entry.call);
            return call ? { ...entry, call } : entry;
          }),
        ),
      );
      patch<CallRecord>(callKey(), (call) => renamed(call) ?? call);
      // Only the server knows which calls a search finds under the new name.
      void queryClient.invalidateQueries({
        queryKey: logKey,
        refetchType: 'none',
        predicate: ({ queryKey }) => 'search' in (queryKey[1] as LogFilter),
      });
    }),

    link.subscribe('call_back', (event) =>
      patch<CallBacks>(callBacksKey, (data) => {
        const listed = itemsOf(data).some(({ id }) => id === event.id);
        if (event.change === 'cleared')
          return counted(without(data, event.id), listed || data.pages.at(-1)?.nextCursor ? -1 : 0);
        const shown = withItem(data, event.callBack, ({ call }) => call.startedAt);
        return counted(shown, event.change === 'added' && !listed ? 1 : 0);
      }),
    ),
  ];
  return () => stops.forEach((stop) => stop());
}
