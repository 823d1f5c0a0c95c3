import { Button } from '@/components/ui/button';
import { Chip, ChipRow } from '@/components/ui/chip';
import { DateField, TimeField } from '@/components/ui/date-time-field';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useServices } from '@/hooks/use-services';
import { useTexts } from '@/hooks/use-texts';
import { commonTexts } from '@/locales/common';
import { stateTexts } from '@/locales/states';
import type { WeeklySpan } from '@shared/contracts/schedules';
import { addDays, minuteMs } from '@shared/schedule/wall-clock';
import { useState } from 'react';
import { View } from 'react-native';

interface Props {
  value: string | null;
  onChange: (until: string | null) => unknown;
}

const hourMs = 60 * minuteMs;
const quickMinutes = [15, 30, 60];
const usualMorning = '08:00';

function ReturnTimeSheet({ value, onChange, onClose }: Props & { onClose: () => void }) {
  const t = useTexts(stateTexts);
  const common = useTexts(commonTexts);
  const f = useFormat();
  const { now } = useServices().link;
  const [{ day, time, error }, setDraft] = useState<{ day: string; time: string; error?: string }>(() => {
    const start = value ?? (Math.round(now() / hourMs) + 2) * hourMs;
    return { day: f.dayOf(start), time: f.timeOfDay(start) };
  });

  function save() {
    const until = f.instant(day, time);
    if (Date.parse(until) <= now()) return setDraft({ day, time, error: t('timePassed') });
    onChange(until);
    onClose();
  }

  return (
    <Sheet title={t('returnTime')} onClose={onClose} footer={<Button label={common('save')} onPress={save} />}>
      <DateField label={t('date')} min={f.today()} value={day} onChange={(chosen) => setDraft({ day: chosen, time })} />
      <TimeField label={t('time')} error={error} value={time} onChange={(chosen) => setDraft({ day, time: chosen })} />
    </Sheet>
  );
}

export function ReturnTime({ value, onChange, workingHours }: Props & { workingHours: WeeklySpan[] | null }) {
  const t = useTexts(stateTexts);
  const f = useFormat();
  const { now } = useServices().link;
  const [picking, setPicking] = useState(false);

  function tomorrowMorning() {
    const tomorrow = addDays(f.today(), 1);
    const starts = (workingHours ?? [])
      .filter(({ day }) => day === new Date(tomorrow).getUTCDay())
      .map(({ open }) => open);
    return f.instant(tomorrow, starts.sort()[0] ?? usualMorning);
  }

  return (
    <View>
      <Text variant="label" level={2}>
        {t('returnTime')}
      </Text>
      <ChipRow>
        {quickMinutes.map((minutes) => (
          <Chip
            key={minutes}
            label={f.duration(minutes * 60)}
            onPress={() => onChange(new Date(now() + minutes * minuteMs).toISOString())}
          />
        ))}
        <Chip label={t('tomorrowMorning')} onPress={() => onChange(tomorrowMorning())} />
        <Chip
          icon="event"
          selected={value !== null}
          label={value ? f.when(value) : t('otherTime')}
          onPress={() => setPicking(true)}
          onRemove={value ? () => onChange(null) : undefined}
        />
      </ChipRow>
      {picking && <ReturnTimeSheet value={value} onChange={onChange} onClose={() => setPicking(false)} />}
    </View>
  );
}
