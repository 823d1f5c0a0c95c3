import { EditorFrame } from '@/components/routing/editor-frame';
import type { EditorProps } from '@/components/routing/editor-page';
import { SectionLabel } from '@/components/ui/section-label';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useMe } from '@/hooks/use-me';
import { useRemoveResource } from '@/hooks/use-remove-resource';
import { useSaveResource } from '@/hooks/use-resource';
import { useScreenForm } from '@/hooks/use-screen-form';
import { useTexts } from '@/hooks/use-texts';
import { commonTexts } from '@/locales/common';
import { scheduleTexts } from '@/locales/schedules';
import { targetTexts } from '@/locales/targets';
import { scheduleEndpoints } from '@shared/contracts/schedules';
import { officeHours } from '@shared/schedule/week';
import { ExceptionList } from './exception-list';
import { TodayCard } from './today-card';
import { WeekEditor } from './week-editor';

export function ScheduleEditor({ record, onSaved, onClose }: EditorProps<'schedules'>) {
  const t = useTexts(scheduleTexts);
  const common = useTexts(commonTexts);
  const target = useTexts(targetTexts);
  const { timezone } = useMe().organisation;
  const remove = useRemoveResource('schedules');
  const form = useScreenForm({
    schema: scheduleEndpoints.create.body,
    values: record ?? { name: '', weekly: officeHours, exceptions: [] },
    version: record?.version,
    submit: useSaveResource('schedules', record?.id),
    onSaved,
  });
  const { weekly, exceptions = [] } = form.values;

  return (
    <EditorFrame
      form={form}
      title={record?.name ?? target('new_schedule')}
      onClose={onClose}
      onDelete={record && (() => remove(record))}
    >
      {record && (
        <TodayCard
          saved={record}
          draft={form.dirty ? { weekly, exceptions } : null}
          onDraftChange={(changed) => form.set('exceptions', changed)}
        />
      )}
      <TextField label={common('name')} placeholder={t('namePlaceholder')} {...form.field('name')} />
      <SectionLabel>{t('week')}</SectionLabel>
      <WeekEditor {...form.field('weekly')} />
      <Text variant="detail" className="px-1">
        {t('timezone', { timezone: timezone.replaceAll('_', ' ') })}
      </Text>
      <ExceptionList {...form.field('exceptions')} />
    </EditorFrame>
  );
}
