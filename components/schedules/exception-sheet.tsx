import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { DateField } from '@/components/ui/date-time-field';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { useForm } from '@/hooks/use-form';
import { useCramped } from '@/hooks/use-cramped';
import { useTexts } from '@/hooks/use-texts';
import type { SpecialDays } from '@/lib/schedules/special-days';
import { commonTexts } from '@/locales/common';
import { scheduleTexts } from '@/locales/schedules';
import { dayHours, exceptionDates } from '@shared/contracts/schedules';
import { HoursFields } from './hours-fields';

interface Props {
  days: SpecialDays;
  onDone: (days: SpecialDays) => void;
  onRemove?: () => void;
  onClose: () => void;
}

const schema = exceptionDates.safeExtend({ hours: dayHours });

export function ExceptionSheet({ days, onDone, onRemove, onClose }: Props) {
  const t = useTexts(scheduleTexts);
  const common = useTexts(commonTexts);
  const dayField = useCramped() ? 'w-full' : 'min-w-40 flex-1';
  const form = useForm({
    schema,
    values: days,
    submit: ({ date, endDate = date, name = '', hours }) => onDone({ date, endDate, name, hours }),
  });
  /** Until one is chosen, the last day follows the first. */
  const [chosenLastDay, setChosenLastDay] = useState(days.endDate > days.date ? days.endDate : '');

  function setFirstDay(first: string) {
    form.set('date', first);
    form.set('endDate', chosenLastDay > first ? chosenLastDay : first);
  }

  function setLastDay(last: string) {
    setChosenLastDay(last);
    form.set('endDate', last);
  }

  return (
    <Sheet
      title={t('exception')}
      onClose={() => form.leave(onClose)}
      footer={
        <>
          <Button label={common('done')} onPress={form.save} />
          {onRemove && <Button compact variant="plain" tone="danger" label={t('removeException')} onPress={onRemove} />}
        </>
      }
    >
      <View className="flex-row flex-wrap gap-x-2 gap-y-3">
        <DateField label={t('firstDay')} {...form.field('date')} onChange={setFirstDay} className={dayField} />
        <DateField
          label={t('lastDay')}
          {...form.field('endDate')}
          onChange={setLastDay}
          min={form.values.date}
          className={dayField}
        />
      </View>
      <TextField label={t('reason')} placeholder={t('reasonPlaceholder')} {...form.field('name')} />
      <HoursFields {...form.field('hours')} errorAt={form.errorAt} />
    </Sheet>
  );
}
