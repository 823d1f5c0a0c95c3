import { BrandLayout } from '@/components/sign-in/brand-layout';
import { RetryOrSignOut } from '@/components/sign-in/retry-or-sign-out';
import { Badge } from '@/components/ui/badge';
import { RowGroup } from '@/components/ui/row-group';
import { SettingsRow } from '@/components/ui/settings-row';
import { useFormat } from '@/hooks/use-format';
import { useMe } from '@/hooks/use-me';
import { useTexts } from '@/hooks/use-texts';
import type { LicenceState } from '@/lib/auth/licence-service';
import { signInTexts } from '@/locales/sign-in';

export function LicenceRequiredScreen({ licence: { state, validUntil } }: { licence: LicenceState }) {
  const t = useTexts(signInTexts);
  const format = useFormat();
  const { member, organisation } = useMe();
  const tone = state === 'expired' ? 'danger' : 'warning';
  return (
    <BrandLayout
      title={t('licenceRequired')}
      message={t(member.role === 'admin' ? 'licenceHelpForAdmin' : 'licenceHelp')}
    >
      <RowGroup>
        <SettingsRow icon="business" title={organisation.name} detail={member.email} />
        <SettingsRow
          icon="vpn-key"
          tone={tone}
          title={t('licence')}
          detail={state === 'expired' && validUntil ? t('lastDay', { day: format.day(validUntil) }) : undefined}
          badge={<Badge tone={tone} label={t(state)} />}
        />
      </RowGroup>
      <RetryOrSignOut />
    </BrandLayout>
  );
}
