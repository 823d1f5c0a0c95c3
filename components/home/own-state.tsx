import { StateChooser } from '@/components/presence/state-chooser';
import { Notice } from '@/components/ui/notice';
import { useFormat } from '@/hooks/use-format';
import { useOwnState } from '@/hooks/use-own-state';
import { useResourceList } from '@/hooks/use-resource';
import { useTexts } from '@/hooks/use-texts';
import { commonTexts } from '@/locales/common';
import { homeTexts } from '@/locales/home';
import { stateTexts } from '@/locales/states';
import type { Member } from '@shared/contracts/members';

function SetByNotice({ me }: { me: Member }) {
  const t = useTexts(homeTexts);
  const state = useTexts(stateTexts)(me.chosenState);
  const when = useFormat().at(me.changedAt);
  const name = useResourceList('members').data?.find(({ id }) => id === me.setByMemberId)?.name ?? t('anAdministrator');
  return <Notice icon="admin-panel-settings" message={t('setBy', { name, state, when })} />;
}

export function OwnState() {
  const t = useTexts(homeTexts);
  const common = useTexts(commonTexts);
  const stateName = useTexts(stateTexts);
  const { me, lost, recentNotes, choose, dismissLoss } = useOwnState();
  return (
    <>
      {lost && (
        <Notice
          tone="warning"
          title={t('lost', { state: stateName(lost.state) })}
          message={lost.reason ?? t('overtaken')}
          action={{ label: common('close'), onPress: dismissLoss }}
        />
      )}
      <StateChooser member={me} recentNotes={recentNotes} onChoose={choose} />
      {me.setByMemberId && <SetByNotice me={me} />}
    </>
  );
}
