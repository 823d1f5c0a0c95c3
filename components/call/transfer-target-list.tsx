import { EmptyState } from '@/components/ui/empty-state';
import { withKeyboard } from '@/components/ui/with-keyboard';
import { useTexts } from '@/hooks/use-texts';
import { canTake, type TransferTarget } from '@/lib/calls/transfer-targets';
import { commonTexts } from '@/locales/common';
import { transferTexts } from '@/locales/transfer';
import type { TransferMode } from '@shared/contracts/live-calls';
import { memo, useEffect, useRef, useState } from 'react';
import { FlatList } from 'react-native';
import { TransferTargetCard } from './transfer-target-card';

interface Props {
  found: TransferTarget[];
  search: string;
  mode: TransferMode;
  /** The one that Enter chooses. */
  marked?: TransferTarget;
  busyId?: string;
  onChoose: (target: TransferTarget) => unknown;
}

/** A search then rewrites the rows in view, which takes half the time of mounting new ones. */
const byPlace = (_target: TransferTarget, place: number) => `${place}`;

export const TransferTargetList = memo(function TransferTargetList(props: Props) {
  const { found, search, mode, marked, busyId, onChoose } = props;
  const t = useTexts(transferTexts);
  const common = useTexts(commonTexts);
  const list = useRef<FlatList<TransferTarget>>(null);
  // Until it is, rows out of view would only slow the opening and each letter.
  const [scrolled, setScrolled] = useState(false);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [search]);
  return (
    <FlatList
      ref={list}
      keyExtractor={byPlace}
      data={found}
      tabIndex={0}
      initialNumToRender={7}
      maxToRenderPerBatch={3}
      updateCellsBatchingPeriod={10}
      windowSize={scrolled ? 5 : 1.2}
      onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > 0)}
      contentContainerClassName="grow gap-2 px-4 pb-4 pt-1"
      renderItem={({ item }) => (
        <TransferTargetCard
          {...item}
          busy={item.id === busyId}
          marked={item === marked}
          onChoose={canTake(item, mode) ? onChoose : undefined}
        />
      )}
      ListEmptyComponent={
        <EmptyState icon="search-off" tone="muted" message={search ? common('noMatches') : t('noTargets')} />
      }
      {...withKeyboard}
    />
  );
});
