import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Card } from '@/components/ui/card';
import { FieldError } from '@/components/ui/field';
import { Icon } from '@/components/ui/icon';
import { pinnedTextScale, Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useFormat } from '@/hooks/use-format';
import { useTexts } from '@/hooks/use-texts';
import { hoursTexts } from '@/locales/opening-hours';
import type { WeeklySpan } from '@shared/contracts/schedules';
import { runsPastMidnight } from '@shared/schedule/spans';
import { dayBefore, daysFromMonday, hoursOfDay } from '@shared/schedule/week';
import { DayBar } from './day-bar';
import { DaySheet } from './day-sheet';
import { useHoursWording } from '@/hooks/use-hours-wording';

interface Props {
  value: WeeklySpan[];
  onChange: (weekly: WeeklySpan[]) => void;
  error?: string;
  /** What a day without hours is called, if not "Closed". */
  closedLabel?: string;
}

const scale = ['00', '06', '12', '18', '24'];

/** The week at a glance. Tapping a day edits it. */
export function WeekEditor({ value: weekly, onChange, error, ...props }: Props) {
  const t = useTexts(hoursTexts);
  const f = useFormat();
  const wording = useHoursWording();
  const [editedDay, setEditedDay] = useState<number | null>(null);
  const { closedLabel = t('closed') } = props;
  const dayWidth = 44 * Math.min(2, useWindowDimensions().fontScale);
  const today = new Date(f.today()).getUTCDay();

  function closedText(day: number) {
    const night = hoursOfDay(weekly, dayBefore(day)).find(runsPastMidnight);
    return night ? t('closedFrom', { closed: closedLabel, time: f.clock(night.close) }) : closedLabel;
  }

  return (
    <View className="gap-1.5">
      <Card className="overflow-hidden px-0 py-1.5">
        {daysFromMonday.map((day) => {
          const hours = wording.spans(hoursOfDay(weekly, day));
          const text = hours || closedText(day);
          return (
            <Touchable
              key={day}
              label={`${f.weekday(day)}: ${text}`}
              onPress={() => setEditedDay(day)}
              className="flex-row items-center gap-2 py-2 pl-3.5 pr-2 web:hover:bg-muted/5"
            >
              <Text variant="name" tone={day === today ? 'primary' : 'foreground'} style={{ minWidth: dayWidth }}>
                {f.weekday(day, 'short')}
              </Text>
              <View className="flex-1 gap-1">
                <Text variant="detail" tabular tone={hours ? 'foreground' : 'muted'}>
                  {text}
                </Text>
                <DayBar weekly={weekly} day={day} />
              </View>
              <Icon name="chevron-right" tone="muted" />
            </Touchable>
          );
        })}
        <View aria-hidden style={{ paddingLeft: dayWidth + 15 }} className="flex-row justify-between pb-1.5 pr-7">
          {scale.map((hour) => (
            <Text key={hour} variant="caption" tabular maxFontSizeMultiplier={pinnedTextScale}>
              {hour}
            </Text>
          ))}
        </View>
      </Card>
      <FieldError error={error} />
      {editedDay !== null && (
        <DaySheet
          weekly={weekly}
          day={editedDay}
          closedLabel={closedLabel}
          onChange={onChange}
          onClose={() => setEditedDay(null)}
        />
      )}
    </View>
  );
}
