import { Afterwards } from '@/components/ui/afterwards';
import { useCallControl } from '@/hooks/use-call-control';
import { useMe } from '@/hooks/use-me';
import { useNavigate } from '@/hooks/use-navigate';
import { useTexts } from '@/hooks/use-texts';
import { callTexts } from '@/locales/calls';
import type { LiveCall } from '@shared/contracts/live-calls';
import { useCallback, useState } from 'react';
import { ControlButton, ControlGrid } from './control-button';
import { ToneSheet } from './tone-sheet';
import { TransferSheet } from './transfer-sheet';

export function CallControls({ call }: { call: LiveCall }) {
  const t = useTexts(callTexts);
  const nav = useNavigate();
  const { control, acting } = useCallControl(call.id);
  const [sheet, setSheet] = useState<'keypad' | 'transfer' | null>(null);
  const close = useCallback(() => setSheet(null), []);
  const muted = call.mutedMemberIds.includes(useMe().member.id);
  const held = call.heldSince !== null;
  const recording = call.recording === 'on';
  const disabled = !call.answeredAt || call.transfer !== null;

  return (
    <ControlGrid>
      <ControlButton
        icon={muted ? 'mic-off' : 'mic'}
        label={t(muted ? 'unmute' : 'mute')}
        tone={muted && 'primary'}
        busy={acting === 'mute'}
        disabled={disabled}
        onPress={() => control('mute', { muted: !muted })}
      />
      <ControlButton
        icon={held ? 'play-arrow' : 'pause'}
        label={t(held ? 'resume' : 'hold')}
        tone={held && 'warning'}
        busy={acting === 'hold' || acting === 'resume'}
        disabled={disabled}
        onPress={() => control(held ? 'resume' : 'hold')}
      />
      <ControlButton
        icon="dialpad"
        label={t('keypad')}
        disabled={disabled || held}
        onPress={() => setSheet('keypad')}
      />
      <ControlButton
        icon="phone-forwarded"
        label={t('transfer')}
        disabled={disabled}
        onPress={() => setSheet('transfer')}
      />
      {call.recording !== 'not_allowed' && (
        <ControlButton
          icon={recording ? 'pause-circle-outline' : 'fiber-manual-record'}
          label={t(recording ? 'pauseRecording' : 'record')}
          busy={acting === 'record'}
          disabled={disabled}
          onPress={() => control('record', { recording: !recording })}
        />
      )}
      <ControlButton icon="edit-note" label={t('notes')} onPress={() => nav.open('CallDetail', { id: call.id })} />
      {sheet === 'keypad' && <ToneSheet callId={call.id} onClose={close} />}
      <Afterwards>
        <TransferSheet callId={call.id} open={sheet === 'transfer'} onClose={close} />
      </Afterwards>
    </ControlGrid>
  );
}
