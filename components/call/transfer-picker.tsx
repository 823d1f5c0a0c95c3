import { OfflineBanner } from '@/components/frame/offline-banner';
import { Afterwards } from '@/components/ui/afterwards';
import { DoubleTapGuard } from '@/components/ui/double-tap-guard';
import { IconButton } from '@/components/ui/icon-button';
import { QueryView } from '@/components/ui/query-view';
import { SearchField } from '@/components/ui/search-field';
import { Segmented } from '@/components/ui/segmented';
import { useSheetOpen } from '@/components/ui/sheet';
import { pinnedTextScale, Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useCallControl } from '@/hooks/use-call-control';
import { useToast } from '@/hooks/use-feedback';
import { useKeyboardShown } from '@/hooks/use-keyboard-shown';
import { useLiveCallPart } from '@/hooks/use-live-calls';
import { useMe } from '@/hooks/use-me';
import { useStableCallback } from '@/hooks/use-stable-callback';
import { useTexts } from '@/hooks/use-texts';
import { useTransferTargets } from '@/hooks/use-transfer-targets';
import { useTransferUses } from '@/hooks/use-transfer-uses';
import { useWide } from '@/hooks/use-wide';
import { searchTargets, type TransferTarget } from '@/lib/calls/transfer-targets';
import { transferTexts } from '@/locales/transfer';
import type { TransferMode } from '@shared/contracts/live-calls';
import { limits } from '@shared/limits';
import { memo, useMemo, useState } from 'react';
import { View } from 'react-native';
import { TransferTargetList } from './transfer-target-list';

const modes = [
  { value: 'blind', icon: 'phone-forwarded' },
  { value: 'announced', icon: 'record-voice-over' },
] as const;

const ModeSwitch = memo(function ModeSwitch(choice: { value: TransferMode; onChange: (mode: TransferMode) => void }) {
  const t = useTexts(transferTexts);
  const typing = useKeyboardShown();
  return (
    <>
      <Segmented label={t('mode')} options={modes.map((mode) => ({ ...mode, label: t(mode.value) }))} {...choice} />
      {/* Above a keyboard the matches need the room. */}
      {!typing && (
        <Text variant="detail" maxFontSizeMultiplier={pinnedTextScale} className="text-center">
          {t(`${choice.value}Hint`)}
        </Text>
      )}
    </>
  );
});

interface Props {
  callId: string;
  onSent: () => void;
}

export const TransferPicker = memo(function TransferPicker({ callId, onSent }: Props) {
  const t = useTexts(transferTexts);
  const toast = useToast();
  const atDesk = useWide();
  const inUse = useSheetOpen();
  const { id: myId } = useMe().member;
  const { control, acting } = useCallControl(callId);
  const connectedIds = useLiveCallPart(callId, (call) => call.connectedMemberIds);
  const { query, targets } = useTransferTargets(connectedIds, inUse);
  const uses = useTransferUses();
  const [mode, setMode] = useState<TransferMode>('blind');
  const [search, setSearch] = useState('');
  const [note, setNote] = useState<string | null>(null);
  const [chosenId, setChosenId] = useState<string>();
  if (!inUse && (search || note !== null || mode !== 'blind')) {
    setSearch('');
    setNote(null);
    setMode('blind');
  }
  const { found, best } = useMemo(() => searchTargets(targets, search, mode), [targets, search, mode]);

  const send = useStableCallback(async ({ type, id, name }: TransferTarget) => {
    setChosenId(id);
    if (!(await control('transfer', { targetType: type, targetId: id, mode, note }))) return;
    if (mode === 'blind') toast(t('sent', { name }));
    void uses.refetch();
    onSent();
  });

  // A phone's Search key is pressed just to put the keyboard away.
  const onEnter = atDesk ? () => best && send(best) : undefined;

  return (
    <DoubleTapGuard shown={inUse} className="flex-1">
      <View className="gap-2.5 px-4 pb-2 pt-3">
        {connectedIds?.includes(myId) && <ModeSwitch value={mode} onChange={setMode} />}
        <View className="flex-row items-center gap-2">
          <SearchField
            label={t('search')}
            value={search}
            onChange={setSearch}
            onEnter={onEnter}
            autoFocus={atDesk && inUse}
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
            onSubmitEditing={onEnter}
          />
        )}
      </View>
      <Afterwards>
        <QueryView query={query}>
          {() => (
            <TransferTargetList
              found={found}
              search={search}
              mode={mode}
              marked={atDesk ? best : undefined}
              busyId={acting ? chosenId : undefined}
              onChoose={send}
            />
          )}
        </QueryView>
      </Afterwards>
      {/* Last, so that its coming and going moves no row. */}
      {inUse && <OfflineBanner />}
    </DoubleTapGuard>
  );
});
