import { useState } from 'react';
import { BrandLayout } from '@/components/sign-in/brand-layout';
import { CodeForm } from '@/components/sign-in/code-form';
import { EmailForm } from '@/components/sign-in/email-form';
import { useTexts } from '@/hooks/use-texts';
import { signInTexts } from '@/locales/sign-in';

export function SignInScreen() {
  const t = useTexts(signInTexts);
  const [{ email, codeSent }, setStep] = useState({ email: '', codeSent: false });
  return codeSent ? (
    <BrandLayout title={t('checkMail')} message={t('codeSent', { email })}>
      <CodeForm email={email} onChangeEmail={() => setStep({ email, codeSent: false })} />
    </BrandLayout>
  ) : (
    <BrandLayout title={t('welcome')} message={t('how')}>
      <EmailForm email={email} onSent={(sentTo) => setStep({ email: sentTo, codeSent: true })} />
    </BrandLayout>
  );
}
