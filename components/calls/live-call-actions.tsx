import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { useCallControl } from '@/hooks/use-call-control';
import { useConfirm } from '@/hooks/use-feedback';
import { useLiveCalls } from '@/hooks/use-live-calls';
import { useMe } from '@/hooks/use-me';
import { useOpenOwnCall } from '@/hooks/use-own-call-screen';
import { useTexts } from '@/hooks/use-texts';
import { useWide } from '@/hooks/use-wide';
import { canForward, canPickUp, isOwnCall } from '@/lib/calls/roles';
import { callTexts } from '@/locales/calls';
import type { LiveCall } from '@shared/contracts/live-calls';
import type { ComponentProps } from 'react';
import { View } from 'react-native';

interface Props {
  call: LiveCall;
  name: string;
  onTransfer: () => void;
}

/** What this member may do about a call in the list. */
export function LiveCallActions({ call, name, onTransfer }: Props) {
  const t = useTexts(callTexts);
  const me = useMe().member;
  const confirm = useConfirm();
  const openOwnCall = useOpenOwnCall();
  const wide = useWide();
  const { control, acting } = useCallControl(call.id);
  const free = useLiveCalls((calls) => canPickUp(call, calls, me.id));
  const own = isOwnCall(call, me.id);
  const oversees = me.role === 'admin' && !own;

  async function end() {
    const question = { title: t('endTitle'), message: t('endMessage', { name }), confirmLabel: t('endCall') };
    if (await confirm({ ...question, destructive: true })) await control('hangUp');
  }

  const actions: ComponentProps<typeof Button>[] = [];
  if (own && !wide) actions.push({ label: t('openCall'), icon: 'open-in-full', onPress: openOwnCall });
  if (free) {
    const onPress = () => control('answer');
    actions.push({ label: t('pickUp'), icon: 'call', tone: 'success', busy: acting === 'answer', onPress });
  }
  if (canForward(call, me.id)) actions.push({ label: t('forward'), icon: 'phone-forwarded', onPress: onTransfer });
  if (oversees && !call.waitingSince && call.answeredAt && !call.transfer) {
    actions.push({ label: t('transfer'), icon: 'phone-forwarded', onPress: onTransfer });
  }

  if (actions.length === 0 && !oversees) return null;
  return (
    <View className="flex-row justify-end gap-2">
      {actions.map((action) => (
        <Button key={action.label} compact variant="tinted" className="shrink grow px-2" {...action} />
      ))}
      {oversees && (
        <IconButton
          variant="tinted"
          tone="danger"
          size={44}
          icon="call-end"
          label={t('end')}
          busy={acting === 'hangUp'}
          onPress={end}
        />
      )}
    </View>
  );
}
