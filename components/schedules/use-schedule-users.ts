import { useFormat } from '@/hooks/use-format';
import { useResourceList } from '@/hooks/use-resource';
import { useTexts } from '@/hooks/use-texts';
import { numberName } from '@/lib/format/number-name';
import { scheduleTexts } from '@/locales/schedules';

/** A line that names the numbers which follow this schedule. */
export function useScheduleUsers(scheduleId: string): string | undefined {
  const t = useTexts(scheduleTexts);
  const f = useFormat();
  const names = useResourceList('numbers')
    .data?.filter((number) => number.scheduleId === scheduleId)
    .map((number) => numberName(number, f));
  return names && (names.length > 0 ? t('usedBy', { names: f.list(names) }) : t('unused'));
}
