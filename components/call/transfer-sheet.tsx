import { useCallWords } from '@/components/call-facts/use-call-words';
import { Afterwards } from '@/components/ui/afterwards';
import { Sheet } from '@/components/ui/sheet';
import { useHeld } from '@/hooks/use-held';
import { useLiveCall, useLiveCallPart } from '@/hooks/use-live-calls';
import { useMe } from '@/hooks/use-me';
import { useTexts } from '@/hooks/use-texts';
import { transferTexts } from '@/locales/transfer';
import type { LiveCall } from '@shared/contracts/live-calls';
import { memo, useEffect, useMemo } from 'react';
import { TransferPicker } from './transfer-picker';

interface Props {
  callId: string;
  /** Given for one that is built ahead. Otherwise it is open while mounted. */
  open?: boolean;
  onClose: () => void;
}

function NameAndNumber({ call }: { call: LiveCall }) {
  const { name, number } = useCallWords(call, useMe().member.id);
  return number ? `${name} · ${number}` : name;
}

/** With several callers waiting, the sheet has to say whose call it sends. */
function Caller({ callId }: { callId: string }) {
  const call = useLiveCall(callId);
  return call && <NameAndNumber call={call} />;
}

/** Closes by itself when the call ends, or when someone answers a call that was to be forwarded. */
export const TransferSheet = memo(function TransferSheet({ callId, open, onClose }: Props) {
  const t = useTexts(transferTexts);
  const waiting = useLiveCallPart(callId, (call) => call.waitingSince);
  const handlerId = useLiveCallPart(callId, (call) => call.handlerMemberId);
  const moot = useHeld(handlerId, open ?? true) !== handlerId || handlerId === undefined;

  useEffect(() => {
    if (moot) onClose();
  }, [moot, onClose]);

  // The same element each time, so that opening does not redraw the sheet around it. It comes after the sheet, so that
  // one underneath has let go of the focus by the time the search asks for it.
  const picker = useMemo(
    () => (
      <Afterwards>
        <TransferPicker callId={callId} onSent={onClose} />
      </Afterwards>
    ),
    [callId, onClose],
  );
  const caller = useMemo(() => <Caller callId={callId} />, [callId]);
  if (moot) return null;
  return (
    <Sheet
      size="tall"
      scroll={false}
      title={t(waiting ? 'forwardTitle' : 'title')}
      subtitle={caller}
      open={open}
      onClose={onClose}
    >
      {picker}
    </Sheet>
  );
});
