import { useMutation } from '@tanstack/react-query';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useSaveResource } from '@/hooks/use-resource';
import { useTexts } from '@/hooks/use-texts';
import { isEarlyClosing } from '@/lib/schedules/special-days';
import { scheduleTexts } from '@/locales/schedules';
import type { Schedule, ScheduleException } from '@shared/contracts/schedules';
import type { OpeningHours } from '@shared/schedule/opening-hours';
import { useHoursWording } from '@/hooks/use-hours-wording';
import { useScheduleUsers } from './use-schedule-users';

interface Props {
  saved: Schedule;
  /** Null while nothing has been edited. */
  draft: OpeningHours | null;
  onDraftChange: (exceptions: ScheduleException[]) => void;
}

/** How the schedule stands now. Closing early holds at once, unless other changes are waiting to be saved. */
export function TodayCard({ saved, draft, onDraftChange }: Props) {
  const t = useTexts(scheduleTexts);
  const today = useFormat().today();
  const users = useScheduleUsers(saved.id);
  const save = useMutation({ mutationFn: useSaveResource('schedules', saved.id) });
  const { exceptions } = draft ?? saved;
  const { open, changesToday, text, tone } = useHoursWording().status(draft ?? saved);

  const others = exceptions.filter((exception) => !isEarlyClosing(exception, today));
  const closedEarly = others.length < exceptions.length;

  function toggle() {
    const changed = closedEarly ? others : [...others, { date: today, closed: true }];
    if (draft) onDraftChange(changed);
    else save.mutate({ exceptions: changed, version: saved.version });
  }

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile icon={open ? 'lock-open' : 'lock-clock'} tone={tone} size={42} />
        <View className="flex-1 gap-0.5">
          <Text variant="name" aria-live="polite">
            {text}
          </Text>
          <Text variant="detail">{draft ? t('whenSaved') : users}</Text>
        </View>
      </View>
      {(open || changesToday || closedEarly) && (
        <Button
          compact
          variant="tinted"
          tone={closedEarly ? 'primary' : 'warning'}
          icon={closedEarly ? 'undo' : 'bedtime'}
          label={t(closedEarly ? 'reopenToday' : 'closeToday')}
          busy={save.isPending}
          onPress={toggle}
        />
      )}
    </Card>
  );
}
