import { ActiveCall } from '@/components/call/active-call';
import { LinesDownNotice } from '@/components/calls/lines-down-notice';
import { LiveCallList } from '@/components/calls/live-call-list';
import { Dialer } from '@/components/dialer/dialer';
import { createPadStore } from '@/components/dialer/pad-store';
import { Screen } from '@/components/ui/screen';
import { SplitView } from '@/components/ui/split-view';
import { useLiveCallCounts, useOwnCall } from '@/hooks/use-live-calls';
import { useNavigate } from '@/hooks/use-navigate';
import { useOnline } from '@/hooks/use-online';
import { useTexts } from '@/hooks/use-texts';
import { useWide } from '@/hooks/use-wide';
import { callTexts } from '@/locales/calls';
import { dialerTexts } from '@/locales/dialer';
import { useEffect, useState } from 'react';

/** A half-typed number outlasts an incoming call. One that was dialled makes way for the next. */
function DeskPhone() {
  const call = useOwnCall();
  const [entry] = useState(createPadStore);
  const dialled = call?.direction === 'outbound';
  useEffect(() => {
    if (dialled) entry.setState(entry.getInitialState(), true);
  }, [dialled, entry]);
  return call ? <ActiveCall key={call.id} call={call} /> : <Dialer entry={entry} />;
}

export function CallsScreen() {
  const t = useTexts(callTexts);
  const dialerTitle = useTexts(dialerTexts)('title');
  const nav = useNavigate();
  const online = useOnline();
  const { live, waiting } = useLiveCallCounts();
  const wide = useWide();
  const dialer = wide
    ? undefined
    : ({ label: dialerTitle, icon: 'dialpad', onPress: () => nav.open('Dialer') } as const);
  const counts = `${t('waitingCount', { count: waiting })} · ${t('inProgressCount', { count: live - waiting })}`;

  const list = (
    <Screen scroll={false} title={t('title')} subtitle={online && live > 0 ? counts : undefined} add={dialer}>
      <LinesDownNotice />
      <LiveCallList whenEmpty={dialer && { ...dialer, label: t('makeCall') }} />
    </Screen>
  );
  return wide ? <SplitView list={list} detail={<DeskPhone />} hint={dialerTitle} icon="dialpad" /> : list;
}
