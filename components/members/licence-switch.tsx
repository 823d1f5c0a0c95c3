import { RowGroup } from '@/components/ui/row-group';
import { SettingsRow } from '@/components/ui/settings-row';
import { SwitchRow } from '@/components/ui/switch-row';
import { useFormat } from '@/hooks/use-format';
import { useLicences } from '@/hooks/use-licences';
import { useServices } from '@/hooks/use-services';
import { useTexts } from '@/hooks/use-texts';
import { memberTexts } from '@/locales/members';
import { licenceEndpoints } from '@shared/contracts/licences';
import type { Member } from '@shared/contracts/members';
import { useMutation } from '@tanstack/react-query';

interface Props {
  member: Member | null;
  possible: boolean;
  value: boolean | undefined;
  onChange: (licensed: boolean) => void;
}

export function LicenceSwitch({ member, possible, value, onChange }: Props) {
  const t = useTexts(memberTexts);
  const f = useFormat();
  const { api, queryClient } = useServices();
  const { all, free } = useLicences();
  const own = all.find(({ memberId }) => memberId === member?.id);
  const held = own?.state === 'active' ? own : undefined;
  const lapse = own && own.state !== 'active' ? `${t(own.state, { day: f.day(own.validUntil) })} ` : '';
  const longest = free.at(-1);
  const { mutate: swap } = useMutation({
    mutationFn: (id: string) => api.call(licenceEndpoints.assign, { id, body: { memberId: member?.id ?? null } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ['licences'] }),
  });

  const detail = held
    ? t('validUntil', { day: f.day(held.validUntil) })
    : lapse + t('freeCount', { count: free.length });
  return (
    <RowGroup>
      {possible ? (
        <SwitchRow icon="key" tone="success" title={t('licence')} detail={detail} value={value} onChange={onChange} />
      ) : (
        <SettingsRow icon="key-off" tone="warning" title={t('noLicence')} detail={lapse + t('noneFree')} />
      )}
      {held && longest && longest.validUntil > held.validUntil && (
        <SettingsRow
          icon="update"
          title={t('swap')}
          detail={t('swapHint', { day: f.day(longest.validUntil) })}
          onPress={() => swap(longest.id)}
        />
      )}
    </RowGroup>
  );
}
