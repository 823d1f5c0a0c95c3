import { Afterwards } from '@/components/ui/afterwards';
import { Sheet } from '@/components/ui/sheet';
import { useHeld } from '@/hooks/use-held';
import { useLiveCallPart } from '@/hooks/use-live-calls';
import { useTexts } from '@/hooks/use-texts';
import { transferTexts } from '@/locales/transfer';
import { memo, useEffect, useMemo } from 'react';
import { TransferPicker } from './transfer-picker';

interface Props {
  callId: string;
  /** Given for one that is built ahead. Otherwise it is open while mounted. */
  open?: boolean;
  onClose: () => void;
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
  if (moot) return null;
  return (
    <Sheet size="tall" scroll={false} title={t(waiting ? 'forwardTitle' : 'title')} open={open} onClose={onClose}>
      {picker}
    </Sheet>
  );
});
