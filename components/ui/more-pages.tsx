import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import { Notice } from '@/components/ui/notice';
import { Spinner } from '@/components/ui/spinner';
import { useTexts } from '@/hooks/use-texts';
import { commonTexts } from '@/locales/common';

export type ScrollEvent = NativeSyntheticEvent<NativeScrollEvent>;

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

const pageCount = ({ data }: UseInfiniteQueryResult) => (data as InfiniteData<unknown> | undefined)?.pages.length;

async function loadMore(query: UseInfiniteQueryResult) {
  // A refetch that is under way, or that begins meanwhile, takes the place of the request, which is then made again.
  for (let tries = 0; query.hasNextPage && tries < 3; tries++) {
    const after = await query.fetchNextPage({ cancelRefetch: false });
    if (after.error || pageCount(after) !== pageCount(query)) return;
  }
}

const screensAhead = 3;

/** The props that make a FlatList endless. */
export const morePages = (query: UseInfiniteQueryResult) => ({
  onEndReachedThreshold: screensAhead,
  onEndReached: () => loadMore(query),
  // In a browser the list misses its end when it is reached in one jump, as with the End key or the scroll bar.
  onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }: ScrollEvent) {
    const nearEnd = contentSize.height - contentOffset.y < layoutMeasurement.height * screensAhead;
    if (nearEnd && !query.error && !query.isFetchingNextPage) void loadMore(query);
  },
  ListFooterComponent: <ListEnd query={query} />,
});
