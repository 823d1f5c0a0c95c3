import { useCallWords } from '@/components/call-facts/use-call-words';
import { Avatar } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { pinnedTextScale, Text } from '@/components/ui/text';
import { useCallControl } from '@/hooks/use-call-control';
import { useToast } from '@/hooks/use-feedback';
import { useMe } from '@/hooks/use-me';
import { useTexts } from '@/hooks/use-texts';
import { transferTexts } from '@/locales/transfer';
import type { LiveCall } from '@shared/contracts/live-calls';
import { View } from 'react-native';
import { useLowWindow } from './call-layout';
import { ControlButton, ControlGrid } from './control-button';
import { HangUpButton } from './hang-up-button';
import { ScreenShortcuts } from './shortcuts';

interface Props {
  call: LiveCall;
  transfer: NonNullable<LiveCall['transfer']>;
}

const standings = {
  talking: { tone: 'success', icon: 'graphic-eq' },
  held: { tone: 'warning', icon: 'pause' },
  ringing: { tone: 'primary', icon: 'ring-volume' },
  withCaller: { tone: 'warning', icon: 'swap-calls' },
  withColleague: { tone: 'muted', icon: 'swap-calls' },
  left: { tone: 'danger', icon: 'call-end' },
} as const;

/** How the caller and the colleague stand at each stage, as each side sees it. */
const views = {
  agent: { ringing: ['held', 'ringing'], consulting: ['held', 'talking'], swapped: ['talking', 'held'] },
  target: { ringing: ['held', 'ringing'], consulting: ['held', 'talking'], swapped: ['withColleague', 'withCaller'] },
} as const;

function Party({ name, known, standing }: { name: string; known: boolean; standing: keyof typeof standings }) {
  const t = useTexts(transferTexts);
  const low = useLowWindow();
  const { icon, tone } = standings[standing];
  return (
    <View role="group" aria-label={name}>
      <Card selected={standing === 'talking'} className="flex-row items-center gap-3.5">
        <Avatar name={known ? name : null} size={low ? 44 : 56} tone={tone} />
        <View className="flex-1 gap-1">
          <Text variant="heading" numberOfLines={low ? 1 : 2}>
            {name}
          </Text>
          <View className="flex-row gap-1.5">
            <Icon name={icon} tone={tone} size={18} />
            <Text variant="label" tone={tone} className="flex-1">
              {t(standing)}
            </Text>
          </View>
        </View>
      </Card>
    </View>
  );
}

export function ConsultationParties({ call, transfer }: Props) {
  const t = useTexts(transferTexts);
  const { id } = useMe().member;
  const low = useLowWindow();
  const caller = useCallWords(call, transfer.from.id);
  const side = transfer.from.id === id ? 'agent' : 'target';
  const colleague = side === 'agent' ? (transfer.consultingWith ?? transfer.to) : transfer.from;
  const { stage } = transfer;
  const [callerStanding, colleagueStanding] =
    stage === 'caller_left' || stage === 'returned' ? (['left', 'talking'] as const) : views[side][stage];
  return (
    <View className="gap-3 self-stretch">
      <Text variant="title" level={2} maxFontSizeMultiplier={pinnedTextScale} className="text-center">
        {t('consultation')}
      </Text>
      {!low && callerStanding !== 'left' && (
        <Text variant="detail" className="-mt-1.5 mb-1 text-center">
          {t(`${side}Hint`)}
        </Text>
      )}
      <Party name={caller.name} known={caller.known} standing={callerStanding} />
      <Party known name={colleague.name} standing={colleagueStanding} />
      <Notice tone="accent" icon="sticky-note-2" message={transfer.note} />
    </View>
  );
}

export function ConsultationControls({ call, transfer }: Props) {
  const t = useTexts(transferTexts);
  const { control, acting } = useCallControl(call.id);
  const isAgent = transfer.from.id === useMe().member.id;
  const toast = useToast();
  if (transfer.stage === 'caller_left') return <HangUpButton callId={call.id} />;

  async function handOver() {
    const done = await control('completeTransfer');
    if (done && isAgent) toast(t('sent', transfer.consultingWith ?? transfer.to));
  }

  const canSwap = isAgent && transfer.stage !== 'ringing';
  const cancel = { label: t(isAgent ? 'cancel' : 'decline'), onPress: () => control('cancelTransfer') };
  const swap = { label: t('swap'), onPress: () => control('swapTransfer') };
  const complete = { label: t(isAgent ? 'complete' : 'accept'), onPress: handOver };

  return (
    <>
      <ControlGrid>
        <ControlButton
          {...cancel}
          icon={isAgent ? 'undo' : 'close'}
          tone={!isAgent && 'danger'}
          busy={acting === 'cancelTransfer'}
        />
        {isAgent && <ControlButton {...swap} icon="swap-calls" busy={acting === 'swapTransfer'} disabled={!canSwap} />}
        <ControlButton {...complete} icon="check" tone="success" busy={acting === 'completeTransfer'} />
      </ControlGrid>
      {/* The target's Decline already is their way out. */}
      {isAgent && <HangUpButton callId={call.id} />}
      <ScreenShortcuts actions={{ C: cancel, ...(canSwap && { S: swap }), T: complete }} />
    </>
  );
}
