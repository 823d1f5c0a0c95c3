import { isIncoming, isOwnCall } from '@/lib/calls/roles';
import { memberEndpoints } from '@shared/contracts/members';
import { useEffect, useEffectEvent } from 'react';
import { useLiveCallService } from './use-live-calls';
import { useMe } from './use-me';
import { useNavigate } from './use-navigate';
import { useOnline } from './use-online';
import { useOpenOwnCall } from './use-own-call-screen';
import { usePermission } from './use-permission';
import { useServices } from './use-services';

/** A push only wakes the app. Whether anything still rings is asked from the server, since a push can be late. */
export function useRingPushes() {
  const { api, device } = useServices();
  const { id } = useMe().member;
  const nav = useNavigate();
  const online = useOnline();
  const liveCalls = useLiveCallService();
  const openOwnCall = useOpenOwnCall();
  const { state, request } = usePermission('push');

  useEffect(() => {
    void device.push.permission().then((answer) => (answer === 'undetermined' ? request() : answer));
  }, [device, request]);

  useEffect(() => {
    if (state !== 'granted' || !online) return;
    device.push
      .token()
      .then((deviceToken) => (deviceToken ? api.call(memberEndpoints.updateMe, { body: { deviceToken } }) : null))
      // The handset rings without pushes, and the next reconnect tries again.
      .catch(() => {});
  }, [api, device, online, state]);

  const openCall = useEffectEvent(async (callId: string) => {
    liveCalls.silence(null);
    await liveCalls.refresh();
    const call = liveCalls.store.getState().calls?.get(callId);
    if (!call) nav.open('CallDetail', { id: callId });
    else if (isOwnCall(call, id)) openOwnCall();
    else if (!isIncoming(call, id)) nav.open('Calls');
  });

  useEffect(() => device.push.onArrival(liveCalls.refresh), [device, liveCalls]);
  useEffect(() => device.push.onTap(({ callId }) => typeof callId === 'string' && openCall(callId)), [device]);
}
