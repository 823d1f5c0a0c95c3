import { ContactEditor } from '@/components/contacts/contact-editor';
import { ShareFromDevice } from '@/components/contacts/share-from-device';
import { LoadedEditor } from '@/components/routing/editor-page';
import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { morePages } from '@/components/ui/more-pages';
import { EmptyState } from '@/components/ui/empty-state';
import { ListRow } from '@/components/ui/list-row';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { SplitView } from '@/components/ui/split-view';
import { useFormat } from '@/hooks/use-format';
import { useListDetail } from '@/hooks/use-list-detail';
import { useNavigate } from '@/hooks/use-navigate';
import { usePermission } from '@/hooks/use-permission';
import { useSharedContacts } from '@/hooks/use-shared-contacts';
import { useTexts } from '@/hooks/use-texts';
import { newId } from '@/lib/navigation/routes';
import { commonTexts } from '@/locales/common';
import { contactTexts } from '@/locales/contacts';
import { useState } from 'react';
import { FlatList, View } from 'react-native';

export default function ContactsScreen() {
  const t = useTexts(contactTexts);
  const common = useTexts(commonTexts);
  const f = useFormat();
  const nav = useNavigate();
  const hasContacts = usePermission('contacts').state !== 'unavailable';
  const { selectedId, open, close } = useListDetail('Contact');
  const [search, setSearch] = useState('');
  const [sharing, setSharing] = useState(false);
  const { query, items } = useSharedContacts(search);
  const add = { label: t('addContact'), onPress: () => open(newId) };

  const list = (
    <Screen scroll={false} title={t('title')} onBack={nav.back} add={add}>
      <View className="gap-2 px-4 pb-1 pt-3">
        <SearchField label={t('search')} value={search} onChange={setSearch} />
        <View className="flex-row gap-2">
          <Button
            compact
            variant="tinted"
            icon="upload-file"
            label={t('importFile')}
            onPress={() => nav.open('ContactImport')}
            className="flex-1"
          />
          {hasContacts && (
            <Button
              compact
              variant="tinted"
              icon="smartphone"
              label={t('fromDevice')}
              onPress={() => setSharing(true)}
              className="flex-1"
            />
          )}
        </View>
      </View>
      <QueryView query={query} markStale>
        {() => (
          <FlatList
            data={items}
            extraData={selectedId}
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="grow pb-4"
            {...morePages(query)}
            renderItem={({ item: { id, name, company, numbers } }) => (
              <ListRow
                leading={<Avatar name={name} />}
                title={name}
                detail={[company ?? [], numbers.map((number) => f.phone(number))].flat().join(' · ')}
                selected={id === selectedId}
                onPress={() => open(id)}
              />
            )}
            ListEmptyComponent={
              search ? (
                <EmptyState icon="search-off" tone="muted" title={common('noMatches')} />
              ) : (
                <EmptyState icon="contacts" title={t('emptyTitle')} message={t('emptyMessage')} />
              )
            }
          />
        )}
      </QueryView>
      {sharing && <ShareFromDevice onClose={() => setSharing(false)} />}
    </Screen>
  );

  const detail = selectedId && (
    <LoadedEditor
      key={selectedId}
      resource="contacts"
      route="Contact"
      Editor={ContactEditor}
      id={selectedId}
      onSaved={({ id }) => open(id)}
      onClose={close}
    />
  );
  return <SplitView list={list} detail={detail} hint={t('chooseHint')} icon="contacts" />;
}
