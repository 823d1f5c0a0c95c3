import { Afterwards } from '@/components/ui/afterwards';
import { useCallControl } from '@/hooks/use-call-control';
import { useMe } from '@/hooks/use-me';
import { useNavigate } from '@/hooks/use-navigate';
import { useTexts } from '@/hooks/use-texts';
import { callTexts } from '@/locales/calls';
import { useIsFocused } from '@react-navigation/native';
import type { LiveCall } from '@shared/contracts/live-calls';
import { useCallback, useState } from 'react';
import { ControlButton, ControlGrid } from './control-button';
import { HangUpButton } from './hang-up-button';
import { ScreenShortcuts } from './shortcuts';
import { ToneSheet } from './tone-sheet';
import { TransferSheet } from './transfer-sheet';

export function CallControls({ call }: { call: LiveCall }) {
  const t = useTexts(callTexts);
  const nav = useNavigate();
  const inView = useIsFocused();
  const { control, acting } = useCallControl(call.id);
  const [sheet, setSheet] = useState<'keypad' | 'transfer' | null>(null);
  const close = useCallback(() => setSheet(null), []);
  if (sheet && !inView) close();

  const muted = call.mutedMemberIds.includes(useMe().member.id);
  const held = call.heldSince !== null;
  const recording = call.recording === 'on';
  const disabled = !call.answeredAt || call.transfer !== null;
  const mute = { label: t(muted ? 'unmute' : 'mute'), onPress: () => control('mute', { muted: !muted }) };
  const hold = { label: t(held ? 'resume' : 'hold'), onPress: () => control(held ? 'resume' : 'hold') };
  const transfer = { label: t('transfer'), onPress: () => setSheet('transfer') };

  return (
    <>
      <ControlGrid>
        <ControlButton
          {...mute}
          icon={muted ? 'mic-off' : 'mic'}
          tone={muted && 'primary'}
          busy={acting === 'mute'}
          disabled={disabled}
        />
        <ControlButton
          {...hold}
          icon={held ? 'play-arrow' : 'pause'}
          tone={held && 'warning'}
          busy={acting === 'hold' || acting === 'resume'}
          disabled={disabled}
        />
        <ControlButton
          icon="dialpad"
          label={t('keypad')}
          disabled={disabled || held}
          onPress={() => setSheet('keypad')}
        />
        <ControlButton {...transfer} icon="phone-forwarded" disabled={disabled} />
        {call.recording !== 'not_allowed' && (
          <ControlButton
            twoLines
            icon={recording ? 'pause-circle-outline' : 'fiber-manual-record'}
            label={t(recording ? 'pauseRecording' : 'record')}
            busy={acting === 'record'}
            disabled={disabled || held}
            onPress={() => control('record', { recording: !recording })}
          />
        )}
        <ControlButton icon="edit-note" label={t('details')} onPress={() => nav.open('CallDetail', { id: call.id })} />
      </ControlGrid>
      <HangUpButton callId={call.id} />
      <ScreenShortcuts actions={{ M: mute, H: hold, T: transfer }} disabled={disabled} />
      {sheet === 'keypad' && <ToneSheet callId={call.id} onClose={close} />}
      {inView && (
        <Afterwards>
          <TransferSheet callId={call.id} open={sheet === 'transfer'} onClose={close} />
        </Afterwards>
      )}
    </>
  );
}
