import { EditorFrame } from '@/components/routing/editor-frame';
import { WeekEditor } from '@/components/schedules/week-editor';
import { RowGroup } from '@/components/ui/row-group';
import { SwitchRow } from '@/components/ui/switch-row';
import { useMe } from '@/hooks/use-me';
import { useOwnSettingsForm } from '@/hooks/use-own-settings-form';
import { useTexts } from '@/hooks/use-texts';
import { settingsTexts } from '@/locales/settings';
import { officeHours } from '@shared/schedule/week';

export default function WorkingHoursScreen() {
  const t = useTexts(settingsTexts);
  const { workingHours } = useMe().member;
  const { form, close } = useOwnSettingsForm({ workingHours });
  const { value, onChange, error } = form.field('workingHours');
  return (
    <EditorFrame form={form} title={t('workingHours')} onClose={close}>
      <RowGroup>
        <SwitchRow
          title={t('useHours')}
          detail={t('useHoursHint')}
          value={Boolean(value)}
          onChange={(on) => onChange(on ? (workingHours ?? officeHours) : null)}
        />
      </RowGroup>
      {value && <WeekEditor value={value} onChange={onChange} error={error} closedLabel={t('dayOff')} />}
    </EditorFrame>
  );
}
