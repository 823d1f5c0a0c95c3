import { ColleagueRow } from '@/components/presence/colleague-row';
import { RowGroup } from '@/components/ui/row-group';
import { SettingsRow } from '@/components/ui/settings-row';
import { useCallColleague } from '@/hooks/use-call-colleague';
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
  const { call, callingId } = useCallColleague();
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
        <ColleagueRow
          key={member.id}
          member={member}
          calling={member.id === callingId}
          onCall={call}
          className="pl-3.5"
        />
      ))}
    </RowGroup>
  );
}
