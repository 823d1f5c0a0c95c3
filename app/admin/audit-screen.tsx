import { useAuditWords } from '@/components/admin/use-audit-words';
import { morePages } from '@/components/ui/more-pages';
import { EmptyState } from '@/components/ui/empty-state';
import { IconTile } from '@/components/ui/icon-tile';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { SectionLabel } from '@/components/ui/section-label';
import { Text } from '@/components/ui/text';
import { useCramped } from '@/hooks/use-cramped';
import { useFormat } from '@/hooks/use-format';
import { useNavigate } from '@/hooks/use-navigate';
import { usePages } from '@/hooks/use-pages';
import { useServices } from '@/hooks/use-services';
import { useSocketEvent } from '@/hooks/use-socket-event';
import { useTexts } from '@/hooks/use-texts';
import { auditTexts } from '@/locales/audit';
import { auditEndpoints, type AuditEntry } from '@shared/contracts/audit';
import { FlatList, View } from 'react-native';

const looks = {
  created: { icon: 'add', tone: 'success' },
  changed: { icon: 'edit', tone: 'primary' },
  deleted: { icon: 'delete-outline', tone: 'danger' },
  assigned: { icon: 'key', tone: 'success' },
  unassigned: { icon: 'key-off', tone: 'warning' },
  imported: { icon: 'upload-file', tone: 'success' },
  listened: { icon: 'headphones', tone: 'accent' },
  exported: { icon: 'download', tone: 'accent' },
} as const;

export default function AuditScreen() {
  const t = useTexts(auditTexts);
  const f = useFormat();
  const cramped = useCramped();
  const { api } = useServices();
  const wordsOf = useAuditWords();
  const { query, items: entries } = usePages(['audit'], (cursor, signal) =>
    api.call(auditEndpoints.list, { query: { cursor }, signal }),
  );
  useSocketEvent('setup', () => query.refetch());

  function draw(entry: AuditEntry, later: AuditEntry | undefined) {
    const { sentence, lines } = wordsOf(entry);
    const day = f.dayOf(entry.at);
    return (
      <>
        {(!later || f.dayOf(later.at) !== day) && (
          <SectionLabel className="px-5 pt-4">{f.dayHeading(day)}</SectionLabel>
        )}
        <View className="flex-row gap-3 px-5 py-2.5">
          {!cramped && <IconTile {...looks[entry.action]} />}
          <View className="flex-1 justify-center gap-0.5">
            <Text>{sentence}</Text>
            {lines.map((line) => (
              <Text key={line} variant="detail" numberOfLines={4}>
                {line}
              </Text>
            ))}
          </View>
          <Text tabular variant="caption" className={cramped ? 'pt-0.5' : 'pt-2.5'}>
            {f.time(entry.at)}
          </Text>
        </View>
      </>
    );
  }

  return (
    <Screen scroll={false} title={t('title')} onBack={useNavigate().back}>
      <QueryView query={query} markStale>
        {() => (
          <FlatList
            data={entries}
            tabIndex={0}
            contentContainerClassName="grow pb-6"
            {...morePages(query)}
            renderItem={({ item, index }) => draw(item, entries[index - 1])}
            ListEmptyComponent={<EmptyState icon="history-edu" title={t('emptyTitle')} message={t('emptyMessage')} />}
          />
        )}
      </QueryView>
    </Screen>
  );
}
