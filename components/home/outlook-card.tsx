import { stateLooks } from '@/components/presence/state-looks';
import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useDebounced } from '@/hooks/use-debounced';
import { useFormat } from '@/hooks/use-format';
import { useLines } from '@/hooks/use-lines';
import { useNavigate } from '@/hooks/use-navigate';
import { useOnline } from '@/hooks/use-online';
import { useOwnState } from '@/hooks/use-own-state';
import { useResourceList } from '@/hooks/use-resource';
import { useMe } from '@/hooks/use-me';
import { useTexts } from '@/hooks/use-texts';
import { outlookOf } from '@/lib/presence/outlook';
import { homeTexts } from '@/locales/home';
import { stateTexts } from '@/locales/states';
import { backAt } from '@shared/availability/member-state';
import { View } from 'react-native';

const lineCheckMs = 30_000;
const namedGroups = 3;

/** Says in a sentence whether calls reach the member. */
export function OutlookCard() {
  const t = useTexts(homeTexts);
  const stateName = useTexts(stateTexts);
  const f = useFormat();
  const nav = useNavigate();
  const online = useOnline();
  const { timezone } = useMe().organisation;
  const { me: chosen, saved, pending } = useOwnState();
  const groups = useResourceList('groups').data;
  const lines = useLines(lineCheckMs) ?? 'up';

  // A save that is over in a blink should not flash a badge. Behind a slower one, calls follow the saved state.
  const slow = useDebounced(pending);
  const waiting = pending && (slow || !online);
  const me = waiting ? saved : chosen;
  const outlook = outlookOf(me, lines !== 'up');

  function sentence() {
    if (outlook === 'linesDown' || outlook === 'noMobile') return t(outlook);
    if (me.state !== chosen.state) return t('still', { state: stateName(me.state) });
    const back = outlook === 'notAvailable' && backAt(me.stateUntil, me.workingHours, timezone);
    if (back) return t('notUntil', { when: f.at(back) });
    if (outlook !== 'rings' || !groups) return t(outlook);
    const names = groups.filter(({ memberIds }) => memberIds.includes(me.id)).map(({ name }) => name);
    const count = names.length;
    return count > namedGroups ? t('inManyGroups', { count }) : t('inGroups', { count, groups: f.list(names) });
  }

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        {outlook === 'linesDown' ? (
          <Avatar icon="phone-disabled" tone="danger" size={48} />
        ) : (
          <Avatar name={me.name} size={48} dot={stateLooks[outlook === 'noMobile' ? outlook : me.state].tone} />
        )}
        <View aria-live="polite" className="flex-1 gap-1">
          <Text variant="name">{sentence()}</Text>
          {outlook === 'linesDown' && <Text variant="detail">{t('linesDownHint')}</Text>}
          {waiting && <Badge tone="warning" icon="cloud-upload" label={t('pending')} />}
        </View>
      </View>
      {outlook === 'noMobile' && (
        <Button compact icon="smartphone" label={t('addMobile')} onPress={() => nav.open('Profile')} />
      )}
    </Card>
  );
}
