import { memo } from 'react';
import { FlatList, View } from 'react-native';
import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { morePages } from '@/components/ui/more-pages';
import { QueryView } from '@/components/ui/query-view';
import { Text } from '@/components/ui/text';
import { useCallBacks } from '@/hooks/use-call-backs';
import { useCallerName } from '@/hooks/use-caller-name';
import { useFormat } from '@/hooks/use-format';
import { useTexts } from '@/hooks/use-texts';
import { itemsOf } from '@/lib/log/pages';
import { callBackTexts, logTexts } from '@/locales/log';
import type { CallBack } from '@shared/contracts/call-backs';
import { CallBackActions } from './call-back-actions';
import { lookOf } from './call-look';

type OnOpen = (callId: string) => unknown;

/** What the caller said matters more than their latest try. */
const callToOpen = ({ voicemailCallId, call }: CallBack) => voicemailCallId ?? call.id;

const CallBackCard = memo(function CallBackCard({
  entry,
  selected,
  onOpen,
}: {
  entry: CallBack;
  selected: boolean;
  onOpen: OnOpen;
}) {
  const t = useTexts(callBackTexts);
  const log = useTexts(logTexts);
  const f = useFormat();
  const { call, missedCount, voicemailCallId } = entry;
  const { name, known } = useCallerName()(call);
  return (
    <Card selected={selected} className="overflow-hidden p-0">
      <ListRow
        title={name}
        detail={[f.when(call.startedAt), call.missReason && log(call.missReason), call.groupName]
          .filter(Boolean)
          .join(' · ')}
        leading={<Avatar name={known ? name : null} tone={lookOf(call).tone} />}
        trailing={<Icon name="chevron-right" tone="muted" />}
        onPress={() => onOpen(callToOpen(entry))}
        className="px-3.5"
      />
      <View className="gap-2.5 px-3.5 pb-3.5">
        {(missedCount > 1 || voicemailCallId) && (
          <View className="flex-row flex-wrap gap-1.5">
            {missedCount > 1 && <Badge tone="danger" icon="call-missed" label={t('times', { count: missedCount })} />}
            {voicemailCallId && <Badge tone="warning" icon="play-arrow" label={log('messageLeft')} />}
          </View>
        )}
        {call.note ? (
          <Text variant="detail" tone="foreground" numberOfLines={2}>
            {call.note}
          </Text>
        ) : null}
        <CallBackActions entry={entry} />
      </View>
    </Card>
  );
});

export function CallBackList({ selectedId, onOpen }: { selectedId?: string; onOpen: OnOpen }) {
  const t = useTexts(callBackTexts);
  const query = useCallBacks();
  return (
    <QueryView query={query} markStale>
      {(data) => (
        <FlatList
          data={itemsOf(data)}
          renderItem={({ item }) => (
            <CallBackCard entry={item} selected={callToOpen(item) === selectedId} onOpen={onOpen} />
          )}
          contentContainerClassName="grow gap-2.5 p-4"
          windowSize={5}
          ListEmptyComponent={<EmptyState icon="done-all" tone="success" title={t('empty')} message={t('emptyHint')} />}
          {...morePages(query)}
        />
      )}
    </QueryView>
  );
}
