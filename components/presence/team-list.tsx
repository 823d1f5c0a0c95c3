import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { withKeyboard } from '@/components/ui/with-keyboard';
import { useColleagues } from '@/hooks/use-colleagues';
import { useMe } from '@/hooks/use-me';
import { usePlaceCall } from '@/hooks/use-place-call';
import { useStableCallback } from '@/hooks/use-stable-callback';
import { useTexts } from '@/hooks/use-texts';
import { useWide } from '@/hooks/use-wide';
import { commonTexts } from '@/locales/common';
import { dialerTexts } from '@/locales/dialer';
import { homeTexts } from '@/locales/home';
import { canBeRung } from '@shared/availability/can-be-rung';
import type { Member } from '@shared/contracts/members';
import { matchesSearch } from '@shared/search-text';
import { memo, useState } from 'react';
import { FlatList, View } from 'react-native';
import { ColleagueStateSheet } from './colleague-state-sheet';
import { MemberRow } from './member-row';

interface ColleagueProps {
  member: Member;
  calling: boolean;
  onCall: (id: string) => unknown;
  onOpen?: (id: string) => void;
}

const Colleague = memo(function Colleague({ member, calling, onCall, onOpen }: ColleagueProps) {
  const t = useTexts(dialerTexts);
  const { id, name } = member;
  const callButton = canBeRung(member) && (
    <IconButton icon="call" tone="success" label={t('callNamed', { name })} busy={calling} onPress={() => onCall(id)} />
  );
  return <MemberRow member={member} onPress={onOpen && (() => onOpen(id))} action={callButton} />;
});

/** Leads the eye from a name to its button across a desk's width. */
const Hairline = () => <View className="ml-[76px] mr-4 h-px bg-border" />;

export function TeamList({ onBack }: { onBack?: () => void }) {
  const t = useTexts(homeTexts);
  const common = useTexts(commonTexts);
  const wide = useWide();
  const isAdmin = useMe().member.role === 'admin';
  const { query, all, counts } = useColleagues();
  const [search, setSearch] = useState('');
  const [openId, setOpenId] = useState<string>();
  const opened = all.find(({ id }) => id === openId);
  const { placeCall, placing } = usePlaceCall();
  const [calledId, setCalledId] = useState<string>();
  const call = useStableCallback((memberId: string) => {
    if (!placing) setCalledId(memberId);
    return placeCall({ memberId });
  });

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
              <Colleague
                member={item}
                calling={placing && item.id === calledId}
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
              />
            }
          />
        )}
      </QueryView>
      {opened && <ColleagueStateSheet member={opened} onClose={() => setOpenId(undefined)} />}
    </Screen>
  );
}
