import { Sheet } from '@/components/ui/sheet';
import { useHeld } from '@/hooks/use-held';
import { useLiveCallPart } from '@/hooks/use-live-calls';
import { useTexts } from '@/hooks/use-texts';
import { transferTexts } from '@/locales/transfer';
import { memo, useDeferredValue, useEffect, useMemo } from 'react';
import { TransferPicker } from './transfer-picker';

interface Props {
  callId: string;
  /** As a Sheet's. */
  open?: boolean;
  onClose: () => void;
}

/** Closes by itself when the call ends, or when someone answers a call that was to be forwarded. */
export const TransferSheet = memo(function TransferSheet({ callId, open, onClose }: Props) {
  const t = useTexts(transferTexts);
  const shown = open ?? true;
  // The picker learns of it a moment later, so that redrawing it does not hold up the slide.
  const inUse = useDeferredValue(shown);
  const waiting = useLiveCallPart(callId, (call) => call.waitingSince);
  const handlerId = useLiveCallPart(callId, (call) => call.handlerMemberId);
  const moot = useHeld(handlerId, shown) !== handlerId || handlerId === undefined;

  useEffect(() => {
    if (moot) onClose();
  }, [moot, onClose]);

  const picker = useMemo(
    () => <TransferPicker callId={callId} inUse={inUse} onSent={onClose} />,
    [callId, inUse, onClose],
  );
  if (moot) return null;
  return (
    <Sheet size="tall" scroll={false} title={t(waiting ? 'forwardTitle' : 'title')} open={open} onClose={onClose}>
      {picker}
    </Sheet>
  );
});
