import { EditorFrame } from '@/components/routing/editor-frame';
import { TextField } from '@/components/ui/text-field';
import { useFormat } from '@/hooks/use-format';
import { useMe } from '@/hooks/use-me';
import { useOwnSettingsForm } from '@/hooks/use-own-settings-form';
import { useTexts } from '@/hooks/use-texts';
import { commonTexts } from '@/locales/common';
import { settingsTexts } from '@/locales/settings';

export default function ProfileScreen() {
  const t = useTexts(settingsTexts);
  const common = useTexts(commonTexts);
  const f = useFormat();
  const { name, email, mobileNumber } = useMe().member;
  const { form, close } = useOwnSettingsForm({ name, mobileNumber: f.phone(mobileNumber ?? '') });
  return (
    <EditorFrame form={form} title={t('profile')} subtitle={email} onClose={close}>
      <TextField label={common('name')} autoComplete="name" autoCapitalize="words" {...form.field('name')} />
      <TextField
        label={t('mobile')}
        hint={t('mobileHint')}
        inputMode="tel"
        autoComplete="tel"
        {...form.field('mobileNumber')}
      />
    </EditorFrame>
  );
}
