import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { TextField } from '@/components/ui/text-field';
import { useForm } from '@/hooks/use-form';
import { useServices } from '@/hooks/use-services';
import { useTexts } from '@/hooks/use-texts';
import { signInTexts } from '@/locales/sign-in';
import { authEndpoints } from '@shared/contracts/auth';

export function EmailForm({ email, onSent }: { email: string; onSent: (email: string) => void }) {
  const t = useTexts(signInTexts);
  const { session } = useServices();
  const form = useForm({
    schema: authEndpoints.signIn.body,
    values: { email },
    submit: (checked) => session.requestCode(checked.email).then(() => checked.email),
    onSaved: onSent,
  });
  const field = form.field('email');
  return (
    <>
      <TextField
        {...field}
        label={t('email')}
        placeholder={t('emailExample')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={form.save}
      />
      {!field.error && <Notice tone="danger" message={form.failure} />}
      <Button label={t('signIn')} busy={form.saving} onPress={form.save} />
    </>
  );
}
