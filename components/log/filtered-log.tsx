import { useMemo } from 'react';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryView } from '@/components/ui/query-view';
import { useLog } from '@/hooks/use-log';
import { useNavigate } from '@/hooks/use-navigate';
import { useTexts } from '@/hooks/use-texts';
import { itemsOf } from '@/lib/log/pages';
import { filterOf, isFiltered } from '@/lib/log/queries';
import { logTexts } from '@/locales/log';
import type { LogFilter } from '@shared/contracts/call-records';
import { CallList } from './call-list';
import { FilterChips } from './filter-chips';
import { LogSearch } from './log-search';

type Params = Record<string, string | undefined>;

interface Props {
  params: Params;
  onChange: (change: Params) => unknown;
  selectedId?: string;
  onOpen: (id: string) => unknown;
}

/** Apart from the search and the chips, so that a page's arrival does not redraw them. */
function Results({ filter, onChange, ...selection }: Omit<Props, 'params'> & { filter: LogFilter }) {
  const t = useTexts(logTexts);
  const nav = useNavigate();
  const query = useLog(filter);
  const calls = useMemo(() => itemsOf(query.data), [query.data]);
  const clearAll = () => onChange(Object.fromEntries(Object.keys(filter).map((name) => [name, undefined])));

  function content() {
    if (calls.length > 0) return <CallList key={JSON.stringify(filter)} calls={calls} query={query} {...selection} />;
    return isFiltered(filter) ? (
      <EmptyState
        icon="search-off"
        tone="muted"
        title={t('noMatches')}
        message={t('noMatchesHint')}
        action={{ label: t('clearFilters'), onPress: clearAll }}
      />
    ) : (
      <EmptyState
        icon="history"
        title={t('empty')}
        message={t('emptyHint')}
        action={{ label: t('makeCall'), icon: 'dialpad', onPress: () => nav.open('Dialer') }}
      />
    );
  }

  return (
    <QueryView query={query} markStale>
      {content}
    </QueryView>
  );
}

export function FilteredLog({ params, onChange, ...selection }: Props) {
  const filter = filterOf(params);
  return (
    <>
      <LogSearch search={params.search} onChange={(search) => onChange({ search })} />
      <FilterChips filter={filter} onChange={onChange} />
      <Results filter={filter} onChange={onChange} {...selection} />
    </>
  );
}
