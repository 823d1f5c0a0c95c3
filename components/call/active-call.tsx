import { Elapsed } from '@/components/call-facts/elapsed';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { AlwaysDark } from '@/components/ui/theme-scope';
import { useCallControl } from '@/hooks/use-call-control';
import { useMe } from '@/hooks/use-me';
import { useOnline } from '@/hooks/use-online';
import { useTexts } from '@/hooks/use-texts';
import { consultationOf, isBeingRecorded, ringOf } from '@/lib/calls/roles';
import { callTexts, noticeTexts } from '@/locales/calls';
import type { LiveCall } from '@shared/contracts/live-calls';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CallControls } from './call-controls';
import { CallLayout, useLowWindow } from './call-layout';
import { CallerHeading } from './caller-heading';
import { ConsultationControls, ConsultationParties } from './consultation';
import { HangUpButton } from './hang-up-button';

function Progress({ call, muted }: { call: LiveCall; muted: boolean }) {
  const t = useTexts(callTexts);
  if (!call.answeredAt)
    return (
      <Text variant="heading" tone="primary">
        {t('calling')}
      </Text>
    );
  const tone = call.heldSince ? 'warning' : 'success';
  const recording = isBeingRecorded(call);
  return (
    <View className="flex-row flex-wrap items-center justify-center gap-2">
      {call.heldSince && (
        <Text variant="heading" tone={tone}>
          {t('onHold')}
        </Text>
      )}
      <Elapsed since={call.heldSince ?? call.answeredAt} variant="heading" tone={tone} />
      {muted && <Badge icon="mic-off" tone="warning" label={t('muted')} />}
      {call.recording !== 'not_allowed' && (
        <Badge dot tone={recording ? 'danger' : 'muted'} label={t(recording ? 'recording' : 'recordingPaused')} />
      )}
    </View>
  );
}

/** What the member can still do with only their phone. */
function offlineHint(call: LiveCall, memberId: string) {
  const transfer = consultationOf(call);
  if (transfer && transfer.stage !== 'caller_left')
    return transfer.from.id === memberId ? 'offlineTransferring' : 'offlineConsulted';
  if (call.heldSince && !transfer) return 'offlineHeld';
  return call.mutedMemberIds.includes(memberId) ? 'offlineMuted' : 'offlineTalking';
}

/** The member's own call, on the call screen or beside the list on a desk. */
export function ActiveCall({ call, header }: { call: LiveCall; header?: ReactNode }) {
  const t = useTexts(callTexts);
  const notices = useTexts(noticeTexts);
  const { id } = useMe().member;
  const low = useLowWindow();
  const online = useOnline();
  const { control, acting } = useCallControl(call.id);
  const ring = ringOf(call, id);
  const announced = consultationOf(call);
  const transfer = announced && [announced.from.id, announced.consultingWith?.id].includes(id) ? announced : null;
  const notice = !transfer && call.notice?.memberIds.includes(id) ? call.notice : null;

  const shownNotice = ring ? (
    <Notice
      tone="success"
      icon="phonelink-ring"
      title={t(ring.pickedUp ? 'confirmHandset' : 'pickUpPhone')}
      message={t(ring.pickedUp ? 'confirmHandsetHint' : 'ringsYouFirst')}
    />
  ) : !online ? (
    <Notice icon="phone-in-talk" message={t(offlineHint(call, id))} />
  ) : (
    notice && <Notice tone="warning" message={notices(notice.kind, { name: notice.name ?? '' })} />
  );

  const controls = ring ? (
    <>
      {ring.pickedUp && (
        <Button
          tone="success"
          icon="call"
          label={t('connect')}
          busy={acting === 'answer'}
          onPress={() => control('answer')}
        />
      )}
      <HangUpButton callId={call.id} />
    </>
  ) : transfer ? (
    <ConsultationControls call={call} transfer={transfer} />
  ) : (
    <CallControls call={call} />
  );

  return (
    <AlwaysDark>
      {header}
      <CallLayout key={transfer ? 'consultation' : 'call'} notice={shownNotice} controls={controls}>
        {transfer ? (
          <ConsultationParties call={call} transfer={transfer} />
        ) : (
          <CallerHeading call={call} avatarSize={low || notice || !online ? 0 : 96}>
            <Progress call={call} muted={call.mutedMemberIds.includes(id)} />
          </CallerHeading>
        )}
      </CallLayout>
    </AlwaysDark>
  );
}
