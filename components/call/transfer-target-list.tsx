import { EmptyState } from '@/components/ui/empty-state';
import { withKeyboard } from '@/components/ui/with-keyboard';
import { useTexts } from '@/hooks/use-texts';
import { bestMatch, canTake, matching, type TransferTarget } from '@/lib/calls/transfer-targets';
import { commonTexts } from '@/locales/common';
import { transferTexts } from '@/locales/transfer';
import type { TransferMode } from '@shared/contracts/live-calls';
import { memo } from 'react';
import { FlatList } from 'react-native';
import { TransferTargetCard } from './transfer-target-card';

interface Props {
  targets: TransferTarget[];
  search: string;
  mode: TransferMode;
  /** Shows whom Enter would choose. */
  marksBestMatch: boolean;
  /** Off until the sheet has opened, which each row out of view would slow. */
  drawsAhead: boolean;
  busyId?: string;
  onChoose: (target: TransferTarget) => unknown;
}

export const TransferTargetList = memo(function TransferTargetList(props: Props) {
  const { targets, search, mode, marksBestMatch, drawsAhead, busyId, onChoose } = props;
  const t = useTexts(transferTexts);
  const common = useTexts(commonTexts);
  const found = matching(targets, search);
  const marked = marksBestMatch && bestMatch(found, search, mode);
  return (
    <FlatList
      // Each search starts from the top, with only the rows in view.
      key={search}
      data={found}
      tabIndex={0}
      initialNumToRender={7}
      maxToRenderPerBatch={3}
      windowSize={drawsAhead ? 3 : 1}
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
