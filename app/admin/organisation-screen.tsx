import { EditorFrame } from '@/components/routing/editor-frame';
import { MissingChoices } from '@/components/routing/missing-choices';
import { Dropdown } from '@/components/ui/dropdown';
import { RowGroup } from '@/components/ui/row-group';
import { SectionLabel } from '@/components/ui/section-label';
import { SwitchRow } from '@/components/ui/switch-row';
import { TextField } from '@/components/ui/text-field';
import { useConfirm, useToast } from '@/hooks/use-feedback';
import { useFormat } from '@/hooks/use-format';
import { useMe } from '@/hooks/use-me';
import { useNavigate } from '@/hooks/use-navigate';
import { usePhoneProblem } from '@/hooks/use-phone-problem';
import { useScreenForm } from '@/hooks/use-screen-form';
import { useServices } from '@/hooks/use-services';
import { useTexts } from '@/hooks/use-texts';
import { meKey } from '@/lib/auth/me';
import { commonTexts } from '@/locales/common';
import { organisationTexts } from '@/locales/organisation';
import type { Me } from '@shared/contracts/auth';
import { organisationEndpoints } from '@shared/contracts/organisation';
import { languageNames, languages } from '@shared/language';
import { useQuery } from '@tanstack/react-query';

const retentionChoices = [30, 90, 180, 365, 730];

export default function OrganisationScreen() {
  const t = useTexts(organisationTexts);
  const common = useTexts(commonTexts);
  const f = useFormat();
  const nav = useNavigate();
  const toast = useToast();
  const confirm = useConfirm();
  const phoneProblem = usePhoneProblem();
  const { api, queryClient } = useServices();
  const { version, ...stored } = useMe().organisation;
  const timezones = useQuery({
    queryKey: ['timezones'],
    queryFn: () => api.call(organisationEndpoints.timezones),
    meta: { persist: false },
  });

  const form = useScreenForm({
    schema: organisationEndpoints.update.body,
    problemsOf: ({ outageNumber }) => ({ outageNumber: phoneProblem(outageNumber) }),
    values: { ...stored, outageNumber: f.phone(stored.outageNumber ?? '') },
    version,
    submit: (body) => api.call(organisationEndpoints.update, { body }),
    onSaved(organisation) {
      queryClient.setQueryData<Me>(meKey, (me) => me && { ...me, organisation });
      toast(common('saved'));
      nav.back();
    },
  });

  async function save() {
    const count = form.values.recordingRetentionDays ?? Infinity;
    const deletesSooner = count < (stored.recordingRetentionDays ?? Infinity);
    const question = {
      title: t('retentionTitle'),
      message: t('retentionMessage', { count }),
      confirmLabel: t('retentionConfirm'),
    };
    if (!deletesSooner || (await confirm({ ...question, destructive: true }))) await form.save();
  }

  const zones = new Set([stored.timezone, ...(timezones.data?.items ?? [])]);
  const retentions = [...new Set([...retentionChoices, stored.recordingRetentionDays ?? []].flat())].sort(
    (a, b) => a - b,
  );

  return (
    <EditorFrame form={{ ...form, save }} title={t('title')} onClose={nav.back}>
      <TextField label={common('name')} {...form.field('name')} />
      <Dropdown
        label={t('timezone')}
        hint={t('timezoneHint')}
        options={[...zones].map((value) => ({ value, label: value.replaceAll('_', ' ') }))}
        {...form.field('timezone')}
      />
      <MissingChoices query={timezones} />
      <Dropdown
        label={t('language')}
        hint={t('languageHint')}
        options={languages.map((value) => ({ value, label: languageNames[value] }))}
        {...form.field('language')}
      />

      <SectionLabel>{t('incoming')}</SectionLabel>
      <Dropdown
        label={t('handsetShows')}
        options={(['company_number', 'caller_number'] as const).map((value) => ({ value, label: t(value) }))}
        hint={t('handsetHint')}
        {...form.field('handsetShows')}
      />
      <TextField label={t('outageNumber')} hint={t('outageHint')} inputMode="tel" {...form.field('outageNumber')} />

      <RowGroup label={t('barred')}>
        <SwitchRow
          icon="public"
          title={t('allowForeign')}
          detail={t('foreignHint')}
          value={form.values.allowForeign ?? false}
          onChange={(value) => form.set('allowForeign', value)}
        />
        <SwitchRow
          icon="payments"
          tone="warning"
          title={t('allowPremiumRate')}
          detail={t('premiumHint')}
          value={form.values.allowPremiumRate ?? false}
          onChange={(value) => form.set('allowPremiumRate', value)}
        />
      </RowGroup>

      <SectionLabel>{t('recordings')}</SectionLabel>
      <Dropdown<number | null>
        label={t('retention')}
        hint={t('retentionHint')}
        options={[
          { value: null, label: t('untilDeleted') },
          ...retentions.map((count) => ({ value: count, label: t('days', { count }) })),
        ]}
        {...form.field('recordingRetentionDays')}
      />
    </EditorFrame>
  );
}
