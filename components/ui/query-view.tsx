import type { ReactNode } from 'react';
import { useTexts } from '@/hooks/use-texts';
import { isNotFound } from '@/lib/api/api-error';
import { commonTexts } from '@/locales/common';
import { connectionTexts } from '@/locales/connection';
import { EmptyState } from './empty-state';
import { Loading } from './loading';
import { StaleNotice, type QueryState } from './stale-notice';

interface Props<Data> {
  query: QueryState & { data: Data | undefined; isFetching: boolean };
  markStale?: boolean;
  children: (data: Data) => ReactNode;
}

/** A spinner, then either the data or the reason with Retry. */
export function QueryView<Data>({ query, markStale, children }: Props<Data>) {
  const t = useTexts(connectionTexts);
  const common = useTexts(commonTexts);
  if (query.data !== undefined) {
    return (
      <>
        {markStale && <StaleNotice query={query} />}
        {children(query.data)}
      </>
    );
  }
  if (!query.error || query.isFetching) return <Loading />;
  // Trying again cannot bring back what was deleted.
  if (isNotFound(query.error)) return <EmptyState icon="search-off" tone="muted" message={query.error.message} />;
  return (
    <EmptyState
      icon="cloud-off"
      tone="warning"
      title={t('notLoaded')}
      message={query.error.message}
      action={{ label: common('retry'), icon: 'refresh', onPress: query.refetch }}
    />
  );
}
