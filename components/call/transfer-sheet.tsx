import { Afterwards } from '@/components/ui/afterwards';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { QueryView } from '@/components/ui/query-view';
import { SearchField } from '@/components/ui/search-field';
import { Segmented } from '@/components/ui/segmented';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useCallControl } from '@/hooks/use-call-control';
import { useToast } from '@/hooks/use-feedback';
import { useLiveCall } from '@/hooks/use-live-calls';
import { useMe } from '@/hooks/use-me';
import { useResourceList } from '@/hooks/use-resource';
import { useStableCallback } from '@/hooks/use-stable-callback';
import { useTexts } from '@/hooks/use-texts';
import { useTransferUses } from '@/hooks/use-transfer-uses';
import { useWide } from '@/hooks/use-wide';
import { isOwnCall } from '@/lib/calls/roles';
import { transferTargets, type TransferTarget } from '@/lib/calls/transfer-targets';
import { commonTexts } from '@/locales/common';
import { transferTexts } from '@/locales/transfer';
import type { LiveCall, TransferMode } from '@shared/contracts/live-calls';
import { limits } from '@shared/limits';
import { matchesSearch } from '@shared/search-text';
import { useEffect, useState } from 'react';
import { FlatList, View } from 'react-native';
import { TransferTargetCard } from './transfer-target-card';

const modes = [
  { value: 'blind', icon: 'phone-forwarded' },
  { value: 'announced', icon: 'record-voice-over' },
] as const;

function Picker({ call, onClose }: { call: LiveCall; onClose: () => void }) {
  const t = useTexts(transferTexts);
  const common = useTexts(commonTexts);
  const toast = useToast();
  const own = isOwnCall(call, useMe().member.id);
  const { control, acting } = useCallControl(call.id);
  const members = useResourceList('members');
  const groups = useResourceList('groups').data ?? [];
  const uses = useTransferUses();
  const [mode, setMode] = useState<TransferMode>('blind');
  const [search, setSearch] = useState('');
  const [note, setNote] = useState<string | null>(null);
  const [chosenId, setChosenId] = useState<string>();

  const send = useStableCallback(async ({ type, id, name }: TransferTarget) => {
    setChosenId(id);
    if (!(await control('transfer', { targetType: type, targetId: id, mode, note }))) return;
    if (mode === 'blind') toast(t('sent', { name }));
    void uses.refetch();
    onClose();
  });

  // A group with nobody free still has its queue and its overflow, but nobody to consult.
  const canChoose = ({ type, available }: TransferTarget) => available > 0 || (type === 'group' && mode === 'blind');

  return (
    <Sheet size="tall" scroll={false} title={t(call.waitingSince ? 'forwardTitle' : 'title')} onClose={onClose}>
      <View className="gap-2.5 px-4 pb-2 pt-3">
        {own && (
          <>
            <Segmented
              label={t('mode')}
              options={modes.map((each) => ({ ...each, label: t(each.value) }))}
              value={mode}
              onChange={setMode}
            />
            <Text variant="detail" className="text-center">
              {t(`${mode}Hint`)}
            </Text>
          </>
        )}
        <View className="flex-row items-center gap-2">
          <SearchField
            label={t('search')}
            value={search}
            onChange={setSearch}
            autoFocus={useWide()}
            className="flex-1"
          />
          {note === null && (
            <IconButton
              variant="tinted"
              size={44}
              icon="add-comment"
              label={t('addNote')}
              onPress={() => setNote('')}
            />
          )}
        </View>
        {note !== null && (
          <TextField
            autoFocus
            label={t('note')}
            maxLength={limits.transferNoteLength}
            value={note}
            onChange={setNote}
          />
        )}
      </View>
      <Afterwards>
        <QueryView query={members}>
          {(everyone) => (
            <FlatList
              data={transferTargets({
                members: everyone,
                groups,
                uses: uses.data ?? [],
                exceptIds: call.connectedMemberIds,
              }).filter(({ name }) => !search || matchesSearch(name, search))}
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              initialNumToRender={7}
              maxToRenderPerBatch={3}
              windowSize={3}
              contentContainerClassName="grow gap-2 px-4 pb-4 pt-1"
              renderItem={({ item }) => (
                <TransferTargetCard
                  {...item}
                  busy={acting !== null && item.id === chosenId}
                  onChoose={canChoose(item) ? send : undefined}
                />
              )}
              ListEmptyComponent={
                <EmptyState icon="search-off" tone="muted" message={search ? common('noMatches') : t('noTargets')} />
              }
            />
          )}
        </QueryView>
      </Afterwards>
    </Sheet>
  );
}

/** Closes by itself when the call ends, or when someone answers a call that was to be forwarded. */
export function TransferSheet({ callId, onClose }: { callId: string; onClose: () => void }) {
  const call = useLiveCall(callId);
  const [handlerAtFirst] = useState(call?.handlerMemberId);
  const moot = !call || call.handlerMemberId !== handlerAtFirst;
  useEffect(() => {
    if (moot) onClose();
  }, [moot, onClose]);
  return !moot && <Picker call={call} onClose={onClose} />;
}
