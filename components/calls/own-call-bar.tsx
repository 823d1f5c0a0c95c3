import { cn } from '@/components/ui/cn';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { tones, type Tone } from '@/components/ui/tones';
import { Touchable } from '@/components/ui/touchable';
import { useCramped } from '@/hooks/use-cramped';
import { useIncomingCall, useLiveCallService, useOwnCall } from '@/hooks/use-live-calls';
import { useMe } from '@/hooks/use-me';
import { useOpenOwnCall, useOwnCallShown } from '@/hooks/use-own-call-screen';
import { useTexts } from '@/hooks/use-texts';
import { ringKey } from '@/lib/calls/roles';
import { callTexts } from '@/locales/calls';
import type { LiveCall } from '@shared/contracts/live-calls';
import { useStore } from 'zustand';
import { Elapsed } from '@/components/call-facts/elapsed';
import { useCallWords } from '@/components/call-facts/use-call-words';

interface Props {
  call: LiveCall;
  tone: Tone;
  icon: IconName;
  status: string;
  onPress: () => void;
}

function Bar({ call, tone, icon, status, onPress }: Props) {
  const { name } = useCallWords(call, useMe().member.id);
  const cramped = useCramped();
  const label = `${status} · ${name}`;
  return (
    <Touchable
      label={label}
      onPress={onPress}
      className={cn('flex-row items-center gap-2.5 pl-5 pr-3', tones[tone].solid)}
    >
      <Icon name={icon} tone={tones[tone].onSolid} size={18} />
      <Text variant="label" tone={tones[tone].onSolid} numberOfLines={1} className="flex-1">
        {cramped ? name : label}
      </Text>
      <Elapsed since={call.heldSince ?? call.answeredAt ?? call.startedAt} variant="label" tone={tones[tone].onSolid} />
      <Icon name="chevron-right" tone={tones[tone].onSolid} />
    </Touchable>
  );
}

/** Leads back to the member's own call, or to a ring that they put away. */
export function OwnCallBar() {
  const t = useTexts(callTexts);
  const { id } = useMe().member;
  const call = useOwnCall();
  const incoming = useIncomingCall();
  const { store, silence } = useLiveCallService();
  const silencedRing = useStore(store, (state) => state.silencedRing);
  const shown = useOwnCallShown();
  const open = useOpenOwnCall();

  if (incoming && silencedRing === ringKey(incoming, id)) {
    return (
      <Bar call={incoming} tone="success" icon="ring-volume" status={t('incoming')} onPress={() => silence(null)} />
    );
  }
  if (!call || shown) return null;
  return call.heldSince ? (
    <Bar call={call} tone="warning" icon="pause" status={t('onHold')} onPress={open} />
  ) : (
    <Bar call={call} tone="primary" icon="phone-in-talk" status={t('yourCall')} onPress={open} />
  );
}
