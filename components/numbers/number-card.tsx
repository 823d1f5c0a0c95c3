import { View } from 'react-native';
import { CardFacts, CardHeading } from '@/components/routing/card-heading';
import { TargetLine } from '@/components/routing/target-line';
import { OpenBadge } from '@/components/schedules/open-badge';
import { Badge } from '@/components/ui/badge';
import { useFormat } from '@/hooks/use-format';
import { useResourceList } from '@/hooks/use-resource';
import { useTexts } from '@/hooks/use-texts';
import { numberTexts } from '@/locales/numbers';
import type { CompanyNumber } from '@shared/contracts/numbers';

const kindIcons = { local: 'place', business: 'business' } as const;

export function NumberCard({ number }: { number: CompanyNumber }) {
  const t = useTexts(numberTexts);
  const phone = useFormat().phone(number.e164);
  const { data: schedules } = useResourceList('schedules');
  const { kind, label, scheduleId } = number;
  const schedule = scheduleId === null ? null : schedules?.find(({ id }) => id === scheduleId);
  return (
    <>
      <CardHeading icon={kindIcons[kind]} title={label || phone} detail={label ? `${phone} · ${t(kind)}` : t(kind)} />
      <CardFacts>
        <View className="min-h-5 flex-row flex-wrap gap-1.5">
          {schedule !== undefined && <OpenBadge schedule={schedule} />}
          {number.recordCalls && <Badge tone="danger" icon="mic" label={t('recording')} />}
        </View>
        <TargetLine prefix={t('entryShort')} type={number.entryTargetType} id={number.entryTargetId} />
        {scheduleId && (
          <TargetLine prefix={t('closedShort')} type={number.closedTargetType} id={number.closedTargetId} />
        )}
      </CardFacts>
    </>
  );
}
