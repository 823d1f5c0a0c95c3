import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useCallOf } from '@/hooks/use-live-calls';
import { useOnline } from '@/hooks/use-online';
import type { LiveCall } from '@shared/contracts/live-calls';
import { View } from 'react-native';
import { Elapsed } from './elapsed';
import { useCallWords } from './use-call-words';

function Conversation({ call, memberId }: { call: LiveCall; memberId: string }) {
  const { name } = useCallWords(call, memberId);
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      <Icon name={call.fromMemberId === memberId ? 'call-made' : 'call-received'} tone="primary" size={14} />
      <Text variant="detail" tone="primary" numberOfLines={1} className="shrink">
        {name}
      </Text>
      <Elapsed since={call.answeredAt ?? call.startedAt} variant="detail" />
    </View>
  );
}

/** Whom the member is talking to, and for how long. Nothing when that is not known. */
export function TalkingTo({ memberId }: { memberId: string }) {
  const call = useCallOf(memberId);
  return useOnline() && call && <Conversation call={call} memberId={memberId} />;
}
