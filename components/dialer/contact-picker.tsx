import { ContactSheet } from '@/components/contacts/contact-sheet';
import { ColleagueRow } from '@/components/presence/colleague-row';
import { morePages } from '@/components/ui/more-pages';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { Loading } from '@/components/ui/loading';
import { Notice } from '@/components/ui/notice';
import { QueryView } from '@/components/ui/query-view';
import { SearchField } from '@/components/ui/search-field';
import { SectionLabel } from '@/components/ui/section-label';
import { withKeyboard } from '@/components/ui/with-keyboard';
import { useDeviceContacts } from '@/hooks/use-device-contacts';
import { useMe } from '@/hooks/use-me';
import { usePermission } from '@/hooks/use-permission';
import { useResourceList } from '@/hooks/use-resource';
import { useSharedContacts } from '@/hooks/use-shared-contacts';
import { useTexts } from '@/hooks/use-texts';
import { useWide } from '@/hooks/use-wide';
import type { DeviceContact } from '@/lib/device/device';
import { contactTexts } from '@/locales/contacts';
import { dialerTexts } from '@/locales/dialer';
import { matchesContact } from '@shared/contact-search';
import type { Member } from '@shared/contracts/members';
import { matchesSearch } from '@shared/search-text';
import { useState } from 'react';
import { FlatList } from 'react-native';
import { NumberRow, type NumberActions } from './number-row';

type Section = 'colleagues' | 'shared' | 'device';
type Row = { key: string } & (
  { heading: Section } | { member: Member } | { section: Section; contact: DeviceContact; e164: string }
);

const headed = (heading: Section, rows: Row[]): Row[] => (rows.length > 0 ? [{ key: heading, heading }, ...rows] : []);

const numberRows = (section: Section, contacts: DeviceContact[] = []) =>
  headed(
    section,
    contacts.flatMap((contact) => contact.numbers.map((e164) => ({ key: contact.id + e164, section, contact, e164 }))),
  );

export function ContactPicker(actions: NumberActions) {
  const t = useTexts(dialerTexts);
  const contactWords = useTexts(contactTexts);
  const me = useMe().member;
  const permission = usePermission('contacts');
  const [search, setSearch] = useState('');
  const [sharing, setSharing] = useState<DeviceContact>();
  const shared = useSharedContacts(search);
  const colleagues = (useResourceList('members').data ?? []).filter(
    ({ id, name }) => id !== me.id && matchesSearch(name, search),
  );
  const rows = [
    ...headed(
      'colleagues',
      colleagues.map((member) => ({ key: member.id, member })),
    ),
    ...numberRows(
      'device',
      useDeviceContacts()?.all.filter((contact) => matchesContact(contact, search)),
    ),
    // Last, since it goes on page after page.
    ...numberRows('shared', shared.items),
  ];

  function draw({ item }: { item: Row }) {
    if ('heading' in item) return <SectionLabel className="px-5">{t(item.heading)}</SectionLabel>;
    if ('member' in item)
      return <ColleagueRow member={item.member} onCall={(memberId) => actions.onCall({ memberId })} />;
    const { section, contact, e164 } = item;
    return (
      <NumberRow e164={e164} name={contact.name} detail={contact.company} {...actions}>
        {section === 'device' && (
          <IconButton
            icon="person-add-alt"
            tone="muted"
            label={t('shareNamed', { name: contact.name })}
            onPress={() => setSharing(contact)}
          />
        )}
      </NumberRow>
    );
  }

  return (
    <>
      <SearchField
        label={contactWords('search')}
        value={search}
        onChange={setSearch}
        autoFocus={useWide()}
        className="mx-4 mt-3"
      />
      <FlatList
        data={rows}
        renderItem={draw}
        tabIndex={0}
        windowSize={5}
        {...withKeyboard}
        contentContainerClassName="grow pb-4 pt-1"
        {...morePages(shared.query)}
        ListHeaderComponent={
          permission.state === 'undetermined' ? (
            <Notice
              icon="contacts"
              message={contactWords('allowHint')}
              action={{ label: contactWords('allow'), onPress: permission.request }}
              className="mx-4 mt-2"
            />
          ) : null
        }
        ListEmptyComponent={
          <QueryView query={shared.query}>
            {() =>
              shared.query.isPlaceholderData ? (
                <Loading />
              ) : (
                <EmptyState
                  icon={search ? 'search-off' : 'contacts'}
                  tone="muted"
                  message={t(search ? 'noMatches' : 'noContacts')}
                />
              )
            }
          </QueryView>
        }
      />
      {sharing && <ContactSheet initial={{ ...sharing, source: 'device' }} onClose={() => setSharing(undefined)} />}
    </>
  );
}
