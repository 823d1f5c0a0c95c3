import { EmptyState } from '@/components/ui/empty-state';
import { QueryView } from '@/components/ui/query-view';
import { useCallerName } from '@/hooks/use-caller-name';
import { useFormat } from '@/hooks/use-format';
import { useMe } from '@/hooks/use-me';
import { useServices } from '@/hooks/use-services';
import { useTexts } from '@/hooks/use-texts';
import { dialerTexts } from '@/locales/dialer';
import { logEndpoints, type CallRecord } from '@shared/contracts/call-records';
import { outsideNumberOf } from '@shared/log/call-facts';
import { useQuery } from '@tanstack/react-query';
import { FlatList } from 'react-native';
import { NumberRow, type NumberActions } from './number-row';

function latestByNumber({ items }: { items: CallRecord[] }) {
  const latest = new Map<string, CallRecord>();
  for (const call of items) {
    const e164 = outsideNumberOf(call);
    if (e164 && !latest.has(e164)) latest.set(e164, call);
  }
  return [...latest];
}

export function RecentPicker(actions: NumberActions) {
  const t = useTexts(dialerTexts);
  const f = useFormat();
  const { api } = useServices();
  const member = useMe().member.id;
  const nameOf = useCallerName();
  const recent = useQuery({
    queryKey: ['recent-calls'],
    queryFn: ({ signal }) => api.call(logEndpoints.list, { query: { member }, signal }),
    select: latestByNumber,
    staleTime: 0,
  });

  return (
    <QueryView query={recent} markStale>
      {(rows) => (
        <FlatList
          data={rows}
          keyExtractor={([e164]) => e164}
          contentContainerClassName="grow py-2"
          renderItem={({ item: [e164, call] }) => {
            const { name, known } = nameOf(call);
            return (
              <NumberRow e164={e164} name={known ? name : undefined} detail={f.when(call.startedAt)} {...actions} />
            );
          }}
          ListEmptyComponent={<EmptyState icon="history" message={t('noRecent')} />}
        />
      )}
    </QueryView>
  );
}
