import { useQuery } from '@tanstack/react-query';
import { SettingsRow } from '@/components/ui/settings-row';
import { useServices } from '@/hooks/use-services';
import { useLanguage, useTexts } from '@/hooks/use-texts';
import { missingHolidays } from '@/lib/schedules/special-days';
import { commonTexts } from '@/locales/common';
import { scheduleTexts } from '@/locales/schedules';
import { scheduleEndpoints, type ScheduleException } from '@shared/contracts/schedules';

interface Props {
  exceptions: ScheduleException[];
  onChange: (exceptions: ScheduleException[]) => void;
}

export function HolidaysRow({ exceptions, onChange }: Props) {
  const t = useTexts(scheduleTexts);
  const common = useTexts(commonTexts);
  const { api } = useServices();
  const {
    data: holidays,
    error,
    refetch,
  } = useQuery({
    queryKey: ['holidays', useLanguage()],
    queryFn: async ({ signal }) => (await api.call(scheduleEndpoints.holidays, { signal })).items,
  });
  const row = { icon: 'celebration', tone: 'accent', title: t('addHolidays'), trailing: false } as const;

  if (!holidays && error)
    return <SettingsRow {...row} detail={error.message} value={common('retry')} onPress={refetch} />;
  if (!holidays) return <SettingsRow {...row} detail={common('loading')} />;
  if (holidays.length === 0) return null;

  const missing = missingHolidays(exceptions, holidays);
  const year = missing.at(-1)?.date.slice(0, 4);
  if (!year) return <SettingsRow icon="check" tone="success" title={t('holidaysAdded')} />;
  return (
    <SettingsRow
      {...row}
      haptic
      detail={t('holidayCount', { count: missing.length, year })}
      onPress={() => onChange([...exceptions, ...missing])}
    />
  );
}
