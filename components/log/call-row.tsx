import { memo, useState } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { cn } from '@/components/ui/cn';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { useCallerName } from '@/hooks/use-caller-name';
import { useFormat } from '@/hooks/use-format';
import { useTexts } from '@/hooks/use-texts';
import { logTexts } from '@/locales/log';
import type { CallRecord } from '@shared/contracts/call-records';
import { lookOf } from './call-look';

interface Props {
  call: CallRecord;
  /** Fixed, so that a badge or a name that arrives later moves no row. */
  height: number;
  selected: boolean;
  /** From the list, since two subscriptions for each row would slow its scrolling. */
  nameOf: ReturnType<typeof useCallerName>;
  onOpen: (id: string) => unknown;
}

/** "4 min" is short, and unlike "4:24" is not mistaken for the time of day above it. */
const roughly = (seconds: number) => (seconds < 60 ? seconds : Math.round(seconds / 60) * 60);

const frame = 'flex-row items-center gap-3 border-b border-border px-5';

const FullRow = memo(function FullRow({ call, height, selected, nameOf, onOpen }: Props) {
  const t = useTexts(logTexts);
  const f = useFormat();
  const { name, known } = nameOf(call);
  const { icon, tone, status } = lookOf(call);
  const answered = status === 'answered';
  const time = f.time(call.startedAt);
  // Beside "Missed" that reason says nothing new, and would crowd the group out.
  const obvious = status === 'missed' && call.missReason === 'nobody_answered' && call.groupName;
  const why = call.direction === 'inbound' && !obvious && call.missReason && t(call.missReason);
  const member = call.calledName || call.handlerName;
  const detail = [why || (member !== name && member), call.groupName].filter(Boolean).join(' · ') || t(call.direction);
  const marks = [call.hasRecording && t('recorded'), call.hasVoicemail && t('messageLeft'), call.note && t('note')];
  const spoken = [name, t(call.direction), t(status), detail, time, answered && f.duration(call.talkSec), ...marks];

  return (
    <Touchable
      label={[...new Set(spoken)].filter(Boolean).join(', ')}
      aria-current={selected}
      onPress={() => onOpen(call.id)}
      style={{ height }}
      className={cn(frame, selected ? 'bg-primary/5' : 'web:hover:bg-muted/5')}
    >
      <Avatar name={known ? name : null} tone={answered ? 'primary' : tone} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-1.5">
          <Text variant="name" tone={tone === 'danger' ? tone : undefined} numberOfLines={1} className="shrink">
            {name}
          </Text>
          {call.hasRecording && <Badge dot tone="danger" label={t('recordedBadge')} className="shrink-0" />}
          {call.note ? <Icon name="sticky-note-2" tone="muted" size={15} /> : null}
          <Text variant="caption" tabular className="ml-auto pl-1">
            {time}
          </Text>
        </View>
        <View className="flex-row items-center gap-1">
          <Icon name={icon} tone={tone} size={15} />
          <Text variant="detail" numberOfLines={1} className="flex-1 pr-1">
            {detail}
          </Text>
          {call.hasVoicemail ? (
            <Badge icon="play-arrow" tone="warning" label={t('messageLeft')} className="shrink-0" />
          ) : (
            <Text variant="caption" tabular tone={answered ? undefined : tone}>
              {answered ? f.duration(roughly(call.talkSec)) : t(status)}
            </Text>
          )}
        </View>
      </View>
    </Touchable>
  );
});

/** Only the name until it is first `legible`, and whole from then on. */
export const CallRow = memo(function CallRow({ legible, ...row }: Props & { legible: boolean }) {
  const [whole, setWhole] = useState(legible);
  if (legible && !whole) setWhole(true);
  if (whole) return <FullRow {...row} />;
  return (
    <View style={{ height: row.height }} className={frame}>
      <View className="h-11 w-11 rounded-full bg-muted/10" />
      <Text variant="name" numberOfLines={1} className="flex-1 pb-5">
        {row.nameOf(row.call).name}
      </Text>
    </View>
  );
});
