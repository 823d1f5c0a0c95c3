import { TransferSheet } from '@/components/call/transfer-sheet';
import type { Action } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryView } from '@/components/ui/query-view';
import { SectionLabel } from '@/components/ui/section-label';
import { useLiveCalls, useLiveCallService } from '@/hooks/use-live-calls';
import { useOnline } from '@/hooks/use-online';
import { useTexts } from '@/hooks/use-texts';
import { byUrgency } from '@/lib/calls/roles';
import { callTexts } from '@/locales/calls';
import type { LiveCall } from '@shared/contracts/live-calls';
import { useCallback, useState } from 'react';
import { FlatList } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { LiveCallCard } from './live-call-card';
import { QueueShortcuts } from './queue-shortcuts';

const sectionOf = (call: LiveCall) => (call.waitingSince ? 'waiting' : 'inProgress');

/** Call ids, with a heading before each section's first. */
const rowsOf = (calls: LiveCall[]) => [...new Set(calls.sort(byUrgency).flatMap((call) => [sectionOf(call), call.id]))];

function Cards({ whenEmpty, onTransfer }: { whenEmpty?: Action; onTransfer: (id: string) => void }) {
  const t = useTexts(callTexts);
  const online = useOnline();
  const { store, refresh } = useLiveCallService();
  const status = useStore(
    store,
    useShallow(({ calls, error, fetching }) => ({ data: calls && true, error, isFetching: fetching })),
  );
  const rows = useLiveCalls(rowsOf);

  if (!online)
    return <EmptyState icon="cloud-off" tone="muted" title={t('offlineTitle')} message={t('offlineMessage')} />;
  return (
    <QueryView query={{ ...status, dataUpdatedAt: 0, refetch: refresh }}>
      {() => (
        <>
          <FlatList
            data={rows}
            keyExtractor={(row) => row}
            tabIndex={0}
            contentContainerClassName="grow gap-2.5 px-4 pb-6 pt-1"
            renderItem={({ item }) =>
              item === 'waiting' || item === 'inProgress' ? (
                <SectionLabel>{t(item)}</SectionLabel>
              ) : (
                <LiveCallCard id={item} onTransfer={onTransfer} />
              )
            }
            ListEmptyComponent={
              <EmptyState icon="phone-in-talk" title={t('emptyTitle')} message={t('emptyMessage')} action={whenEmpty} />
            }
          />
          <QueueShortcuts onForward={onTransfer} />
        </>
      )}
    </QueryView>
  );
}

/** The picker stands apart from the cards, so that what was typed in it outlasts a lost connection. */
export function LiveCallList({ whenEmpty }: { whenEmpty?: Action }) {
  const [transferId, setTransferId] = useState<string | null>(null);
  const close = useCallback(() => setTransferId(null), []);
  return (
    <>
      <Cards whenEmpty={whenEmpty} onTransfer={setTransferId} />
      {transferId && <TransferSheet callId={transferId} onClose={close} />}
    </>
  );
}
