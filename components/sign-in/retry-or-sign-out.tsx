import { useMutation } from '@tanstack/react-query';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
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
  const { session, queryClient } = useServices();
  const retry = useMutation({
    mutationFn: () => queryClient.refetchQueries({ queryKey: meKey }, { throwOnError: true }),
    // Said in place, since the usual toast would cover the button.
    onError: () => {},
  });
  const unchanged = retry.isSuccess || (retry.error instanceof ApiError && retry.error.code === 'not_member');
  return (
    <View className="gap-2">
      <View role="status">
        {unchanged ? <Notice message={t('unchanged')} /> : <Notice tone="warning" message={retry.error?.message} />}
      </View>
      <Button label={common('retry')} icon="refresh" busy={retry.isPending} onPress={() => retry.mutate()} />
      <Button variant="plain" label={common('signOut')} onPress={session.signOut} />
    </View>
  );
}
