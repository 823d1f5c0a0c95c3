import { EditorFrame } from '@/components/routing/editor-frame';
import type { EditorProps } from '@/components/routing/editor-page';
import { TargetField, targetFieldOf } from '@/components/routing/target-field';
import { Dropdown } from '@/components/ui/dropdown';
import { SectionLabel } from '@/components/ui/section-label';
import { Segmented } from '@/components/ui/segmented';
import { Stepper } from '@/components/ui/stepper';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useFormat } from '@/hooks/use-format';
import { useMe } from '@/hooks/use-me';
import { useRemoveResource } from '@/hooks/use-remove-resource';
import { useSaveResource } from '@/hooks/use-resource';
import { useScreenForm } from '@/hooks/use-screen-form';
import { useTexts } from '@/hooks/use-texts';
import { commonTexts } from '@/locales/common';
import { groupTexts } from '@/locales/groups';
import { targetTexts } from '@/locales/targets';
import { groupDefaults, groupEndpoints, ringStrategies } from '@shared/contracts/groups';
import { limits } from '@shared/limits';
import { MemberOrder } from './member-order';

const usualWaitsSec = [0, 30, 60, 120, 300, 600, limits.groupWaitSec];

export function GroupEditor({ record, onSaved, onClose }: EditorProps<'groups'>) {
  const t = useTexts(groupTexts);
  const common = useTexts(commonTexts);
  const target = useTexts(targetTexts);
  const f = useFormat();
  const { voicemailMessageId } = useMe().organisation;
  const remove = useRemoveResource('groups');
  const form = useScreenForm({
    schema: groupEndpoints.create.body,
    values: record ?? {
      ...groupDefaults,
      name: '',
      memberIds: [],
      overflowTargetType: 'message',
      overflowTargetId: voicemailMessageId,
    },
    version: record?.version,
    submit: useSaveResource('groups', record?.id),
    onSaved,
  });
  const { strategy = groupDefaults.strategy } = form.values;
  const waits = [...new Set([...usualWaitsSec, record?.waitSec ?? 0])].sort((a, b) => a - b);

  return (
    <EditorFrame
      form={form}
      title={record?.name ?? target('new_group')}
      onClose={onClose}
      onDelete={record && (() => remove(record))}
    >
      <TextField label={common('name')} placeholder={t('namePlaceholder')} {...form.field('name')} />

      <SectionLabel>{t('members')}</SectionLabel>
      <MemberOrder {...form.field('memberIds')} />

      <SectionLabel>{t('ringing')}</SectionLabel>
      <Segmented
        label={t('ringing')}
        options={ringStrategies.map((value) => ({ value, label: t(value) }))}
        {...form.field('strategy')}
      />
      <Text variant="detail" className="-mt-1.5 mb-1">
        {t(`how_${strategy}`)}
      </Text>
      <Stepper
        label={t('ringTimeout')}
        hint={t(strategy === 'simultaneous' ? 'timeoutOfAll' : 'timeoutOfEach')}
        min={10}
        max={60}
        step={5}
        format={f.duration}
        {...form.field('ringTimeoutSec')}
      />

      <SectionLabel>{t('unanswered')}</SectionLabel>
      <Dropdown
        label={t('wait')}
        options={waits.map((value) => ({
          value,
          label: value ? t('waitUpTo', { time: f.duration(value) }) : t('noWait'),
        }))}
        {...form.field('waitSec')}
      />
      <TargetField
        label={t('overflowTarget')}
        hint={t('overflowHint')}
        exceptId={record?.id}
        {...targetFieldOf(form, 'overflow')}
      />
    </EditorFrame>
  );
}
