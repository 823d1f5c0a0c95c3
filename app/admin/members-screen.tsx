import { LicenceSummary } from '@/components/members/licence-summary';
import { MemberEditor } from '@/components/members/member-editor';
import { MemberListRow } from '@/components/members/member-list-row';
import { useEditorBeside } from '@/components/routing/use-editor-beside';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { SplitView } from '@/components/ui/split-view';
import { withKeyboard } from '@/components/ui/with-keyboard';
import { useNavigate } from '@/hooks/use-navigate';
import { useResourceList } from '@/hooks/use-resource';
import { useTexts } from '@/hooks/use-texts';
import { newId } from '@/lib/navigation/routes';
import { commonTexts } from '@/locales/common';
import { memberTexts } from '@/locales/members';
import { matchesContact } from '@shared/contact-search';
import type { Member } from '@shared/contracts/members';
import { useState } from 'react';
import { FlatList, View } from 'react-native';

const matching =
  (search: string) =>
  ({ name, email, mobileNumber }: Member) =>
    matchesContact({ name: `${name} ${email}`, numbers: [mobileNumber ?? ''] }, search);

export default function MembersScreen() {
  const t = useTexts(memberTexts);
  const common = useTexts(commonTexts);
  const members = useResourceList('members');
  const { selectedId, open, editor } = useEditorBeside({ resource: 'members', route: 'Member', Editor: MemberEditor });
  const [search, setSearch] = useState('');

  const list = (
    <Screen
      scroll={false}
      title={t('title')}
      onBack={useNavigate().back}
      add={{ label: t('addMember'), onPress: () => open(newId) }}
    >
      <SearchField label={t('search')} value={search} onChange={setSearch} className="mx-4 mb-1 mt-3" />
      <QueryView query={members} markStale>
        {(all) => (
          <FlatList
            data={search ? all.filter(matching(search)) : all}
            extraData={selectedId}
            windowSize={3}
            {...withKeyboard}
            contentContainerClassName="grow pb-4"
            ListHeaderComponent={<View className="px-4 py-2">{!search && <LicenceSummary />}</View>}
            renderItem={({ item }) => (
              <MemberListRow member={item} selected={item.id === selectedId} onPress={() => open(item.id)} />
            )}
            ListEmptyComponent={<EmptyState icon="search-off" tone="muted" title={common('noMatches')} />}
          />
        )}
      </QueryView>
    </Screen>
  );

  return <SplitView list={list} detail={editor} hint={members.data && t('chooseHint')} icon="person" />;
}
