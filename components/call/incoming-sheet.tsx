import { Sheet } from '@/components/ui/sheet';
import { useIncomingCall, useLiveCallService } from '@/hooks/use-live-calls';
import { useMe } from '@/hooks/use-me';
import { useTexts } from '@/hooks/use-texts';
import { ringKey } from '@/lib/calls/roles';
import { callTexts } from '@/locales/calls';
import { memo } from 'react';
import { useStore } from 'zustand';
import { IncomingCall } from './incoming-call';

/** Stays as it is while the call inside it changes. */
const RingSheet = memo(function RingSheet({ callId, ring }: { callId: string; ring: string }) {
  const t = useTexts(callTexts);
  const liveCalls = useLiveCallService();
  const silence = () => liveCalls.silence(ring);
  return (
    <Sheet dark size="full" title={t('incoming')} onClose={silence}>
      <IncomingCall callId={callId} onSilence={silence} />
    </Sheet>
  );
});

/** Shown for exactly as long as the server says that this member is being rung. */
export function IncomingSheet() {
  const { id } = useMe().member;
  const call = useIncomingCall();
  const silencedRing = useStore(useLiveCallService().store, (state) => state.silencedRing);
  if (!call) return null;
  const ring = ringKey(call, id);
  return ring !== silencedRing && <RingSheet key={ring} callId={call.id} ring={ring} />;
}
