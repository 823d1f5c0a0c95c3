import { RowGroup } from '@/components/ui/row-group';
import { SettingsRow } from '@/components/ui/settings-row';
import { useFormat } from '@/hooks/use-format';
import { useLicences } from '@/hooks/use-licences';
import { useTexts } from '@/hooks/use-texts';
import { memberTexts } from '@/locales/members';

/** The active licences, a row for each end date. */
export function LicenceSummary() {
  const t = useTexts(memberTexts);
  const f = useFormat();
  const { active } = useLicences();
  if (active.length === 0) return null;
  return (
    <RowGroup>
      {[...new Set(active.map(({ validUntil }) => validUntil))].map((lastDay) => {
        const batch = active.filter(({ validUntil }) => validUntil === lastDay);
        const used = batch.filter(({ memberId }) => memberId).length;
        return (
          <SettingsRow
            key={lastDay}
            icon="key"
            tone="success"
            title={`${t('licences')}: ${t('usedAndFree', { used, free: batch.length - used })}`}
            detail={t('until', { day: f.day(lastDay) })}
          />
        );
      })}
    </RowGroup>
  );
}
