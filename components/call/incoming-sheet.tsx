import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useCallControl } from '@/hooks/use-call-control';
import { useFormat } from '@/hooks/use-format';
import { useIncomingCall, useLiveCalls, useLiveCallService } from '@/hooks/use-live-calls';
import { useMe } from '@/hooks/use-me';
import { useTexts } from '@/hooks/use-texts';
import { startRinging } from '@/lib/calls/ringer';
import { ringKey, ringOf } from '@/lib/calls/roles';
import { callTexts } from '@/locales/calls';
import type { LiveCall } from '@shared/contracts/live-calls';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { CallLayout, useLowWindow } from './call-layout';
import { CallerHeading } from './caller-heading';
import { Shortcuts } from './shortcuts';
import { TransferSheet } from './transfer-sheet';

function Ring({ call, onSilence }: { call: LiveCall; onSilence: () => void }) {
  const t = useTexts(callTexts);
  const f = useFormat();
  const low = useLowWindow();
  const { control, acting } = useCallControl(call.id);
  const [forwarding, setForwarding] = useState(false);
  const { claimed, pickedUp } = ringOf(call, useMe().member.id) ?? {};
  const { transfer, lastHandled } = call;
  const othersWaiting = useLiveCalls(
    (calls) => calls.filter((other) => other.waitingSince && other.id !== call.id).length,
  );
  const answer = { label: t('answer'), onPress: () => control('answer') };
  const awaitsHandset = claimed && !pickedUp;
  const sounding = !claimed && !pickedUp && !forwarding;

  useEffect(() => (sounding ? startRinging() : undefined), [sounding]);

  const controls = (
    <>
      {awaitsHandset && (
        <Notice tone="success" icon="phonelink-ring" title={t('pickUpPhone')} message={t('callIsYours')} />
      )}
      {pickedUp && <Notice icon="touch-app" message={t('acceptHint')} />}
      <View className="flex-row justify-around">
        <IconButton
          caption
          variant="solid"
          tone="danger"
          size={72}
          icon="call-end"
          label={t('decline')}
          busy={acting === 'decline'}
          onPress={() => control('decline')}
        />
        <IconButton
          caption
          variant="solid"
          tone="success"
          size={72}
          icon="call"
          busy={acting === 'answer'}
          disabled={awaitsHandset}
          {...answer}
        />
      </View>
      <Shortcuts actions={{ A: answer }} disabled={awaitsHandset || forwarding} />
    </>
  );

  const header = (
    <View className="flex-row items-center justify-between p-2">
      <Button compact variant="plain" tone="muted" icon="notifications-off" label={t('silence')} onPress={onSilence} />
      {call.waitingSince && !transfer && !claimed && (
        <Button
          compact
          variant="plain"
          tone="muted"
          icon="phone-forwarded"
          label={t('forward')}
          onPress={() => setForwarding(true)}
        />
      )}
    </View>
  );

  return (
    <Sheet dark size="full" title={t('incoming')} onClose={onSilence}>
      {/* It takes the focus, so that the keys of someone who was typing press nothing. */}
      <View tabIndex={-1} className="flex-1 web:!shadow-none web:!outline-none">
        <CallLayout controls={controls} panelHeader={header}>
          <Text tone="muted">{t('incoming')}</Text>
          <CallerHeading
            halo={!low && !transfer}
            call={call}
            avatarSize={low ? (transfer || claimed || pickedUp ? 0 : 72) : 110}
          />
          {transfer && (
            <Notice
              className="self-stretch"
              tone={transfer.stage === 'returned' ? 'warning' : 'accent'}
              icon={transfer.stage === 'returned' ? 'phone-callback' : 'phone-forwarded'}
              title={
                transfer.stage === 'returned' ? t('returned', transfer.to) : t(`${transfer.mode}From`, transfer.from)
              }
              message={transfer.note}
            />
          )}
          {lastHandled && (
            <Text variant="detail" className="text-center">
              {t('lastHandled', { name: lastHandled.name, when: f.when(lastHandled.at) })}
            </Text>
          )}
          {othersWaiting > 0 && (
            <Badge tone="warning" icon="hourglass-top" label={t('moreWaiting', { count: othersWaiting })} />
          )}
        </CallLayout>
      </View>
      {forwarding && <TransferSheet callId={call.id} onClose={() => setForwarding(false)} />}
    </Sheet>
  );
}

/** Shown for exactly as long as the server says that this member is being rung. */
export function IncomingSheet() {
  const { id } = useMe().member;
  const call = useIncomingCall();
  const { store, silence } = useLiveCallService();
  const silencedRing = useStore(store, (state) => state.silencedRing);
  if (!call) return null;
  const key = ringKey(call, id);
  return key !== silencedRing && <Ring key={key} call={call} onSilence={() => silence(key)} />;
}
