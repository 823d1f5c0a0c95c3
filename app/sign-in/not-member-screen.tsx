import { BrandLayout } from '@/components/sign-in/brand-layout';
import { RetryOrSignOut } from '@/components/sign-in/retry-or-sign-out';
import { useTexts } from '@/hooks/use-texts';
import { signInTexts } from '@/locales/sign-in';

export function NotMemberScreen({ email }: { email: string }) {
  const t = useTexts(signInTexts);
  return (
    <BrandLayout title={t('notMember')} message={t('notMemberHelp', { email })}>
      <RetryOrSignOut />
    </BrandLayout>
  );
}
