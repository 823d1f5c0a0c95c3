import { ContactEditor } from '@/components/contacts/contact-editor';
import { ContactRow } from '@/components/contacts/contact-row';
import { ShareFromDevice } from '@/components/contacts/share-from-device';
import { useEditorBeside } from '@/components/routing/use-editor-beside';
import { Button } from '@/components/ui/button';
import { morePages } from '@/components/ui/more-pages';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { SplitView } from '@/components/ui/split-view';
import { withKeyboard } from '@/components/ui/with-keyboard';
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
  const nav = useNavigate();
  const hasContacts = usePermission('contacts').state !== 'unavailable';
  const { selectedId, open, editor } = useEditorBeside({
    resource: 'contacts',
    route: 'Contact',
    Editor: ContactEditor,
  });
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
            className="shrink grow px-2"
          />
          {hasContacts && (
            <Button
              compact
              variant="tinted"
              icon="smartphone"
              label={t('fromDeviceShort')}
              spokenLabel={t('fromDevice')}
              onPress={() => setSharing(true)}
              className="shrink grow px-2"
            />
          )}
        </View>
      </View>
      <QueryView query={query} markStale>
        {() => (
          <FlatList
            data={items}
            extraData={selectedId}
            {...withKeyboard}
            contentContainerClassName="grow pb-4"
            {...morePages(query)}
            renderItem={({ item }) => (
              <ContactRow contact={item} selected={item.id === selectedId} onPress={() => open(item.id)} />
            )}
            ListEmptyComponent={
              search ? (
                <EmptyState icon="search-off" tone="muted" title={common('noMatches')} />
              ) : (
                <EmptyState
                  icon="contacts"
                  title={t('emptyTitle')}
                  message={t('emptyMessage')}
                  action={{ ...add, label: t('newContact'), icon: 'add' }}
                />
              )
            }
          />
        )}
      </QueryView>
      {sharing && <ShareFromDevice onClose={() => setSharing(false)} />}
    </Screen>
  );

  return (
    <SplitView list={list} detail={editor} hint={items.length > 0 ? t('chooseHint') : undefined} icon="contacts" />
  );
}
