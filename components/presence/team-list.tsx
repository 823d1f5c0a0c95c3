import { EmptyState } from '@/components/ui/empty-state';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { withKeyboard } from '@/components/ui/with-keyboard';
import { useCallColleague } from '@/hooks/use-call-colleague';
import { useColleagues } from '@/hooks/use-colleagues';
import { useMe } from '@/hooks/use-me';
import { useNavigate } from '@/hooks/use-navigate';
import { useTexts } from '@/hooks/use-texts';
import { useWide } from '@/hooks/use-wide';
import { newId } from '@/lib/navigation/routes';
import { commonTexts } from '@/locales/common';
import { homeTexts } from '@/locales/home';
import { matchesSearch } from '@shared/search-text';
import { useState } from 'react';
import { FlatList, View } from 'react-native';
import { ColleagueRow } from './colleague-row';
import { ColleagueStateSheet } from './colleague-state-sheet';

/** Leads the eye from a name to its button across a desk's width. */
const Hairline = () => <View className="ml-[76px] mr-4 h-px bg-border" />;

export function TeamList({ onBack }: { onBack?: () => void }) {
  const t = useTexts(homeTexts);
  const common = useTexts(commonTexts);
  const nav = useNavigate();
  const wide = useWide();
  const isAdmin = useMe().member.role === 'admin';
  const { query, all, counts } = useColleagues();
  const [search, setSearch] = useState('');
  const [openId, setOpenId] = useState<string>();
  const opened = all.find(({ id }) => id === openId);
  const { call, callingId } = useCallColleague();
  const addMember = { label: t('addColleague'), onPress: () => nav.open('Member', { id: newId }) };

  return (
    <Screen
      scroll={false}
      title={t('team')}
      subtitle={all.length > 0 ? t('availableOf', counts) : undefined}
      onBack={onBack}
    >
      {all.length > 0 && (
        <SearchField label={t('searchTeam')} value={search} onChange={setSearch} className="mx-4 mb-1 mt-3" />
      )}
      <QueryView query={query} markStale>
        {() => (
          <FlatList
            data={search ? all.filter(({ name, note }) => matchesSearch(`${name} ${note ?? ''}`, search)) : all}
            tabIndex={0}
            windowSize={5}
            maxToRenderPerBatch={3}
            updateCellsBatchingPeriod={10}
            {...withKeyboard}
            contentContainerClassName="grow pb-4"
            renderItem={({ item }) => (
              <ColleagueRow
                member={item}
                calling={item.id === callingId}
                onCall={call}
                onOpen={isAdmin ? setOpenId : undefined}
              />
            )}
            ItemSeparatorComponent={wide ? Hairline : undefined}
            ListEmptyComponent={
              <EmptyState
                icon="people-outline"
                tone="muted"
                message={search ? common('noMatches') : t('noColleagues')}
                action={isAdmin && !search ? addMember : undefined}
              />
            }
          />
        )}
      </QueryView>
      {opened && <ColleagueStateSheet member={opened} onClose={() => setOpenId(undefined)} />}
    </Screen>
  );
}
