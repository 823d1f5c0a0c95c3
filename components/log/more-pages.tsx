import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { View } from 'react-native';
import { Notice } from '@/components/ui/notice';
import { Spinner } from '@/components/ui/spinner';
import { useTexts } from '@/hooks/use-texts';
import { commonTexts } from '@/locales/common';

function ListEnd({ query }: { query: UseInfiniteQueryResult }) {
  const common = useTexts(commonTexts);
  if (!query.hasNextPage) return null;
  return (
    <View className="p-4">
      {query.error && !query.isFetching ? (
        <Notice
          tone="warning"
          message={query.error.message}
          action={{ label: common('retry'), onPress: () => query.fetchNextPage() }}
        />
      ) : (
        <Spinner />
      )}
    </View>
  );
}

/** The props that make a FlatList endless. */
export const morePages = (query: UseInfiniteQueryResult) => ({
  onEndReachedThreshold: 3,
  async onEndReached() {
    if (!query.hasNextPage || query.isFetchingNextPage) return;
    // Asked during a refetch, it only waits for that to end.
    if (query.isFetching) await query.fetchNextPage({ cancelRefetch: false });
    await query.fetchNextPage({ cancelRefetch: false });
  },
  ListFooterComponent: <ListEnd query={query} />,
});
