import { BrandLayout } from '@/components/sign-in/brand-layout';
import { RetryOrSignOut } from '@/components/sign-in/retry-or-sign-out';
import { useTexts } from '@/hooks/use-texts';
import { connectionTexts } from '@/locales/connection';

/** A sign-in that has neither the server nor cached data to open on. */
export function UnreachableScreen({ reason }: { reason: string }) {
  const t = useTexts(connectionTexts);
  return (
    <BrandLayout title={t('notLoaded')} message={reason}>
      <RetryOrSignOut />
    </BrandLayout>
  );
}
