import { z } from 'zod';
import { Button } from '@/components/ui/button';
import { Chip, ChipRow } from '@/components/ui/chip';
import { Field } from '@/components/ui/field';
import { Sheet } from '@/components/ui/sheet';
import { useForm } from '@/hooks/use-form';
import { useFormat } from '@/hooks/use-format';
import { useTexts } from '@/hooks/use-texts';
import { commonTexts } from '@/locales/common';
import { hoursTexts } from '@/locales/opening-hours';
import { dayHours, type WeeklySpan } from '@shared/contracts/schedules';
import { daysFromMonday, hoursOfDay, withHours } from '@shared/schedule/week';
import { HoursFields } from './hours-fields';

interface Props {
  weekly: WeeklySpan[];
  day: number;
  closedLabel: string;
  onChange: (weekly: WeeklySpan[]) => void;
  onClose: () => void;
}

const schema = z.object({ hours: dayHours, copyTo: z.array(z.int()) });

export function DaySheet({ weekly, day, closedLabel, onChange, onClose }: Props) {
  const t = useTexts(hoursTexts);
  const common = useTexts(commonTexts);
  const f = useFormat();
  const form = useForm({
    schema,
    values: { hours: hoursOfDay(weekly, day), copyTo: [] },
    submit: ({ hours, copyTo }) => onChange(withHours(weekly, [day, ...copyTo], hours)),
    onSaved: onClose,
  });
  const { copyTo } = form.values;
  const otherWeekdays = daysFromMonday.slice(0, 5).filter((other) => other !== day);
  const toWeekdays = otherWeekdays.every((other) => copyTo.includes(other));
  const weekend = copyTo.filter((other) => !otherWeekdays.includes(other));
  const toggle = (other: number) =>
    form.set('copyTo', copyTo.includes(other) ? copyTo.filter((each) => each !== other) : [...copyTo, other]);

  return (
    <Sheet
      title={f.weekday(day)}
      onClose={() => form.leave(onClose)}
      footer={<Button label={common('done')} onPress={form.save} />}
    >
      <HoursFields {...form.field('hours')} errorAt={form.errorAt} closedLabel={closedLabel} />
      <Field label={t('copyTo')} className="mt-1 gap-0.5">
        <ChipRow className="gap-x-1">
          <Chip
            label={t('weekdays')}
            selected={toWeekdays}
            onPress={() => form.set('copyTo', toWeekdays ? weekend : [...otherWeekdays, ...weekend])}
          />
          {daysFromMonday
            .filter((other) => other !== day)
            .map((other) => (
              <Chip
                key={other}
                label={f.weekday(other, 'short')}
                selected={copyTo.includes(other)}
                onPress={() => toggle(other)}
              />
            ))}
        </ChipRow>
      </Field>
    </Sheet>
  );
}
