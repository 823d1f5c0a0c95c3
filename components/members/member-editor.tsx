import { EditorFrame } from '@/components/routing/editor-frame';
import type { EditorProps } from '@/components/routing/editor-page';
import { FallbackField } from '@/components/settings/fallback-field';
import { Field } from '@/components/ui/field';
import { Segmented } from '@/components/ui/segmented';
import { TextField } from '@/components/ui/text-field';
import { useFormat } from '@/hooks/use-format';
import { useLicences } from '@/hooks/use-licences';
import { usePhoneProblem } from '@/hooks/use-phone-problem';
import { useRemoveResource } from '@/hooks/use-remove-resource';
import { useSaveResource } from '@/hooks/use-resource';
import { useScreenForm } from '@/hooks/use-screen-form';
import { useTexts } from '@/hooks/use-texts';
import { commonTexts } from '@/locales/common';
import { memberTexts } from '@/locales/members';
import { memberEndpoints } from '@shared/contracts/members';
import { LicenceSwitch } from './licence-switch';

const roles = ['agent', 'admin'] as const;
const blank = { email: '', name: undefined, role: 'agent', licensed: true } as const;
const { create, update } = memberEndpoints;
const schema = create.body.extend(update.body.pick({ fallbackTargetType: true, fallbackTargetId: true }).shape);

export function MemberEditor({ record, onSaved, onClose }: EditorProps<'members'>) {
  const t = useTexts(memberTexts);
  const common = useTexts(commonTexts);
  const f = useFormat();
  const save = useSaveResource('members', record?.id);
  const remove = useRemoveResource('members');
  const phoneProblem = usePhoneProblem();
  const { free } = useLicences();
  // A new member gets a licence if there is one, and can be added all the same if not.
  const canBeLicensed = Boolean(record?.licensed) || free.length > 0;
  const form = useScreenForm({
    schema,
    problemsOf: ({ mobileNumber }) => ({ mobileNumber: phoneProblem(mobileNumber) }),
    values: { ...(record ?? blank), mobileNumber: f.phone(record?.mobileNumber ?? '') },
    version: record?.version,
    submit: (body) => save({ ...body, licensed: body.licensed && canBeLicensed }),
    onSaved,
  });

  return (
    <EditorFrame
      form={form}
      title={record?.name ?? t('newMember')}
      subtitle={record?.email}
      onClose={onClose}
      onDelete={record && (() => remove({ ...record, message: t('removeMessage') }))}
    >
      {!record && (
        <TextField
          label={t('email')}
          hint={t('emailHint')}
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
          {...form.field('email')}
        />
      )}
      <TextField
        label={common('name')}
        hint={record ? undefined : t('nameHint')}
        autoCapitalize="words"
        {...form.field('name')}
        onChange={(name) => form.set('name', name || (record ? '' : undefined))}
      />
      <TextField label={t('mobile')} hint={t('mobileHint')} inputMode="tel" {...form.field('mobileNumber')} />
      <Field label={t('role')} hint={t(`${form.values.role ?? 'agent'}Hint`)}>
        <Segmented
          label={t('role')}
          options={roles.map((value) => ({ value, label: t(value) }))}
          {...form.field('role')}
        />
      </Field>
      <LicenceSwitch member={record} possible={canBeLicensed} {...form.field('licensed')} />
      {record && <FallbackField memberId={record.id} form={form} />}
    </EditorFrame>
  );
}
