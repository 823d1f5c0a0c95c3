import { useMemo, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { Loading } from '@/components/ui/loading';
import { useAccount } from '@/hooks/use-account';
import { FormatContext } from '@/hooks/use-format';
import { MeContext } from '@/hooks/use-me';
import { MemberScopeContext } from '@/hooks/use-member-service';
import { useServices } from '@/hooks/use-services';
import { useLanguage } from '@/hooks/use-texts';
import { createMemberScope } from '@/lib/auth/member-scope';
import { createFormat } from '@/lib/format/format';
import type { Me } from '@shared/contracts/auth';
import { Navigation } from './navigation/navigation';
import { LicenceRequiredScreen } from './sign-in/licence-required-screen';
import { NotMemberScreen } from './sign-in/not-member-screen';
import { SignInScreen } from './sign-in/sign-in-screen';
import { UnreachableScreen } from './sign-in/unreachable-screen';

function AsMember({ me, children }: { me: Me; children: ReactNode }) {
  const language = useLanguage();
  const { now } = useServices().link;
  const { timezone, country } = me.organisation;
  const format = useMemo(() => createFormat(language, timezone, country, now), [language, timezone, country, now]);
  return (
    <MeContext value={me}>
      <FormatContext value={format}>{children}</FormatContext>
    </MeContext>
  );
}

function SignedIn({ email }: { email: string }) {
  const { query, refusal } = useAccount();
  const licence = useServices().licence.getState();
  if (refusal === 'not_member') return <NotMemberScreen email={email} />;
  if (!query.data) return query.error ? <UnreachableScreen reason={query.error.message} /> : <Loading />;
  return (
    <AsMember me={query.data}>
      {refusal || licence.state !== 'active' ? <LicenceRequiredScreen licence={licence} /> : <Navigation />}
    </AsMember>
  );
}

/** Only a licensed member gets the navigator, so no address or Back reaches a tab without one. */
export function Gate() {
  const services = useServices();
  const account = useStore(services.session.store, (state) => state.account);
  const scope = useMemo(() => account && createMemberScope(services, account.storage), [services, account]);
  if (!account) return <SignInScreen />;
  return (
    <MemberScopeContext value={scope}>
      <SignedIn email={account.email} />
    </MemberScopeContext>
  );
}
