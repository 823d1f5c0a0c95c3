import { View } from 'react-native';
import { targetLooks } from '@/components/routing/target-looks';
import { Badge } from '@/components/ui/badge';
import { cn } from '@/components/ui/cn';
import { Icon, type IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { tones, type Tone } from '@/components/ui/tones';
import { useFormat } from '@/hooks/use-format';
import { useTexts } from '@/hooks/use-texts';
import { messageTexts } from '@/locales/messages';
import { stateTexts } from '@/locales/states';
import { targetTexts } from '@/locales/targets';
import { testCallTexts } from '@/locales/test-call';
import { timelineTexts } from '@/locales/timeline';
import type { SkipReason, TestCallStep } from '@shared/contracts/test-call';

interface HappeningProps {
  icon: IconName;
  tone: Tone;
  title: string;
  details?: string[];
  /** Where the call ends up. */
  final?: boolean;
}

function Happening({ icon, tone, title, details, final }: HappeningProps) {
  return (
    <View className={cn('flex-row gap-2.5', final && ['rounded-[14px] border bg-surface p-3', tones[tone].border])}>
      <IconTile icon={icon} tone={tone} size={34} />
      <View className="flex-1 justify-center">
        <Text variant={final ? 'name' : 'label'}>{title}</Text>
        {details?.map((detail, index) => (
          <Text key={index} variant="caption">
            {detail}
          </Text>
        ))}
      </View>
    </View>
  );
}

function Done({ text, tone = 'primary' }: { text: string; tone?: Tone }) {
  return (
    <View className={cn('ml-11 self-end rounded-2xl rounded-br-md px-3 py-2', tones[tone].solid)}>
      <Text variant="label" tone={tones[tone].onSolid}>
        {text}
      </Text>
    </View>
  );
}

const stateKey = (reason: SkipReason) =>
  reason === 'no_licence' ? 'noLicence' : reason === 'no_mobile' ? 'noMobile' : reason;

/** The call reads like a chat: what is heard on the left, and what the caller does on the right. */
export function CallStep({ step }: { step: TestCallStep }) {
  const t = useTexts(testCallTexts);
  const target = useTexts(targetTexts);
  const states = useTexts(stateTexts);
  const timeline = useTexts(timelineTexts);
  const messages = useTexts(messageTexts);
  const f = useFormat();

  switch (step.type) {
    case 'hours':
      return (
        <Happening
          icon="schedule"
          tone={step.open ? 'success' : 'muted'}
          title={t(step.open ? 'open' : 'closed')}
          details={[step.schedule.name]}
        />
      );
    case 'route': {
      const { reason, target: to } = step;
      const why = reason === 'entry' || reason === 'key' || reason === 'timeout' ? [] : [timeline(`why_${reason}`)];
      return <Happening {...targetLooks[to.type]} title={to.name} details={[[target(to.type), ...why].join(' · ')]} />;
    }
    case 'sound':
      return (
        <View className="flex-row pl-11">
          <View className="shrink flex-row gap-2 rounded-2xl rounded-tl-md border border-border bg-surface px-3 py-2.5">
            <Icon name="volume-up" tone="muted" size={18} />
            <View className="shrink gap-1">
              <Text variant="detail" tone="foreground">
                {step.text ?? `${messages('recording')}: ${step.messageName}`}
              </Text>
              {!step.audioUrl && <Badge tone="danger" icon="error" label={messages('audioMissing')} />}
            </View>
          </View>
        </View>
      );
    case 'key':
      return (
        <Done
          text={t(step.valid ? 'pressed' : 'pressedWrong', { digit: step.digit })}
          tone={step.valid ? 'primary' : 'muted'}
        />
      );
    case 'no_key':
      return <Done text={t('pressedNothing')} tone="muted" />;
    case 'skipped': {
      const details = step.members.map(({ name, reason, returnsAt }) =>
        [name, states(stateKey(reason)), ...(returnsAt ? [states('back', { when: f.at(returnsAt) })] : [])].join(' · '),
      );
      return <Happening icon="person-off" tone="muted" title={t('skipped')} details={details} />;
    }
    case 'ring':
      return (
        <Happening
          icon="ring-volume"
          tone="primary"
          title={t('ring', { names: f.list(step.members.map(({ name }) => name)) })}
          details={[t('ringFor', { time: f.duration(step.seconds) })]}
        />
      );
    case 'queue':
      return <Happening icon="hourglass-top" tone="warning" title={t('queue', { time: f.duration(step.seconds) })} />;
    case 'no_answer':
      return <Happening icon="phone-missed" tone="danger" title={t('noAnswer')} />;
    case 'answered':
      return (
        <Happening
          final
          icon="phone-in-talk"
          tone="success"
          title={t('answered', { name: step.member.name })}
          details={step.recorded ? [t('recorded')] : []}
        />
      );
    case 'voicemail':
      return <Happening final icon="voicemail" tone="warning" title={t('voicemail')} />;
    case 'hung_up':
      return <Happening final icon="call-end" tone="danger" title={t('hungUp')} />;
  }
}
