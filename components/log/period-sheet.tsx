import { Button } from '@/components/ui/button';
import { Chip, ChipRow } from '@/components/ui/chip';
import { DateField } from '@/components/ui/date-time-field';
import { Sheet } from '@/components/ui/sheet';
import { useForm } from '@/hooks/use-form';
import { useTexts } from '@/hooks/use-texts';
import { useToday } from '@/hooks/use-today';
import { presetOf, presetPeriod, presets } from '@/lib/log/periods';
import { periodTexts } from '@/locales/log';
import { anyPeriod, reportPeriod, type Period } from '@shared/contracts/period';

interface Props {
  /** A report has a longest period, and its presets on its own screen. */
  purpose: 'log' | 'report';
  period: Partial<Period>;
  onChoose: (period: Period) => unknown;
  onClose: () => unknown;
}

export function PeriodSheet({ purpose, period, onChoose, onClose }: Props) {
  const t = useTexts(periodTexts);
  const today = useToday();

  function choose(chosen: Period) {
    onChoose(chosen);
    onClose();
  }

  const form = useForm({
    schema: purpose === 'log' ? anyPeriod : reportPeriod,
    values: { from: period.from ?? today, to: period.to ?? today },
    submit: choose,
  });

  return (
    <Sheet title={t('period')} onClose={onClose} footer={<Button label={t('show')} onPress={form.save} />}>
      {purpose === 'log' && (
        <ChipRow>
          {presets.map((preset) => (
            <Chip
              key={preset}
              label={t(preset)}
              selected={preset === presetOf(period, today)}
              onPress={() => choose(presetPeriod(preset, today))}
            />
          ))}
        </ChipRow>
      )}
      <DateField label={t('from')} {...form.field('from')} />
      <DateField label={t('to')} {...form.field('to')} />
    </Sheet>
  );
}
