import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useLiveCall } from '@/hooks/use-live-calls';
import { useMe } from '@/hooks/use-me';
import { useTexts } from '@/hooks/use-texts';
import { isBeingRecorded, isOwnCall } from '@/lib/calls/roles';
import { callTexts } from '@/locales/calls';
import type { LiveCall } from '@shared/contracts/live-calls';
import { memo } from 'react';
import { View } from 'react-native';
import { Elapsed } from '@/components/call-facts/elapsed';
import { LiveCallActions } from './live-call-actions';
import { useCallWords } from '@/components/call-facts/use-call-words';

interface Props {
  id: string;
  onTransfer: (id: string) => void;
}

function CallCard({ call, onTransfer }: { call: LiveCall } & Pick<Props, 'onTransfer'>) {
  const t = useTexts(callTexts);
  const me = useMe().member;
  const { name, number, known, line, whereabouts } = useCallWords(call, me.id);
  return (
    <View role="group" aria-label={name}>
      <Card selected={isOwnCall(call, me.id)} className="gap-2.5">
        <View className="flex-row items-center gap-3">
          <Avatar name={known ? name : null} tone={whereabouts.tone} />
          <View className="flex-1 gap-0.5">
            <View className="flex-row gap-2">
              <Text variant="name" numberOfLines={2} className="flex-1">
                {name}
              </Text>
              <Elapsed since={call.startedAt} variant="name" />
            </View>
            <View className="flex-row flex-wrap gap-x-2.5">
              {number ? <Text variant="detail">{number}</Text> : null}
              <Text variant="detail" numberOfLines={1} className="max-w-full">
                {line}
              </Text>
            </View>
          </View>
        </View>
        <View className="flex-row gap-1.5">
          <Icon name={whereabouts.icon} tone={whereabouts.tone} size={18} />
          <Text variant="label" tone={whereabouts.tone} className="flex-1">
            {whereabouts.label}
          </Text>
          {isBeingRecorded(call) && (
            <Badge dot tone="danger" label={t('recordingShort')} className="shrink-0 self-start" />
          )}
        </View>
        <LiveCallActions call={call} name={name} onTransfer={() => onTransfer(call.id)} />
      </Card>
    </View>
  );
}

export const LiveCallCard = memo(function LiveCallCard({ id, onTransfer }: Props) {
  const call = useLiveCall(id);
  return call && <CallCard call={call} onTransfer={onTransfer} />;
});
