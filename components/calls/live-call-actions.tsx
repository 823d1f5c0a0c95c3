import { Button } from '@/components/ui/button';
import { useCallControl } from '@/hooks/use-call-control';
import { useConfirm } from '@/hooks/use-feedback';
import { useLiveCalls } from '@/hooks/use-live-calls';
import { useMe } from '@/hooks/use-me';
import { useOnline } from '@/hooks/use-online';
import { useOpenOwnCall } from '@/hooks/use-own-call-screen';
import { useTexts } from '@/hooks/use-texts';
import { useWide } from '@/hooks/use-wide';
import { isOwnCall } from '@/lib/calls/roles';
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
  const online = useOnline();
  const confirm = useConfirm();
  const openOwnCall = useOpenOwnCall();
  const wide = useWide();
  const { control, acting } = useCallControl(call.id);
  const inACall = useLiveCalls((calls) => calls.some((other) => isOwnCall(other, me.id)));
  const own = isOwnCall(call, me.id);
  const oversees = me.role === 'admin' && !own;

  async function end() {
    const question = { title: t('endTitle', { name }), message: t('endMessage'), confirmLabel: t('endCall') };
    if (await confirm({ ...question, destructive: true })) await control('hangUp');
  }

  const actions: ComponentProps<typeof Button>[] = [];
  if (own && !wide) actions.push({ label: t('openCall'), icon: 'open-in-full', onPress: openOwnCall });
  if (call.waitingSince && !inACall) {
    const onPress = () => control('answer');
    actions.push({ label: t('pickUp'), icon: 'call', tone: 'success', busy: acting === 'answer', onPress });
  }
  if (call.waitingSince && !own && !call.transfer)
    actions.push({ label: t('forward'), icon: 'phone-forwarded', onPress: onTransfer });
  if (oversees && !call.waitingSince && call.answeredAt && !call.transfer) {
    actions.push({ label: t('transfer'), icon: 'phone-forwarded', onPress: onTransfer });
  }
  if (oversees)
    actions.push({ label: t('end'), icon: 'call-end', tone: 'danger', busy: acting === 'hangUp', onPress: end });

  if (actions.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {actions.map((action) => (
        <Button key={action.label} compact variant="tinted" disabled={!online} className="grow px-2.5" {...action} />
      ))}
    </View>
  );
}
