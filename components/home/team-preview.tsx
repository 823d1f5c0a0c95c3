import { MemberRow } from '@/components/presence/member-row';
import { RowGroup } from '@/components/ui/row-group';
import { SettingsRow } from '@/components/ui/settings-row';
import { useColleagues } from '@/hooks/use-colleagues';
import { useNavigate } from '@/hooks/use-navigate';
import { useTexts } from '@/hooks/use-texts';
import { homeTexts } from '@/locales/home';

/** A small firm fits whole. In a larger one colleagues are found by search, and a few stand for the rest. */
const fitsWhole = 12;
const aFew = 5;

export function TeamPreview() {
  const t = useTexts(homeTexts);
  const nav = useNavigate();
  const { all, counts } = useColleagues();
  if (all.length === 0) return null;
  return (
    <RowGroup long label={t('team')}>
      <SettingsRow
        icon="person-search"
        title={t('findColleague')}
        detail={t('availableOf', counts)}
        onPress={() => nav.open('Team')}
      />
      {(all.length > fitsWhole ? all.slice(0, aFew) : all).map((member) => (
        <MemberRow key={member.id} member={member} className="px-3.5" />
      ))}
    </RowGroup>
  );
}
