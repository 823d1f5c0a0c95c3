import { View } from 'react-native';
import type { WeeklySpan } from '@shared/contracts/schedules';
import { spansWithinDay } from '@shared/schedule/spans';
import { dayMinutes } from '@shared/schedule/wall-clock';
import { dayBefore, hoursOfDay } from '@shared/schedule/week';

const shareOfDay = (minutes: number) => `${(minutes / dayMinutes) * 100}%` as const;

/** One day from midnight to midnight, with what the night before leaves in it. */
export function DayBar({ weekly, day }: { weekly: WeeklySpan[]; day: number }) {
  const spans = spansWithinDay(hoursOfDay(weekly, day), hoursOfDay(weekly, dayBefore(day)));
  return (
    <View className="h-2 overflow-hidden rounded-full bg-raised">
      {spans.map(({ from, to }, index) => (
        <View
          key={index}
          className="absolute h-2 min-w-0.5 rounded-full bg-success"
          style={{ left: shareOfDay(from), width: shareOfDay(to - from) }}
        />
      ))}
    </View>
  );
}
