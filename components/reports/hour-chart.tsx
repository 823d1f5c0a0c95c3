import { useState } from 'react';
import { View } from 'react-native';
import { outcomeLooks } from '@/components/log/call-look';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { cn } from '@/components/ui/cn';
import { Text } from '@/components/ui/text';
import { tones } from '@/components/ui/tones';
import { Touchable } from '@/components/ui/touchable';
import { useFormat } from '@/hooks/use-format';
import { useTexts } from '@/hooks/use-texts';
import { hourText } from '@/lib/log/periods';
import { hoursToDraw, stack } from '@/lib/reports/chart-scale';
import { reportTexts } from '@/locales/reports';
import type { LogFilter } from '@shared/contracts/call-records';
import type { Report } from '@shared/contracts/reports';
import { figureFilters } from '@shared/log/figure-filters';
import { HourBars } from './hour-bars';

export function HourChart({ report, onOpen }: { report: Report; onOpen: (filter: LogFilter) => unknown }) {
  const t = useTexts(reportTexts);
  const f = useFormat();
  const [hour, setHour] = useState<number>();
  const hours = hoursToDraw(report.byHour);
  const chosen = hours.find((each) => each.hour === hour);
  const counts = chosen ?? report.totals;
  const title = chosen ? hourText(chosen.hour, f) : t('allDay');

  return (
    <Card className="grow gap-1 py-1.5">
      <View className="min-h-11 flex-row items-center justify-between gap-3">
        <Text variant="name" tabular>
          {title}
        </Text>
        {chosen ? (
          <Button compact variant="plain" label={t('allDay')} onPress={() => setHour(undefined)} className="-mr-3" />
        ) : (
          <Text variant="caption" className="shrink text-right">
            {t('chartHint')}
          </Text>
        )}
      </View>
      <HourBars
        hours={hours}
        chosen={chosen}
        onChoose={setHour}
        label={t('byHour')}
        spokenValue={[title, ...stack.map((outcome) => `${t(outcome)} ${counts[outcome]}`)].join(', ')}
      />
      <View className="flex-row flex-wrap justify-around gap-x-2 pb-1.5 pt-1">
        {stack.map((outcome) => (
          <Touchable
            key={outcome}
            onPress={() => onOpen({ ...figureFilters[outcome], hour: chosen?.hour })}
            className="items-center justify-center rounded-lg"
          >
            <View className="flex-row items-center gap-1.5">
              <View className={cn('h-2.5 w-2.5 rounded-[3px]', tones[outcomeLooks[outcome].tone].fill)} />
              <Text variant="name" tabular>
                {f.number(counts[outcome])}
              </Text>
            </View>
            <Text variant="caption">{t(outcome)}</Text>
          </Touchable>
        ))}
      </View>
    </Card>
  );
}
