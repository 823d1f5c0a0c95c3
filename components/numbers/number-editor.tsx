import { EditorFrame } from '@/components/routing/editor-frame';
import type { EditorProps } from '@/components/routing/editor-page';
import { TargetField, targetFieldOf } from '@/components/routing/target-field';
import { Field } from '@/components/ui/field';
import { RowGroup } from '@/components/ui/row-group';
import { SectionLabel } from '@/components/ui/section-label';
import { Segmented } from '@/components/ui/segmented';
import { SwitchRow } from '@/components/ui/switch-row';
import { TextField } from '@/components/ui/text-field';
import { useFormat } from '@/hooks/use-format';
import { useMe } from '@/hooks/use-me';
import { usePhoneProblem } from '@/hooks/use-phone-problem';
import { useRemoveResource } from '@/hooks/use-remove-resource';
import { useSaveResource } from '@/hooks/use-resource';
import { useScreenForm } from '@/hooks/use-screen-form';
import { useLanguage, useTexts } from '@/hooks/use-texts';
import { commonTexts } from '@/locales/common';
import { numberTexts } from '@/locales/numbers';
import { hoursTexts } from '@/locales/opening-hours';
import { targetTexts } from '@/locales/targets';
import { numberDefaults, numberEndpoints, numberKinds } from '@shared/contracts/numbers';
import { allotmentProblem } from '@shared/phone/allotment';
import { readPhoneNumber } from '@shared/phone/phone-number';
import { RouteButtons } from './route-buttons';

export function NumberEditor({ record, onSaved, onClose }: EditorProps<'numbers'>) {
  const t = useTexts(numberTexts);
  const common = useTexts(commonTexts);
  const hours = useTexts(hoursTexts);
  const target = useTexts(targetTexts);
  const f = useFormat();
  const language = useLanguage();
  const { voicemailMessageId, numberPrefixes, country } = useMe().organisation;
  const remove = useRemoveResource('numbers');
  const phoneProblem = usePhoneProblem();
  const phone = record ? f.phone(record.e164) : '';
  const title = record?.label || phone || t('newNumber');
  const prefixes = numberPrefixes.includes('+') ? '' : numberPrefixes.join(', ');

  function numberProblem(typed: string) {
    const { e164 } = readPhoneNumber(typed, country);
    if (!e164) return phoneProblem(typed);
    return e164 !== record?.e164 && allotmentProblem(e164, numberPrefixes)?.[language];
  }

  const form = useScreenForm({
    schema: numberEndpoints.create.body,
    problemsOf: ({ e164 }) => ({ e164: numberProblem(e164) }),
    values: {
      ...numberDefaults,
      entryTargetType: 'group',
      entryTargetId: '',
      closedTargetType: 'message',
      closedTargetId: voicemailMessageId,
      ...record,
      e164: phone,
    },
    version: record?.version,
    submit: useSaveResource('numbers', record?.id),
    onSaved,
  });

  const optional = (name: 'scheduleId' | 'announcementMessageId', label: string) => ({
    ...form.field(name),
    onChange: ({ id }: { id: string }) => form.set(name, id),
    none: { label, onChoose: () => form.set(name, null) },
  });

  return (
    <EditorFrame
      form={form}
      title={title}
      subtitle={record?.label && phone}
      onClose={onClose}
      onDelete={
        record && (() => remove({ id: record.id, name: title, message: t('deleteMessage', { number: phone }) }))
      }
    >
      {record && <RouteButtons type="number" id={record.id} unsaved={form.dirty} />}
      <TextField
        label={t('phoneNumber')}
        hint={prefixes && t('prefixes', { prefixes })}
        inputMode="tel"
        autoComplete="off"
        {...form.field('e164')}
      />
      <TextField label={common('name')} placeholder={t('labelPlaceholder')} {...form.field('label')} />
      <Field label={t('kind')}>
        <Segmented
          label={t('kind')}
          options={numberKinds.map((value) => ({ value, label: t(value) }))}
          {...form.field('kind')}
        />
      </Field>

      <SectionLabel>{t('routing')}</SectionLabel>
      <TargetField label={t('entry')} types={['group', 'menu', 'member']} {...targetFieldOf(form, 'entry')} />
      <TargetField label={target('schedule')} types={['schedule']} {...optional('scheduleId', hours('alwaysOpen'))} />
      {/* It also shows without a schedule for as long as it keeps some other record from being deleted. */}
      {(form.values.scheduleId || form.values.closedTargetId !== voicemailMessageId) && (
        <TargetField label={t('closed')} {...targetFieldOf(form, 'closed')} />
      )}

      <RowGroup label={t('recording')}>
        <SwitchRow
          icon="mic"
          tone="danger"
          title={t('record')}
          detail={t('recordDetail')}
          {...form.field('recordCalls')}
        />
      </RowGroup>
      {(form.values.recordCalls || form.values.announcementMessageId) && (
        <TargetField
          label={t('announcement')}
          types={['message']}
          {...optional('announcementMessageId', t('standardAnnouncement'))}
        />
      )}

      <RowGroup label={t('outgoing')}>
        <SwitchRow
          icon="call-made"
          title={t('display')}
          detail={t('displayDetail')}
          {...form.field('externalDisplayAllowed')}
        />
      </RowGroup>
    </EditorFrame>
  );
}
