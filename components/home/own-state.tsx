import { StateChooser } from '@/components/presence/state-chooser';
import { stateLooks } from '@/components/presence/state-looks';
import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useDebounced } from '@/hooks/use-debounced';
import { useFormat } from '@/hooks/use-format';
import { useNavigate } from '@/hooks/use-navigate';
import { useOnline } from '@/hooks/use-online';
import { useOwnState } from '@/hooks/use-own-state';
import { useResourceList } from '@/hooks/use-resource';
import { useTexts } from '@/hooks/use-texts';
import { outlookOf } from '@/lib/presence/outlook';
import { commonTexts } from '@/locales/common';
import { homeTexts } from '@/locales/home';
import { stateTexts } from '@/locales/states';
import type { Member } from '@shared/contracts/members';
import { View } from 'react-native';

function Outlook({ me, pending }: { me: Member; pending: boolean }) {
  const t = useTexts(homeTexts);
  const f = useFormat();
  const nav = useNavigate();
  const groups = useResourceList('groups').data;
  const names = (groups ?? []).filter(({ memberIds }) => memberIds.includes(me.id)).map(({ name }) => name);
  const outlook = outlookOf(me, names.length);
  // A save that is over in a blink should not flash a badge.
  const slow = useDebounced(pending);
  const online = useOnline();

  function sentence() {
    if (outlook === 'notAvailable' && me.stateUntil) return t('notUntil', { when: f.when(me.stateUntil) });
    return t(outlook === 'noGroup' && !groups ? 'rings' : outlook, { groups: f.list(names), count: names.length });
  }

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <Avatar name={me.name} size={48} dot={outlook === 'noMobile' ? 'muted' : stateLooks[me.state].tone} />
        <View aria-live="polite" className="flex-1 gap-1">
          <Text variant="name">{sentence()}</Text>
          {pending && (slow || !online) && <Badge tone="warning" icon="cloud-upload" label={t('pending')} />}
        </View>
      </View>
      {outlook === 'noMobile' && (
        <Button compact icon="smartphone" label={t('addMobile')} onPress={() => nav.open('Profile')} />
      )}
    </Card>
  );
}

function SetByNotice({ me }: { me: Member }) {
  const t = useTexts(homeTexts);
  const state = useTexts(stateTexts)(me.chosenState);
  const when = useFormat().when(me.changedAt);
  const name = useResourceList('members').data?.find(({ id }) => id === me.setByMemberId)?.name ?? t('anAdministrator');
  return <Notice icon="admin-panel-settings" message={t('setBy', { name, state, when })} />;
}

export function OwnState() {
  const t = useTexts(homeTexts);
  const common = useTexts(commonTexts);
  const stateName = useTexts(stateTexts);
  const { me, pending, lost, recentNotes, choose, dismissLoss } = useOwnState();
  return (
    <>
      <Outlook me={me} pending={pending} />
      <StateChooser member={me} recentNotes={recentNotes} onChoose={choose} />
      {lost && (
        <Notice
          tone="warning"
          title={t('lost', { state: stateName(lost.state) })}
          message={lost.reason ?? t('overtaken')}
          action={{ label: common('close'), onPress: dismissLoss }}
        />
      )}
      {me.setByMemberId && <SetByNotice me={me} />}
    </>
  );
}
