import { ScheduleCard } from '@/components/schedules/schedule-card';
import { ScheduleEditor } from '@/components/schedules/schedule-editor';
import { SetupList } from '@/components/routing/setup-list';
import { useTexts } from '@/hooks/use-texts';
import { scheduleTexts } from '@/locales/schedules';
import { targetTexts } from '@/locales/targets';

export default function SchedulesScreen() {
  const t = useTexts(scheduleTexts);
  const target = useTexts(targetTexts);
  return (
    <SetupList
      resource="schedules"
      route="Schedule"
      icon="schedule"
      title={t('title')}
      addLabel={target('new_schedule')}
      empty={{ title: t('emptyTitle'), message: t('emptyMessage') }}
      hint={t('hint')}
      Editor={ScheduleEditor}
      card={(schedule) => <ScheduleCard schedule={schedule} />}
    />
  );
}
