import { View } from 'react-native';
import { Avatar } from '@/components/ui/avatar';
import { RowGroup } from '@/components/ui/row-group';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useTexts } from '@/hooks/use-texts';
import { callDetailTexts } from '@/locales/call-detail';
import { timelineTexts } from '@/locales/timeline';
import type { CallDetail } from '@shared/contracts/call-records';
import { timelineLines } from './timeline-lines';

export function Timeline({ call }: { call: CallDetail }) {
  const t = useTexts(callDetailTexts);
  const f = useFormat();
  const lines = timelineLines(call, useTexts(timelineTexts), f);
  if (lines.length === 0) return null;
  return (
    <RowGroup label={t('timeline')}>
      <View role="list" aria-label={t('timeline')} className="px-3.5 pb-1 pt-3.5">
        {lines.map(({ id, at, text, remark, icon, tone = 'muted' }, index) => (
          <View key={id} role="listitem" className="flex-row gap-3">
            <View className="items-center">
              <Avatar size={30} icon={icon} tone={tone} />
              {index < lines.length - 1 && <View className="w-0.5 flex-1 bg-border" />}
            </View>
            <View className="flex-1 pb-4 pt-[5px]">
              <Text className="text-[14px] leading-[20px]">{text}</Text>
              {remark ? <Text variant="detail">{remark}</Text> : null}
            </View>
            <Text variant="caption" tabular className="pt-[7px]">
              {f.timer(Math.round((Date.parse(at) - Date.parse(call.startedAt)) / 1000))}
            </Text>
          </View>
        ))}
      </View>
    </RowGroup>
  );
}
