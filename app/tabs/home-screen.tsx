import { GroupToggles } from '@/components/home/group-toggles';
import { NotSetUpNotice, PushDeniedNotice } from '@/components/home/home-notices';
import { OutlookCard } from '@/components/home/outlook-card';
import { OwnState } from '@/components/home/own-state';
import { TeamPreview } from '@/components/home/team-preview';
import { TeamList } from '@/components/presence/team-list';
import { OwnDisplayNumber } from '@/components/settings/display-number';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { SplitView } from '@/components/ui/split-view';
import { useMe } from '@/hooks/use-me';
import { useNavigate } from '@/hooks/use-navigate';
import { useTexts } from '@/hooks/use-texts';
import { useWide } from '@/hooks/use-wide';
import { homeTexts } from '@/locales/home';

export function HomeScreen() {
  const t = useTexts(homeTexts);
  const nav = useNavigate();
  const wide = useWide();
  const { member, organisation } = useMe();
  const teamButton = !wide && (
    <IconButton variant="tinted" icon="people" label={t('team')} onPress={() => nav.open('Team')} />
  );

  const own = (
    <Screen title={member.name} subtitle={organisation.name} actions={teamButton}>
      <NotSetUpNotice />
      <OutlookCard />
      <OwnState />
      <PushDeniedNotice />
      <OwnDisplayNumber />
      <GroupToggles />
      {!wide && <TeamPreview />}
    </Screen>
  );
  return <SplitView list={own} detail={<TeamList />} hint={t('team')} icon="people" />;
}
