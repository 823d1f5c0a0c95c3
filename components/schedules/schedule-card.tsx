import { View } from 'react-native';
import { CardFacts, CardHeading } from '@/components/routing/card-heading';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import type { Schedule } from '@shared/contracts/schedules';
import { daysFromMonday } from '@shared/schedule/week';
import { DayBar } from './day-bar';
import { OpenBadge } from './open-badge';
import { useHoursWording } from '@/hooks/use-hours-wording';
import { useScheduleUsers } from './use-schedule-users';

export function ScheduleCard({ schedule }: { schedule: Schedule }) {
  const f = useFormat();
  const wording = useHoursWording();
  return (
    <>
      <CardHeading icon="schedule" title={schedule.name} detail={useScheduleUsers(schedule.id)} />
      <CardFacts>
        <OpenBadge schedule={schedule} />
        <Text variant="detail" tone="foreground">
          {wording.week(schedule.weekly, '\n')}
        </Text>
        <View aria-hidden className="flex-row gap-1">
          {daysFromMonday.map((day) => (
            <View key={day} className="flex-1 gap-1">
              <DayBar weekly={schedule.weekly} day={day} />
              <Text variant="caption" numberOfLines={1} className="text-center">
                {f.weekday(day, 'short')}
              </Text>
            </View>
          ))}
        </View>
      </CardFacts>
    </>
  );
}
