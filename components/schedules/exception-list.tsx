import { useState } from 'react';
import { FieldError } from '@/components/ui/field';
import { RowGroup } from '@/components/ui/row-group';
import { SettingsRow } from '@/components/ui/settings-row';
import { ShowMore } from '@/components/ui/show-more';
import { useFormat } from '@/hooks/use-format';
import { useTexts } from '@/hooks/use-texts';
import { specialDaysOf, withDays, withoutDays, type SpecialDays } from '@/lib/schedules/special-days';
import { hoursTexts } from '@/locales/opening-hours';
import { scheduleTexts } from '@/locales/schedules';
import type { ScheduleException } from '@shared/contracts/schedules';
import { ExceptionSheet } from './exception-sheet';
import { HolidaysRow } from './holidays-row';
import { useHoursWording } from '@/hooks/use-hours-wording';

interface Props {
  value: ScheduleException[] | undefined;
  onChange: (exceptions: ScheduleException[]) => void;
  error?: string;
}

const shownAtFirst = 5;

export function ExceptionList({ value: exceptions = [], onChange, error }: Props) {
  const t = useTexts(scheduleTexts);
  const closed = useTexts(hoursTexts)('closed');
  const f = useFormat();
  const wording = useHoursWording();
  const [showAll, setShowAll] = useState(false);
  const [edited, setEdited] = useState<SpecialDays | 'new' | null>(null);
  const today = f.today();
  const all = specialDaysOf(exceptions, today);
  const shown = showAll ? all : all.slice(0, shownAtFirst);
  const others = edited && edited !== 'new' ? withoutDays(exceptions, edited) : exceptions;

  function finish(days?: SpecialDays) {
    onChange(days ? withDays(others, days) : others);
    // It may lie beyond those shown at first.
    if (days && all.length >= shownAtFirst) setShowAll(true);
    setEdited(null);
  }

  function row(days: SpecialDays) {
    const { date, endDate, name, hours } = days;
    const dates = date === endDate ? f.dayHeading(date) : `${f.day(date)} – ${f.day(endDate)}`;
    const isOver = endDate < today;
    const look =
      hours.length > 0
        ? ({ icon: 'schedule', tone: 'success' } as const)
        : ({ icon: 'event-busy', tone: 'warning' } as const);
    return (
      <SettingsRow
        key={date + endDate}
        icon={look.icon}
        tone={isOver ? 'muted' : look.tone}
        title={dates}
        detail={[isOver && t('over'), wording.spans(hours) || closed, name].filter(Boolean).join(' · ')}
        onPress={() => setEdited(days)}
      />
    );
  }

  return (
    <>
      <RowGroup label={t('exceptions')}>
        <SettingsRow
          icon="add"
          title={t('addException')}
          detail={t('exceptionDetail')}
          onPress={() => setEdited('new')}
        />
        <HolidaysRow exceptions={exceptions} onChange={onChange} />
      </RowGroup>
      <FieldError error={error} />
      {all.length > 0 && (
        <RowGroup>
          {shown.map(row)}
          <ShowMore rest={all.length - shown.length} onPress={() => setShowAll(true)} />
        </RowGroup>
      )}
      {edited && (
        <ExceptionSheet
          days={edited === 'new' ? { date: today, endDate: today, name: '', hours: [] } : edited}
          onDone={finish}
          onRemove={edited === 'new' ? undefined : () => finish()}
          onClose={() => setEdited(null)}
        />
      )}
    </>
  );
}
