import { useMutation } from '@tanstack/react-query';
import { View } from 'react-native';
import { z } from 'zod';
import { Button } from '@/components/ui/button';
import { TextField } from '@/components/ui/text-field';
import { useForm } from '@/hooks/use-form';
import { useServices } from '@/hooks/use-services';
import { useTexts } from '@/hooks/use-texts';
import { signInTexts } from '@/locales/sign-in';
import { signInCode } from '@shared/contracts/auth';

const schema = z.object({ code: signInCode });

export function CodeForm({ email, onChangeEmail }: { email: string; onChangeEmail: () => void }) {
  const t = useTexts(signInTexts);
  const { session, feedback } = useServices();
  const form = useForm({ schema, values: { code: '' }, submit: ({ code }) => session.signIn(email, code) });
  const resend = useMutation({
    mutationFn: () => session.requestCode(email),
    onSuccess() {
      form.reset();
      feedback.toast(t('sentAgain'));
    },
  });

  function type(code: string) {
    form.set('code', code);
    if (signInCode.safeParse(code).success) void form.save();
  }

  return (
    <>
      <TextField
        label={t('code')}
        value={form.values.code}
        onChange={type}
        error={form.errorAt('code') ?? form.failure}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={form.save}
        inputClassName="min-h-16 text-center font-semibold text-[28px] tracking-[10px]"
      />
      <Button label={t('signIn')} busy={form.saving} onPress={form.save} />
      <View className="-mx-3.5 -mb-3 -mt-1 flex-row flex-wrap justify-between">
        <Button compact variant="plain" label={t('otherEmail')} onPress={onChangeEmail} />
        <Button
          compact
          variant="plain"
          label={t('sendAgain')}
          busy={resend.isPending}
          onPress={() => resend.mutate()}
        />
      </View>
    </>
  );
}
