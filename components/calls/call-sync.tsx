import { useToast } from '@/hooks/use-feedback';
import { useLiveCallService } from '@/hooks/use-live-calls';
import { useMe } from '@/hooks/use-me';
import { useOnline } from '@/hooks/use-online';
import { useOpenOwnCall } from '@/hooks/use-own-call-screen';
import { useRingPushes } from '@/hooks/use-ring-pushes';
import { useTexts } from '@/hooks/use-texts';
import { useTransferUses } from '@/hooks/use-transfer-uses';
import { isIncoming, isOwnCall } from '@/lib/calls/roles';
import { noticeTexts } from '@/locales/calls';
import type { LiveCall } from '@shared/contracts/live-calls';
import { useEffect, useEffectEvent } from 'react';
import { AppState, Platform } from 'react-native';

/** Keeps the live calls true while signed in, and reacts to what they mean for this member. */
export function CallSync() {
  const t = useTexts(noticeTexts);
  const { id } = useMe().member;
  const toast = useToast();
  const online = useOnline();
  const liveCalls = useLiveCallService();
  const openOwnCall = useOpenOwnCall();
  useRingPushes();
  // The transfer picker then opens complete, and in its final order.
  useTransferUses();

  useEffect(() => {
    if (online) void liveCalls.refresh();
    else liveCalls.doubt();
  }, [liveCalls, online]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void liveCalls.refresh();
      // A phone freezes an app in the background, while a hidden tab goes on hearing events and should ring.
      else if (state === 'background' && Platform.OS !== 'web') liveCalls.doubt();
    });
    return () => subscription.remove();
  }, [liveCalls]);

  const react = useEffectEvent((call: LiveCall, before: LiveCall | undefined) => {
    const { notice } = call;
    if (isOwnCall(call, id)) {
      if (before && isIncoming(before, id)) openOwnCall();
    } else if (before && notice?.memberIds.includes(id) && notice.at !== before.notice?.at) {
      toast(t(notice.kind, { name: notice.name ?? '' }), 'warning');
    }
  });
  useEffect(() => liveCalls.watch((call, before) => react(call, before)), [liveCalls]);

  return null;
}
