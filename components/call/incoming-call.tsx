import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useLargeText } from '@/hooks/use-large-text';
import { useLiveCall, useLiveCalls } from '@/hooks/use-live-calls';
import { useMe } from '@/hooks/use-me';
import { useTexts } from '@/hooks/use-texts';
import { startRinging } from '@/lib/calls/ringer';
import { canForward, ringOf } from '@/lib/calls/roles';
import { callTexts } from '@/locales/calls';
import type { LiveCall } from '@shared/contracts/live-calls';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { AnswerButtons } from './answer-buttons';
import { CallLayout, useLowWindow } from './call-layout';
import { CallerHeading } from './caller-heading';
import { TransferSheet } from './transfer-sheet';

const quiet = { compact: true, variant: 'plain', tone: 'muted' } as const;

function WhoSentIt({ transfer: { stage, mode, from, to, note } }: { transfer: NonNullable<LiveCall['transfer']> }) {
  const t = useTexts(callTexts);
  const look =
    stage === 'returned'
      ? ({ tone: 'warning', icon: 'phone-callback', title: t('returned', to) } as const)
      : ({ tone: 'accent', icon: 'phone-forwarded', title: t(`${mode}From`, from) } as const);
  return <Notice {...look} message={note} className="self-stretch" />;
}

function OthersWaiting({ callId }: { callId: string }) {
  const t = useTexts(callTexts);
  const count = useLiveCalls((calls) => calls.filter(({ id, waitingSince }) => waitingSince && id !== callId).length);
  return count > 0 && <Badge tone="warning" icon="hourglass-top" label={t('moreWaiting', { count })} />;
}

function Ring({ call, onSilence }: { call: LiveCall; onSilence: () => void }) {
  const t = useTexts(callTexts);
  const f = useFormat();
  const largeText = useLargeText();
  const low = useLowWindow();
  const [forwarding, setForwarding] = useState(false);
  const { id } = useMe().member;
  const { claimed = false, pickedUp = false } = ringOf(call, id) ?? {};
  const { transfer, lastHandled } = call;
  const untouched = !claimed && !pickedUp;
  const awaitsHandset = claimed && !pickedUp;
  const sounding = untouched && !forwarding;
  const forward =
    canForward(call, id) && !claimed ? { label: t('forward'), onPress: () => setForwarding(true) } : undefined;
  // A low window has room for the avatar or for a notice.
  const avatarSize = !low ? 110 : untouched && !transfer && !largeText ? 72 : 0;

  useEffect(() => (sounding ? startRinging() : undefined), [sounding]);

  const notice = pickedUp ? (
    <Notice icon="touch-app" message={t('acceptHint')} />
  ) : (
    claimed && <Notice tone="success" icon="phonelink-ring" title={t('pickUpPhone')} message={t('callIsYours')} />
  );
  const controls = <AnswerButtons callId={call.id} answered={awaitsHandset} covered={forwarding} forward={forward} />;

  const header = (
    <View className="flex-row flex-wrap items-center justify-between p-2">
      <Button {...quiet} icon="notifications-off" label={t('silence')} onPress={onSilence} />
      {forward && <Button {...quiet} {...forward} icon="phone-forwarded" />}
    </View>
  );

  return (
    // It takes the focus, so that the keys of someone who was typing press nothing.
    <View tabIndex={-1} className="flex-1 web:!shadow-none web:!outline-none">
      <CallLayout notice={notice} controls={controls} panelHeader={header}>
        <Text tone="muted">{t('incoming')}</Text>
        <CallerHeading halo={!low && !transfer} call={call} avatarSize={avatarSize} />
        {transfer && <WhoSentIt transfer={transfer} />}
        {lastHandled && (
          <Text variant="detail" className="text-center">
            {`${t('lastHandled', lastHandled)}\n${f.at(lastHandled.at)}`}
          </Text>
        )}
        <OthersWaiting callId={call.id} />
      </CallLayout>
      {forwarding && <TransferSheet callId={call.id} onClose={() => setForwarding(false)} />}
    </View>
  );
}

export function IncomingCall({ callId, onSilence }: { callId: string; onSilence: () => void }) {
  const call = useLiveCall(callId);
  return call && <Ring call={call} onSilence={onSilence} />;
}
