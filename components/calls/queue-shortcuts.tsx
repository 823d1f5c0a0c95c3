import { ScreenShortcuts } from '@/components/call/shortcuts';
import { useCallControl } from '@/hooks/use-call-control';
import { useLiveCalls } from '@/hooks/use-live-calls';
import { useMe } from '@/hooks/use-me';
import { useTexts } from '@/hooks/use-texts';
import { byUrgency, canForward, canPickUp } from '@/lib/calls/roles';
import { callTexts } from '@/locales/calls';

/** Keys for the first call in the list that the member can pick up, and the first that they can forward. */
export function QueueShortcuts({ onForward }: { onForward: (id: string) => void }) {
  const t = useTexts(callTexts);
  const { id } = useMe().member;
  const [pickUpId, forwardId] = useLiveCalls((calls) => [
    calls.sort(byUrgency).find((call) => canPickUp(call, calls, id))?.id,
    calls.find((call) => canForward(call, id))?.id,
  ]);
  const { control } = useCallControl(pickUpId ?? '');
  if (!pickUpId && !forwardId) return null;
  return (
    <ScreenShortcuts
      actions={{
        ...(pickUpId && { A: { label: t('pickUpNext'), onPress: () => control('answer') } }),
        ...(forwardId && { O: { label: t('forwardNext'), onPress: () => onForward(forwardId) } }),
      }}

      className="border-t border-border p-3"
    />
  );
}
