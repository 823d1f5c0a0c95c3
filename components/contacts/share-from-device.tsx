import { EmptyState } from '@/components/ui/empty-state';
import { QueryView } from '@/components/ui/query-view';
import { SearchField } from '@/components/ui/search-field';
import { Sheet } from '@/components/ui/sheet';
import { withKeyboard } from '@/components/ui/with-keyboard';
import { useDeviceContactsQuery } from '@/hooks/use-device-contacts';
import { usePermission } from '@/hooks/use-permission';
import { useTexts } from '@/hooks/use-texts';
import type { DeviceContact } from '@/lib/device/device';
import { commonTexts } from '@/locales/common';
import { contactTexts } from '@/locales/contacts';
import { matchesContact } from '@shared/contact-search';
import { useState } from 'react';
import { FlatList } from 'react-native';
import { ContactRow } from './contact-row';
import { ContactSheet } from './contact-sheet';

/** Picks the phone's contacts to share, one after another. The others never leave the phone. */
export function ShareFromDevice({ onClose }: { onClose: () => void }) {
  const t = useTexts(contactTexts);
  const common = useTexts(commonTexts);
  const { state, request, openSettings } = usePermission('contacts');
  const query = useDeviceContactsQuery(state === 'granted');
  const [search, setSearch] = useState('');
  const [picked, setPicked] = useState<DeviceContact>();

  if (picked) return <ContactSheet initial={{ ...picked, source: 'device' }} onClose={() => setPicked(undefined)} />;
  const allow =
    state === 'denied'
      ? { label: common('openSettings'), onPress: openSettings }
      : { label: t('allow'), onPress: request };
  return (
    <Sheet size="tall" scroll={false} title={t('fromDevice')} onClose={onClose}>
      {state !== 'granted' ? (
        <EmptyState
          icon="contacts"
          title={t(state === 'denied' ? 'deniedTitle' : 'allowTitle')}
          message={t('allowHint')}
          action={allow}
        />
      ) : (
        <QueryView query={query}>
          {({ all }) =>
            all.length === 0 ? (
              <EmptyState icon="contacts" tone="muted" title={t('noneTitle')} message={t('noneMessage')} />
            ) : (
              <>
                <SearchField label={t('search')} value={search} onChange={setSearch} className="m-4 mb-1" />
                <FlatList
                  data={all.filter((contact) => matchesContact(contact, search))}
                  {...withKeyboard}
                  contentContainerClassName="grow"
                  renderItem={({ item }) => <ContactRow contact={item} onPress={() => setPicked(item)} />}
                  ListEmptyComponent={<EmptyState icon="search-off" tone="muted" title={common('noMatches')} />}
                />
              </>
            )
          }
        </QueryView>
      )}
    </Sheet>
  );
}
