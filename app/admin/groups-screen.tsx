import { GroupCard } from '@/components/groups/group-card';
import { GroupEditor } from '@/components/groups/group-editor';
import { SetupList } from '@/components/routing/setup-list';
import { useTexts } from '@/hooks/use-texts';
import { groupTexts } from '@/locales/groups';
import { targetTexts } from '@/locales/targets';

export default function GroupsScreen() {
  const t = useTexts(groupTexts);
  const target = useTexts(targetTexts);
  return (
    <SetupList
      resource="groups"
      route="Group"
      icon="groups"
      title={t('title')}
      addLabel={target('new_group')}
      empty={{ title: t('emptyTitle'), message: t('emptyMessage') }}
      hint={t('hint')}
      Editor={GroupEditor}
      card={(group) => <GroupCard group={group} />}
    />
  );
}
