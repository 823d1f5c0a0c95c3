import { useMutation } from '@tanstack/react-query';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { useServices } from '@/hooks/use-services';
import { useTexts } from '@/hooks/use-texts';
import { ApiError } from '@/lib/api/api-error';
import { meKey } from '@/lib/auth/me';
import { commonTexts } from '@/locales/common';
import { signInTexts } from '@/locales/sign-in';

/** The two ways on for someone who has signed in and was not let in. */
export function RetryOrSignOut() {
  const t = useTexts(signInTexts);
  const common = useTexts(commonTexts);
  const { session, feedback, queryClient } = useServices();
  const sayUnchanged = () => feedback.toast(t('unchanged'), 'primary');
  const retry = useMutation({
    mutationFn: () => queryClient.refetchQueries({ queryKey: meKey }, { throwOnError: true }),
    onSuccess: () => (session.store.getState().refusal ? sayUnchanged() : feedback.hideToast()),
    onError: (error) =>
      error instanceof ApiError && error.code === 'not_member'
        ? sayUnchanged()
        : feedback.toast(error.message, 'danger'),
  });
  return (
    <View className="gap-2">
      <Button label={common('retry')} icon="refresh" busy={retry.isPending} onPress={() => retry.mutate()} />
      <Button variant="plain" label={common('signOut')} onPress={session.signOut} />
    </View>
  );
}
