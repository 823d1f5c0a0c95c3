import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { useMe } from '@/hooks/use-me';
import { usePlaceCall } from '@/hooks/use-place-call';
import { useResourceList } from '@/hooks/use-resource';
import { useTexts } from '@/hooks/use-texts';
import { byAvailability } from '@/lib/presence/outlook';
import { commonTexts } from '@/locales/common';
import { dialerTexts } from '@/locales/dialer';
import { homeTexts } from '@/locales/home';
import { canBeRung } from '@shared/availability/can-be-rung';
import type { Member } from '@shared/contracts/members';
import { matchesSearch } from '@shared/search-text';
import { memo, useState } from 'react';
import { FlatList } from 'react-native';
import { ColleagueStateSheet } from './colleague-state-sheet';
import { MemberRow } from './member-row';

function CallButton({ member: { id, name } }: { member: Member }) {
  const t = useTexts(dialerTexts);
  const { placeCall, placing } = usePlaceCall();
  return (
    <IconButton
      icon="call"
      tone="success"
      label={t('callNamed', { name })}
      busy={placing}
      onPress={() => placeCall({ memberId: id })}
    />
  );
}

const Colleague = memo(function Colleague({ member, onOpen }: { member: Member; onOpen?: (id: string) => void }) {
  return (
    <MemberRow
      member={member}
      onPress={onOpen && (() => onOpen(member.id))}
      action={canBeRung(member) && <CallButton member={member} />}
    />
  );
});

export function useColleagues() {
  const { id } = useMe().member;
  const query = useResourceList('members');
  const all = (query.data ?? []).filter((member) => member.id !== id).sort(byAvailability);
  return { query, all, counts: { available: all.filter(canBeRung).length, all: all.length } };
}

export function TeamList({ onBack }: { onBack?: () => void }) {
  const t = useTexts(homeTexts);
  const common = useTexts(commonTexts);
  const isAdmin = useMe().member.role === 'admin';
  const { query, all, counts } = useColleagues();
  const [search, setSearch] = useState('');
  const [openId, setOpenId] = useState<string>();
  const opened = all.find(({ id }) => id === openId);

  return (
    <Screen
      scroll={false}
      title={t('team')}
      subtitle={all.length > 0 ? t('availableOf', counts) : undefined}
      onBack={onBack}
    >
      <SearchField label={t('searchTeam')} value={search} onChange={setSearch} className="mx-4 mb-1 mt-3" />
      <QueryView query={query} markStale>
        {() => (
          <FlatList
            data={search ? all.filter(({ name, note }) => matchesSearch(`${name} ${note ?? ''}`, search)) : all}
            tabIndex={0}
            windowSize={5}
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="grow pb-4"
            renderItem={({ item }) => <Colleague member={item} onOpen={isAdmin ? setOpenId : undefined} />}
            ListEmptyComponent={
              <EmptyState
                icon="people-outline"
                tone="muted"
                message={search ? common('noMatches') : t('noColleagues')}
              />
            }
          />
        )}
      </QueryView>
      {opened && <ColleagueStateSheet member={opened} onClose={() => setOpenId(undefined)} />}
    </Screen>
  );
}
