import type { Format } from '@/lib/format/format';
import type { Period } from '@shared/contracts/period';
import { addDays } from '@shared/schedule/wall-clock';

export const presets = ['today', 'week', 'month'] as const;
type Preset = (typeof presets)[number];

const presetDays: Record<Preset, number> = { today: 1, week: 7, month: 30 };

export const presetPeriod = (preset: Preset, today: string): Period => ({
  from: addDays(today, 1 - presetDays[preset]),
  to: today,
});

export const presetOf = ({ from, to }: Partial<Period>, today: string) =>
  presets.find((preset) => to === today && presetPeriod(preset, today).from === from);

export const periodText = ({ from, to }: Partial<Period>, f: Format) =>
  [...new Set([from, to])]
    .map((day) => (day ? f.day(day) : ''))
    .join(' – ')
    .trim();

/** "09:00–10:00" */
export const hourText = (hour: number, f: Format) =>
  [hour, hour + 1].map((each) => f.clock(`${String(each).padStart(2, '0')}:00`)).join('–');
