import { ActiveCall } from '@/components/call/active-call';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Loading } from '@/components/ui/loading';
import { Text } from '@/components/ui/text';
import { AlwaysDark } from '@/components/ui/theme-scope';
import { useLiveCallCounts, useLiveCallService, useOwnCall } from '@/hooks/use-live-calls';
import { useNavigate } from '@/hooks/use-navigate';
import { useOnline } from '@/hooks/use-online';
import { useServices } from '@/hooks/use-services';
import { useTexts } from '@/hooks/use-texts';
import { callTexts } from '@/locales/calls';
import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { memo, useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

const CallScreenHeader = memo(function CallScreenHeader() {
  const t = useTexts(callTexts);
  const nav = useNavigate();
  const online = useOnline();
  const { waiting } = useLiveCallCounts();
  return (
    <View className="flex-row items-center gap-1 p-2">
      <IconButton icon="expand-more" tone="muted" label={t('minimise')} onPress={nav.back} />
      <Text variant="label" tone="muted" level={1} className="flex-1">
        {t('yourCall')}
      </Text>
      {online && waiting > 0 && (
        <Button
          compact
          variant="tinted"
          tone="warning"
          icon="hourglass-top"
          label={t('waitingCount', { count: waiting })}
          onPress={() => nav.open('Calls')}
        />
      )}
    </View>
  );
});

export function ActiveCallScreen() {
  const nav = useNavigate();
  const call = useOwnCall();
  const fetched = useStore(useLiveCallService().store, ({ calls, error }) => Boolean(calls ?? error));
  const over = useIsFocused() && fetched && !call;
  useFocusEffect(useServices().feedback.enterCallScreen);

  const leave = useEffectEvent(nav.back);
  useEffect(() => {
    if (over) leave();
  }, [over]);

  if (!call)
    return (
      <AlwaysDark>
        <CallScreenHeader />
        {!fetched && <Loading />}
      </AlwaysDark>
    );
  return <ActiveCall key={call.id} call={call} header={<CallScreenHeader />} />;
}
