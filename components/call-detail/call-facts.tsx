import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { TileGrid } from '@/components/ui/tile-grid';
import { useFormat } from '@/hooks/use-format';
import { useResourceList } from '@/hooks/use-resource';
import { useTexts } from '@/hooks/use-texts';
import { useWide } from '@/hooks/use-wide';
import { callDetailTexts } from '@/locales/call-detail';
import { logTexts } from '@/locales/log';
import type { CallRecord } from '@shared/contracts/call-records';

export function CallFacts({ call }: { call: CallRecord }) {
  const t = useTexts(callDetailTexts);
  const log = useTexts(logTexts);
  const f = useFormat();
  const wide = useWide();
  const label = useResourceList('numbers').data?.find(({ id }) => id === call.numberId)?.label;
  const inbound = call.direction === 'inbound';
  const companyNumber = call.direction !== 'internal' && f.phone(inbound ? call.toE164 : call.fromE164);

  const facts = [
    { name: t('handler'), value: call.handlerName },
    { name: log('group'), value: call.groupName },
    { name: t('wait'), value: f.duration(call.waitSec) },
    { name: t('talk'), value: call.answeredAt && call.endedAt && f.duration(call.talkSec) },
    { name: t(inbound ? 'dialledNumber' : 'shownNumber'), value: companyNumber, remark: label },
  ];

  return (
    <View className="border-t border-border pt-3.5">
      <TileGrid columns={wide ? 3 : 2}>
        {facts
          .filter(({ value }) => value)
          .map(({ name, value, remark }) => (
            <View key={name} className="gap-0.5">
              <Text variant="caption">{name}</Text>
              <Text variant="name">{value}</Text>
              {remark ? <Text variant="detail">{remark}</Text> : null}
            </View>
          ))}
      </TileGrid>
    </View>
  );
}
